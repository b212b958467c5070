import isEqual from 'fast-deep-equal';
import type { InferType } from 'yup';
import { forecastGaps } from '../finance/quoteForecast';
import { quoteTotals } from '../finance/quoteTotals';
import { Refusal } from '../problems';
import { financeRoles } from '../roles';
import { invalid } from '../validation/check';
import {
  choice,
  day,
  decimal,
  flag,
  instant,
  line,
  list,
  object,
  optionalId,
  paragraphs,
  percent,
  price,
} from '../validation/fields';
import { addDays } from '../dates';
import type { Company } from './company';
import { equipProject, jobFields, jobReferences, requireJobLink } from './conversion';
import type { Entity, Stored } from './entity';
import {
  MAX_QUOTE_LINES,
  quoteAssumptionsSchema,
  quoteSnapshotSchema,
  takeSnapshot,
  type QuoteSnapshot,
} from './quoteSnapshot';
import { MAX_QUANTITY } from './stockMove';

export const quoteStatuses = ['draft', 'sent', 'accepted', 'rejected'] as const;
export type QuoteStatus = (typeof quoteStatuses)[number];

/** Up to here a JSON number holds every cent. */
const MAX_SUBTOTAL = 999_999_999_999;

export const quoteLineSchema = object({
  itemId: optionalId(),
  label: line(1000).required(),
  qty: decimal(0, MAX_QUANTITY, 3).moreThan(0).required(),
  /** The catalogue item's, as it was when the line was added. */
  unit: line(20).nullable().optional(),
  unitPrice: price().required(),
});

export type QuoteLine = InferType<typeof quoteLineSchema>;

export const quoteSchema = object({
  ...jobFields,
  number: line(40).required(),
  lines: list(quoteLineSchema, MAX_QUOTE_LINES),
  discountPct: percent().default(0),
  vatPct: percent().default(0),
  showFinancials: flag(false),
  showSpecs: flag(true),
  validUntil: day().nullable().default(null),
  terms: paragraphs(20_000).default(''),
  calcResultId: optionalId(),
  roofDesignId: optionalId(),
  /** Used when no calculation is linked. */
  assumptions: quoteAssumptionsSchema.nullable().default(null),
  status: choice(quoteStatuses).default('draft'),
  statusChangedAt: instant().required(),
  snapshot: quoteSnapshotSchema.nullable().default(null),
  pdfFileId: optionalId(),
});

export type Quote = Stored<typeof quoteSchema>;

/** What the PDF prints. A send carries all of these, and none changes afterwards. */
export const printedFields = [
  'lines',
  'discountPct',
  'vatPct',
  'showFinancials',
  'showSpecs',
  'validUntil',
  'terms',
  'assumptions',
  'snapshot',
] as const;

const frozenFields = [...printedFields, 'calcResultId', 'roofDesignId', 'requestId', 'projectId'] as const;

/** `code` belongs to one sign-in, which makes numbers from offline devices unique. */
export const quoteNumber = (year: number, code: string, count: number): string =>
  `Q-${year}-${code}-${String(count).padStart(3, '0')}`;

/** What the company profile gives a quote that is started on this day. */
export const quoteDefaults = (company: Company | undefined, today: string): Partial<Quote> =>
  company
    ? {
        vatPct: company.defaultVatPct,
        terms: company.quoteTerms,
        validUntil: addDays(today, company.quoteValidityDays),
      }
    : {};

/** Whether a sent quote has gone unanswered past its last valid day. */
export const isExpired = ({ status, validUntil }: Pick<Quote, 'status' | 'validUntil'>, today: string): boolean =>
  status === 'sent' && validUntil !== null && validUntil < today;

/** Why no customer should get this quote as it stands, if there is a reason. */
export function sendObstacle(record: Quote, snapshot: QuoteSnapshot): 'noLines' | 'noForecast' | 'expired' | undefined {
  if (!record.lines.length) return 'noLines';
  if (record.showFinancials && forecastGaps(snapshot)) return 'noForecast';
  return isExpired({ ...record, status: 'sent' }, snapshot.issuedOn) ? 'expired' : undefined;
}

/** A send carries all that the PDF printed, changed or not, so that no edit made elsewhere can slip beneath it. */
export const sendPayload = (printed: Quote): Partial<Quote> => ({
  ...Object.fromEntries(printedFields.map((field) => [field, printed[field]])),
  status: 'sent',
});

export const quote: Entity<Quote> = {
  path: 'quotes',
  schema: quoteSchema,
  access: { read: financeRoles, create: financeRoles, update: financeRoles, delete: financeRoles },
  computed: ['statusChangedAt'],
  fixed: ['number'],
  derived: ['total'],
  references: {
    ...jobReferences,
    calcResultId: { to: 'calcResult', onDelete: 'unlink' },
    roofDesignId: { to: 'roofDesign', onDelete: 'unlink' },
    pdfFileId: { to: 'fileRecord', onDelete: 'unlink' },
  },
  mentions: { lines: { to: 'stockItem', ids: ({ lines }) => lines.map(({ itemId }) => itemId) } },
  // The customer holds the PDF, so a send beats every edit to the draft.
  ruled: (patch) => (patch.status === 'sent' ? Object.keys(patch) : ['status']),
  defaults: (_payload, { actor, at, records }) =>
    quoteDefaults(records.get('company', actor.companyId), at.slice(0, 10)),
  rules(record, before, { at, records }) {
    const link = requireJobLink(record, records);
    if (!before && records.where('quote', 'number', record.number).length) throw new Refusal('quote_number_taken');
    if (quoteTotals(record).subtotal > MAX_SUBTOTAL) throw invalid('lines', 'atMost', MAX_SUBTOTAL);
    if (
      record.pdfFileId &&
      record.pdfFileId !== before?.pdfFileId &&
      records.get('fileRecord', record.pdfFileId)?.quoteId !== record.id
    ) {
      throw invalid('pdfFileId', 'mismatch');
    }
    if (before && before.status !== 'draft') {
      if (frozenFields.some((field) => !isEqual(record[field], before[field]))) throw new Refusal('quote_frozen');
      if (record.status !== before.status && (record.status === 'draft' || before.status !== 'sent'))
        throw new Refusal('quote_status');
    }
    return {
      ...link,
      statusChangedAt: record.status === before?.status ? before.statusChangedAt : at,
      snapshot:
        record.status === 'draft' ? null : (record.snapshot ?? takeSnapshot(record, records, at.slice(0, 10), 'en')),
    };
  },
  consequences(record, before, context) {
    if (record.status === 'draft' || record.status === before?.status) return;
    const request = context.records.get('request', record.requestId);
    if (request && record.status !== 'rejected' && ['new', 'contacted', 'site_visit'].includes(request.status)) {
      context.update('request', request.id, { status: 'quoted', statusChangedAt: context.at });
    }
    if (record.status === 'accepted' && record.projectId) equipProject(record.projectId, record, context);
  },
  deleteRules({ status }) {
    if (status !== 'draft') throw new Refusal('quote_not_draft');
  },
};
