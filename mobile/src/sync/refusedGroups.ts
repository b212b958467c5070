import type { PendingChange } from './pendingChange';

/** A refused change, with the later ones that failed because it did. */
export interface RefusedGroup {
  id: string;
  cause: PendingChange;
  dependents: PendingChange[];
}

export function groupRefused(refused: readonly PendingChange[]): RefusedGroup[] {
  const groups: RefusedGroup[] = [];
  /** By the ids of the changes in each group, and of the records that they would have created. */
  const groupOf = new Map<unknown, RefusedGroup>();
  for (const change of refused) {
    const { id, op, recordId, needs, payload } = change;
    let group = [recordId, needs, ...Object.values(payload)].map((value) => groupOf.get(value)).find(Boolean);
    if (group) group.dependents.push(change);
    else groups.push((group = { id: change.key, cause: change, dependents: [] }));
    groupOf.set(id, group);
    if (op === 'create') groupOf.set(recordId, group);
  }
  return groups;
}
