import { defineTexts } from '../defineTexts';

export const files = defineTexts({ en: {}, de: {} });
