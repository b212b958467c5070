import type { AnyObjectSchema, ArraySchema, Schema } from 'yup';
import type { Entity } from '../entities/entity';
import { Refusal } from '../problems';
import { check, invalid } from '../validation/check';
import { isPlainObject, line, list, object } from '../validation/fields';
import type { Issues } from '../validation/issues';
import { withoutRepeats, type Item, type ItemOps, type KeyedItem } from './itemOps';
import type { Fields } from './wire';

const BASE_FIELDS = ['id', 'companyId', 'createdAt', 'updatedAt', 'version'];
const MAX_FIELDS = 50;
const itemName = line(64).required();
const itemNames = list(itemName, 100);
const itemEdits = list(object({ id: itemName }).required(), 100);

const schemaOf = (schema: AnyObjectSchema, field: string): Schema | undefined =>
  Object.hasOwn(schema.fields, field) ? (schema.fields[field] as Schema) : undefined;

/** Reads each field, and refuses once with the issues of all. */
function readFields(fields: string[], read: (field: string) => unknown): Fields {
  const values: Fields = {};
  let issues: Issues | undefined;
  for (const field of fields) {
    try {
      values[field] = read(field);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      issues = { ...issues, ...error.issues };
    }
  }
  if (issues) throw new Refusal('invalid', issues);
  return values;
}

function readItemOps(schema: Schema, field: string, { add, edit, remove, ...rest }: Fields): ItemOps {
  const item = (schema as ArraySchema<Item[], object>).innerType as AnyObjectSchema;
  if (Object.keys(rest).length || (edit && item.type !== 'object')) throw invalid(field, 'wrongType');
  const readEdit = (_checked: unknown, index: number): KeyedItem => {
    const given = (edit as Fields[])[index]!;
    return check(item.pick(Object.keys(given).filter((key) => schemaOf(item, key))), given, field) as KeyedItem;
  };
  return {
    add: check(schema, add, field),
    edit: check(itemEdits, edit, field).map(readEdit),
    remove: check(itemNames, remove, field),
  };
}

/**
 * Checks and tidies the fields that a payload names, and no others: filling in defaults here would
 * erase what an update left out. Read-only fields are dropped, so a fetched record can be sent back.
 */
export function readPayload(entity: Entity, payload: Fields, trusted: boolean): Fields {
  const { schema, computed = [], derived = [], itemLists = [] } = entity;
  const named = Object.keys(payload);
  if (named.length > MAX_FIELDS) throw invalid('payload', 'tooMany', MAX_FIELDS);
  const isWritable = (field: string): boolean =>
    payload[field] !== undefined &&
    !BASE_FIELDS.includes(field) &&
    !derived.includes(field) &&
    (trusted || !computed.includes(field));

  return readFields(named.filter(isWritable), (field) => {
    const [fieldSchema, value] = [schemaOf(schema, field), payload[field]];
    if (!fieldSchema) throw invalid(field.slice(0, 64), 'unknownField');
    if (!itemLists.includes(field)) return check(fieldSchema, value, field);
    return isPlainObject(value)
      ? readItemOps(fieldSchema, field, value)
      : withoutRepeats(check(fieldSchema, value, field));
  });
}

/** The schema's defaults for what a new record still lacks. Refuses if a required field is among them. */
export function missingFields({ schema, computed = [] }: Entity, given: Fields): Fields {
  const missing = Object.keys(schema.fields).filter((field) => given[field] === undefined);
  return readFields(missing, (field) => {
    const fieldSchema = schemaOf(schema, field)!;
    return computed.includes(field) ? fieldSchema.getDefault() : check(fieldSchema, undefined, field);
  });
}
