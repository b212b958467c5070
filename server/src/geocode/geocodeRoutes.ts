import { findPlaces, type Place } from '@sunrafter/shared/text/places';
import { Router } from 'express';
import { authenticate } from '../auth/signIns';
import { queryText } from '../http/input';
import type { Services } from '../services';

/** Sites come first: a site's pin is on the roof, a customer's perhaps on an office. */
const SAVED_PLACES = `SELECT address, lat, lng FROM (
  SELECT company_id, site_address AS address, lat, lng FROM projects
  UNION ALL SELECT company_id, site_address, lat, lng FROM requests
  UNION ALL SELECT company_id, address, lat, lng FROM customers
) WHERE company_id = ? AND address <> '' AND lat IS NOT NULL AND lng IS NOT NULL`;

export const geocodeRoutes = (services: Services): Router =>
  Router().get('/geocode', (req, res) => {
    const { companyId } = authenticate(services, req);
    res.json({ items: findPlaces(services.db.all<Place>(SAVED_PLACES, companyId), queryText(req, 'q') ?? '') });
  });
