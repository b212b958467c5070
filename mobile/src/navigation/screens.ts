import { adminScreens } from '../screens/admin/routes';
import { calculatorScreens } from '../screens/calculator/routes';
import { customerScreens } from '../screens/customers/routes';
import { fileScreens } from '../screens/files/routes';
import { ledgerScreens } from '../screens/ledger/routes';
import { notificationScreens } from '../screens/notifications/routes';
import { projectScreens } from '../screens/projects/routes';
import { quoteScreens } from '../screens/quotes/routes';
import { reportScreens } from '../screens/reports/routes';
import { requestScreens } from '../screens/requests/routes';
import { roofScreens } from '../screens/roof/routes';
import { settingsScreens } from '../screens/settings/routes';
import { stockScreens } from '../screens/stock/routes';
import { syncScreens } from '../screens/sync/routes';
import { taskScreens } from '../screens/tasks/routes';
import type { ScreenEntry } from './routes';

export const screens: Record<string, ScreenEntry> = {
  ...adminScreens,
  ...calculatorScreens,
  ...customerScreens,
  ...fileScreens,
  ...ledgerScreens,
  ...notificationScreens,
  ...projectScreens,
  ...quoteScreens,
  ...reportScreens,
  ...requestScreens,
  ...roofScreens,
  ...settingsScreens,
  ...stockScreens,
  ...syncScreens,
  ...taskScreens,
};
