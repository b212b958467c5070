import type { Screens } from '../../navigation/routes';
import { SyncScreen } from './SyncScreen';

export type SyncRoutes = {
  Sync: undefined;
};

export const syncScreens: Screens<SyncRoutes> = { Sync: { component: SyncScreen, path: 'sync' } };
