import type { Screens } from '../../navigation/routes';
import { CustomerFormScreen } from './CustomerFormScreen';

export type CustomerRoutes = {
  Customer: { id: string };
  CustomerForm: { id?: string } | undefined;
};

export const customerScreens: Screens<CustomerRoutes> = {
  CustomerForm: { component: CustomerFormScreen, path: 'edit-customer/:id?' },
};
