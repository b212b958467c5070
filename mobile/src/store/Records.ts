import { entityNames, type EntityName, type RecordOf } from '@sunrafter/shared/entities';
import type { BaseRecord, Reader } from '@sunrafter/shared/entities/entity';
import { Table } from './Table';

export type Writes = Iterable<readonly [EntityName, Iterable<readonly [id: string, record: BaseRecord | null]>]>;

/** All of a company's records that this device holds, as one value that never mutates. */
export class Records implements Reader {
  constructor(private readonly tables = new Map(entityNames.map((entity) => [entity, new Table<BaseRecord>()]))) {}

  get size(): number {
    return entityNames.reduce((size, entity) => size + this.table(entity).size, 0);
  }

  table<E extends EntityName>(entity: E): Table<RecordOf<E>> {
    return this.tables.get(entity) as unknown as Table<RecordOf<E>>;
  }

  get<E extends EntityName>(entity: E, id: string | null | undefined): RecordOf<E> | undefined {
    return this.table(entity).get(id);
  }

  where<E extends EntityName>(entity: E, field: keyof RecordOf<E> & string, value: string): RecordOf<E>[] {
    return this.table(entity).where(field, value as never);
  }

  with(writes: Writes): Records {
    const tables = new Map(this.tables);
    for (const [entity, records] of writes) tables.set(entity, tables.get(entity)!.with(records));
    return entityNames.every((entity) => tables.get(entity) === this.tables.get(entity)) ? this : new Records(tables);
  }
}
