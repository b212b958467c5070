import { addQuantities, MAX_QUANTITY, stockMoveSchema, type StockMove } from '@sunrafter/shared/entities/stockMove';
import { choice, decimal, optionalId } from '@sunrafter/shared/validation/fields';
import type { TFunction } from 'i18next';

/** A stock move as people think of it. They type how many, and never a signed difference. */
export const moveActions = ['add', 'take', 'count'] as const;
export type MoveAction = (typeof moveActions)[number];

type Reason = StockMove['reason'];

/** The usual reason comes first. */
export const reasonsFor: Record<MoveAction, [Reason, ...Reason[]]> = {
  add: ['purchase', 'project_use', 'correction'],
  take: ['project_use', 'correction'],
  count: ['correction'],
};

export const moveFormSchema = stockMoveSchema.pick(['itemId', 'reason', 'note']).shape({
  action: choice(moveActions).required(),
  amount: decimal(0, MAX_QUANTITY, 3)
    .required()
    .when('action', ([action], amount) => (action === 'count' ? amount : amount.moreThan(0))),
  projectId: optionalId().when('reason', ([reason], id) => (reason === 'project_use' ? id.required() : id)),
});

/** The change to an item of which there is `qty`. */
export const deltaOf = (action: MoveAction, amount: number, qty: number): number =>
  ({ add: amount, take: -amount, count: addQuantities(amount, -qty) })[action];

/** Stock that comes back from a site is stored as a project use, and called a return. */
export const reasonText = (reason: Reason, isIncrease: boolean, t: TFunction): string =>
  reason === 'project_use' && isIncrease ? t('stock.return') : t(`terms.moveReason.${reason}`);
