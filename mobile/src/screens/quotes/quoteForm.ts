import { quoteSchema, type Quote } from '@sunrafter/shared/entities/quote';
import { quoteAssumptionsSchema, quotedSystem, type QuotedSystem } from '@sunrafter/shared/entities/quoteSnapshot';
import type { Reader } from '@sunrafter/shared/entities/entity';
import type { Priced } from '@sunrafter/shared/finance/quoteTotals';
import type { InferType } from 'yup';
import { ifValid, withoutBlanks } from '../../components/form/liveValues';

const assumptionsSchema = quoteAssumptionsSchema.transform(withoutBlanks);

/** All that a draft's author decides, and that a revision copies. */
export const draftSchema = quoteSchema
  .pick([
    'lines',
    'discountPct',
    'vatPct',
    'showFinancials',
    'showSpecs',
    'validUntil',
    'terms',
    'calcResultId',
    'roofDesignId',
  ])
  .shape({ assumptions: assumptionsSchema })
  .transform(withoutBlanks);

export type Draft = InferType<typeof draftSchema>;

export const draftOf = (quote: Partial<Quote>): Draft => draftSchema.cast(quote, { stripUnknown: true });

const ratesSchema = draftSchema.pick(['discountPct', 'vatPct']);

/** What the totals follow from, unless a rate is half typed. */
export function pricesOf(values: Draft): Priced | undefined {
  const rates = ifValid(ratesSchema, values);
  return rates && { ...rates, lines: values.lines };
}

export const systemOf = (values: Draft, records: Reader): QuotedSystem =>
  quotedSystem({ ...values, assumptions: ifValid(assumptionsSchema, values.assumptions) ?? null }, records);
