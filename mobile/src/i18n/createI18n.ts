import { languages } from '@sunrafter/shared/text/languages';
import { createInstance, type i18n } from 'i18next';
import * as texts from './texts';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: { [Feature in keyof typeof texts]: (typeof texts)[Feature]['en'] } };
  }
}

export function createI18n(): i18n {
  const resources = Object.fromEntries(
    languages.map((language) => [
      language,
      {
        translation: Object.fromEntries(
          Object.entries(texts).map(([feature, translated]) => [feature, translated[language]]),
        ),
      },
    ]),
  );
  const instance = createInstance();
  // Texts go into React, or through the PDF template's own escaping.
  void instance.init({
    resources,
    lng: 'en',
    initAsync: false,
    showSupportNotice: false,
    interpolation: { escapeValue: false },
  });
  return instance;
}
