import { defineTexts } from '../defineTexts';

export const tasks = defineTexts({ en: {}, de: {} });
