import { agendaOf } from '@sunrafter/shared/agenda';
import { reportOf, type ReportFilter, type ReportRecords } from '@sunrafter/shared/finance/report';
import fc from 'fast-check';
import { expect, test } from 'vitest';

const recordsOf = (tables: Record<string, any[]>): ReportRecords => ({
  table: (entity) => ({ all: () => tables[entity] ?? [] }),
  get: (entity, id) => tables[entity]?.find((record) => record.id === id),
});

const noon = (day: string) => new Date(`${day}T12:00`).toISOString();
const entry = (projectId: string | null, kind: string, amount: number, date: string) => ({
  projectId,
  kind,
  amount,
  date,
});
const use = (projectId: string | null, delta: number, day: string) => ({
  projectId,
  delta,
  reason: 'project_use',
  unitCost: 80.125,
  at: noon(day),
});
const done = (projectId: string, assigneeId: string | null, completedById: string, day: string) => ({
  projectId,
  assigneeId,
  completedById,
  completedAt: noon(day),
});

const company = recordsOf({
  member: [
    { id: 'mara', active: true },
    { id: 'deniz', active: true },
    { id: 'jonas', active: false },
    { id: 'lea', active: false },
  ],
  project: [
    { id: 'barn', customerId: 'anke', teamIds: ['jonas'], requestId: 'won' },
    { id: 'house', customerId: 'anke', teamIds: [], requestId: null },
    { id: 'shop', customerId: 'baker', teamIds: ['jonas'], requestId: null },
    { id: 'idle', customerId: 'baker', teamIds: [], requestId: null },
  ],
  request: [
    {
      id: 'won',
      customerId: 'anke',
      projectId: 'barn',
      assigneeId: 'deniz',
      source: 'web',
      status: 'won',
      createdAt: noon('2027-01-01'),
    },
    {
      id: 'lost',
      customerId: 'baker',
      assigneeId: 'deniz',
      source: 'web',
      status: 'lost',
      createdAt: noon('2027-02-01'),
    },
    { id: 'new', customerId: 'baker', source: 'phone', status: 'new', createdAt: noon('2027-03-30') },
    { id: 'open', customerId: 'anke', source: 'phone', status: 'quoted', createdAt: noon('2027-03-31') },
    { id: 'early', customerId: 'anke', source: 'referral', status: 'won', createdAt: noon('2026-12-31') },
  ],
  ledgerEntry: [
    entry('barn', 'income', 999, '2026-12-31'),
    entry('barn', 'income', 5000.1, '2027-01-01'),
    entry('barn', 'expense', 700.2, '2027-03-31'),
    entry('house', 'income', 200.2, '2027-03-10'),
    entry(null, 'expense', 50, '2027-03-10'),
    entry('barn', 'expense', 999, '2027-04-01'),
  ],
  stockMove: [
    use('barn', -10, '2027-02-01'),
    use('barn', 2, '2027-02-02'),
    use('barn', -5, '2027-04-01'),
    use('shop', -1, '2027-02-01'),
    use(null, -7, '2027-02-01'),
    { ...use('shop', 50, '2027-02-01'), reason: 'purchase' },
  ],
  task: [
    done('barn', 'jonas', 'mara', '2027-01-01'),
    done('shop', 'jonas', 'jonas', '2027-03-31'),
    done('shop', null, 'mara', '2027-02-01'),
    done('shop', 'lea', 'lea', '2027-04-01'),
    { projectId: 'barn', assigneeId: 'deniz', completedById: null, completedAt: null },
  ],
});

const quarter = { from: '2027-01-01', to: '2027-03-31' };
const reportFor = (filter: Partial<ReportFilter> = {}) => reportOf(company, { ...quarter, ...filter }, 'sales');

test('the months read the ledger alone, and an empty one keeps its place', () => {
  const { months, total } = reportFor().finance!;
  expect(months).toMatchObject([
    { id: '2027-01', income: 5000.1, expenses: 0 },
    { id: '2027-02', income: 0, expenses: 0 },
    { id: '2027-03', income: 200.2, expenses: 750.2 },
  ]);
  expect(total).toEqual({ income: 5200.3, expenses: 750.2, stockUsed: 0, margin: 4450.1 });
});

test('a range that starts or ends within a month counts only its own days', () => {
  expect(reportFor({ from: '2027-01-02', to: '2027-03-30' }).finance!.total).toMatchObject({
    income: 200.2,
    expenses: 50,
  });
});

