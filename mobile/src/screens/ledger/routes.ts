import type { LedgerEntry } from '@sunrafter/shared/entities/ledgerEntry';
import { financeRoles } from '@sunrafter/shared/roles';
import type { Screens } from '../../navigation/routes';
import { LedgerEntryFormScreen } from './LedgerEntryFormScreen';
import { LedgerScreen } from './LedgerScreen';

export type LedgerRoutes = {
  /** `month` is `YYYY-MM` or `all`. Without it, the list shows this month. */
  Ledger: { month?: string; kind?: LedgerEntry['kind'] | 'all' } | undefined;
  LedgerEntryForm: { id?: string; projectId?: string; kind?: LedgerEntry['kind'] } | undefined;
};

export const ledgerScreens: Screens<LedgerRoutes> = {
  Ledger: { component: LedgerScreen, path: 'ledger', roles: financeRoles, hasTabBar: true },
  LedgerEntryForm: { component: LedgerEntryFormScreen, path: 'edit-ledger-entry/:id?', roles: financeRoles },
};
