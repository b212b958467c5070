import { Refusal } from '@sunrafter/shared/problems';
import type { Actor } from '@sunrafter/shared/roles';
import { applyChange } from '@sunrafter/shared/sync/applyChange';
import { Overlay } from '@sunrafter/shared/sync/Overlay';
import type { Change } from '@sunrafter/shared/sync/wire';
import type { Records } from '../store/Records';
import type { Confirmed } from './pages';
import { isUpload, type PendingChange } from './pendingChange';

/** Applies a change as the server will if nobody else interferes, or throws the `Refusal` it would get. */
export function applyLocally(overlay: Overlay, change: Change, actor: Actor): void {
  const stamp = { at: Date.parse(change.updatedAt), seq: 0, by: actor.id };
  const { writes } = applyChange(change, { records: overlay, actor, stamp, seenSeq: null, trusted: isUpload(change) });
  for (const { entity, id, record } of writes) overlay.set(entity, id, record);
}

/** Whether the confirmed records have yet to include the change. */
export function isUnconfirmed(
  { ack, error, entity, recordId }: PendingChange,
  { records, cursor, settledSeq }: Confirmed,
): boolean {
  if (error) return false;
  if (!ack || ack.epoch !== cursor?.epoch) return true;
  return ack.seq > settledSeq && ack.seq > (records.get(entity, recordId)?.version ?? 0);
}

/** Lays changes over records. One that no longer fits is passed over, and left for the server to judge. */
export function replay(records: Records, changes: readonly Change[], actor: Actor): Records {
  const overlay = new Overlay(records);
  for (const change of changes) {
    try {
      applyLocally(overlay, change, actor);
    } catch (error) {
      // Even a fault in a rule must not keep the app from opening and sending its queue.
      if (!(error instanceof Refusal)) console.error(error);
    }
  }
  return records.with(overlay.writes);
}
