import { MINUTE_MS } from '@sunrafter/shared/dates';
import { ensure } from '@sunrafter/shared/memoize';
import { findPlaces } from '@sunrafter/shared/text/places';
import { Router } from 'express';
import { authenticate } from '../auth/signIns';
import { queryText } from '../http/input';
import type { Services } from '../services';
import { SavedPlaces } from './SavedPlaces';

const HELD_FOR_MS = 15 * MINUTE_MS;

export function geocodeRoutes(services: Services): Router {
  const held = new Map<string, SavedPlaces>();

  function hold(companyId: string): SavedPlaces {
    setTimeout(() => held.delete(companyId), HELD_FOR_MS).unref();
    return new SavedPlaces(services.db, companyId);
  }

  return Router().get('/geocode', (req, res) => {
    const places = ensure(held, authenticate(services, req).companyId, hold);
    res.json({ items: findPlaces(places.current(), queryText(req, 'q') ?? '') });
  });
}
