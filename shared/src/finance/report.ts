import type { EntityName, RecordOf } from '../entities';
import type { Reader } from '../entities/entity';
import type { LedgerEntry } from '../entities/ledgerEntry';
import type { Project } from '../entities/project';
import { requestSources, type Request } from '../entities/request';
import type { Task } from '../entities/task';
import { ensure } from '../memoize';
import { seesFinance, type Role } from '../roles';
import { marginOf, type Margin } from './margin';
import { roundMoney, sumOf } from './money';
import { during, monthsOf, type DayRange } from './periods';

export interface ReportRecords extends Pick<Reader, 'get'> {
  table<E extends EntityName>(entity: E): { all(): readonly RecordOf<E>[] };
}

export interface ReportFilter extends DayRange {
  customerId?: string;
  projectId?: string;
  memberId?: string;
}

/** `id` is that of a project or a customer, or a `YYYY-MM` month. */
export type MarginRow = Margin & { id: string };

export interface Finance {
  /** From the ledger alone, like the months: stock is an expense when it is bought. */
  total: Margin;
  months: MarginRow[];
  /** Those with money or stock in the range, highest margin first. */
  projects: MarginRow[];
  /** The sums of their projects, highest income first. */
  customers: MarginRow[];
}

export interface Conversion {
  created: number;
  won: number;
  /** From 0 to 100, or `null` when there are no requests. */
  ratePct: number | null;
}

export interface Report {
  /** Absent for a role that may not see money. */
  finance?: Finance;
  conversion: Conversion;
  /** Those that brought a request. */
  sources: (Conversion & { id: Request['source'] })[];
  /** Tasks completed by each member, most first. */
  members: { id: string; completed: number }[];
  tasksCompleted: number;
}

function groupBy<T, K>(items: readonly T[], keyOf: (item: T) => K): Map<K, T[]> {
  const groups = new Map<K, T[]>();
  for (const item of items) ensure(groups, keyOf(item), () => []).push(item);
  return groups;
}

/** A filter that is not set lets everything through. */
const fits = (wanted: string | undefined, id: string | null | undefined): boolean => !wanted || wanted === id;

/** A member's projects are those whose team they are on, and those won from a request of theirs. */
const involves = (records: ReportRecords, { teamIds, requestId }: Project, memberId: string): boolean =>
  teamIds.includes(memberId) || records.get('request', requestId)?.assigneeId === memberId;

/** What belongs to no project fits only while no filter is set. */
function projectFits(records: ReportRecords, filter: ReportFilter, id: string | null): boolean {
  const { customerId, projectId, memberId } = filter;
  const project = customerId || memberId ? records.get('project', id) : undefined;
  return (
    fits(projectId, id) &&
    fits(customerId, project?.customerId) &&
    (!memberId || (project !== undefined && involves(records, project, memberId)))
  );
}

function sumOfMargins(rows: readonly Margin[]): Margin {
  const total = (field: keyof Margin): number => roundMoney(sumOf(rows, (row) => row[field]));
  return {
    income: total('income'),
    expenses: total('expenses'),
    stockUsed: total('stockUsed'),
    margin: total('margin'),
  };
}

export const hasEntries = ({ income, expenses }: Margin): boolean => income > 0 || expenses > 0;

/** The entries' totals for each month that the range touches, empty months included. */
export function monthlyTotals(entries: readonly LedgerEntry[], range: DayRange): MarginRow[] {
  const byMonth = groupBy(entries, ({ date }) => date.slice(0, 7));
  return monthsOf(range).map((id) => ({ id, ...marginOf(byMonth.get(id) ?? []) }));
}

function financeOf(records: ReportRecords, filter: ReportFilter): Finance {
  const isInRange = during(filter);
  const entries = records
    .table('ledgerEntry')
    .all()
    .filter(
      ({ date, projectId }) => date >= filter.from && date <= filter.to && projectFits(records, filter, projectId),
    );
  const moves = records
    .table('stockMove')
    .all()
    .filter(
      ({ reason, at, projectId }) =>
        reason === 'project_use' && isInRange(at) && projectFits(records, filter, projectId),
    );

  const entriesByProject = groupBy(entries, ({ projectId }) => projectId);
  const movesByProject = groupBy(moves, ({ projectId }) => projectId);
  const projects = [...new Set([...entriesByProject.keys(), ...movesByProject.keys()])].flatMap((id) => {
    const project = records.get('project', id);
    return project ? { id: project.id, ...marginOf(entriesByProject.get(id) ?? [], movesByProject.get(id)) } : [];
  });
  const customers = Array.from(
    groupBy(projects, ({ id }) => records.get('project', id)!.customerId),
    ([id, rows]) => ({ ...(rows.length > 1 ? sumOfMargins(rows) : rows[0]!), id }),
  );
  const months = monthlyTotals(entries, filter);
  return {
    total: sumOfMargins(months),
    months,
    projects: projects.sort((a, b) => b.margin - a.margin),
    customers: customers.sort((a, b) => b.income - a.income || b.margin - a.margin),
  };
}

function conversionOf(requests: readonly Request[]): Conversion {
  const won = requests.filter(({ status }) => status === 'won').length;
  return { created: requests.length, won, ratePct: requests.length ? (won * 100) / requests.length : null };
}

/** The office often ticks a task off for the crew, so its assignee comes before whoever ticked it. */
const creditOf = ({ assigneeId, completedById }: Task): string | null => assigneeId ?? completedById;

function completedByMember(records: ReportRecords, { memberId, ...filter }: ReportFilter): Report['members'] {
  const isInRange = during(filter);
  const tasks = records
    .table('task')
    .all()
    .filter(({ completedAt, projectId }) => isInRange(completedAt) && projectFits(records, filter, projectId));
  const byMember = groupBy(tasks, creditOf);
  return records
    .table('member')
    .all()
    .filter(({ id, active }) => fits(memberId, id) && (active || byMember.has(id)))
    .map(({ id }) => ({ id, completed: byMember.get(id)?.length ?? 0 }))
    .sort((a, b) => b.completed - a.completed);
}

export function reportOf(records: ReportRecords, filter: ReportFilter, role: Role): Report {
  const isInRange = during(filter);
  const requests = records
    .table('request')
    .all()
    .filter(
      ({ createdAt, customerId, projectId, assigneeId }) =>
        isInRange(createdAt) &&
        fits(filter.customerId, customerId) &&
        fits(filter.projectId, projectId) &&
        fits(filter.memberId, assigneeId),
    );
  const bySource = groupBy(requests, ({ source }) => source);
  const members = completedByMember(records, filter);
  return {
    finance: seesFinance(role) ? financeOf(records, filter) : undefined,
    conversion: conversionOf(requests),
    sources: requestSources.filter((id) => bySource.has(id)).map((id) => ({ id, ...conversionOf(bySource.get(id)!) })),
    members,
    tasksCompleted: members.reduce((sum, { completed }) => sum + completed, 0),
  };
}
