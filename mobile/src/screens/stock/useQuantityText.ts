import type { StockItem } from '@sunrafter/shared/entities/stockItem';
import { useFormat } from '../../hooks/useFormat';

/** `12.5 m`, or the bare number for an item without a unit. */
export function useQuantityText(): (qty: number, item: StockItem) => string {
  const format = useFormat();
  return (qty, { unit }) => (unit ? `${format.number(qty)}\u00a0${unit}` : format.number(qty));
}
