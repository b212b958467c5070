import { entities, entityNames, type EntityName } from '../entities';
import type { Reader } from '../entities/entity';
import type { ProblemCode } from '../problems';

export interface RecordKey {
  entity: EntityName;
  id: string;
}

export interface DeletionPlan {
  /** The record itself, then all that goes with it. */
  removed: RecordKey[];
  /** Records that stay, with this field emptied. */
  unlinked: (RecordKey & { field: string })[];
  blockedBy?: ProblemCode;
}

const links = entityNames.flatMap((entity) =>
  Object.entries(entities[entity].references ?? {}).flatMap(([field, reference]) =>
    reference?.onDelete ? { entity, field, to: reference.to, onDelete: reference.onDelete } : [],
  ),
);

/** What deleting a record would do. The confirmation dialog and the delete itself both follow it. */
export function planDeletion(records: Reader, entity: EntityName, id: string): DeletionPlan {
  const removed = new Map<string, RecordKey>([[entity + id, { entity, id }]]);
  const others: ((typeof links)[number] & { id: string })[] = [];

  for (const parent of removed.values()) {
    for (const link of links.filter(({ to }) => to === parent.entity)) {
      for (const child of records.where(link.entity, link.field as 'id', parent.id)) {
        if (link.onDelete === 'cascade') removed.set(link.entity + child.id, { entity: link.entity, id: child.id });
        else others.push({ ...link, id: child.id });
      }
    }
  }

  const staying = others.filter((other) => !removed.has(other.entity + other.id));
  return {
    removed: [...removed.values()],
    unlinked: staying.filter(({ onDelete }) => onDelete === 'unlink'),
    blockedBy: staying.find(({ onDelete }) => onDelete !== 'unlink')?.onDelete as ProblemCode | undefined,
  };
}
