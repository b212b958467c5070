import { specsSchema, stockItemSchema, type StockItem } from '@sunrafter/shared/entities/stockItem';
import { MAX_QUANTITY } from '@sunrafter/shared/entities/stockMove';
import { roofLimits } from '@sunrafter/shared/solar/roofLimits';
import { decimal } from '@sunrafter/shared/validation/fields';
import type { NumberSchema } from 'yup';

export type ItemKind = StockItem['kind'];
export type Spec = keyof StockItem['specs'];

/** The specs that each kind has, as the form's rows. The first is what such an item is known by. */
export const specRows: Partial<Record<ItemKind, Spec[][]>> = {
  panel: [
    ['wattPeak', 'efficiency'],
    ['widthMm', 'heightMm'],
  ],
  inverter: [['acKw', 'efficiency']],
  battery: [['capacityKwh']],
};

/** Lengths have none here: theirs is the user's choice. */
export const specUnits: Partial<Record<Spec, string>> = {
  wattPeak: 'Wp',
  efficiency: '%',
  acKw: 'kW',
  capacityKwh: 'kWh',
};

type Typed = Pick<StockItem, 'kind' | 'stocked'> &
  Partial<Pick<StockItem, 'specs'>> &
  Record<'unitCost' | 'minQty' | 'openingQty', number | null>;

/** Catches a size typed in metres. */
const panelSide = (specsSchema.fields.widthMm as NumberSchema<number | null | undefined>).min(
  roofLimits.shortestPanelSideMm,
);

/** A blank cost or minimum is 0. What the form hides for this item is dropped, so that it can neither fail nor be saved. */
export const itemFormSchema = stockItemSchema
  .omit(['archived'])
  .shape({
    openingQty: decimal(0, MAX_QUANTITY, 3).nullable(),
    specs: specsSchema.shape({ widthMm: panelSide, heightMm: panelSide }),
  })
  .transform((typed: Typed) => ({
    ...typed,
    unitCost: typed.unitCost ?? 0,
    minQty: typed.stocked ? (typed.minQty ?? 0) : 0,
    openingQty: typed.stocked ? typed.openingQty : null,
    specs: Object.fromEntries(
      Object.entries(typed.specs ?? {}).filter(
        ([spec, value]) => value !== null && specRows[typed.kind]?.flat().includes(spec as Spec),
      ),
    ),
  }));
