import type { Settings } from '../store/settingsSlice';

/** A unit to show and type in. `scale` is how many stored units it holds, so it spreads straight into a `NumberField`. */
export interface Measure {
  unit: string;
  scale: number;
}

/** By the unit that values are stored in. */
export const measures: Record<Settings['units'], Record<'m' | 'mm' | 'm2', Measure>> = {
  metric: { m: { unit: 'm', scale: 1 }, mm: { unit: 'mm', scale: 1 }, m2: { unit: 'm²', scale: 1 } },
  imperial: {
    m: { unit: 'ft', scale: 0.3048 },
    mm: { unit: 'in', scale: 25.4 },
    m2: { unit: 'ft²', scale: 0.09290304 },
  },
};
