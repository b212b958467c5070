import { defineTexts } from '../defineTexts';

export const quotes = defineTexts({ en: {}, de: {} });
