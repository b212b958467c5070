import { isDay } from '@sunrafter/shared/dates';
import { ledgerKinds, type LedgerEntry } from '@sunrafter/shared/entities/ledgerEntry';
import { marginOf } from '@sunrafter/shared/finance/margin';
import Plus from 'lucide-react-native/icons/plus';
import Wallet from 'lucide-react-native/icons/wallet';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { CardList } from '../../components/Card';
import { ChipBar } from '../../components/Chips';
import { IconButton } from '../../components/Disc';
import { EmptyState } from '../../components/EmptyState';
import { RecordList } from '../../components/RecordList';
import { Screen } from '../../components/Screen';
import { useToday } from '../../hooks/useNow';
import { useTable } from '../../hooks/useRecords';
import type { ScreenProps } from '../../navigation/routes';
import { EntryRow } from './EntryRow';
import { MoneyTotals } from './MoneyTotals';
import { ALL_MONTHS, MonthBar } from './MonthBar';
import { oldestEntryFirst } from './orders';

const monthOf = (day: string): string => day.slice(0, 7);

export function LedgerScreen({ navigation, route }: ScreenProps<'Ledger'>): ReactElement {
  const { t } = useTranslation();
  const table = useTable('ledgerEntry');
  const thisMonth = monthOf(useToday());
  const { month: asked = '' } = route.params ?? {};
  const month = asked === ALL_MONTHS || isDay(`${asked}-01`) ? asked : thisMonth;
  const kind = ledgerKinds.find((known) => known === route.params?.kind);

  const { months, entries, totals } = useMemo(() => {
    const all = [...table.sortedBy(oldestEntryFirst)].reverse();
    const inMonth = month === ALL_MONTHS ? all : all.filter(({ date }) => monthOf(date) === month);
    return { months: [...new Set(all.map(({ date }) => monthOf(date)))], entries: inMonth, totals: marginOf(inMonth) };
  }, [table, month]);
  const ofKind = (wanted: typeof kind): LedgerEntry[] => entries.filter((entry) => !wanted || entry.kind === wanted);
  const add = (): void => navigation.navigate('LedgerEntryForm', kind && { kind });

  return (
    <Screen
      title={t('ledger.title')}
      actions={<IconButton primary icon={Plus} label={t('ledger.addEntry')} onPress={add} />}
      scrolls={false}
      pinned={
        table.size > 0 && (
          <>
            <MonthBar month={month} months={months} onChange={(next) => navigation.setParams({ month: next })} />
            <ChipBar
              label={t('ledger.kind')}
              value={kind ?? 'all'}
              onChange={(next) => navigation.setParams({ kind: next })}
              options={[
                { value: 'all', label: t('common.all'), count: entries.length },
                ...ledgerKinds.map((value) => ({
                  value,
                  label: t(`ledger.total.${value}`),
                  count: ofKind(value).length,
                })),
              ]}
            />
          </>
        )
      }
    >
      <RecordList
        items={ofKind(kind)}
        filterKey={month + kind}
        gap="sm"
        header={
          entries.length > 0 && (
            <MoneyTotals
              lines={[
                [t('ledger.total.income'), totals.income],
                [t('ledger.total.expense'), -totals.expenses],
              ]}
              result={[t('ledger.balance'), totals.margin]}
            />
          )
        }
        renderItem={(entry) => (
          <CardList>
            <EntryRow entry={entry} showsProject />
          </CardList>
        )}
        empty={
          <EmptyState
            icon={Wallet}
            title={t(table.size ? 'ledger.empty.month' : 'ledger.empty.title')}
            message={t('ledger.empty.message')}
          >
            <Button label={t('ledger.addEntry')} onPress={add} />
          </EmptyState>
        }
      />
    </Screen>
  );
}
