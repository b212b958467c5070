import { itemKinds, type StockItem } from '@sunrafter/shared/entities/stockItem';
import { matcher } from '@sunrafter/shared/text/search';
import LayoutList from 'lucide-react-native/icons/layout-list';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ChipBar } from '../../components/Chips';
import { IconButton } from '../../components/Disc';
import { EmptyState } from '../../components/EmptyState';
import { RecordList } from '../../components/RecordList';
import { Screen } from '../../components/Screen';
import { SearchBar } from '../../components/SearchBar';
import { useTable } from '../../hooks/useRecords';
import type { ScreenProps } from '../../navigation/routes';
import { byName } from '../../store/orders';
import { itemKey } from '../../store/searchKeys';
import { CatalogueRow } from './CatalogueRow';
import type { ItemKind } from './itemForm';

type Filter = ItemKind | 'all' | 'archived';

const passes = ({ archived, kind }: StockItem, filter: Filter): boolean =>
  archived ? filter === 'archived' : filter === 'all' || filter === kind;

export function CatalogueScreen({ navigation }: ScreenProps<'Catalogue'>): ReactElement {
  const { t } = useTranslation();
  const items = useTable('stockItem');
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<Filter>('all');

  const found = useMemo(() => {
    const matches = matcher(query);
    return items.sortedBy(byName).filter((item) => !query || matches(itemKey(item)));
  }, [items, query]);
  const shownBy = (wanted: Filter): StockItem[] => found.filter((item) => passes(item, wanted));
  const chip = (value: Filter, label: string) => ({ value, label, count: shownBy(value).length });
  const add = (): void =>
    navigation.navigate('CatalogueItemForm', filter === 'all' || filter === 'archived' ? {} : { kind: filter });

  return (
    <Screen
      title={t('admin.catalogue.title')}
      actions={<IconButton primary icon={Plus} label={t('admin.item.add')} onPress={add} />}
      scrolls={false}
      pinned={
        items.size > 0 && (
          <>
            <SearchBar value={query} onChange={setQuery} placeholder={t('admin.catalogue.search')} />
            <ChipBar
              label={t('admin.item.kind')}
              value={filter}
              onChange={setFilter}
              options={[
                chip('all', t('common.all')),
                ...itemKinds.map((kind) => chip(kind, t(`terms.itemKind.${kind}`))),
                chip('archived', t('admin.catalogue.archived')),
              ]}
            />
          </>
        )
      }
    >
      <RecordList
        items={shownBy(filter)}
        filterKey={filter + query}
        gap="sm"
        renderItem={(item) => (
          <CatalogueRow item={item} onPress={() => navigation.navigate('CatalogueItemForm', { id: item.id })} />
        )}
        empty={
          !items.size && (
            <EmptyState
              icon={LayoutList}
              title={t('admin.catalogue.empty.title')}
              message={t('admin.catalogue.empty.message')}
            >
              <Button label={t('admin.catalogue.empty.add')} onPress={add} />
            </EmptyState>
          )
        }
      />
    </Screen>
  );
}
