import { useNavigation } from '@react-navigation/native';
import { can } from '@sunrafter/shared/entities/access';
import { itemKinds } from '@sunrafter/shared/entities/stockItem';
import { matcher } from '@sunrafter/shared/text/search';
import Package from 'lucide-react-native/icons/package';
import PackageCheck from 'lucide-react-native/icons/package-check';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { CardList } from '../../components/Card';
import { ChipBar } from '../../components/Chips';
import { IconButton } from '../../components/Disc';
import { EmptyState } from '../../components/EmptyState';
import { Stack } from '../../components/Layout';
import { RecordList } from '../../components/RecordList';
import { ListRow } from '../../components/Rows';
import { Screen } from '../../components/Screen';
import { SearchBar } from '../../components/SearchBar';
import { Text } from '../../components/Text';
import { useActor } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/routes';
import { itemKey } from '../../store/searchKeys';
import { itemIcons } from './itemIcons';
import { LowBadge } from './LowBadge';
import { useQuantityText } from './useQuantityText';
import { useStockLevels, type StockLevel } from './useStockLevels';

const filters = ['all', 'low', ...itemKinds] as const;
export type StockFilter = (typeof filters)[number];

const passes = ({ item, isLow }: StockLevel, filter: StockFilter): boolean =>
  filter === 'all' || (filter === 'low' ? isLow : item.kind === filter);

function LevelCard({ level: { id, item, qty, isLow } }: { level: StockLevel }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const quantityText = useQuantityText();
  return (
    <CardList>
      <ListRow
        icon={itemIcons[item.kind]}
        title={item.name}
        subtitle={[item.sku, t('stock.minimumOf', { qty: quantityText(item.minQty, item) })]
          .filter(Boolean)
          .join(' · ')}
        trailing={
          <Stack gap="xs" align="flex-end">
            <Text variant="strong" tabular>
              {quantityText(qty, item)}
            </Text>
            {isLow && <LowBadge qty={qty} />}
          </Stack>
        }
        onPress={() => navigation.navigate('StockItem', { id })}
      />
    </CardList>
  );
}

export function StockScreen({ navigation, route }: ScreenProps<'Stock'>): ReactElement {
  const { t } = useTranslation();
  const levels = useStockLevels();
  const canAdd = can(useActor(), 'create', 'stockItem');
  const [query, setQuery] = useState('');
  const offered = filters.filter((each) => each === 'low' || levels.some((level) => passes(level, each)));
  const filter = offered.find((known) => known === route.params?.filter) ?? 'all';

  const matches = matcher(query);
  const found = levels.filter(({ item }) => matches(itemKey(item)));
  const under = (wanted: StockFilter): StockLevel[] => found.filter((level) => passes(level, wanted));
  const add = (): void => navigation.navigate('CatalogueItemForm');

  function nameOf(named: StockFilter): string {
    if (named === 'all') return t('common.all');
    return named === 'low' ? t('stock.low') : t(`terms.itemKind.${named}`);
  }

  return (
    <Screen
      title={t('stock.title')}
      actions={canAdd && <IconButton primary icon={Plus} label={t('stock.addItem')} onPress={add} />}
      scrolls={false}
      pinned={
        levels.length > 0 && (
          <>
            <SearchBar value={query} onChange={setQuery} placeholder={t('stock.search')} />
            <ChipBar
              label={t('common.filters')}
              value={filter}
              onChange={(next) => navigation.setParams({ filter: next })}
              options={offered.map((value) => ({ value, label: nameOf(value), count: under(value).length }))}
            />
          </>
        )
      }
    >
      <RecordList
        items={under(filter)}
        filterKey={filter + query}
        gap="sm"
        renderItem={(level) => <LevelCard level={level} />}
        empty={
          levels.length ? (
            !query && (
              <EmptyState icon={PackageCheck} title={t('stock.noneLow.title')} message={t('stock.noneLow.message')} />
            )
          ) : (
            <EmptyState
              icon={Package}
              title={t('stock.empty.title')}
              message={t(canAdd ? 'stock.empty.message' : 'stock.empty.askAdmin')}
            >
              {canAdd && <Button label={t('stock.addItem')} onPress={add} />}
            </EmptyState>
          )
        }
      />
    </Screen>
  );
}
