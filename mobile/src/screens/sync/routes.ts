import type { Screens } from '../../navigation/routes';

export type SyncRoutes = {
  Sync: undefined;
};

export const syncScreens: Screens<SyncRoutes> = {};
