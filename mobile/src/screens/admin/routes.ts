import type { Screens } from '../../navigation/routes';

export type AdminRoutes = {
  Admin: undefined;
  CatalogueItemForm: { id?: string } | undefined;
};

export const adminScreens: Screens<AdminRoutes> = {};
