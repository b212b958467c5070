import type { Project } from '../entities/project';
import { addQuantities, type StockMove } from '../entities/stockMove';
import { ensure } from '../memoize';

/** What a project needs and has had of one catalogue item. */
export interface Material {
  itemId: string;
  /** By the parts list. */
  planned: number;
  /** Taken from stock, less what came back. */
  used: number;
  unbooked: number;
}

/** A project's parts list held against its stock moves, followed by what it used beyond the list. */
export function materialOf(parts: Project['parts'], moves: readonly StockMove[]): Material[] {
  const totals = new Map<string, { planned: number; used: number }>();
  function add(itemId: string, field: 'planned' | 'used', qty: number): void {
    const total = ensure(totals, itemId, () => ({ planned: 0, used: 0 }));
    total[field] = addQuantities(total[field], qty);
  }
  for (const { itemId, qty } of parts) if (itemId) add(itemId, 'planned', qty);
  for (const { itemId, delta, reason } of moves) if (reason === 'project_use') add(itemId, 'used', -delta);

  return [...totals]
    .filter(([, { planned, used }]) => planned || used)
    .map(([itemId, total]) => ({ itemId, ...total, unbooked: Math.max(0, addQuantities(total.planned, -total.used)) }));
}
