import { fold, matcher, searchKey } from './search';

export interface Place {
  address: string;
  lat: number;
  lng: number;
}

const MAX_RESULTS = 20;

/** Searches saved addresses that have a position. The server and the offline app both answer with this. */
export function findPlaces(places: Iterable<Place>, query: string): Place[] {
  if (!query.trim()) return [];
  const matches = matcher(query);
  const found = new Map<string, Place>();
  for (const place of places) {
    if (found.size === MAX_RESULTS) break;
    if (matches(searchKey([place.address])) && !found.has(fold(place.address))) found.set(fold(place.address), place);
  }
  return [...found.values()];
}
