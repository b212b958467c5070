import type { Screens } from '../../navigation/routes';

export type SettingsRoutes = {
  Settings: undefined;
};

export const settingsScreens: Screens<SettingsRoutes> = {};
