import type { MediaServices } from '../../services/media';

export const mediaServices: MediaServices = {};
