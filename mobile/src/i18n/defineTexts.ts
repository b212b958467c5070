import type { Language } from '@sunrafter/shared/text/languages';

type SameKeys<T> = { [K in keyof T]: T[K] extends string ? string : SameKeys<T[K]> };

/** One feature's texts. The type checker holds every language to the English keys. */
export const defineTexts = <T>(
  texts: { en: T } & Record<Exclude<Language, 'en'>, NoInfer<SameKeys<T>>>,
): Record<Language, SameKeys<T>> => texts as Record<Language, SameKeys<T>>;
