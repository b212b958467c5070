import Package from 'lucide-react-native/icons/package';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { PickerField } from '../../components/form/PickerField';
import { itemKey } from '../../store/searchKeys';
import { useQuantityText } from './useQuantityText';
import { useStockLevels } from './useStockLevels';

/** Picks an item that is kept in stock. */
export function StockItemField({ name }: { name: string }): ReactElement {
  const { t } = useTranslation();
  const quantityText = useQuantityText();
  return (
    <PickerField
      name={name}
      label={t('stock.item')}
      items={useStockLevels()}
      keyOf={({ item }) => itemKey(item)}
      describe={({ item, qty }) => ({
        title: item.name,
        subtitle: t('stock.hint.now', { qty: quantityText(qty, item) }),
      })}
      empty={<EmptyState icon={Package} title={t('stock.empty.title')} message={t('stock.empty.askAdmin')} />}
    />
  );
}
