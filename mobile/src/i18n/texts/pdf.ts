import { defineTexts } from '../defineTexts';

export const pdf = defineTexts({ en: { taxId: 'Tax ID {{taxId}}' }, de: { taxId: 'Steuer-ID {{taxId}}' } });
