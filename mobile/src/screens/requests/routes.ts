import type { Screens } from '../../navigation/routes';
import { RequestFormScreen } from './RequestFormScreen';
import { RequestScreen } from './RequestScreen';

export type RequestRoutes = {
  Request: { id: string };
  /** A new request opens once it is saved, unless `then` says to go back. */
  RequestForm: { id?: string; customerId?: string; then?: 'back' } | undefined;
};

export const requestScreens: Screens<RequestRoutes> = {
  Request: { component: RequestScreen, path: 'requests/:id', hasTabBar: true },
  RequestForm: { component: RequestFormScreen, path: 'edit-request/:id?' },
};
