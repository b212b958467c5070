import { addDays, dayOf } from '@sunrafter/shared/dates';
import { ensure } from '@sunrafter/shared/memoize';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { createFormat, type Format } from '../i18n/format';
import { useCompany, useSettings } from './useStore';

export interface ScreenFormat extends Format {
  /** `Today`, `Yesterday`, `Tomorrow` or `4 Jan`. */
  nearDay(when: string | number): string;
  /** `Today, 10:40` */
  moment(when: string | number): string;
}

const formats = new Map<string, Format>();

/** Numbers, money and dates in the app's language and the company's currency. */
export function useFormat(): ScreenFormat {
  const { t } = useTranslation();
  const { language } = useSettings();
  // XXX is the standard's code for "no currency", shown only until the company has synced.
  const currency = useCompany()?.currency ?? 'XXX';
  return useMemo(() => {
    const format = ensure(formats, language + currency, () => createFormat(language, currency));
    function nearDay(when: string | number): string {
      const today = dayOf(Date.now());
      const names = {
        [today]: 'common.today',
        [addDays(today, -1)]: 'common.yesterday',
        [addDays(today, 1)]: 'common.tomorrow',
      } as const;
      const name = names[dayOf(when)];
      return name ? t(name) : format.day(when);
    }
    return { ...format, nearDay, moment: (when) => `${nearDay(when)}, ${format.time(when)}` };
  }, [t, language, currency]);
}
