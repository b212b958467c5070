import { isEntityName } from '@sunrafter/shared/entities';
import { Refusal } from '@sunrafter/shared/problems';
import type { Actor } from '@sunrafter/shared/roles';
import {
  operations,
  parseCursor,
  syncLimits,
  type ChangeResult,
  type Fields,
  type PushReply,
} from '@sunrafter/shared/sync/wire';
import { invalid } from '@sunrafter/shared/validation/check';
import { isId, isInstant, isPlainObject } from '@sunrafter/shared/validation/fields';
import type { Services } from '../services';
import { currentEpoch, requireEpoch } from './epoch';
import type { Transaction } from './Writer';

type Envelope = Fields & { id: string };

const isShortText = (value: unknown): value is string => typeof value === 'string' && /^[\w.:-]{1,64}$/.test(value);

/** Without ids there is no answering change by change, so the whole batch is refused. */
function readBatch(body: unknown): Envelope[] {
  if (!Array.isArray(body)) throw invalid('body', 'wrongType');
  if (body.length > syncLimits.batchChanges)
    throw new Refusal('too_large', { body: { code: 'tooMany', limit: syncLimits.batchChanges } });
  const nameless = body.findIndex((change) => !isPlainObject(change) || !isShortText(change.id));
  if (nameless >= 0) throw invalid(`[${nameless}].id`, 'notAnId');
  return body as Envelope[];
}

function apply(tx: Transaction, actor: Actor, change: Envelope, seenSeq: number | null): Omit<ChangeResult, 'id'> {
  const { entity, updatedAt, device } = change;
  const op = operations.find((known) => known === change.op);
  const recordId = typeof change.recordId === 'string' && change.recordId.toLowerCase();
  const payload = change.payload ?? {};
  try {
    if (!isEntityName(entity)) throw invalid('entity', 'notAChoice');
    if (!op) throw invalid('op', 'notAChoice');
    if (!isId(recordId)) throw invalid('recordId', 'notAnId');
    if (!isPlainObject(payload)) throw invalid('payload', 'wrongType');
    if (!isInstant(updatedAt)) throw invalid('updatedAt', 'notATime');
    if (device !== undefined && !isId(device)) throw invalid('device', 'notAnId');
    const status = tx.apply({ entity, recordId, op, payload }, { actor, at: Date.parse(updatedAt), seenSeq, device });
    return { status, seq: tx.seq };
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    // Marking a deleted notification as read loses no user input, so it is not reported as refused.
    if (entity === 'notification' && error.status === 404) return { status: 'superseded', seq: tx.seq };
    return { status: 'refused', error: error.toProblem() };
  }
}

/** Takes a batch in order, in one transaction. A change that was seen before gets its first result again. */
export function push({ db, writer }: Services, actor: Actor, body: unknown, expectedEpoch?: string): PushReply {
  const changes = readBatch(body);
  const epoch = currentEpoch(db);
  requireEpoch(db, expectedEpoch);
  const seqAtRestore = db.value<number>(
    'SELECT seq_at_restore FROM company_sequences WHERE company_id = ?',
    actor.companyId,
  )!;

  const results = writer.transact(actor.companyId, (tx) =>
    changes.map((change): ChangeResult => {
      const receipt = db.value<string>(
        'SELECT result FROM receipts WHERE member_id = ? AND change_id = ?',
        actor.id,
        change.id,
      );
      if (receipt) return { ...(JSON.parse(receipt) as ChangeResult), id: change.id };
      const seen = parseCursor(change.seen);
      const result = apply(
        tx,
        actor,
        change,
        seen ? Math.min(seen.seq, seen.epoch === epoch ? Infinity : seqAtRestore) : null,
      );
      db.run(
        'INSERT INTO receipts (member_id, change_id, result) VALUES (?, ?, ?)',
        actor.id,
        change.id,
        JSON.stringify(result),
      );
      return { ...result, id: change.id };
    }),
  );
  return { epoch, results };
}
