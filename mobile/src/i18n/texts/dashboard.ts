import { defineTexts } from '../defineTexts';

export const dashboard = defineTexts({ en: {}, de: {} });
