import { findPlaces, type Place } from '@sunrafter/shared/text/places';
import { useDeferredValue, useEffect, useMemo, useState } from 'react';
import { useTable } from '../../../hooks/useRecords';
import { useEngine } from '../../../hooks/useServices';
import { ignore } from '../../../sync/Shelf';

const TYPING_PAUSE_MS = 300;

const isPlace = (place: { [Field in keyof Place]: Place[Field] | null }): place is Place =>
  Boolean(place.address) && place.lat !== null && place.lng !== null;

/** Saved addresses that match. The device answers at once, and the server adds any that have not synced yet. */
export function usePlaces(typed: string): Place[] | undefined {
  const { api } = useEngine();
  const query = useDeferredValue(typed.trim());
  const [projects, requests, customers] = [useTable('project'), useTable('request'), useTable('customer')];
  const [fetched, setFetched] = useState<Place[]>([]);

  useEffect(() => {
    if (!query) return;
    const call = new AbortController();
    const timer = setTimeout(() => {
      api
        .call<{ items: Place[] }>({ url: '/geocode', params: { q: query }, signal: call.signal })
        .then(({ body }) => setFetched(body.items), ignore);
    }, TYPING_PAUSE_MS);
    return () => {
      clearTimeout(timer);
      call.abort();
    };
  }, [api, query]);

  const stored = useMemo(() => {
    const sites = [...projects.all(), ...requests.all()].map(({ siteAddress, lat, lng }) => ({
      address: siteAddress,
      lat,
      lng,
    }));
    return [...sites, ...customers.all()].filter(isPlace);
  }, [projects, requests, customers]);
  return useMemo(() => (query ? findPlaces([...stored, ...fetched], query) : undefined), [stored, fetched, query]);
}
