import type { RoofServices } from '../../services/roof';
import { locate } from '../locate';
import { WebPage } from './WebPage';

export const roofServices: RoofServices = { locate, WebPage };
