import { defineTexts } from '../defineTexts';

export const ledger = defineTexts({ en: {}, de: {} });
