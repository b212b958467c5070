import { mixed, type InferType } from 'yup';
import { roundMoney, sumOf } from '../finance/money';
import { financeRoles } from '../roles';
import { payback } from '../solar/payback';
import { sizeSystem, type SystemSize } from '../solar/sizing';
import { invalid } from '../validation/check';
import { decimal, limits, line, list, number, object, optionalId, percent, positive } from '../validation/fields';
import { completeJobLink, jobFields, jobReferences } from './conversion';
import type { Entity, Stored } from './entity';

/** What a savings forecast rests on, in a calculation or directly on a quote. */
export const assumptionsSchema = object({
  specificYield: number(500, 2500).required(),
  tariff: positive(100_000).required(),
  annualTariffRise: percent().default(0),
  degradation: percent().lessThan(100).default(0),
  selfUsePct: percent().default(100),
  exportPrice: number(0, 100_000).default(0),
});

export const calcInputsSchema = assumptionsSchema.shape({
  monthlyKwh: positive(10_000_000).required(),
  panelId: optionalId(),
  /** Taken from the catalogue panel when left out. */
  wattPeak: number(1, 2000).nullable().default(null),
  inverterId: optionalId(),
  panelCount: number(1, 1_000_000).integer().nullable().default(null),
  costItems: list(
    object({ label: line(limits.name).required(), amount: decimal(0, limits.money, 2).moreThan(0).required() }),
    50,
  ).min(1),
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

export function calculate(inputs: CalcInputs & { wattPeak: number }): CalcOutputs {
  const size = sizeSystem(inputs);
  const totalCost = roundMoney(sumOf(inputs.costItems, ({ amount }) => amount));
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
