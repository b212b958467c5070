import type { RoofServices } from '../../services/roof';
import { locate } from '../locate';
import { Imagery, PinMap } from './satelliteMaps';
import { WebPage } from './WebPage';

/** Without a key, Google's map view crashes the app. */
export const roofServices = (mapsKey?: string): RoofServices => ({
  locate,
  WebPage,
  maps: mapsKey ? { PinMap, Imagery } : undefined,
});
