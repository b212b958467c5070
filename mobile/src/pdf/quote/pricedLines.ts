import { hasRoundingGap, lineTotal } from '@sunrafter/shared/finance/quoteTotals';
import { sumRows } from '../../i18n/quoteSums';
import { heading, note, panes } from '../blocks';
import type { Part } from '../html';
import { table } from '../table';
import type { QuoteContext } from './quoteContext';

export function pricedLines({ quote, totals, t, format }: QuoteContext): Part {
  const lines = table(
    [
      { label: t('pdf.lines.position'), width: 6.5, isMuted: true },
      { label: t('quotes.line.label'), width: 46.5 },
      { label: t('quotes.line.qty'), width: 11, align: 'right' },
      { label: t('quotes.line.unitPrice'), width: 18, align: 'right' },
      { label: t('quotes.line.amount'), width: 18, align: 'right' },
    ],
    quote.lines.map((line, index) => ({
      cells: [
        index + 1,
        line.label,
        format.number(line.qty),
        ...(line.unitPrice ? [line.unitPrice, lineTotal(line)].map(format.money) : ['', t('quotes.line.included')]),
      ],
    })),
  );
  const sums = table(
    [{ width: 52 }, { width: 48, align: 'right' }],
    [
      ...sumRows(quote, t, format).map((cells) => ({ cells })),
      { cells: [t('quotes.totals.total'), format.money(totals.total)], look: 'total' },
    ],
  );
  return [
    heading(t('pdf.lines.title')),
    lines,
    panes([
      { width: 50, content: hasRoundingGap(quote.lines) && note(t('pdf.lines.rounding')) },
      { width: 3 },
      { width: 47, content: sums },
    ]),
  ];
}
