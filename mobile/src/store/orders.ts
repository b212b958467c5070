import { fold } from '@sunrafter/shared/text/search';

/** Sort keys for `Table.sortedBy`. */
export const byName = ({ name }: { name: string }): string => fold(name);

export const newestFirst = ({ createdAt }: { createdAt: string }): number => -Date.parse(createdAt);

/** A sorted copy of a short list. */
export const sorted = <R>(records: readonly R[], keyOf: (record: R) => string | number): R[] =>
  [...records].sort((a, b) => Number(keyOf(a) > keyOf(b)) - Number(keyOf(a) < keyOf(b)));
