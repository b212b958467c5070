import type { Schema } from 'yup';
import { entities, type EntityName } from '../entities';
import { can } from '../entities/access';
import type { AnyRecord, ConsequenceContext, Entity, Reader } from '../entities/entity';
import { Refusal } from '../problems';
import type { Actor } from '../roles';
import { check, invalid } from '../validation/check';
import { planDeletion, type RecordKey } from './deletion';
import { differingFields } from './itemOps';
import { applyPatch, CREATED, isUnseenBy, mergePatch, type Author, type Loss, type Stamps } from './merge';
import { Overlay } from './Overlay';
import { missingFields, readPayload } from './readPayload';
import type { Fields, Intent } from './wire';

/** What only the server knows about records. Without it, a change is applied as if nobody else had made one. */
export interface History {
  stampsOf(entity: EntityName, id: string): Stamps;
  /** Why the company has no record of this id, if there is more to it than a wrong id. */
  fateOf(entity: EntityName, id: string): 'deleted' | 'foreign' | undefined;
}

export interface ChangeContext extends Author {
  records: Reader;
  history?: History;
  actor: Actor;
  /** The server itself makes the change, and may set what members cannot. */
  trusted?: boolean;
}

export interface Write extends RecordKey {
  before: AnyRecord | undefined;
  /** `null` deletes the record. */
  record: AnyRecord | null;
  stamps: Stamps;
}

export interface Outcome {
  status: 'applied' | 'superseded';
  writes: Write[];
  losses: (Loss & { entity: EntityName; recordId: string })[];
}

/**
 * Works out all that a change does, or throws a `Refusal`. It stores nothing: the server writes the
 * outcome to SQLite, and a device lays it over its confirmed records.
 */
export const applyChange = (change: Intent, context: ChangeContext): Outcome => new Application(change, context).run();

/** One change on its way through role, shape, references, merge, rules and consequences. */
class Application {
  private readonly entity: Entity;
  private readonly draft: Overlay;
  private readonly hooks: ConsequenceContext;
  private readonly writes = new Map<string, Write>();
  private readonly losses: Outcome['losses'] = [];
  private status: Outcome['status'] = 'applied';

  constructor(
    private readonly change: Intent,
    private readonly context: ChangeContext,
  ) {
    this.entity = entities[change.entity];
    this.draft = new Overlay(context.records);
    this.hooks = {
      records: this.draft,
      actor: context.actor,
      at: new Date(context.stamp.at).toISOString(),
      trusted: context.trusted ?? false,
      update: (entity, id, fields) => this.imply({ entity, id }, fields),
    };
  }

  run(): Outcome {
    const { change, entity } = this;
    const { actor, trusted } = this.hooks;
    const isReserved = change.op === 'create' && entity.serverCreated && !trusted;
    if (isReserved || !can(actor, change.op, change.entity)) throw new Refusal('forbidden');

    const existing = this.find({ entity: change.entity, id: change.recordId });
    if (change.op === 'create') this.create(existing);
    else if (typeof existing !== 'object') throw new Refusal(existing ?? 'not_found');
    else if (!can(actor, change.op, change.entity, existing)) throw new Refusal('forbidden');
    else if (change.op === 'update') this.update(existing, readPayload(entity, change.payload, trusted));
    else if (entity.deleteAs) this.update(existing, entity.deleteAs);
    else this.delete(existing);

    return { status: this.status, writes: [...this.writes.values()], losses: this.losses };
  }

  private create(existing: AnyRecord | 'deleted' | undefined): void {
    const { change, entity, hooks } = this;
    const payload = applyPatch(entity, {}, readPayload(entity, change.payload, hooks.trusted));
    const isShared = entity.hasSharedId?.(change.recordId, payload);
    if (existing === 'deleted') throw new Refusal('stays_deleted');
    if (existing && isShared) return;
    if (existing) throw new Refusal('already_exists');

    this.checkReferences(payload);
    const given = { ...entity.defaults?.(payload, hooks), ...payload };
    const base = {
      id: change.recordId,
      companyId: hooks.actor.companyId,
      createdAt: hooks.at,
      updatedAt: hooks.at,
      version: 0,
    };
    // Everyone who creates a shared record sees the same one, so its creation rivals nobody's edits.
    this.settle(
      { ...base, ...given, ...missingFields(entity, given) },
      undefined,
      isShared ? {} : { [CREATED]: this.context.stamp },
    );
  }

