import { defineTexts } from '../defineTexts';

export const stock = defineTexts({ en: {}, de: {} });
