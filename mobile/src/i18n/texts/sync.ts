import { defineTexts } from '../defineTexts';

export const sync = defineTexts({
  en: {
    banner: {
      offline_zero: 'Offline, no changes pending',
      offline_one: 'Offline, {{count}} change pending',
      offline_other: 'Offline, {{count}} changes pending',
      attention_one: '{{count}} change needs your attention',
      attention_other: '{{count}} changes need your attention',
      loading: 'Loading your records, {{percent}}',
    },
    pending: 'Pending',
    refused: 'Refused',
    replaced: 'Replaced',
  },
  de: {
    banner: {
      offline_zero: 'Offline, nichts ausstehend',
      offline_one: 'Offline, {{count}} Änderung ausstehend',
      offline_other: 'Offline, {{count}} Änderungen ausstehend',
      attention_one: '{{count}} Änderung ist zu prüfen',
      attention_other: '{{count}} Änderungen sind zu prüfen',
      loading: 'Ihre Daten werden geladen, {{percent}}',
    },
    pending: 'Ausstehend',
    refused: 'Abgelehnt',
    replaced: 'Ersetzt',
  },
});
