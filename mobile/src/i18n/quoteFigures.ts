import type { QuoteLine } from '@sunrafter/shared/entities/quote';
import { quoteTotals, type Priced } from '@sunrafter/shared/finance/quoteTotals';
import type { TFunction } from 'i18next';
import type { Format } from './format';

const PERCENT_PLACES = 3;

export const quantityText = ({ qty, unit }: QuoteLine, format: Format): string =>
  [format.number(qty), unit].filter(Boolean).join(' ');

/** The rows that add up to a quote's total, on screen and on paper. */
export function sumRows(quote: Priced, t: TFunction, format: Format): [label: string, amount: string][] {
  const { subtotal, discount, vat } = quoteTotals(quote);
  const row = (name: 'subtotal' | 'discount' | 'vat', amount: number, pct = 0): [string, string] => [
    t(`quotes.totals.${name}`, { percent: format.percent(pct, PERCENT_PLACES) }),
    format.money(amount),
  ];
  return [
    row('subtotal', subtotal),
    ...(quote.discountPct ? [row('discount', -discount, quote.discountPct)] : []),
    row('vat', vat, quote.vatPct),
  ];
}
