import { hasRoundingGap, lineTotal } from '@sunrafter/shared/finance/quoteTotals';
import { quantityText, sumRows } from '../../i18n/quoteFigures';
import { heading, note, panes } from '../blocks';
import type { Part } from '../html';
import { table } from '../table';
import type { QuoteContext } from './quoteContext';

/** Percent of the page's width. */
const POSITION_WIDTH = 6.5;

/** Wide enough that no figure wraps, in any currency. */
const widthFor = (figures: string[]): number =>
  Math.min(24, Math.max(13, ...figures.map(({ length }) => 3.5 + length * 1.2)));

function lineTable({ quote, t, format }: QuoteContext): Part {
  const rows = quote.lines.map((line) => ({
    label: line.label,
    qty: quantityText(line, format),
    unitPrice: line.unitPrice ? format.money(line.unitPrice) : '',
    amount: line.unitPrice ? format.money(lineTotal(line)) : t('quotes.line.included'),
  }));
  const figureColumns = (['qty', 'unitPrice', 'amount'] as const).map(
    (name) =>
      ({ label: t(`quotes.line.${name}`), width: widthFor(rows.map((row) => row[name])), align: 'right' }) as const,
  );
  return table(
    [
      { label: t('pdf.lines.position'), width: POSITION_WIDTH, isMuted: true },
      {
        label: t('quotes.line.label'),
        width: figureColumns.reduce((left, { width }) => left - width, 100 - POSITION_WIDTH),
      },
      ...figureColumns,
    ],
    rows.map(({ label, qty, unitPrice, amount }, index) => ({ cells: [index + 1, label, qty, unitPrice, amount] })),
  );
}

export function pricedLines(context: QuoteContext): Part {
  const { quote, totals, t, format } = context;
  const sums = table(
    [{ width: 52 }, { width: 48, align: 'right' }],
    [
      ...sumRows(quote, t, format).map((cells) => ({ cells })),
      { cells: [t('quotes.totals.total'), format.money(totals.total)], look: 'total' },
    ],
  );
  return [
    heading(t('pdf.lines.title')),
    lineTable(context),
    panes([
      { width: 50, content: hasRoundingGap(quote.lines) && note(t('pdf.lines.rounding')) },
      { width: 3 },
      { width: 47, content: sums },
    ]),
  ];
}
