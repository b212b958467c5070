import { evenPanes, heading, paragraph, ruled, together } from '../blocks';
import type { Part } from '../html';
import { ink, type } from '../paper';
import type { QuoteContext } from './quoteContext';

/** Each typed line is a paragraph, and a blank line widens the gap above the next. */
export function terms({ quote, t }: QuoteContext): Part {
  const lines = quote.terms.split('\n').map((line) => line.trim());
  return (
    quote.terms && [
      heading(t('pdf.terms')),
      lines.map((line, index) => paragraph(line, { size: type.terms, above: lines[index - 1] === '' ? 6 : 0 })),
    ]
  );
}

export function acceptance({ quote, snapshot, totals, t, format }: QuoteContext): Part {
  const blanks = [
    t('pdf.acceptance.placeAndDate'),
    t('pdf.acceptance.signature', { name: snapshot.customer.name }),
  ].map((label) => ({
    style: `padding:4pt 0 0 0;${ruled('top', ink.rule)}`,
    content: paragraph(label, { size: type.fine, color: ink.muted }),
  }));
  return together(
    heading(t('pdf.acceptance.title')),
    paragraph(
      t('pdf.acceptance.text', {
        number: quote.number,
        total: format.money(totals.total),
        company: snapshot.company.name,
      }),
    ),
    evenPanes(blanks, 6, 44),
  );
}
