import type { BaseRecord } from '@sunrafter/shared/entities/entity';
import { ensure } from '@sunrafter/shared/memoize';

const BUCKETS = 64;

const bucketOf = (id: string): number => parseInt(id.slice(-2), 16) % BUCKETS || 0;

export type SortKey<R> = (record: R) => string | number;

/** A share of a table, with the indexes worked out for it so far. */
class Bucket<R> {
  private readonly indexes = new Map<keyof R, Map<unknown, R[]>>();
  private readonly orders = new WeakMap<SortKey<R>, Sortable<R>[]>();

  constructor(readonly records = new Map<string, R>()) {}

  where(field: keyof R, value: unknown): R[] | undefined {
    return ensure(this.indexes, field, () => {
      const index = new Map<unknown, R[]>();
      for (const record of this.records.values()) ensure(index, record[field], () => []).push(record);
      return index;
    }).get(value);
  }

  sortedBy(keyOf: SortKey<R>): Sortable<R>[] {
    return ensure(this.orders, keyOf, () =>
      Array.from(this.records, ([id, record]) => ({ key: keyOf(record), id, record })).sort(byKey),
    );
  }
}

type Sortable<R> = { key: string | number; id: string; record: R };

const byKey = <R>(a: Sortable<R>, b: Sortable<R>): number => ((a.key === b.key ? a.id < b.id : a.key < b.key) ? -1 : 1);

/**
 * The records of one entity. It never mutates: a change copies and re-indexes only the bucket it
 * falls in, so an edit costs about the same in a table of any size.
 */
export class Table<R extends BaseRecord> {
  private list?: R[];
  private readonly orders = new WeakMap<SortKey<R>, R[]>();

  constructor(private readonly buckets: Bucket<R>[] = Array<Bucket<R>>(BUCKETS).fill(new Bucket())) {}

  get size(): number {
    return this.buckets.reduce((size, { records }) => size + records.size, 0);
  }

  get(id: string | null | undefined): R | undefined {
    return id ? this.buckets[bucketOf(id)]!.records.get(id) : undefined;
  }

  /** In no particular order. */
  all(): readonly R[] {
    return (this.list ??= ([] as R[]).concat(...this.buckets.map(({ records }) => Array.from(records.values()))));
  }

  /** Looks up by an index, which the first call for a field builds. In no particular order. */
  where<F extends keyof R>(field: F, value: R[F]): R[] {
    return ([] as R[]).concat(...this.buckets.map((bucket) => bucket.where(field, value) ?? []));
  }

  /** Ascending. Pass the same function each time, and only changed buckets are sorted again. */
  sortedBy(keyOf: SortKey<R>): readonly R[] {
    return ensure(this.orders, keyOf, () =>
      ([] as Sortable<R>[])
        .concat(...this.buckets.map((bucket) => bucket.sortedBy(keyOf)))
        .sort(byKey)
        .map(({ record }) => record),
    );
  }

  /** `null` removes a record. */
  with(writes: Iterable<readonly [id: string, record: R | null]>): Table<R> {
    const buckets = [...this.buckets];
    for (const [id, record] of writes) {
      const index = bucketOf(id);
      if (buckets[index] === this.buckets[index]) buckets[index] = new Bucket(new Map(buckets[index]!.records));
      if (record) buckets[index]!.records.set(id, record);
      else buckets[index]!.records.delete(id);
    }
    return new Table(buckets);
  }
}
