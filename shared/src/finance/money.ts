import Big from 'big.js';

/** Rounds half up to cents. Adding 0 turns a negative zero into a plain one. */
export const roundMoney = (amount: Big.BigSource): number => Big(amount).round(2, Big.roundHalfUp).toNumber() + 0;

/** An exact decimal sum. */
export const sumOf = <T>(items: readonly T[], amountOf: (item: T) => Big.BigSource): Big =>
  items.reduce((sum, item) => sum.plus(amountOf(item)), Big(0));
