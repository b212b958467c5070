import { randomUUID } from 'node:crypto';
import type { EntityName, RecordOf } from '@sunrafter/shared/entities';
import type { Fields, Intent } from '@sunrafter/shared/sync/wire';
import type { Origin, Transaction } from '../../server/src/records/Writer';

/** Someone making changes at one moment, under the same rules as in the app. */
export interface Author {
  create<E extends EntityName>(entity: E, payload: Fields, id?: string): RecordOf<E>;
  update<E extends EntityName>(entity: E, id: string, payload: Fields): RecordOf<E>;
}

type Transact = <T>(work: (tx: Transaction) => T) => T;

export function authorOf(transact: Transact, origin: Origin): Author {
  const apply = <E extends EntityName>(intent: Intent & { entity: E }): RecordOf<E> =>
    transact((tx) => {
      tx.apply(intent, origin);
      return tx.get<E>(intent.entity, intent.recordId)!;
    });
  return {
    create: (entity, payload, recordId = randomUUID()) => apply({ entity, recordId, op: 'create', payload }),
    update: (entity, recordId, payload) => apply({ entity, recordId, op: 'update', payload }),
  };
}
