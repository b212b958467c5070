import { defineTexts } from '../defineTexts';

export const roof = defineTexts({ en: {}, de: {} });
