import type { Screens } from '../../navigation/routes';
import { ChangePasswordScreen } from './ChangePasswordScreen';
import { DeleteAccountScreen } from './DeleteAccountScreen';
import { SettingsScreen } from './SettingsScreen';

export type SettingsRoutes = {
  Settings: undefined;
  ChangePassword: undefined;
  DeleteAccount: undefined;
};

export const settingsScreens: Screens<SettingsRoutes> = {
  Settings: { component: SettingsScreen, path: 'settings', hasTabBar: true },
  ChangePassword: { component: ChangePasswordScreen, path: 'change-password' },
  DeleteAccount: { component: DeleteAccountScreen, path: 'delete-account' },
};
