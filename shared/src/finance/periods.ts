import dayjs, { type Dayjs } from 'dayjs';
import { dayOf, isDay } from '../dates';

/** From one `YYYY-MM-DD` day to another, both included. */
export interface DayRange {
  from: string;
  to: string;
}

export const periods = ['month', 'lastMonth', 'quarter', 'year', 'twelveMonths', 'lastYear', 'threeYears'] as const;
export type Period = (typeof periods)[number];

/** Past this, a month's bars would be thinner than a pixel on a phone. */
export const MAX_RANGE_YEARS = 10;

/** Given this month: the period's first month, and how many it has. */
const spans: Record<Period, (month: Dayjs) => [Dayjs, number]> = {
  month: (month) => [month, 1],
  lastMonth: (month) => [month.subtract(1, 'month'), 1],
  quarter: (month) => [month.subtract(month.month() % 3, 'month'), 3],
  year: (month) => [month.month(0), 12],
  twelveMonths: (month) => [month.subtract(11, 'month'), 12],
  lastYear: (month) => [month.month(0).subtract(1, 'year'), 12],
  threeYears: (month) => [month.subtract(35, 'month'), 36],
};

/** Always whole months, so that a month has the same figures in every period that holds it. */
export function rangeOf(period: Period, today: string): DayRange {
  const [first, months] = spans[period](dayjs(today).date(1));
  return { from: dayOf(first.valueOf()), to: dayOf(first.add(months, 'month').subtract(1, 'day').valueOf()) };
}

/** Why no report can be made for this range, if there is a reason. */
export function rangeFault({ from, to }: DayRange): 'notADate' | 'beforeStart' | 'tooLong' | undefined {
  if (!isDay(from) || !isDay(to)) return 'notADate';
  if (to < from) return 'beforeStart';
  return dayjs(to).diff(from, 'year') < MAX_RANGE_YEARS ? undefined : 'tooLong';
}

/** Each month that the range touches, as `YYYY-MM`. */
export function monthsOf({ from, to }: DayRange): string[] {
  const months = [];
  for (let month = dayjs(from).date(1); dayOf(month.valueOf()) <= to; month = month.add(1, 'month'))
    months.push(month.format('YYYY-MM'));
  return months;
}

/** Tests whether a stored moment falls on one of the range's days, in this device's time zone. */
export function during({ from, to }: DayRange): (at: string | null) => boolean {
  const [start, end] = [dayjs(from).toISOString(), dayjs(to).endOf('day').toISOString()];
  return (at) => at !== null && at >= start && at <= end;
}
