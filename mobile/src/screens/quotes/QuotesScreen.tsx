import type { Customer } from '@sunrafter/shared/entities/customer';
import { quoteStatuses, type Quote, type QuoteStatus } from '@sunrafter/shared/entities/quote';
import { memoize } from '@sunrafter/shared/memoize';
import { matcher, searchKey } from '@sunrafter/shared/text/search';
import FileText from 'lucide-react-native/icons/file-text';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { CardList } from '../../components/Card';
import { ChipBar } from '../../components/Chips';
import { IconButton } from '../../components/Disc';
import { EmptyState } from '../../components/EmptyState';
import { JobPicker } from '../../components/JobPicker';
import { RecordList } from '../../components/RecordList';
import { Screen } from '../../components/Screen';
import { SearchBar } from '../../components/SearchBar';
import { useRecords } from '../../hooks/useRecords';
import type { ScreenProps } from '../../navigation/routes';
import type { Records } from '../../store/Records';
import { customerKey } from '../../store/searchKeys';
import { QuoteRow } from './QuoteRow';

const quoteKey = memoize(({ number }: Quote) => searchKey([number]));

const lastMovedFirst = ({ statusChangedAt }: Quote): number => -Date.parse(statusChangedAt);

const customerOf = ({ projectId, requestId }: Quote, records: Records): Customer | undefined =>
  records.get('customer', (records.get('project', projectId) ?? records.get('request', requestId))?.customerId);

export function QuotesScreen({ navigation }: ScreenProps<'Quotes'>): ReactElement {
  const { t } = useTranslation();
  const records = useRecords();
  const quotes = records.table('quote').sortedBy(lastMovedFirst);
  const [query, setQuery] = useState('');
  const [status, setStatus] = useState<QuoteStatus | 'all'>('all');
  const [isPicking, setPicking] = useState(false);

  const found = useMemo(() => {
    if (!query) return quotes;
    const matches = matcher(query);
    return quotes.filter((quote) => {
      const customer = customerOf(quote, records);
      return customer ? matches(quoteKey(quote), customerKey(customer)) : matches(quoteKey(quote));
    });
  }, [quotes, records, query]);
  const inStatus = (wanted: typeof status): readonly Quote[] =>
    wanted === 'all' ? found : found.filter((quote) => quote.status === wanted);
  const add = (): void => setPicking(true);

  return (
    <Screen
      title={t('quotes.title')}
      actions={<IconButton primary icon={Plus} label={t('quotes.add')} onPress={add} />}
      scrolls={false}
      pinned={
        quotes.length > 0 && (
          <>
            <SearchBar value={query} onChange={setQuery} placeholder={t('quotes.search')} />
            <ChipBar
              label={t('quotes.status')}
              value={status}
              onChange={setStatus}
              options={(['all', ...quoteStatuses] as const).map((value) => ({
                value,
                label: value === 'all' ? t('common.all') : t(`terms.quoteStatus.${value}`),
                count: inStatus(value).length,
              }))}
            />
          </>
        )
      }
    >
      <RecordList
        items={inStatus(status)}
        filterKey={status + query}
        renderItem={(quote) => (
          <CardList>
            <QuoteRow quote={quote} customerName={customerOf(quote, records)?.name} />
          </CardList>
        )}
        empty={
          !quotes.length && (
            <EmptyState icon={FileText} title={t('quotes.empty.title')} message={t('quotes.empty.message')}>
              <Button label={t('quotes.empty.first')} onPress={add} />
            </EmptyState>
          )
        }
      />
      {isPicking && <JobPicker onPick={(job) => navigation.navigate('Quote', job)} onClose={() => setPicking(false)} />}
    </Screen>
  );
}
