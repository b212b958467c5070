import { Refusal } from '../problems';
import { admins, everyone } from '../roles';
import { invalid } from '../validation/check';
import { choice, day, id, limits, line, list, object, optionalId, positive, site } from '../validation/fields';
import { handOverToProject, projectIdFor } from './conversion';
import type { Entity, Stored } from './entity';
import { quoteLineSchema } from './quote';
import { MAX_QUOTE_LINES } from './quoteSnapshot';

export const activeStages = ['planning', 'design', 'permits', 'installation', 'commissioning'] as const;
export const projectStages = [...activeStages, 'done', 'cancelled'] as const;
export type ProjectStage = (typeof projectStages)[number];

export const projectSchema = object({
  customerId: id().required(),
  /** Creating a project with this set is what converts a request. */
  requestId: optionalId(),
  name: line(limits.name).required(),
  stage: choice(projectStages).default('planning'),
  ...site,
  startDate: day().nullable().default(null),
  targetDate: day().nullable().default(null),
  teamIds: list(id().required(), 100),
  systemKwp: positive(10_000_000).nullable().default(null),
  parts: list(quoteLineSchema.omit(['unitPrice']), MAX_QUOTE_LINES),
});

export type Project = Stored<typeof projectSchema>;

export const isActiveProject = ({ stage }: Project): boolean => stage !== 'done' && stage !== 'cancelled';

/** Whether work goes on past the target date. */
export const isLateProject = (record: Project, today: string): boolean =>
  isActiveProject(record) && record.targetDate !== null && record.targetDate < today;

export const project: Entity<Project> = {
  path: 'projects',
  schema: projectSchema,
  access: { read: everyone, create: everyone, update: everyone, delete: admins },
  computed: ['parts'],
  fixed: ['requestId'],
  derived: ['progress'],
  references: {
    requestId: { to: 'request', onDelete: 'request_has_project' },
    customerId: { to: 'customer', onDelete: 'customer_has_projects' },
  },
  mentions: { teamIds: { to: 'member', ids: ({ teamIds }) => teamIds } },
  itemLists: ['teamIds'],
  together: [['lat', 'lng']],
  hasSharedId: (id, { requestId }) => Boolean(requestId && id === projectIdFor(requestId)),
  defaults({ requestId }, { records }) {
    const request = records.get('request', requestId);
    if (!request) return {};
    const { customerId, siteAddress, lat, lng } = request;
    return { customerId, siteAddress, lat, lng, name: records.get('customer', customerId)?.name };
  },
  rules({ id, customerId, requestId, startDate, targetDate }, before, { records }) {
    if (startDate && targetDate && targetDate < startDate) throw invalid('targetDate', 'beforeStart');
    const request = records.get('request', requestId);
    if (request && request.customerId !== customerId) throw invalid('customerId', 'mismatch');
    if (!request || before) return;
    if (request.status === 'lost') throw new Refusal('request_lost');
    if (request.projectId) throw new Refusal('request_has_project');
    if (id !== projectIdFor(request.id)) throw invalid('requestId', 'mismatch');
  },
  consequences({ id, requestId }, before, context) {
    if (requestId && !before) handOverToProject(requestId, id, context);
  },
};
