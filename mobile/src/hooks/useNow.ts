import { dayOf, MINUTE_MS } from '@sunrafter/shared/dates';
import { useSyncExternalStore } from 'react';

function everyFewSeconds(onTick: () => void): () => void {
  const timer = setInterval(onTick, 10_000);
  return () => clearInterval(timer);
}

/** The device's time, to the minute. */
export const useNow = (): number =>
  useSyncExternalStore(everyFewSeconds, () => Math.ceil(Date.now() / MINUTE_MS) * MINUTE_MS);

/** The device's day as `YYYY-MM-DD`. It moves on at midnight. */
export const useToday = (): string => useSyncExternalStore(everyFewSeconds, () => dayOf(Date.now()));
