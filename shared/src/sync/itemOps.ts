import isEqual from 'fast-deep-equal';
import type { Fields } from './wire';

export type KeyedItem = Fields & { id: string };

/** A tag, a team member's id or a checklist item. */
export type Item = string | KeyedItem;

/** Changes to single items of a list, which leave its other items alone. */
export interface ItemOps {
  add?: Item[];
  edit?: KeyedItem[];
  remove?: string[];
}

export const nameOf = (item: Item): string => (typeof item === 'string' ? item : item.id);

/** Two items with one key are the same item, so `Farm` and `farm` are one tag. */
export const keyOf = (item: Item): string => nameOf(item).toLowerCase();

export const findItem = (items: readonly Item[], wanted: Item): Item | undefined =>
  items.find((item) => keyOf(item) === keyOf(wanted));

export function withoutRepeats(items: readonly Item[]): Item[] {
  const seen = new Set<string>();
  return items.filter((item) => seen.size < seen.add(keyOf(item)).size);
}

export function applyItemOps(items: readonly Item[], { add = [], edit = [], remove = [] }: ItemOps): Item[] {
  const kept = items
    .filter((item) => !findItem(remove, item))
    .map((item) => (typeof item === 'string' ? item : { ...item, ...(findItem(edit, item) as KeyedItem | undefined) }));
  return withoutRepeats([...kept, ...add]);
}

export function differingFields(before: Fields, after: Fields): Fields {
  const differing: Fields = {};
  for (const field in after)
    if (after[field] !== undefined && !isEqual(after[field], before[field])) differing[field] = after[field];
  return differing;
}

/** The operations that turn one list into the other, or `undefined` if only the order differs. */
export function diffItems(before: readonly Item[], after: readonly Item[]): ItemOps | undefined {
  const add = after.filter((item) => !findItem(before, item));
  const remove = before.filter((item) => !findItem(after, item)).map(nameOf);
  const edit = after.flatMap((item) => {
    const old = findItem(before, item);
    if (typeof item === 'string' || typeof old !== 'object' || isEqual(old, item)) return [];
    return [{ ...differingFields(old, item), id: item.id }];
  });
  const ops = Object.entries({ add, edit, remove }).filter(([, items]) => items.length);
  return ops.length ? Object.fromEntries(ops) : undefined;
}
