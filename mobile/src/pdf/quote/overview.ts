import { quoteProduction } from '@sunrafter/shared/finance/quoteForecast';
import { kwhText, kwpText, paybackText } from '../../i18n/solar';
import { evenPanes, figures, panes, paragraph, title } from '../blocks';
import type { Part } from '../html';
import { ink, type } from '../paper';
import type { QuoteContext } from './quoteContext';
import { sunnyRoof } from './sunnyRoof';

const label = (text: string, above = 0): Part => paragraph(text, { size: type.fine, color: ink.muted, above });

const addressLines = (address: string | null): Part => address?.split(', ').map((line) => paragraph(line));

function masthead({ quote, t }: QuoteContext): Part {
  const number = t('pdf.quoteNumber', { number: quote.number });
  const eyebrow = quote.status === 'draft' ? `${number} · ${t('terms.quoteStatus.draft')}` : number;
  const content = [
    paragraph(eyebrow, { size: type.lead, bold: true, color: ink.accent, above: 18, below: 2 }),
    title(t('pdf.title')),
  ];
  return panes(
    [
      { width: 72, content },
      { width: 28, content: sunnyRoof },
    ],
    14,
  );
}

function parties({ quote, snapshot: { customer, siteAddress, issuedOn }, t, format }: QuoteContext): Part {
  const site = siteAddress || customer.address;
  const blocks: Part[] = [
    [
      label(t('pdf.preparedFor')),
      paragraph(customer.name, { size: type.lead, bold: true }),
      addressLines(customer.address),
      [customer.phone, customer.email].map((line) => paragraph(line)),
    ],
    site && [label(t('pdf.site')), addressLines(site)],
    [
      label(t('pdf.date')),
      paragraph(format.longDay(issuedOn)),
      quote.validUntil && [label(t('quotes.validUntil'), 5), paragraph(format.longDay(quote.validUntil))],
    ],
  ];
  return evenPanes(
    blocks.map((content) => ({ content })),
    3,
    14,
  );
}

function keyFigures({ quote, snapshot, totals, t, format }: QuoteContext): Part {
  const production = quoteProduction(snapshot);
  return figures(
    [
      ...(snapshot.system ? [{ label: t('calculator.results.kwp'), value: kwpText(snapshot.system.kwp, format) }] : []),
      ...(production ? [{ label: t('pdf.expectedProduction'), value: kwhText(production, format) }] : []),
      {
        label: t(quote.vatPct ? 'pdf.totalWithVat' : 'quotes.totals.total'),
        value: format.money(totals.total),
        isMain: true,
      },
    ],
    16,
  );
}

function savingFigures({ forecast, t, format }: QuoteContext): Part {
  if (!forecast) return null;
  const { years, paybackYears } = forecast;
  return figures([
    { label: t('calculator.results.annualSaving'), value: format.wholeMoney(years[0]!.saving) },
    { label: t('pdf.savedOver', { years: years.length }), value: format.wholeMoney(years.at(-1)!.cumulative) },
    { label: t('calculator.results.payback'), value: paybackText(paybackYears, t, format) },
  ]);
}

/** The top of page one, which is enough to decide on. */
export const overview = (context: QuoteContext): Part =>
  [masthead, parties, keyFigures, savingFigures].map((part) => part(context));
