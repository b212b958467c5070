import { HOUR_MS } from '@sunrafter/shared/dates';
import {
  hoursWaiting,
  isStale,
  nextStatuses,
  statusMoveProblem,
  type Request,
} from '@sunrafter/shared/entities/request';
import { roles } from '@sunrafter/shared/roles';
import { expect, test } from 'vitest';

test.each(roles)('%s moves a request forward freely, and never back', (role) => {
  expect(nextStatuses('new', role)).toEqual(['contacted', 'site_visit', 'quoted', 'won', 'lost']);
  expect(nextStatuses('contacted', role)).toEqual(['site_visit', 'quoted', 'won', 'lost']);
  expect(nextStatuses('site_visit', role)).toEqual(['quoted', 'won', 'lost']);
  expect(nextStatuses('quoted', role)).toEqual(['won', 'lost']);
  expect(nextStatuses('won', role)).toEqual([]);
  expect(statusMoveProblem('quoted', 'contacted', role)).toBe('status_backwards');
});

test('only an Admin reopens a lost request, and only as contacted', () => {
  expect(nextStatuses('lost', 'admin')).toEqual(['contacted']);
  expect(statusMoveProblem('lost', 'won', 'admin')).toBe('request_lost');
  for (const role of ['sales', 'project'] as const) {
    expect(nextStatuses('lost', role)).toEqual([]);
    expect(statusMoveProblem('lost', 'contacted', role)).toBe('reopen_needs_admin');
  }
});

test('a request waits while it is new, and is stale after more than 24 hours', () => {
  const request = { status: 'new', statusChangedAt: '2027-03-27T12:00:00.000Z' } as Request;
  const after = (hours: number) => Date.parse(request.statusChangedAt) + hours * HOUR_MS;
  expect([-2, 0.9, 26.5].map((hours) => hoursWaiting(request, after(hours)))).toEqual([0, 0, 26]);
  expect([after(24), after(24) + 1].map((now) => isStale(request, now))).toEqual([false, true]);

  const answered: Request = { ...request, status: 'contacted' };
  expect([hoursWaiting(answered, after(99)), isStale(answered, after(99))]).toEqual([0, false]);
});
