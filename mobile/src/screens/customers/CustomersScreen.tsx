import { customerTypes, type Customer } from '@sunrafter/shared/entities/customer';
import { matcher } from '@sunrafter/shared/text/search';
import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { CardList } from '../../components/Card';
import { ChipBar } from '../../components/Chips';
import { IconButton } from '../../components/Disc';
import { EmptyState } from '../../components/EmptyState';
import { RecordList } from '../../components/RecordList';
import { ListRow } from '../../components/Rows';
import { Screen } from '../../components/Screen';
import { SearchBar } from '../../components/SearchBar';
import { SyncMark } from '../../components/SyncMark';
import { useTable } from '../../hooks/useRecords';
import type { TabProps } from '../../navigation/routes';
import { byName } from '../../store/orders';
import { customerKey } from '../../store/searchKeys';

export function CustomersScreen({ navigation }: TabProps<'Customers'>): ReactElement {
  const { t } = useTranslation();
  const customers = useTable('customer');
  const [query, setQuery] = useState('');
  const [type, setType] = useState<Customer['type'] | 'all'>('all');

  const found = useMemo(() => {
    const matches = matcher(query);
    return query
      ? customers.sortedBy(byName).filter((customer) => matches(customerKey(customer)))
      : customers.sortedBy(byName);
  }, [customers, query]);
  const ofType = (wanted: typeof type): readonly Customer[] =>
    wanted === 'all' ? found : found.filter((customer) => customer.type === wanted);
  const add = (): void => navigation.navigate('CustomerForm');

  return (
    <Screen
      title={t('common.tabs.Customers')}
      actions={<IconButton primary icon={Plus} label={t('customers.add')} onPress={add} />}
      scrolls={false}
      pinned={
        customers.size > 0 && (
          <>
            <SearchBar value={query} onChange={setQuery} placeholder={t('customers.search')} />
            <ChipBar
              label={t('customers.type')}
              value={type}
              onChange={setType}
              options={(['all', ...customerTypes] as const).map((value) => ({
                value,
                label: value === 'all' ? t('common.all') : t(`terms.customerType.${value}`),
                count: ofType(value).length,
              }))}
            />
          </>
        )
      }
    >
      <RecordList
        items={ofType(type)}
        filterKey={type + query}
        renderItem={({ id, name, address }) => (
          <CardList>
            <ListRow
              title={name}
              subtitle={address}
              leading={<Avatar name={name} large />}
              trailing={<SyncMark id={id} labelled />}
              onPress={() => navigation.navigate('CustomerForm', { id })}
            />
          </CardList>
        )}
        empty={
          !customers.size && (
            <EmptyState icon={Users} title={t('customers.empty.title')} message={t('customers.empty.message')}>
              <Button label={t('customers.add')} onPress={add} />
            </EmptyState>
          )
        }
      />
    </Screen>
  );
}
