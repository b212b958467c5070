import { defineTexts } from '../defineTexts';

export const pdf = defineTexts({ en: {}, de: {} });
