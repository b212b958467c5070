import type { StockItem } from '@sunrafter/shared/entities/stockItem';
import { addQuantities, quantityOf } from '@sunrafter/shared/entities/stockMove';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../components/Confirm';
import { useAppStore } from '../../hooks/useStore';
import { useQuantityText } from './useQuantityText';

/** Warns of the moves that would take an item below zero. True if there are none, or the user books them all the same. */
export function useConfirmShortage(): (moves: { item: StockItem; delta: number }[]) => Promise<boolean> {
  const { t } = useTranslation();
  const store = useAppStore();
  const confirm = useConfirm();
  const quantityText = useQuantityText();
  return async (moves) => {
    const { view } = store.getState().sync;
    const shortages = moves.flatMap(({ item, delta }) => {
      const qty = quantityOf(view.where('stockMove', 'itemId', item.id));
      const left = addQuantities(qty, delta);
      if (delta > 0 || left >= 0) return [];
      return t('stock.shortage.item', {
        name: item.name,
        qty: quantityText(qty, item),
        left: quantityText(left, item),
      });
    });
    if (!shortages.length) return true;
    return confirm({
      title: t('stock.shortage.title'),
      message: shortages.join('\n\n'),
      confirmLabel: t('stock.shortage.confirm'),
    });
  };
}
