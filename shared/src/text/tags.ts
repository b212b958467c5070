import { ensure } from '../memoize';
import { findItem, keyOf, withoutRepeats } from '../sync/itemOps';

export interface TagUse {
  /** The same for every letter case. */
  id: string;
  name: string;
  count: number;
}

interface Tagged {
  tags: readonly string[];
}

/** Every tag in use, the commonest first. `Farm` and `farm` are one tag, under the spelling that comes first. */
export function tagsInUse(records: readonly Tagged[]): TagUse[] {
  const uses = new Map<string, TagUse>();
  for (const { tags } of records) {
    for (const name of tags) ensure(uses, keyOf(name), (id) => ({ id, name, count: 0 })).count++;
  }
  return [...uses.values()].sort((a, b) => b.count - a.count || (a.id < b.id ? -1 : 1));
}

export const hasTag = ({ tags }: Tagged, tag: string): boolean => findItem(tags, tag) !== undefined;

/** Adds typed tags, which commas separate. One that is in use keeps the spelling that it has there. */
export function withTypedTags(tags: readonly string[], typed: string, inUse: readonly TagUse[]): string[] {
  const added = typed
    .split(',')
    .map((part) => part.normalize().trim().replace(/\s+/g, ' '))
    .filter(Boolean)
    .map((tag) => inUse.find(({ id }) => id === keyOf(tag))?.name ?? tag);
  return withoutRepeats([...tags, ...added]) as string[];
}
