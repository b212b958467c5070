import { during, monthsOf, rangeFault, rangeOf } from '@sunrafter/shared/finance/periods';
import { afterEach, expect, test, vi } from 'vitest';

afterEach(() => void vi.unstubAllEnvs());

test.each([
  ['month', '2028-02-10', '2028-02-01', '2028-02-29'],
  ['lastMonth', '2027-03-31', '2027-02-01', '2027-02-28'],
  ['lastMonth', '2027-01-01', '2026-12-01', '2026-12-31'],
  ['quarter', '2027-05-31', '2027-04-01', '2027-06-30'],
  ['quarter', '2027-10-01', '2027-10-01', '2027-12-31'],
  ['year', '2027-12-31', '2027-01-01', '2027-12-31'],
  ['twelveMonths', '2027-03-15', '2026-04-01', '2027-03-31'],
  ['lastYear', '2028-02-29', '2027-01-01', '2027-12-31'],
  ['threeYears', '2027-03-15', '2024-04-01', '2027-03-31'],
] as const)('%s, seen from %s, runs from %s to %s', (period, today, from, to) => {
  expect(rangeOf(period, today)).toEqual({ from, to });
});

test('a range has every month that it touches', () => {
  expect(monthsOf({ from: '2026-12-31', to: '2027-03-01' })).toEqual(['2026-12', '2027-01', '2027-02', '2027-03']);
  expect(monthsOf({ from: '2027-03-05', to: '2027-03-05' })).toEqual(['2027-03']);
  expect(monthsOf(rangeOf('threeYears', '2027-03-15'))).toHaveLength(36);
});

test.each([
  ['2027-03-01', '2027-03-01', undefined],
  ['2018-01-01', '2027-12-31', undefined],
  ['2018-01-01', '2028-01-01', 'tooLong'],
  ['2027-03-02', '2027-03-01', 'beforeStart'],
  ['', '2027-03-01', 'notADate'],
  ['0002-03-01', '2027-03-01', 'notADate'],
  ['2027-01-01', '2027-02-30', 'notADate'],
])('from "%s" to "%s" has the fault %s', (from, to, fault) => {
  expect(rangeFault({ from, to })).toBe(fault);
});

// Los Angeles and Berlin both move their clocks forward during March.
test.each([
  ['America/Los_Angeles', '2027-03-01T08:00:00.000Z', '2027-04-01T07:00:00.000Z'],
  ['Europe/Berlin', '2027-02-28T23:00:00.000Z', '2027-03-31T22:00:00.000Z'],
  ['Pacific/Auckland', '2027-02-28T11:00:00.000Z', '2027-03-31T11:00:00.000Z'],
])('in %s, March 2027 lasts from %s until %s', (zone, start, end) => {
  vi.stubEnv('TZ', zone);
  const justBefore = (at: string) => new Date(Date.parse(at) - 1).toISOString();
  const isInMarch = during({ from: '2027-03-01', to: '2027-03-31' });
  expect([justBefore(start), start, justBefore(end), end, null].map(isInMarch)).toEqual([
    false,
    true,
    true,
    false,
    false,
  ]);
});
