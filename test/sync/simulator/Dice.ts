/** Seeded randomness (SplitMix32), so that a run can be repeated from its seed. */
export class Dice {
  constructor(private state: number) {}

  below(limit: number) {
    let mixed = (this.state = (this.state + 0x9e3779b9) | 0);
    mixed = Math.imul(mixed ^ (mixed >>> 16), 0x21f0aaad);
    mixed = Math.imul(mixed ^ (mixed >>> 15), 0x735a2d97);
    return ((mixed ^ (mixed >>> 15)) >>> 0) % limit;
  }

  oneIn = (times: number) => this.below(times) === 0;

  pick = <T>(items: readonly T[]): T | undefined => items[this.below(items.length || 1)];

  weighted = <K extends string>(weights: Record<K, number>) =>
    this.pick(Object.entries<number>(weights).flatMap(([name, weight]) => Array<K>(weight).fill(name as K)))!;

  uuid = () => 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () => this.below(16).toString(16));
}
