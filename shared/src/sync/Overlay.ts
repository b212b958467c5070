import type { EntityName, RecordOf } from '../entities';
import type { AnyRecord, Reader } from '../entities/entity';
import { ensure } from '../memoize';

/** Records as they would be after some writes, which leave the underlying reader untouched. */
export class Overlay implements Reader {
  /** `null` stands for a deleted record. */
  readonly writes = new Map<EntityName, Map<string, AnyRecord | null>>();

  constructor(private readonly base: Reader) {}

  set(entity: EntityName, id: string, record: AnyRecord | null): void {
    ensure(this.writes, entity, () => new Map()).set(id, record);
  }

  get<E extends EntityName>(entity: E, id: string | null | undefined): RecordOf<E> | undefined {
    const written = id ? this.writes.get(entity)?.get(id) : null;
    return written === undefined ? this.base.get(entity, id) : ((written ?? undefined) as RecordOf<E> | undefined);
  }

  where<E extends EntityName>(
    entity: E,
    field: keyof RecordOf<E> & string,
    value: string,
    mentionedId?: string,
  ): readonly RecordOf<E>[] {
    const found = this.base.where(entity, field, value, mentionedId);
    const written = this.writes.get(entity);
    if (!written) return found;
    const matching = [...written.values()].filter((record) => record?.[field] === value) as unknown as RecordOf<E>[];
    return [...found.filter(({ id }) => !written.has(id)), ...matching];
  }
}
