import { entities, entityNames, type EntityName } from '@sunrafter/shared/entities';
import { seesFinance, type Role } from '@sunrafter/shared/roles';
import type { Schema } from 'yup';

export interface Column {
  field: string;
  name: string;
  /** The SQL that reads the column as a JSON value. */
  asJson: string;
  toSql(value: unknown): unknown;
}

export interface Table {
  name: string;
  columns: Column[];
  /** The SQL that reads a row as the record's JSON. */
  asJson: string;
}

export const columnName = (field: string): string => field.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);

function column(field: string, type = 'string'): Column {
  const name = columnName(field);
  if (type === 'string' || type === 'number') return { field, name, asJson: name, toSql: (value) => value };
  if (type === 'boolean') return { field, name, asJson: `json(iif(${name}, 'true', 'false'))`, toSql: Number };
  return { field, name, asJson: `json(${name})`, toSql: (value) => (value === null ? null : JSON.stringify(value)) };
}

function tableOf(entity: EntityName): Table {
  const { path, schema } = entities[entity];
  const columns = [
    ...['id', 'companyId', 'createdAt', 'updatedAt', 'version'].map((field) => column(field)),
    ...Object.entries(schema.fields).map(([field, fieldSchema]) => column(field, (fieldSchema as Schema).type)),
  ];
  const asJson = `json_object(${columns.map(({ field, asJson }) => `'${field}', ${asJson}`).join(', ')})`;
  return { name: path.replaceAll('-', '_'), columns, asJson };
}

/** Each entity's table. Every name spliced into SQL comes from here, never from a request. */
export const tables = Object.fromEntries(entityNames.map((entity) => [entity, tableOf(entity)])) as Record<
  EntityName,
  Table
>;

/** The condition for the rows that a member may read. Bind the member as `@id` and `@companyId`. */
export function visibleRows(entity: EntityName, role: Role): string {
  const { privateTo, financeWhen } = entities[entity];
  const conditions = ['company_id = @companyId'];
  if (privateTo) conditions.push(`${columnName(privateTo)} = @id`);
  if (financeWhen && !seesFinance(role)) conditions.push(`ifnull(${columnName(financeWhen)}, 0) = 0`);
  return conditions.join(' AND ');
}
