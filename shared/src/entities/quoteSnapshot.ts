import type { InferType } from 'yup';
import { sumOf } from '../finance/money';
import { installedKwp } from '../solar/sizing';
import { languages, type Language } from '../text/languages';
import { unitSystems, type UnitSystem } from '../text/units';
import { choice, day, limits, line, list, object, positive } from '../validation/fields';
import { assumptionsSchema, specificYield, tariff } from './calcResult';
import { letterheadSchema } from './letterhead';
import { customerSchema } from './customer';
import type { Reader } from './entity';
import type { Quote } from './quote';
import { roofDesignSchema, roofKwp } from './roofDesign';
import { stockItemSchema } from './stockItem';
import { MAX_QUANTITY } from './stockMove';

export const MAX_QUOTE_LINES = 200;

const kwp = positive(10_000_000);

/** A quote may leave these open for as long as it prints nothing that rests on them. */
export const quoteAssumptionsSchema = assumptionsSchema.shape({
  /** The system's size, where no catalogue panel, design or calculation gives one. */
  kwp: kwp.nullable().default(null),
  specificYield: specificYield.nullable().default(null),
  tariff: tariff.nullable().default(null),
});

/** All that a quote's PDF prints from other records, as it stood when the quote was sent. */
export const quoteSnapshotSchema = object({
  issuedOn: day().required(),
  language: choice(languages).required(),
  units: choice(unitSystems).default('metric'),
  company: letterheadSchema,
  customer: customerSchema.pick(['name', 'address', 'phone', 'email']),
  siteAddress: line(limits.address).default(''),
  system: object({ kwp: kwp.required(), panelCount: positive(1e12).nullable().default(null) })
    .nullable()
    .default(null),
  components: list(
    stockItemSchema.pick(['name', 'kind', 'specs']).shape({ qty: positive(MAX_QUANTITY).required() }),
    MAX_QUOTE_LINES,
  ),
  assumptions: quoteAssumptionsSchema.nullable().default(null),
  roof: roofDesignSchema.pick(['lat', 'lng', 'faces', 'panels', 'panelSpecs']).nullable().default(null),
});

export type QuoteSnapshot = InferType<typeof quoteSnapshotSchema>;

/** What a quote offers to build, and what its forecast rests on. */
export type QuotedSystem = Pick<QuoteSnapshot, 'system' | 'components' | 'assumptions' | 'roof'>;

type SystemSources = Pick<Quote, 'lines' | 'calcResultId' | 'roofDesignId' | 'assumptions'>;

/** The panels that the customer pays for decide the size. Without any, the design does, then the calculation. */
function sizeOf(
  quote: SystemSources,
  components: QuoteSnapshot['components'],
  records: Reader,
): QuoteSnapshot['system'] {
  const panels = components.filter(({ kind, specs }) => kind === 'panel' && specs.wattPeak);
  if (panels.length) {
    return {
      kwp: sumOf(panels, ({ qty, specs }) => installedKwp(qty, specs.wattPeak!)).toNumber(),
      panelCount: sumOf(panels, ({ qty }) => qty).toNumber(),
    };
  }
  const roof = records.get('roofDesign', quote.roofDesignId);
  if (roof?.panelSpecs && roof.panels.length) return { kwp: roofKwp(roof), panelCount: roof.panels.length };
  const typed = quote.assumptions?.kwp;
  return records.get('calcResult', quote.calcResultId)?.outputs ?? (typed ? { kwp: typed, panelCount: null } : null);
}

export function quotedSystem(quote: SystemSources, records: Reader): QuotedSystem {
  const components = quote.lines.flatMap(({ itemId, qty }) => {
    const item = records.get('stockItem', itemId);
    return item && ['panel', 'inverter', 'battery'].includes(item.kind) ? [{ ...item, qty }] : [];
  });
  const calculation = records.get('calcResult', quote.calcResultId);
  return {
    system: sizeOf(quote, components, records),
    components,
    assumptions: calculation ? { ...calculation.inputs, kwp: null } : quote.assumptions,
    roof: records.get('roofDesign', quote.roofDesignId) ?? null,
  };
}

export function takeSnapshot(
  quote: Quote,
  records: Reader,
  issuedOn: string,
  language: Language,
  units?: UnitSystem,
): QuoteSnapshot {
  const job = records.get('project', quote.projectId) ?? records.get('request', quote.requestId);
  const sources = {
    issuedOn,
    language,
    units,
    company: records.get('company', quote.companyId),
    customer: records.get('customer', job?.customerId),
    siteAddress: job?.siteAddress,
    ...quotedSystem(quote, records),
  };
  return quoteSnapshotSchema.cast(sources, { stripUnknown: true, assert: false });
}
