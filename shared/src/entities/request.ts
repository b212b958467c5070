import { DAY_MS, HOUR_MS } from '../dates';
import { Refusal, type ProblemCode } from '../problems';
import { everyone, financeRoles, type Role } from '../roles';
import { invalid } from '../validation/check';
import { choice, id, instant, object, optionalId, paragraphs, site } from '../validation/fields';
import { handOverToProject } from './conversion';
import type { Entity, Stored } from './entity';

export const requestSources = ['phone', 'web', 'referral', 'walkin', 'other'] as const;
export const openStatuses = ['new', 'contacted', 'site_visit', 'quoted'] as const;
export const requestStatuses = [...openStatuses, 'won', 'lost'] as const;
export type RequestStatus = (typeof requestStatuses)[number];

export const requestSchema = object({
  customerId: id().required(),
  source: choice(requestSources).default('other'),
  ...site,
  notes: paragraphs().default(''),
  status: choice(requestStatuses).default('new'),
  assigneeId: optionalId(),
  nextActionAt: instant().nullable().default(null),
  statusChangedAt: instant().required(),
  projectId: optionalId(),
});

export type Request = Stored<typeof requestSchema>;

export const isOpenRequest = ({ status }: Request): boolean => status !== 'won' && status !== 'lost';

export const STALE_AFTER_MS = DAY_MS;

/** Whether a request has been left in `new` for more than 24 hours. */
export const isStale = ({ status, statusChangedAt }: Request, now: number): boolean =>
  status === 'new' && now - Date.parse(statusChangedAt) > STALE_AFTER_MS;

/** For how many whole hours a request has been left in `new`. */
export const hoursWaiting = ({ status, statusChangedAt }: Request, now: number): number =>
  status === 'new' ? Math.max(0, Math.floor((now - Date.parse(statusChangedAt)) / HOUR_MS)) : 0;

/** Why this role may not move a request between these statuses, if there is a reason. */
export function statusMoveProblem(from: RequestStatus, to: RequestStatus, role: Role): ProblemCode | undefined {
  if (from === to) return undefined;
  if (from === 'lost') {
    if (to !== 'contacted') return 'request_lost';
    return role === 'admin' ? undefined : 'reopen_needs_admin';
  }
  const isForward = requestStatuses.indexOf(to) > requestStatuses.indexOf(from);
  return isForward && from !== 'won' ? undefined : 'status_backwards';
}

/** The statuses that this role may move a request to. */
export const nextStatuses = (from: RequestStatus, role: Role): RequestStatus[] =>
  requestStatuses.filter((to) => to !== from && !statusMoveProblem(from, to, role));

export const request: Entity<Request> = {
  path: 'requests',
  schema: requestSchema,
  access: { read: everyone, create: everyone, update: everyone, delete: financeRoles },
  computed: ['statusChangedAt'],
  references: {
    customerId: { to: 'customer', onDelete: 'cascade' },
    assigneeId: { to: 'member' },
    projectId: { to: 'project', onDelete: 'cascade' },
  },
  together: [['lat', 'lng']],
  ruled: () => ['status', 'projectId'],
  rules(record, before, { actor, at, records }) {
    const problem = before && statusMoveProblem(before.status, record.status, actor.role);
    if (problem) throw new Refusal(problem);
    if (before?.projectId && (record.projectId !== before.projectId || record.customerId !== before.customerId)) {
      throw new Refusal('request_has_project');
    }
    const project = records.get('project', record.projectId);
    if ((record.status === 'won') !== Boolean(project)) throw new Refusal('won_needs_project');
    if (project && (project.customerId !== record.customerId || (project.requestId ?? record.id) !== record.id)) {
      throw invalid('projectId', 'mismatch');
    }
    return record.status === before?.status ? {} : { statusChangedAt: at };
  },
  consequences({ id, projectId }, before, context) {
    if (projectId && !before?.projectId) handOverToProject(id, projectId, context);
  },
};
