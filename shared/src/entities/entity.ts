import type { AnyObjectSchema, InferType } from 'yup';
import type { ProblemCode } from '../problems';
import type { Actor, Role } from '../roles';
import type { EntityName, RecordOf } from '.';

export type BaseRecord = {
  id: string;
  companyId: string;
  createdAt: string;
  updatedAt: string;
  /** The company's sequence number at the record's last write; 0 until the server has it. */
  version: number;
};

export type Stored<S extends AnyObjectSchema> = BaseRecord & InferType<S>;

/** A record as the engine sees it, which knows no entity's fields. */
export type AnyRecord = BaseRecord & Record<string, unknown>;

/** Read access to records: SQLite on the server, the local store on a device. */
export interface Reader {
  get<E extends EntityName>(entity: E, id: string | null | undefined): RecordOf<E> | undefined;
  /** `mentionedId` is an optional prefilter: a reader may omit records whose `mentions` fields lack that id. */
  where<E extends EntityName>(
    entity: E,
    field: keyof RecordOf<E> & string,
    value: string,
    mentionedId?: string,
  ): readonly RecordOf<E>[];
}

export interface RuleContext {
  records: Reader;
  actor: Actor;
  /** When the change was made, as ISO 8601. */
  at: string;
  /** Whether the server itself is making the change. */
  trusted: boolean;
}

export interface ConsequenceContext extends RuleContext {
  /** Sets fields of another record as part of the same change, past that record's own rules. */
  update<E extends EntityName>(entity: E, id: string, fields: Partial<RecordOf<E>>): void;
}

export interface Reference {
  to: EntityName;
  /** What deleting the target does to this record. A problem code blocks the deletion with that reason. */
  onDelete?: 'cascade' | 'unlink' | ProblemCode;
}

type Field<R> = keyof R & string;

/** All that server and app know about one kind of record. */
export interface Entity<R extends BaseRecord = AnyRecord> {
  /** Its REST path. With underscores, it names the table. */
  path: string;
  schema: AnyObjectSchema;
  access: Record<'read' | 'create' | 'update' | 'delete', readonly Role[]>;
  /** Holds the one member who may see the record. */
  privateTo?: Field<R>;
  /** Holds the one member who may delete the record, Admins aside. */
  ownedBy?: Field<R>;
  /** Fields that only finance roles are sent. */
  financeFields?: Field<R>[];
  /** A record with this field set is sent only to finance roles. */
  financeWhen?: Field<R>;
  /** Only the server creates these records. */
  serverCreated?: true;
  /** Fields that rules or the server set. They are ignored in a member's change. */
  computed?: Field<R>[];
  /** Fields that keep the value they were created with. */
  fixed?: Field<R>[];
  /** Values that are never stored, and that REST replies add. */
  derived?: string[];
  references?: Partial<Record<Field<R>, Reference>>;
  /** Ids inside lists and objects. They must be the company's own, and may outlive their record. */
  mentions?: Partial<Record<Field<R>, { to: EntityName; ids(record: R): (string | null | undefined)[] }>>;
  /** Lists that merge item by item. */
  itemLists?: Field<R>[];
  /** Fields that merge as one value. */
  together?: Field<R>[][];
  /** Fields of this patch that `rules` decide on, whatever the timestamps say. */
  ruled?(patch: Partial<R>): string[];
  /** Whether the id follows from the payload, so that two devices may create the same record. */
  hasSharedId?(id: string, payload: Partial<R>): boolean;
  /** Values for what a create leaves out, where they depend on who creates it or on other records. */
  defaults?(payload: Partial<R>, context: RuleContext): Partial<R>;
  /** Throws a `Refusal`, or returns the computed fields. `before` is undefined on create. */
  rules?(record: R, before: R | undefined, context: RuleContext): Partial<R> | void;
  consequences?(record: R, before: R | undefined, context: ConsequenceContext): void;
  /** Throws a `Refusal` if the record may not be deleted on its own. */
  deleteRules?(record: R, context: RuleContext): void;
  /** A delete sets these fields and keeps the record. */
  deleteAs?: Partial<R>;
}