  private update(before: AnyRecord, patch: Fields): void {
    const { entity } = this;
    const { record, stamps } = this.merge(this.change.entity, before, patch, this.context, entity.ruled?.(patch) ?? []);
    const changed = differingFields(before, record);
    this.checkReferences(changed);
    const fixed = entity.fixed?.find((field) => field in changed);
    if (fixed) throw invalid(fixed, 'fixed');
    // Items that several people added can together pass a list's limit.
    for (const field of entity.itemLists ?? [])
      if (field in changed) check(entity.schema.fields[field] as Schema, record[field], field);
    this.settle(record, before, stamps);
  }

  private delete(record: AnyRecord): void {
    this.entity.deleteRules?.(record, this.hooks);
    const { removed, unlinked, blockedBy } = planDeletion(this.draft, this.change.entity, this.change.recordId);
    if (blockedBy) throw new Refusal(blockedBy);
    const stamps = [...removed, ...unlinked].flatMap((key) => Object.values(this.stampsOf(key)));
    if (stamps.some((stamp) => isUnseenBy(this.context, stamp))) throw new Refusal('changed_since');
    for (const link of unlinked) this.imply(link, { [link.field]: null });
    for (const key of removed) this.write(key, null, {});
  }

  private settle(proposed: AnyRecord, before: AnyRecord | undefined, stamps: Stamps): void {
    const record = { ...proposed, ...this.entity.rules?.(proposed, before, this.hooks) };
    this.write({ entity: this.change.entity, id: record.id }, record, stamps);
    this.entity.consequences?.(record, before, this.hooks);
  }

  private imply(key: RecordKey, fields: Fields): void {
    const before = this.draft.get(key.entity, key.id) as AnyRecord | undefined;
    // A device that is fetching its records anew may not have this one yet.
    if (!before) return;
    const patch = differingFields(before, fields);
    if (!Object.keys(patch).length) return;
    const author: Author = { seenSeq: this.context.seenSeq, stamp: { ...this.context.stamp, implied: true } };
    const { record, stamps } = this.merge(key.entity, before, patch, author, Object.keys(patch));
    this.write(key, record, stamps);
  }

  private merge(
    entity: EntityName,
    before: AnyRecord,
    patch: Fields,
    author: Author,
    forced: string[],
  ): { record: AnyRecord; stamps: Stamps } {
    const merged = mergePatch(
      entities[entity],
      before,
      this.stampsOf({ entity, id: before.id }),
      patch,
      author,
      forced,
    );
    if (merged.superseded) this.status = 'superseded';
    for (const loss of merged.losses) this.losses.push({ ...loss, entity, recordId: before.id });
    return merged;
  }

  private checkReferences(fields: Fields): void {
    for (const [field, value] of Object.entries(fields)) {
      const reference = this.entity.references?.[field];
      if (reference && value && this.resolve(field, reference.to, value as string) === 'deleted')
        throw new Refusal('parent_deleted');
      const mention = this.entity.mentions?.[field];
      for (const id of mention?.ids(fields as AnyRecord) ?? []) if (id) this.resolve(field, mention!.to, id);
    }
  }

  private resolve(field: string, entity: EntityName, id: string): AnyRecord | 'deleted' | undefined {
    const target = this.find({ entity, id });
    // A device may simply not have fetched the record yet, so only the server refuses an unknown id.
    if (!target && this.context.history) throw invalid(field, 'unknownRecord');
    if (typeof target === 'object' && !can(this.context.actor, 'read', entity, target)) throw new Refusal('forbidden');
    return target;
  }

  private find({ entity, id }: RecordKey): AnyRecord | 'deleted' | undefined {
    const found = (this.draft.get(entity, id) as AnyRecord | undefined) ?? this.context.history?.fateOf(entity, id);
    if (found === 'foreign') throw new Refusal('other_company');
    return found;
  }

  private stampsOf({ entity, id }: RecordKey): Stamps {
    return this.writes.get(entity + id)?.stamps ?? this.context.history?.stampsOf(entity, id) ?? {};
  }

  private write({ entity, id }: RecordKey, fields: AnyRecord | null, stamps: Stamps): void {
    const { at } = this.hooks;
    const record = fields && {
      ...fields,
      updatedAt: fields.updatedAt > at ? fields.updatedAt : at,
      version: Math.max(fields.version, this.context.stamp.seq),
    };
    const before = this.context.records.get(entity, id) as AnyRecord | undefined;
    this.writes.set(entity + id, { entity, id, before, record, stamps });
    this.draft.set(entity, id, record);
  }
}
