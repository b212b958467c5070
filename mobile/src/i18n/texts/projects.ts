import { defineTexts } from '../defineTexts';

export const projects = defineTexts({ en: {}, de: {} });
