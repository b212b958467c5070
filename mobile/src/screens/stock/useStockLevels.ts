import { isLowStock, type StockItem } from '@sunrafter/shared/entities/stockItem';
import { quantityOf } from '@sunrafter/shared/entities/stockMove';
import { useMemo } from 'react';
import { useTable } from '../../hooks/useRecords';
import { byName } from '../../store/orders';

export interface StockLevel {
  id: string;
  item: StockItem;
  qty: number;
  isLow: boolean;
}

/** How much there is of each item that is kept in stock, by name. */
export function useStockLevels(): StockLevel[] {
  const items = useTable('stockItem');
  const moves = useTable('stockMove');
  return useMemo(
    () =>
      items
        .sortedBy(byName)
        .filter(({ stocked, archived }) => stocked && !archived)
        .map((item) => {
          const qty = quantityOf(moves.where('itemId', item.id));
          return { id: item.id, item, qty, isLow: isLowStock(item, qty) };
        }),
    [items, moves],
  );
}
