import Big from 'big.js';
import { roundMoney, sumOf } from './money';

interface PricedLine {
  qty: number;
  unitPrice: number;
}

export interface Priced {
  lines: readonly PricedLine[];
  discountPct: number;
  vatPct: number;
}

export interface QuoteTotals {
  subtotal: number;
  discount: number;
  net: number;
  vat: number;
  total: number;
}

const exactAmount = ({ qty, unitPrice }: PricedLine): Big => Big(qty).times(unitPrice);

export const lineTotal = (line: PricedLine): number => roundMoney(exactAmount(line));

/** The total is rounded once, from exact decimals. Discount and VAT are differences, so printed rows add up. */
export function quoteTotals({ lines, discountPct, vatPct }: Priced): QuoteTotals {
  const exactSubtotal = sumOf(lines, exactAmount);
  const exactNet = exactSubtotal.times(Big(100).minus(discountPct)).times('0.01');
  const subtotal = roundMoney(exactSubtotal);
  const net = roundMoney(exactNet);
  const total = roundMoney(exactNet.times(Big(100).plus(vatPct)).times('0.01'));
  return {
    subtotal,
    discount: roundMoney(Big(subtotal).minus(net)),
    net,
    vat: roundMoney(Big(total).minus(net)),
    total,
  };
}

/** Whether the lines, each rounded as it is printed, miss the subtotal by a cent or more. */
export const hasRoundingGap = (lines: readonly PricedLine[]): boolean =>
  !sumOf(lines, lineTotal).eq(roundMoney(sumOf(lines, exactAmount)));
