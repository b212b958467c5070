import type { Project } from '@sunrafter/shared/entities/project';
import type { StockItem } from '@sunrafter/shared/entities/stockItem';
import { materialOf, type Material } from '@sunrafter/shared/stock/material';
import { useMemo } from 'react';
import { useRelated, useTable } from '../../hooks/useRecords';
import { sorted } from '../../store/orders';

export interface MaterialLine extends Material {
  id: string;
  item: StockItem;
}

/** What a project needs and has had from stock. Labour, permits and the like are left out. */
export function useMaterial({ id, parts }: Project): MaterialLine[] {
  const items = useTable('stockItem');
  const moves = useRelated('stockMove', 'projectId', id);
  return useMemo(() => {
    const oldestFirst = sorted(moves, ({ at }) => at);
    return materialOf(parts, oldestFirst).flatMap((line) => {
      const item = items.get(line.itemId);
      return item?.stocked ? { ...line, id: item.id, item } : [];
    });
  }, [parts, moves, items]);
}
