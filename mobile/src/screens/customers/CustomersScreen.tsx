import { customerTypes, type Customer } from '@sunrafter/shared/entities/customer';
import { matcher } from '@sunrafter/shared/text/search';
import { hasTag } from '@sunrafter/shared/text/tags';
import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActiveFilters } from '../../components/ActiveFilters';
import { Button } from '../../components/Button';
import { ChipBar } from '../../components/Chips';
import { IconButton } from '../../components/Disc';
import { EmptyState } from '../../components/EmptyState';
import { RecordList } from '../../components/RecordList';
import { Screen } from '../../components/Screen';
import { SearchBar } from '../../components/SearchBar';
import { useTable } from '../../hooks/useRecords';
import type { TabProps } from '../../navigation/routes';
import { byName } from '../../store/orders';
import { customerKey } from '../../store/searchKeys';
import { CustomerCard } from './CustomerCard';
import { TagPicker } from './TagPicker';

export function CustomersScreen({ navigation }: TabProps<'Customers'>): ReactElement {
  const { t } = useTranslation();
  const customers = useTable('customer');
  const [query, setQuery] = useState('');
  const [type, setType] = useState<Customer['type'] | 'all'>('all');
  const [tag, setTag] = useState<string>();
  const [isPickingTag, setPickingTag] = useState(false);

  const found = useMemo(() => {
    const matches = matcher(query);
    const byType: Record<typeof type, Customer[]> = { all: [], person: [], business: [] };
    for (const customer of customers.sortedBy(byName)) {
      if ((tag && !hasTag(customer, tag)) || (query && !matches(customerKey(customer)))) continue;
      byType.all.push(customer);
      byType[customer.type].push(customer);
    }
    return byType;
  }, [customers, query, tag]);
  const add = (): void => navigation.navigate('CustomerForm');

  return (
    <Screen
      title={t('common.tabs.Customers')}
      actions={<IconButton primary icon={Plus} label={t('customers.add')} onPress={add} />}
      scrolls={false}
      pinned={
        customers.size > 0 && (
          <>
            <SearchBar
              value={query}
              onChange={setQuery}
              placeholder={t('customers.search')}
              filters={{ count: tag ? 1 : 0, onPress: () => setPickingTag(true) }}
            />
            <ChipBar
              label={t('customers.type')}
              value={type}
              onChange={setType}
              options={(['all', ...customerTypes] as const).map((value) => ({
                value,
                label: value === 'all' ? t('common.all') : t(`terms.customerType.${value}`),
                count: found[value].length,
              }))}
            />
            <ActiveFilters
              filters={[{ label: t('customers.tags.one'), value: tag, onClear: () => setTag(undefined) }]}
            />
          </>
        )
      }
    >
      <RecordList
        items={found[type]}
        filterKey={[type, tag, query].join()}
        gap="sm"
        renderItem={(customer) => <CustomerCard customer={customer} />}
        empty={
          !customers.size && (
            <EmptyState icon={Users} title={t('customers.empty.title')} message={t('customers.empty.message')}>
              <Button label={t('customers.empty.add')} onPress={add} />
            </EmptyState>
          )
        }
      />
      {isPickingTag && <TagPicker onPick={setTag} onClose={() => setPickingTag(false)} />}
    </Screen>
  );
}
