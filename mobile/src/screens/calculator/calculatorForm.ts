import {
  assumptionsSchema,
  calcInputsSchema,
  costItemSchema,
  panelPower,
  totalCostOf,
  type CalcInputs,
  type CataloguePart,
  type CostItem,
} from '@sunrafter/shared/entities/calcResult';
import type { StockItem } from '@sunrafter/shared/entities/stockItem';
import { partQuantity } from '@sunrafter/shared/finance/costItems';
import { lineTotal } from '@sunrafter/shared/finance/quoteTotals';
import { memoize } from '@sunrafter/shared/memoize';
import { payback, type Payback } from '@sunrafter/shared/solar/payback';
import { sizeSystem, type SystemSize } from '@sunrafter/shared/solar/sizing';
import { ifValid, withoutBlanks } from '../../components/form/liveValues';

export type CostRow = Omit<CostItem, 'amount'> & { amount: number | null };

export const blankCost: CostRow = { label: '', amount: null };

/** A typed amount no longer follows the catalogue. */
export const withAmount = ({ unitPrice, ...row }: CostRow, amount: number | null): CostRow => ({ ...row, amount });

export type CalculatorValues = Partial<Omit<CalcInputs, 'costItems'>> & { costItems: CostRow[] };

/** Each part is there as soon as the inputs that it rests on are valid. */
export interface LiveResult {
  size?: SystemSize;
  /** With catalogue prices multiplied out for the size. */
  costItems: CostRow[];
  totalCost?: number;
  forecast?: Payback;
}

const sizingSchema = calcInputsSchema.pick(['monthlyKwh', 'specificYield', 'wattPeak', 'panelCount']);
const savingSchema = assumptionsSchema.transform(withoutBlanks);
const amountSchema = costItemSchema.pick(['amount']);

/** A row that is still blank adds nothing. A faulty one leaves the total unknown. */
function totalOf(rows: CostRow[]): number | undefined {
  const amounts = rows.filter(({ amount }) => amount !== null).map((row) => ifValid(amountSchema, row));
  return amounts.length && amounts.every((amount) => amount !== undefined) ? totalCostOf(amounts) : undefined;
}

export const resultOf = memoize((values: CalculatorValues): LiveResult => {
  const sizing = ifValid(sizingSchema, values);
  const size = sizing?.wattPeak ? sizeSystem({ ...sizing, wattPeak: sizing.wattPeak }) : undefined;
  const costItems = values.costItems.map((row) => {
    if (row.unitPrice === undefined) return row;
    const qty = partQuantity(row.part, size?.panelCount ?? 0);
    return { ...row, amount: lineTotal({ qty, unitPrice: row.unitPrice }) || null };
  });
  const totalCost = totalOf(costItems);
  const assumptions = ifValid(savingSchema, values);
  const forecast = size && totalCost && assumptions ? payback(size.annualKwh, totalCost, assumptions) : undefined;
  return { size, costItems, totalCost, forecast };
});

export const calculatorSchema = calcInputsSchema
  .shape({ wattPeak: panelPower.required() })
  .transform((_tidied, values: CalculatorValues) =>
    withoutBlanks({ ...values, costItems: resultOf(values).costItems }),
  );

/** Picks or clears the catalogue's panel or inverter, along with its row among the costs. */
export function withPart(values: CalculatorValues, part: CataloguePart, item: StockItem | null): CalculatorValues {
  const costItems = values.costItems.filter((row) => row.part !== part);
  if (item?.unitPrice) {
    const place = costItems[0]?.part === 'panel' ? 1 : 0;
    costItems.splice(place, 0, { part, label: item.name, unitPrice: item.unitPrice, amount: null });
  }
  const wattPeak = (part === 'panel' && item?.specs.wattPeak) || values.wattPeak;
  return {
    ...values,
    [`${part}Id`]: item?.id ?? null,
    wattPeak,
    costItems,
  };
}
