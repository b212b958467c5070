import { entities, type EntityName, type RecordOf } from '@sunrafter/shared/entities';
import { can } from '@sunrafter/shared/entities/access';
import type { AnyRecord, Reader } from '@sunrafter/shared/entities/entity';
import { ensure, memoize } from '@sunrafter/shared/memoize';
import { Refusal } from '@sunrafter/shared/problems';
import type { Actor } from '@sunrafter/shared/roles';
import type { History, Write } from '@sunrafter/shared/sync/applyChange';
import type { Stamps } from '@sunrafter/shared/sync/merge';
import type { Database } from '../database';
import { columnName, tables, type Table } from './tables';

type Loaded = [record: AnyRecord, stamps: Stamps] | null;

const loadQuery = memoize(
  ({ name, asJson }: Table) =>
    `SELECT json_array(${asJson}, json(stamps)) FROM ${name} WHERE id = ? AND company_id = ?`,
);

/** One company's records in SQLite. It remembers what it has read, so it serves one call and is then dropped. */
export class CompanyRecords implements Reader, History {
  private readonly loaded = new Map<string, Loaded>();

  constructor(
    protected readonly db: Database,
    readonly companyId: string,
  ) {}

  get<E extends EntityName>(entity: E, id: string | null | undefined): RecordOf<E> | undefined {
    return id ? (this.load(entity, id)?.[0] as RecordOf<E> | undefined) : undefined;
  }

  where<E extends EntityName>(
    entity: E,
    field: keyof RecordOf<E> & string,
    value: string,
    mentionedId?: string,
  ): RecordOf<E>[] {
    const { name, asJson } = tables[entity];
    // `likely` steers SQLite to the index on the field, which is far narrower than the company's.
    let sql = `SELECT json_group_array(${asJson}) FROM ${name} WHERE ${columnName(field)} = @value AND likely(company_id = @companyId)`;
    if (mentionedId) {
      const mentionColumns = Object.keys(entities[entity].mentions!).map(columnName);
      sql += ` AND instr(concat(${mentionColumns.join(', ')}), @mentionedId)`;
    }
    return JSON.parse(this.db.value<string>(sql, { value, mentionedId, companyId: this.companyId })!) as RecordOf<E>[];
  }

  /** The record, or the refusal that this member gets for asking. */
  getAs<E extends EntityName>(actor: Actor, entity: E, id: string): RecordOf<E> {
    const record = this.get(entity, id);
    if (!can(actor, 'read', entity, record)) throw new Refusal('forbidden');
    if (record) return record;
    const fate = this.fateOf(entity, id) ?? 'not_found';
    throw new Refusal(fate === 'foreign' ? 'other_company' : fate);
  }

  stampsOf(entity: EntityName, id: string): Stamps {
    return this.load(entity, id)?.[1] ?? {};
  }

  fateOf(entity: EntityName, id: string): 'deleted' | 'foreign' | undefined {
    const owner = this.db.value<string>(
      `SELECT company_id FROM ${tables[entity].name} WHERE id = @id
       UNION ALL SELECT company_id FROM tombstones WHERE entity = @entity AND id = @id`,
      { entity, id },
    );
    return owner === undefined ? undefined : owner === this.companyId ? 'deleted' : 'foreign';
  }

  protected store({ entity, id, before, record, stamps }: Write, seq: number): void {
    const { name, columns } = tables[entity];
    this.loaded.set(entity + id, record && [record, stamps]);
    if (!record) {
      this.db.run(`DELETE FROM ${name} WHERE id = ?`, id);
      this.db.run(
        'INSERT INTO tombstones (entity, id, company_id, version) VALUES (?, ?, ?, ?)',
        entity,
        id,
        this.companyId,
        seq,
      );
      return;
    }
    const written = columns.filter(({ field }) => record[field] !== before?.[field]);
    const names = `${written.map((column) => column.name).join(', ')}, bytes, stamps`;
    const marks = `${'?, '.repeat(written.length)}?, ?`;
    const values = [
      ...written.map(({ field, toSql }) => toSql(record[field])),
      JSON.stringify(record).length,
      JSON.stringify(stamps),
    ];
    if (before) this.db.run(`UPDATE ${name} SET (${names}) = (${marks}) WHERE id = ?`, ...values, id);
    else this.db.run(`INSERT INTO ${name} (${names}) VALUES (${marks})`, ...values);
  }

  private load(entity: EntityName, id: string): Loaded {
    return ensure(
      this.loaded,
      entity + id,
      () => JSON.parse(this.db.value(loadQuery(tables[entity]), id, this.companyId) ?? 'null') as Loaded,
    );
  }
}
