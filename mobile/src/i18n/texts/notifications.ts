import { defineTexts } from '../defineTexts';

export const notifications = defineTexts({ en: {}, de: {} });
