import isEqual from 'fast-deep-equal';
import type { AnyRecord, Entity } from '../entities/entity';
import { applyItemOps, findItem, keyOf, nameOf, type Item, type ItemOps, type KeyedItem } from './itemOps';
import type { Fields } from './wire';

/** Who last set a value, and when by the clock (`at`) and by the company's sequence (`seq`). */
export interface Stamp {
  at: number;
  seq: number;
  by: string;
  device?: string;
  /** The value followed from another change; nobody typed it. */
  implied?: true;
}

/** By slot: `phone`, `tags/farm`, `checklist/<id>/done`, and `*` for the record's creation. */
export type Stamps = Record<string, Stamp>;
export const CREATED = '*';

/** A full checklist has 300. */
const MAX_ITEM_STAMPS = 400;

export interface Author {
  stamp: Stamp;
  /** The last sequence number the author had seen; `null` for an outside program. */
  seenSeq: number | null;
}

/** A typed value that gave way to another. Both are payloads that would set the value. */
export interface Loss {
  memberId: string;
  byId: string;
  mine: Fields;
  theirs: Fields;
}

/** One value that wins or loses on its own: a field, a group of fields, a list item or an item's field. */
interface Slot {
  key: string;
  field: string;
  patch: Fields;
  /** The payload that would set this slot to what it is in the record. */
  read(record: Fields): Fields;
  /** An edit to this item is lost if the item is gone. */
  needs?: Item;
}

export const isUnseenBy = ({ stamp: own, seenSeq }: Author, { seq, device }: Stamp): boolean =>
  seenSeq !== null && seq > seenSeq && (!device || device !== own.device);

function pick(source: Fields, fields: string[]): Fields {
  const picked: Fields = {};
  for (const field of fields) if (field in source) picked[field] = source[field];
  return picked;
}

function itemSlots(field: string, { add = [], edit = [], remove = [] }: ItemOps): Slot[] {
  const slot = (item: Item, ops: ItemOps, property?: string): Slot => ({
    key: `${field}/${encodeURIComponent(keyOf(item))}${property ? `/${property}` : ''}`,
    field,
    patch: { [field]: ops },
    needs: property ? item : undefined,
    read(record) {
      const found = findItem(record[field] as Item[], item);
      if (!found) return { [field]: { remove: [nameOf(item)] } };
      return { [field]: property ? { edit: [pick(found as KeyedItem, ['id', property])] } : { add: [found] } };
    },
  });
  return [
    ...remove.map((item) => slot(item, { remove: [item] })),
    ...add.map((item) => slot(item, { add: [item] })),
    ...edit.flatMap(({ id, ...values }) =>
      Object.entries(values).map(([property, value]) => slot(id, { edit: [{ id, [property]: value }] }, property)),
    ),
  ];
}

const isItemOps = (entity: Entity, field: string, value: unknown): value is ItemOps =>
  Boolean(entity.itemLists?.includes(field)) && !Array.isArray(value);

function slotsOf(entity: Entity, patch: Fields): Slot[] {
  return Object.entries(patch).flatMap(([field, value]) => {
    if (isItemOps(entity, field, value)) return itemSlots(field, value);
    const group = entity.together?.find((fields) => fields.includes(field)) ?? [field];
    if (field !== group.find((member) => member in patch)) return [];
    return { key: group[0]!, field, patch: pick(patch, group), read: (record: Fields) => pick(record, group) };
  });
}

export function applyPatch<R extends Fields>(entity: Entity, record: R, patch: Fields): R {
  const next: Fields = { ...record };
  for (const [field, value] of Object.entries(patch)) {
    next[field] = isItemOps(entity, field, value) ? applyItemOps((record[field] ?? []) as Item[], value) : value;
  }
  return next as R;
}

export interface Merged {
  record: AnyRecord;
  stamps: Stamps;
  losses: Loss[];
  /** Some of the patch lost to a later edit. */
  superseded: boolean;
}

/**
 * Merges a patch slot by slot. A value replaces the present one if its author had seen that one,
 * if it is at least as late, or if its field is `forced`. Whoever loses a value unseen is told.
 */
export function mergePatch(
  entity: Entity,
  record: AnyRecord,
  stamps: Stamps,
  patch: Fields,
  author: Author,
  forced: string[],
): Merged {
  const merged: Merged = { record, stamps: { ...stamps }, losses: [], superseded: false };
  const { stamp: own, seenSeq } = author;
  const stampKeys = Object.keys(stamps);

  for (const { key, field, patch: mine, read, needs } of slotsOf(entity, patch)) {
    const current = read(merged.record);
    const next = applyPatch(entity, merged.record, mine);
    const differs = !isEqual(current, read(next));

    const rivalKeys = stampKeys.filter(
      (other) => other === key || (other[key.length] === '/' && other.startsWith(key)),
    );
    const isAsCreated = !rivalKeys.length && !key.includes('/') && record[field] !== null;
    const rivals = (isAsCreated ? [CREATED] : rivalKeys).flatMap((other) => stamps[other] ?? []);
    const isGone = needs !== undefined && !findItem(merged.record[field] as Item[], needs);
    const winner = isGone
      ? (stamps[key.slice(0, key.lastIndexOf('/'))] ?? stamps[field] ?? own)
      : !forced.includes(field) && rivals.find(({ at, seq }) => at > own.at && seq > (seenSeq ?? 0));

    if (winner) {
      if (!differs && !isGone) continue;
      merged.superseded = true;
      if (own.device) merged.losses.push({ memberId: own.by, byId: winner.by, mine, theirs: current });
      continue;
    }
    const losers = differs ? rivals.filter((rival) => rival.device && !rival.implied && isUnseenBy(author, rival)) : [];
    for (const memberId of new Set(losers.map(({ by }) => by))) {
      merged.losses.push({ memberId, byId: own.by, mine: current, theirs: read(next) });
    }
    for (const other of rivalKeys) delete merged.stamps[other];
    merged.stamps[key] = { ...own, at: Math.max(own.at, ...rivals.map(({ at }) => at)) };
    merged.record = next;
  }
  return { ...merged, stamps: withinLimit(merged.stamps) };
}

/** Removed items leave their stamps behind. Past the limit, the oldest item stamps are forgotten. */
function withinLimit(stamps: Stamps): Stamps {
  const itemKeys = Object.keys(stamps).filter((key) => key.includes('/'));
  for (const key of itemKeys.sort((a, b) => stamps[b]!.seq - stamps[a]!.seq).slice(MAX_ITEM_STAMPS)) delete stamps[key];
  return stamps;
}
