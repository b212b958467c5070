import type { Quote } from '@sunrafter/shared/entities/quote';
import type { QuoteSnapshot } from '@sunrafter/shared/entities/quoteSnapshot';
import type { Forecast } from '@sunrafter/shared/finance/quoteForecast';
import type { QuoteTotals } from '@sunrafter/shared/finance/quoteTotals';
import type { TFunction } from 'i18next';
import type { Format } from '../../i18n/format';

/** All that a section of the quote may print from. None of it holds the company's own costs. */
export interface QuoteContext {
  quote: Quote;
  snapshot: QuoteSnapshot;
  totals: QuoteTotals;
  /** Absent while the financial analysis is switched off. */
  forecast?: Forecast;
  t: TFunction;
  format: Format;
}
