import { v5 as uuidFromName } from 'uuid';
import { invalid } from '../validation/check';
import { optionalId } from '../validation/fields';
import type { ConsequenceContext, Reader, Reference } from './entity';
import type { Quote } from './quote';

/** Part of the stored format: changing it would let two releases convert one request twice. */
const ID_NAMESPACE = '7d0f6c1e-52a4-4b8e-9c35-1f6a0e8b2d47';

/** Derived ids let two people convert the same request offline and end on the same records. */
export const projectIdFor = (requestId: string): string => uuidFromName(`project:${requestId}`, ID_NAMESPACE);

export const standardTaskIdFor = (projectId: string, position: number): string =>
  uuidFromName(`task:${projectId}:${position}`, ID_NAMESPACE);

/** Two installers who book the same parts list offline take each part from stock once. */
export const bookingIdFor = (projectId: string, itemId: string, delta: number): string =>
  uuidFromName(`booking:${projectId}:${itemId}:${delta}`, ID_NAMESPACE);

/** What a quote, design, calculation or file belongs to: a request, a project or, once converted, both. */
export interface JobLink {
  requestId: string | null;
  projectId: string | null;
}

export const jobFields = { requestId: optionalId(), projectId: optionalId() };

export const jobReferences: Record<keyof JobLink, Reference> = {
  requestId: { to: 'request', onDelete: 'cascade' },
  projectId: { to: 'project', onDelete: 'cascade' },
};

/** Work on a request belongs to its project too, also when it arrives after the conversion. */
export function completeJobLink({ requestId, projectId }: JobLink, records: Reader): JobLink {
  const request = records.get('request', requestId);
  if (request && projectId && request.projectId !== projectId) throw invalid('projectId', 'mismatch');
  return { requestId, projectId: request?.projectId ?? projectId };
}

export function requireJobLink(link: JobLink, records: Reader): JobLink {
  if (!link.requestId && !link.projectId) throw invalid('projectId', 'required');
  return completeJobLink(link, records);
}

/** An accepted quote gives its project a size and a parts list without prices. */
export function equipProject(
  projectId: string,
  { lines, snapshot }: Quote,
  { records, update }: ConsequenceContext,
): void {
  // Project staff get this list, and a line's typed label may mention a price, so the catalogue names each part.
  const parts = lines.flatMap(({ itemId, qty }) => {
    const item = records.get('stockItem', itemId);
    return item ? { itemId, label: item.name, qty } : [];
  });
  update('project', projectId, snapshot?.system ? { parts, systemKwp: snapshot.system.kwp } : { parts });
}

/** Links a won request and its project, and shares the request's work with the project. */
export function handOverToProject(requestId: string, projectId: string, context: ConsequenceContext): void {
  const { records, update, at } = context;
  update('request', requestId, { status: 'won', statusChangedAt: at, projectId });
  update('project', projectId, { requestId });
  for (const entity of ['quote', 'roofDesign', 'calcResult', 'fileRecord'] as const) {
    for (const { id } of records.where(entity, 'requestId', requestId)) update(entity, id, { projectId });
  }
  const [accepted] = records
    .where('quote', 'requestId', requestId)
    .filter(({ status }) => status === 'accepted')
    .sort((a, b) => (a.statusChangedAt + a.id < b.statusChangedAt + b.id ? 1 : -1));
  if (accepted) equipProject(projectId, accepted, context);
}
