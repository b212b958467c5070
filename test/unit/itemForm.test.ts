import { check } from '@sunrafter/shared/validation/check';
import { expect, test } from 'vitest';
import { itemFormSchema } from '../../mobile/src/screens/admin/itemForm';

const typed = { name: 'Hybrid 6', kind: 'inverter', stocked: true, unitPrice: 1490, unitCost: null, minQty: null };

test('a blank cost or minimum is 0, but a price must be given', () => {
  expect(check(itemFormSchema, typed)).toMatchObject({ unitCost: 0, minQty: 0 });
  expect(() => check(itemFormSchema, { ...typed, unitPrice: null })).toThrow(
    expect.objectContaining({ issues: { unitPrice: { code: 'required' } } }),
  );
});

test('specs typed for another kind are dropped, even faulty ones', () => {
  const specs = { wattPeak: NaN, widthMm: 1134, acKw: 6, efficiency: null };
  expect(check(itemFormSchema, { ...typed, specs }).specs).toEqual({ acKw: 6 });
});

test('an item that is not stocked gets no opening stock', () => {
  expect(check(itemFormSchema, { ...typed, stocked: false, openingQty: 5, minQty: NaN })).toMatchObject({
    openingQty: null,
    minQty: 0,
  });
});

test('a panel’s width typed in metres is refused', () => {
  expect(() => check(itemFormSchema, { ...typed, kind: 'panel', specs: { widthMm: 1.134 } })).toThrow(
    expect.objectContaining({ issues: { 'specs.widthMm': expect.objectContaining({ code: 'atLeast' }) } }),
  );
});
