import type { LedgerEntry } from '@sunrafter/shared/entities/ledgerEntry';
import { useTranslation } from 'react-i18next';
import { brand } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

interface Series {
  kind: LedgerEntry['kind'];
  field: 'income' | 'expenses';
  label: string;
  color: string;
}

/** Revenue and expense, in the order and colours that every chart gives them. */
export function useSeries(): Series[] {
  const { t } = useTranslation();
  return [
    { kind: 'income', field: 'income', label: t('reports.figure.income'), color: useTheme().success },
    { kind: 'expense', field: 'expenses', label: t('reports.figure.expenses'), color: brand.orange },
  ];
}
