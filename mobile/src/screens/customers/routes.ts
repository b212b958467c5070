import type { Screens } from '../../navigation/routes';
import { CustomerFormScreen } from './CustomerFormScreen';
import { CustomerScreen } from './CustomerScreen';
import { LogFormScreen } from './LogFormScreen';

export type CustomerRoutes = {
  Customer: { id: string };
  CustomerForm: { id?: string } | undefined;
  LogForm: { id?: string; customerId?: string } | undefined;
};

export const customerScreens: Screens<CustomerRoutes> = {
  Customer: { component: CustomerScreen, path: 'customers/:id', hasTabBar: true },
  CustomerForm: { component: CustomerFormScreen, path: 'edit-customer/:id?' },
  LogForm: { component: LogFormScreen, path: 'edit-log-entry/:id?' },
};
