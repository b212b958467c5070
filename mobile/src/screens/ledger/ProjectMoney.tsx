import { useNavigation } from '@react-navigation/native';
import { ledgerKinds, type LedgerEntry } from '@sunrafter/shared/entities/ledgerEntry';
import { marginOf } from '@sunrafter/shared/finance/margin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow } from '../../components/Button';
import { ShortList } from '../../components/ShortList';
import { useRelated } from '../../hooks/useRecords';
import { sorted } from '../../store/orders';
import { EntryRow } from './EntryRow';
import { MoneyTotals } from './MoneyTotals';
import { oldestEntryFirst } from './orders';

/** What a project has earned and cost, and its entries. For finance roles only. */
export function ProjectMoney({
  projectId,
  entries,
}: {
  projectId: string;
  entries: readonly LedgerEntry[];
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { income, expenses, stockUsed, margin } = marginOf(entries, useRelated('stockMove', 'projectId', projectId));
  return (
    <>
      <MoneyTotals
        lines={[
          [t('ledger.total.income'), income],
          [t('ledger.total.expense'), -expenses],
          [t('ledger.stockUsed'), -stockUsed],
        ]}
        result={[t('ledger.margin'), margin]}
      />
      <ButtonRow>
        {ledgerKinds.map((kind) => (
          <Button
            key={kind}
            variant="secondary"
            label={t(`ledger.add.${kind}`)}
            onPress={() => navigation.navigate('LedgerEntryForm', { projectId, kind })}
          />
        ))}
      </ButtonRow>
      {entries.length > 0 && (
        <ShortList
          items={sorted(entries, oldestEntryFirst).reverse()}
          renderItem={(entry) => <EntryRow entry={entry} />}
        />
      )}
    </>
  );
}
