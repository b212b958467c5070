import { Refusal } from '../problems';
import { admins, everyone } from '../roles';
import { choice, decimal, flag, limits, line, object, positive, price } from '../validation/fields';
import type { Entity, Stored } from './entity';
import { MAX_QUANTITY } from './stockMove';

export const itemKinds = ['panel', 'inverter', 'battery', 'mounting', 'cable', 'other'] as const;

const spec = (max: number) => positive(max).nullable().optional();

export const specsSchema = object({
  wattPeak: spec(2000),
  widthMm: spec(5000),
  heightMm: spec(5000),
  /** Percent. */
  efficiency: spec(100),
  acKw: spec(10_000),
  capacityKwh: spec(100_000),
}).default(() => ({}));

export const stockItemSchema = object({
  sku: line(60).default(''),
  name: line(limits.name).required(),
  kind: choice(itemKinds).default('other'),
  unit: line(20).default(''),
  minQty: decimal(0, MAX_QUANTITY, 3).default(0),
  unitCost: price().default(0),
  unitPrice: price().default(0),
  specs: specsSchema,
  /** False for labour, permits and the like. */
  stocked: flag(true),
  archived: flag(false),
});

/** On a Project member's device, `unitCost` and `unitPrice` are absent. */
export type StockItem = Stored<typeof stockItemSchema>;

export const isLowStock = ({ stocked, archived, minQty }: StockItem, qty: number): boolean =>
  stocked && !archived && qty <= minQty;

export const stockItem: Entity<StockItem> = {
  path: 'stock-items',
  schema: stockItemSchema,
  access: { read: everyone, create: admins, update: admins, delete: admins },
  financeFields: ['unitCost', 'unitPrice'],
  derived: ['qty'],
  deleteRules({ id, companyId }, { records }) {
    const isQuoted = records
      .where('quote', 'companyId', companyId, id)
      .some(({ lines }) => lines.some(({ itemId }) => itemId === id));
    const isCalculated = records
      .where('calcResult', 'companyId', companyId, id)
      .some(({ inputs }) => inputs.panelId === id || inputs.inverterId === id);
    if (isQuoted || isCalculated) throw new Refusal('item_in_use');
  },
};
