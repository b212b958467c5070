import { defineTexts } from '../defineTexts';

export const calculator = defineTexts({ en: {}, de: {} });
