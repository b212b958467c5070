/** A seeded pseudorandom number generator (mulberry32), for reproducible simulations and benchmark data. */
export class SeededRandom {
  constructor(private state: number) {}

  /** Returns a number in [0, 1). */
  nextFloat(): number {
    this.state = (this.state + 0x6d2b79f5) | 0;
    let hash = Math.imul(this.state ^ (this.state >>> 15), this.state | 1);
    hash ^= hash + Math.imul(hash ^ (hash >>> 7), hash | 61);
    return ((hash ^ (hash >>> 14)) >>> 0) / 2 ** 32;
  }

  /** Returns an integer in [0, bound). */
  nextInt(bound: number): number {
    return Math.floor(this.nextFloat() * bound);
  }

  /** Returns an integer in [min, max]. */
  nextIntBetween(min: number, max: number): number {
    return min + this.nextInt(max - min + 1);
  }

  nextBoolean(probability: number): boolean {
    return this.nextFloat() < probability;
  }

  nextUuid = (): string => 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () => this.nextInt(16).toString(16));

  /** Returns `undefined` if `items` is empty. */
  pickItem<T>(items: readonly T[]): T | undefined {
    return items[this.nextInt(items.length)];
  }

  /** Returns a key of `weights`, with a probability proportional to its integer value. */
  pickWeightedKey<K extends string>(weights: Record<K, number>): K {
    const keys = Object.entries<number>(weights).flatMap(([key, weight]) => Array<K>(weight).fill(key as K));
    return this.pickItem(keys)!;
  }
}
