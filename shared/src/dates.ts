import dayjs from 'dayjs';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Milliseconds since 1970. Entry points hand the clock in, so tests can move it. */
export interface Clock {
  now(): number;
}

/** The calendar day of a moment on this device, as `YYYY-MM-DD`. Days compare as text. */
export const dayOf = (at: number | string | Date): string => dayjs(at).format('YYYY-MM-DD');

export const addDays = (day: string, days: number): string => dayjs(day).add(days, 'day').format('YYYY-MM-DD');

/** Whether the text is a day that exists, from 1900 to 2199. */
export function isDay(text: string): boolean {
  if (!/^(19|20|21)\d\d-(0[1-9]|1[0-2])-\d\d$/.test(text)) return false;
  const dayOfMonth = Number(text.slice(8));
  return (
    new Date(Date.UTC(Number(text.slice(0, 4)), Number(text.slice(5, 7)) - 1, dayOfMonth)).getUTCDate() === dayOfMonth
  );
}
