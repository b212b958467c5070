import { admins } from '@sunrafter/shared/roles';
import type { Screens } from '../../navigation/routes';
import { AdminScreen } from './AdminScreen';
import { CatalogueItemFormScreen } from './CatalogueItemFormScreen';
import { CatalogueScreen } from './CatalogueScreen';
import { CompanyFormScreen } from './CompanyFormScreen';
import { StatusNamesScreen } from './StatusNamesScreen';
import { TeamScreen } from './TeamScreen';

export type AdminRoutes = {
  Admin: undefined;
  Team: undefined;
  CompanyForm: undefined;
  Catalogue: undefined;
  /** `kind` is what a new item starts as. */
  CatalogueItemForm: { id?: string; kind?: string } | undefined;
  StatusNames: undefined;
};

export const adminScreens: Screens<AdminRoutes> = {
  Admin: { component: AdminScreen, path: 'admin', roles: admins, hasTabBar: true },
  Team: { component: TeamScreen, path: 'team', roles: admins },
  CompanyForm: { component: CompanyFormScreen, path: 'edit-company', roles: admins },
  Catalogue: { component: CatalogueScreen, path: 'catalogue', roles: admins, hasTabBar: true },
  CatalogueItemForm: { component: CatalogueItemFormScreen, path: 'edit-item/:id?', roles: admins },
  StatusNames: { component: StatusNamesScreen, path: 'edit-names', roles: admins },
};