test('margins count stock used less stock returned, and add up per customer', () => {
  const { projects, customers } = reportFor().finance!;
  expect(projects).toEqual([
    { id: 'barn', income: 5000.1, expenses: 700.2, stockUsed: 641, margin: 3658.9 },
    { id: 'house', income: 200.2, expenses: 0, stockUsed: 0, margin: 200.2 },
    { id: 'shop', income: 0, expenses: 0, stockUsed: 80.13, margin: -80.13 },
  ]);
  expect(customers).toEqual([
    { id: 'anke', income: 5200.3, expenses: 700.2, stockUsed: 641, margin: 3859.1 },
    { id: 'baker', income: 0, expenses: 0, stockUsed: 80.13, margin: -80.13 },
  ]);
});

test('conversion is won over created in the range, and has no rate without requests', () => {
  const { conversion, sources } = reportFor();
  expect(conversion).toEqual({ created: 4, won: 1, ratePct: 25 });
  expect(sources).toEqual([
    { id: 'phone', created: 2, won: 0, ratePct: 0 },
    { id: 'web', created: 2, won: 1, ratePct: 50 },
  ]);
  expect(reportFor({ projectId: 'shop' }).conversion).toEqual({ created: 0, won: 0, ratePct: null });
});

test('a task counts for its assignee, or else for whoever ticked it, even after they have left', () => {
  expect(reportFor().members).toEqual([
    { id: 'jonas', completed: 2 },
    { id: 'mara', completed: 1 },
    { id: 'deniz', completed: 0 },
  ]);
});

test.each([
  [{ customerId: 'anke' }, ['barn', 'house'], 700.2, 2, 1],
  [{ projectId: 'barn' }, ['barn'], 700.2, 1, 1],
  [{ memberId: 'deniz' }, ['barn'], 700.2, 2, 0],
  [{ memberId: 'jonas' }, ['barn', 'shop'], 700.2, 0, 2],
  [{ memberId: 'mara' }, [], 0, 0, 1],
  [{ memberId: 'jonas', customerId: 'baker' }, ['shop'], 0, 0, 1],
  [{ projectId: 'barn', customerId: 'baker' }, [], 0, 0, 0],
])('the filter %o narrows every figure', (filter, projectIds, expenses, requests, tasks) => {
  const { finance, conversion, tasksCompleted } = reportFor(filter);
  expect(finance!.projects.map(({ id }) => id)).toEqual(projectIds);
  expect([finance!.total.expenses, conversion.created, tasksCompleted]).toEqual([expenses, requests, tasks]);
});

test('Project staff get the same report without its money', () => {
  expect(reportOf(company, quarter, 'project')).toEqual({ ...reportFor(), finance: undefined });
});

test('totals are exact to the cent', () => {
  const bookings = fc.array(fc.tuple(fc.integer({ min: 1, max: 2_000_000_000 }), fc.integer({ min: 1, max: 3 })), {
    maxLength: 200,
    size: 'max',
  });
  const isExact = fc.property(bookings, (all) => {
    const ledgerEntry = all.map(([cents, month]) => entry(null, 'income', cents / 100, `2027-0${month}-15`));
    const { total } = reportOf(recordsOf({ ledgerEntry }), quarter, 'admin').finance!;
    expect(total.income).toBe(all.reduce((sum, [cents]) => sum + cents, 0) / 100);
  });
  fc.assert(isExact, { seed: 7 });
});

test('a member’s day has their own appointments by time, then their due tasks', () => {
  const request = (id: string, at: string, rest = {}): any => ({
    id,
    assigneeId: 'me',
    status: 'site_visit',
    nextActionAt: new Date(at).toISOString(),
    ...rest,
  });
  const task = (id: string, dueDate: string | null, rest = {}): any => ({
    id,
    assigneeId: 'me',
    status: 'todo',
    dueDate,
    completedAt: null,
    ...rest,
  });
  const requests = [
    request('late call', '2027-03-15T23:59'),
    request('early visit', '2027-03-15T00:00'),
    request('tomorrow', '2027-03-16T00:00'),
    request('lost', '2027-03-15T10:00', { status: 'lost' }),
    request('a colleague’s', '2027-03-15T10:00', { assigneeId: 'other' }),
  ];
  const tasks = [
    task('overdue', '2027-03-01'),
    task('ticked today', '2027-03-10', { status: 'done', completedAt: noon('2027-03-15') }),
    task('ticked before', '2027-03-15', { status: 'done', completedAt: noon('2027-03-14') }),
    task('due', '2027-03-15'),
    task('later', '2027-03-16'),
    task('undated', null),
    task('unassigned', '2027-03-15', { assigneeId: null }),
  ];
  expect(agendaOf('me', '2027-03-15', requests, tasks).map(({ id }) => id)).toEqual([
    'early visit',
    'late call',
    'due',
    'ticked today',
    'overdue',
  ]);
});
