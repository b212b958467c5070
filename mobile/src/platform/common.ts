import { languages } from '@sunrafter/shared/text/languages';
import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { version } from '../../package.json';
import type { Services } from '../services/Services';

/** The adapters whose libraries serve phones and browsers alike. */
export function commonServices(): Pick<Services, 'clock' | 'newId' | 'version' | 'deviceSettings'> {
  const locales = getLocales();
  const [language] = locales.flatMap(({ languageCode }) => languages.filter((known) => known === languageCode));
  return {
    version,
    clock: Date,
    newId: randomUUID,
    deviceSettings: {
      language: language ?? 'en',
      units: locales[0].measurementSystem === 'us' ? 'imperial' : 'metric',
    },
  };
}
