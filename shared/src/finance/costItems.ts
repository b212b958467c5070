import Big from 'big.js';
import { catalogueParts, type CalcResult, type CataloguePart } from '../entities/calcResult';
import type { Reader } from '../entities/entity';
import type { QuoteLine } from '../entities/quote';

export const partQuantity = (part: CataloguePart | undefined, panelCount: number): number =>
  part === 'panel' ? panelCount : 1;

/**
 * A calculation's costs as quote lines. Its catalogue panel and inverter are always listed, at no price where a lump
 * sum covers them, so that they reach the specifications and the project's parts list.
 */
export function quoteLinesOf(
  { inputs, outputs }: Pick<CalcResult, 'inputs' | 'outputs'>,
  records: Reader,
): QuoteLine[] {
  const unlisted = new Set(inputs.costItems);
  const parts = catalogueParts.flatMap((part) => {
    const item = records.get('stockItem', inputs[`${part}Id`]);
    if (!item) return [];
    const cost = inputs.costItems.find((costItem) => costItem.part === part);
    if (cost) unlisted.delete(cost);
    const qty = partQuantity(part, outputs.panelCount);
    const unitPrice =
      cost?.unitPrice ??
      Big(cost?.amount ?? 0)
        .div(qty)
        .round(4)
        .toNumber();
    return [{ itemId: item.id, label: cost?.label ?? item.name, qty, unit: item.unit, unitPrice }];
  });
  return [
    ...parts,
    ...Array.from(unlisted, ({ label, amount }) => ({ itemId: null, label, qty: 1, unitPrice: amount })),
  ];
}
