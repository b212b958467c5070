import type { RoofServices } from '../../services/roof';

export const roofServices: RoofServices = {};
