import type { Screens } from '../../navigation/routes';

export type RequestRoutes = {
  Request: { id: string };
  /** A new request opens once it is saved, unless `then` says to go back. */
  RequestForm: { id?: string; customerId?: string; then?: 'back' } | undefined;
};

export const requestScreens: Screens<RequestRoutes> = {};
