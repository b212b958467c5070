import { useCallback, useState } from 'react';

export interface History<T> {
  present: T;
  /** How many changes lie behind the present. */
  position: number;
  canRedo: boolean;
  change(next: T, options?: { amends: boolean }): void;
  /** −1 undoes a change, and 1 redoes it. */
  travel(by: -1 | 1): void;
}

export function useHistory<T>(initial: T): History<T> {
  const [{ states, position }, setHistory] = useState({ states: [initial], position: 0 });
  const change = useCallback<History<T>['change']>(
    (next, options) =>
      setHistory((history) => {
        const past = history.states.slice(0, history.position + (options?.amends ? 0 : 1));
        const kept = past.at(-1) === next ? past : [...past, next];
        return { states: kept, position: kept.length - 1 };
      }),
    [],
  );
  return {
    present: states[position]!,
    position,
    canRedo: position < states.length - 1,
    change,
    travel: (by) =>
      setHistory((history) =>
        history.position + by in history.states ? { ...history, position: history.position + by } : history,
      ),
  };
}
