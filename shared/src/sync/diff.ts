import { entities, type EntityName } from '../entities';
import { diffItems, differingFields, type Item } from './itemOps';
import type { Fields } from './wire';

/** The smallest update that turns `before` into `after`, so that it collides with as little as possible. */
export function diffFields(entity: EntityName, before: Fields, after: Fields): Fields {
  const { itemLists = [], together = [] } = entities[entity];
  const payload = differingFields(before, after);
  for (const group of together) {
    if (!group.some((field) => field in payload)) continue;
    for (const field of group) payload[field] = after[field] === undefined ? before[field] : after[field];
  }
  for (const field of itemLists) {
    const ops = field in payload && diffItems(before[field] as Item[], after[field] as Item[]);
    if (ops) payload[field] = ops;
    else delete payload[field];
  }
  return payload;
}
