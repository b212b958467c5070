import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import type { Clock } from '@sunrafter/shared/dates';
import type { EntityName, RecordOf } from '@sunrafter/shared/entities';
import { revealsFinance } from '@sunrafter/shared/entities/access';
import type { Actor } from '@sunrafter/shared/roles';
import { applyChange, type Outcome, type Write } from '@sunrafter/shared/sync/applyChange';
import type { Intent } from '@sunrafter/shared/sync/wire';
import type { Database } from '../database';
import { CompanyRecords } from './CompanyRecords';
import { withQuoteNumber } from './quoteNumbers';

export interface Origin {
  actor: Actor;
  /** When the author made the change. It counts as now if absent or in the future. */
  at?: number;
  seenSeq?: number | null;
  device?: string;
  trusted?: boolean;
}

/** What the server does about a write, inside the same transaction. `record` is `null` after a delete. */
export type Reactions = {
  [E in EntityName]?: (
    record: RecordOf<E> | null,
    before: RecordOf<E> | undefined,
    tx: Transaction,
    actor: Actor,
  ) => void;
};

/** The one write path. REST, sync, uploads and jobs all change records through `transact`. */
export class Writer {
  /** Emits a company's id after each commit that changed its records. */
  readonly commits = new EventEmitter().setMaxListeners(0);

  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly reactions: Reactions,
  ) {}

  transact<T>(companyId: string, work: (tx: Transaction) => T): T {
    const followUps: (() => void)[] = [];
    const result = this.db.transaction(() => {
      const head = headOf(this.db, companyId);
      const tx = new Transaction(this.db, companyId, head, this.clock.now(), this.reactions, followUps);
      const value = work(tx);
      if (tx.seq > head) {
        this.db.run('UPDATE company_sequences SET seq = ? WHERE company_id = ?', tx.seq, companyId);
        followUps.push(() => this.commits.emit(companyId));
      }
      return value;
    });
    for (const followUp of followUps) followUp();
    return result;
  }
}

export const headOf = (db: Database, companyId: string): number =>
  db.value<number>('SELECT seq FROM company_sequences WHERE company_id = ?', companyId) ?? 0;

export class Transaction extends CompanyRecords {
  constructor(
    db: Database,
    companyId: string,
    public seq: number,
    readonly now: number,
    private readonly reactions: Reactions,
    /** Run once the transaction has committed. */
    readonly followUps: (() => void)[],
  ) {
    super(db, companyId);
  }

  /** Applies a change whole under the next sequence number, or throws a `Refusal` before storing any of it. */
  apply(intent: Intent, { actor, at = this.now, seenSeq = null, device, trusted }: Origin): Outcome['status'] {
    const stamp = { at: Math.min(at, this.now), seq: this.seq + 1, by: actor.id, device };
    const numbered = withQuoteNumber(intent, this.db, this);
    const { status, writes, losses } = applyChange(numbered, {
      records: this,
      history: this,
      actor,
      stamp,
      seenSeq,
      trusted,
    });
    this.seq = stamp.seq;
    for (const write of writes) this.store(write, stamp.seq);
    for (const loss of losses)
      this.create('replacedEdit', { ...loss, isFinance: revealsFinance(loss.entity, loss.mine) });
    for (const write of writes) this.react(write, actor);
    return status;
  }

  /** Creates a record in the server's own name. */
  create<E extends EntityName>(entity: E, payload: Partial<RecordOf<E>>, recordId: string = randomUUID()): RecordOf<E> {
    return this.applyAsServer({ entity, recordId, op: 'create', payload }) as RecordOf<E>;
  }

  update<E extends EntityName>(entity: E, recordId: string, payload: Partial<RecordOf<E>>): RecordOf<E> {
    return this.applyAsServer({ entity, recordId, op: 'update', payload }) as RecordOf<E>;
  }

  /** Deletes an unreferenced record from within a reaction, under the `seq` of the change being applied. */
  deleteRecord(entity: EntityName, id: string): void {
    this.store({ entity, id, before: undefined, record: null, stamps: {} }, this.seq);
  }

  private applyAsServer(intent: Intent): unknown {
    this.apply(intent, { actor: { id: this.companyId, companyId: this.companyId, role: 'admin' }, trusted: true });
    return this.get(intent.entity, intent.recordId);
  }

  private react({ entity, record, before }: Write, actor: Actor): void {
    this.reactions[entity]?.(record as never, before as never, this, actor);
  }
}
