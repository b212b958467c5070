import type { Quote } from '@sunrafter/shared/entities/quote';
import type { QuoteSnapshot } from '@sunrafter/shared/entities/quoteSnapshot';
import { quoteForecast } from '@sunrafter/shared/finance/quoteForecast';
import { quoteTotals } from '@sunrafter/shared/finance/quoteTotals';
import type { i18n } from 'i18next';
import { createFormat } from '../../i18n/format';
import type { PrintableImage } from '../../services/documents';
import { letterhead } from '../letterhead';
import { pdfDocument } from '../pdfDocument';
import { acceptance, terms } from './agreement';
import { financialAnalysis } from './financialAnalysis';
import { overview } from './overview';
import { pricedLines } from './pricedLines';
import { specifications } from './specifications';

const sections = [overview, pricedLines, specifications, financialAnalysis, terms, acceptance];

/** The quote as its customer gets it, in the snapshot's language, units and currency. */
export function quoteDocument(quote: Quote, snapshot: QuoteSnapshot, texts: i18n, logo?: PrintableImage): string {
  const { language, company } = snapshot;
  const t = texts.getFixedT(language);
  const totals = quoteTotals(quote);
  const forecast = quote.showFinancials ? quoteForecast(snapshot, totals.total) : undefined;
  const context = { quote, snapshot, totals, forecast, t, format: createFormat(language, company.currency) };
  const title = `${company.name} · ${t('pdf.quoteNumber', { number: quote.number })}`;
  return pdfDocument({ title, language }, [letterhead(company, logo, t), sections.map((section) => section(context))]);
}
