import { mixed, type InferType } from 'yup';
import { roundMoney, sumOf } from '../finance/money';
import { financeRoles } from '../roles';
import { payback } from '../solar/payback';
import { sizeSystem, type SystemSize } from '../solar/sizing';
import { invalid } from '../validation/check';
import {
  choice,
  decimal,
  limits,
  line,
  list,
  number,
  object,
  optionalId,
  percent,
  positive,
  price,
} from '../validation/fields';
import { completeJobLink, jobFields, jobReferences } from './conversion';
import type { Entity, Stored } from './entity';

export const specificYield = number(500, 2500);
export const tariff = positive(100_000);
export const panelPower = number(1, 2000);

/** What a savings forecast rests on, in a calculation or directly on a quote. */
export const assumptionsSchema = object({
  specificYield: specificYield.required(),
  tariff: tariff.required(),
  annualTariffRise: percent().default(0),
  degradation: percent().lessThan(100).default(0),
  selfUsePct: percent().default(100),
  exportPrice: number(0, 100_000).default(0),
});

export const catalogueParts = ['panel', 'inverter'] as const;
export type CataloguePart = (typeof catalogueParts)[number];

export const MAX_COST_ITEMS = 50;

export const costItemSchema = object({
  label: line(limits.name).required(),
  amount: decimal(0, limits.money, 2).moreThan(0).required(),
  /** Marks the cost of the calculation's catalogue panels or inverter. */
  part: choice(catalogueParts).optional(),
  /** The part's catalogue price. The amount follows it until someone types another. */
  unitPrice: price().optional(),
});

export type CostItem = InferType<typeof costItemSchema>;

export const calcInputsSchema = assumptionsSchema.shape({
  monthlyKwh: positive(10_000_000).required(),
  panelId: optionalId(),
  /** Taken from the catalogue panel when left out. */
  wattPeak: panelPower.nullable().default(null),
  inverterId: optionalId(),
  panelCount: number(1, 1_000_000).integer().nullable().default(null),
  costItems: list(costItemSchema, MAX_COST_ITEMS).min(1),
});

export type CalcInputs = InferType<typeof calcInputsSchema>;

export interface CalcOutputs extends SystemSize {
  totalCost: number;
  annualSaving: number;
  /** `null` when it takes more than 30 years. */
  paybackYears: number | null;
}

export const calcResultSchema = object({
  ...jobFields,
  inputs: calcInputsSchema,
  outputs: mixed<CalcOutputs>().required(),
});

export type CalcResult = Stored<typeof calcResultSchema>;

export const totalCostOf = (costItems: readonly Pick<CostItem, 'amount'>[]): number =>
  roundMoney(sumOf(costItems, ({ amount }) => amount));

export function calculate(inputs: CalcInputs & { wattPeak: number }): CalcOutputs {
  const size = sizeSystem(inputs);
  const totalCost = totalCostOf(inputs.costItems);
  const { paybackYears, years } = payback(size.annualKwh, totalCost, inputs);
  return { ...size, totalCost, annualSaving: years[0]!.saving, paybackYears };
}

export const calcResult: Entity<CalcResult> = {
  path: 'calc-results',
  schema: calcResultSchema,
  access: { read: financeRoles, create: financeRoles, update: financeRoles, delete: financeRoles },
  computed: ['outputs'],
  references: jobReferences,
  mentions: { inputs: { to: 'stockItem', ids: ({ inputs }) => [inputs.panelId, inputs.inverterId] } },
  rules(record, _before, { records }) {
    const wattPeak = record.inputs.wattPeak ?? records.get('stockItem', record.inputs.panelId)?.specs.wattPeak;
    if (!wattPeak) throw invalid('inputs.wattPeak', 'required');
    const inputs = { ...record.inputs, wattPeak };
    return { ...completeJobLink(record, records), inputs, outputs: calculate(inputs) };
  },
};
