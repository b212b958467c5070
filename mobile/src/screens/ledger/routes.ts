import type { Screens } from '../../navigation/routes';

export type LedgerRoutes = {
  /** `month` is `YYYY-MM`. */
  Ledger: { month?: string; kind?: 'income' | 'expense' } | undefined;
};

export const ledgerScreens: Screens<LedgerRoutes> = {};
