import { memoize } from '../memoize';
import { fold, matcher, searchKey } from './search';

export interface Place {
  address: string;
  lat: number;
  lng: number;
}

const MAX_RESULTS = 20;

const keyOf = memoize(({ address }: Place) => searchKey([address]));

/**
 * Searches saved addresses that have a position. The server and the offline app both answer with this.
 * Passing the same `Place` objects again makes the next search much faster.
 */
export function findPlaces(places: Iterable<Place>, query: string): Place[] {
  if (/^[\s,]*$/.test(query)) return [];
  const matches = matcher(query);
  const found = new Map<string, Place>();
  for (const place of places) {
    if (found.size === MAX_RESULTS) break;
    if (matches(keyOf(place)) && !found.has(fold(place.address))) found.set(fold(place.address), place);
  }
  return [...found.values()];
}
