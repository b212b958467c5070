import Big from 'big.js';
import { sumOf } from '../finance/money';
import { Refusal } from '../problems';
import { everyone, nobody } from '../roles';
import { invalid } from '../validation/check';
import { choice, decimal, id, instant, issue, line, object, optionalId, price } from '../validation/fields';
import { bookingIdFor } from './conversion';
import type { Entity, Stored } from './entity';

export const MAX_QUANTITY = 1_000_000;
export const moveReasons = ['purchase', 'project_use', 'correction'] as const;

export const stockMoveSchema = object({
  itemId: id().required(),
  /** Negative takes stock out. A positive `project_use` brings it back from the site. */
  delta: decimal(-MAX_QUANTITY, MAX_QUANTITY, 3).notOneOf([0], issue('notZero')).required(),
  reason: choice(moveReasons).required(),
  projectId: optionalId(),
  note: line(500).default(''),
  at: instant().required(),
  byId: id().required(),
  /** The item's cost when the server took the move. What comes back from a site keeps the cost that it left at. */
  unitCost: price().default(0),
});

export type StockMove = Stored<typeof stockMoveSchema>;

/** Quantities have three decimals at most, so they add up exactly as whole thousandths. */
export const addQuantities = (a: number, b: number): number => (Math.round(a * 1000) + Math.round(b * 1000)) / 1000;

/** An item's quantity is the sum of its moves, and is stored nowhere. */
export const quantityOf = (moves: readonly { delta: number }[]): number =>
  moves.reduce((qty, { delta }) => addQuantities(qty, delta), 0);

/** Of a project's moves, those that took this item to the site or brought it back. */
export const usesOf = (moves: readonly StockMove[], itemId: string): StockMove[] =>
  moves.filter((move) => move.itemId === itemId && move.reason === 'project_use');

/** The mean cost of what these moves have left on site, if anything. A Project member's device holds no costs. */
function meanCostOf(uses: readonly StockMove[]): number | undefined {
  const qty = quantityOf(uses);
  if (qty >= 0) return undefined;
  const cost = sumOf(uses, ({ delta, unitCost = 0 }) => Big(delta).times(unitCost));
  return Math.max(0, cost.div(qty).round(4).toNumber());
}

export const stockMove: Entity<StockMove> = {
  path: 'stock-moves',
  schema: stockMoveSchema,
  access: { read: everyone, create: everyone, update: nobody, delete: nobody },
  financeFields: ['unitCost'],
  computed: ['byId', 'unitCost'],
  references: {
    itemId: { to: 'stockItem', onDelete: 'item_in_use' },
    projectId: { to: 'project', onDelete: 'unlink' },
  },
  hasSharedId: (id, { projectId, itemId, delta }) =>
    Boolean(projectId && itemId && delta && id === bookingIdFor(projectId, itemId, delta)),
  defaults: (_payload, { actor, at }) => ({ at, byId: actor.id }),
  rules({ itemId, delta, reason, projectId }, _before, { records }) {
    const item = records.get('stockItem', itemId);
    if (!item?.stocked) throw new Refusal('item_not_stocked');
    if (reason === 'purchase' && delta < 0) throw invalid('delta', 'moreThan', 0);
    if (reason === 'project_use' && !projectId) throw invalid('projectId', 'required');
    const isReturn = reason === 'project_use' && delta > 0;
    const earlier = isReturn ? usesOf(records.where('stockMove', 'projectId', projectId!), itemId) : [];
    return { unitCost: meanCostOf(earlier) ?? item.unitCost };
  },
};
