import type { Language } from '@sunrafter/shared/text/languages';
import { ensure } from '@sunrafter/shared/memoize';
import dayjs from 'dayjs';
import 'dayjs/locale/de';
import type { Measure } from './lengths';

/** A `YYYY-MM-DD` day, an ISO moment or milliseconds. Days are read as local, so they never shift. */
type When = string | number;

export interface Format {
  /** Grouped, with at most `places` decimals. */
  number(value: number, places?: number): string;
  /** With exactly `places` decimals. */
  fixed(value: number, places: number): string;
  /** As a field shows it: ungrouped, so that it reads back as the same number. */
  typed(value: number): string;
  /** A stored length or area in the given unit. */
  measure(value: number, measure: Measure, places?: number): string;
  /** `value` runs from 0 to 100. */
  percent(value: number, places?: number): string;
  /** With cents, and the finer digits of a unit price. */
  money(amount: number): string;
  wholeMoney(amount: number): string;
  currencySymbol: string;
  /** `4 Jan`, with the year unless it is this one. */
  day(when: When): string;
  /** `4 January 2027` */
  longDay(when: When): string;
  /** `January` */
  month(when: When): string;
  /** `January 2027` */
  monthAndYear(when: When): string;
  /** `Jan 27` */
  shortMonth(when: When): string;
  /** `14:30` */
  time(when: When): string;
}

const dayPatterns: Record<Language, string> = { en: 'D MMM', de: 'D. MMM' };

export function createFormat(language: Language, currency: string): Format {
  const formats = new Map<string, Intl.NumberFormat>();
  const number = (
    value: number,
    min: number,
    max: number,
    style: 'decimal' | 'percent' | 'currency' = 'decimal',
  ): string =>
    ensure(
      formats,
      `${style} ${min} ${max}`,
      () =>
        new Intl.NumberFormat(language, {
          style,
          currency,
          currencyDisplay: 'narrowSymbol',
          minimumFractionDigits: min,
          maximumFractionDigits: max,
        }),
    )
      .format(value)
      .replace(/^-(?!.*[1-9])/, '')
      .replace('-', '−');
  const date = (when: When, pattern: string): string => dayjs(when).locale(language).format(pattern);

  return {
    number: (value, places = 3) => number(value, 0, places),
    fixed: (value, places) => number(value, places, places),
    typed: (value) => String(value).replace('.', number(0.5, 1, 1).charAt(1)),
    measure: (value, { unit, scale }, places = 2) => `${number(value / scale, 0, places)}\u00a0${unit}`,
    percent: (value, places = 0) => number(value / 100, 0, places, 'percent'),
    money: (amount) => number(amount, 2, 4, 'currency'),
    wholeMoney: (amount) => number(amount, 0, 0, 'currency'),
    currencySymbol: number(0, 0, 0, 'currency').replace(/[\d\s]/g, ''),
    day: (when) =>
      date(when, dayjs(when).isSame(dayjs(), 'year') ? dayPatterns[language] : `${dayPatterns[language]} YYYY`),
    longDay: (when) => date(when, `${dayPatterns[language]}M YYYY`),
    month: (when) => date(when, 'MMMM'),
    monthAndYear: (when) => date(when, 'MMMM YYYY'),
    shortMonth: (when) => date(when, 'MMM YY'),
    time: (when) => date(when, 'HH:mm'),
  };
}
