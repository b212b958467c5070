import type { Screens } from '../../navigation/routes';

export type RequestRoutes = {
  Request: { id: string };
  RequestForm: { id?: string; customerId?: string } | undefined;
};

export const requestScreens: Screens<RequestRoutes> = {};
