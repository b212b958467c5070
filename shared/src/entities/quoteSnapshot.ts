import type { InferType } from 'yup';
import { sumOf } from '../finance/money';
import { installedKwp } from '../solar/sizing';
import { languages, type Language } from '../text/languages';
import { choice, day, limits, line, list, object, positive } from '../validation/fields';
import { assumptionsSchema } from './calcResult';
import { letterheadSchema } from './letterhead';
import { customerSchema } from './customer';
import type { Reader } from './entity';
import type { Quote } from './quote';
import { roofDesignSchema } from './roofDesign';
import { stockItemSchema } from './stockItem';
import { MAX_QUANTITY } from './stockMove';

export const MAX_QUOTE_LINES = 200;

/** All that a quote's PDF prints from other records, as it stood when the quote was sent. */
export const quoteSnapshotSchema = object({
  issuedOn: day().required(),
  language: choice(languages).required(),
  company: letterheadSchema,
  customer: customerSchema.pick(['name', 'address', 'phone', 'email']),
  siteAddress: line(limits.address).default(''),
  system: object({ kwp: positive(10_000_000).required(), panelCount: positive(1e12).required() })
    .nullable()
    .default(null),
  components: list(
    stockItemSchema.pick(['name', 'kind', 'specs']).shape({ qty: positive(MAX_QUANTITY).required() }),
    MAX_QUOTE_LINES,
  ),
  assumptions: assumptionsSchema.nullable().default(null),
  roof: roofDesignSchema.pick(['lat', 'lng', 'faces', 'panels', 'panelSpecs']).nullable().default(null),
});

export type QuoteSnapshot = InferType<typeof quoteSnapshotSchema>;

/** The panels that the customer pays for decide the size. Without any, the design does, then the calculation. */
function systemOf(quote: Quote, components: QuoteSnapshot['components'], records: Reader): QuoteSnapshot['system'] {
  const panels = components.filter(({ kind, specs }) => kind === 'panel' && specs.wattPeak);
  if (panels.length) {
    const kwp = sumOf(panels, ({ qty, specs }) => installedKwp(qty, specs.wattPeak!)).toNumber();
    return { kwp, panelCount: sumOf(panels, ({ qty }) => qty).toNumber() };
  }
  const roof = records.get('roofDesign', quote.roofDesignId);
  if (roof?.panelSpecs && roof.panels.length) {
    return { kwp: installedKwp(roof.panels.length, roof.panelSpecs.wattPeak), panelCount: roof.panels.length };
  }
  return records.get('calcResult', quote.calcResultId)?.outputs ?? null;
}

export function takeSnapshot(quote: Quote, records: Reader, issuedOn: string, language: Language): QuoteSnapshot {
  const job = records.get('project', quote.projectId) ?? records.get('request', quote.requestId);
  const components = quote.lines.flatMap(({ itemId, qty }) => {
    const item = records.get('stockItem', itemId);
    return item && ['panel', 'inverter', 'battery'].includes(item.kind) ? [{ ...item, qty }] : [];
  });
  const sources = {
    issuedOn,
    language,
    company: records.get('company', quote.companyId),
    customer: records.get('customer', job?.customerId),
    siteAddress: job?.siteAddress,
    system: systemOf(quote, components, records),
    components,
    assumptions: records.get('calcResult', quote.calcResultId)?.inputs ?? quote.assumptions,
    roof: records.get('roofDesign', quote.roofDesignId),
  };
  return quoteSnapshotSchema.cast(sources, { stripUnknown: true, assert: false });
}
