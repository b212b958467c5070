import { calcInputsSchema, calculate } from '@sunrafter/shared/entities/calcResult';
import type { Reader } from '@sunrafter/shared/entities/entity';
import { quoteLinesOf } from '@sunrafter/shared/finance/costItems';
import { check } from '@sunrafter/shared/validation/check';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { calcInputs } from '../support/quotes';

function calculation(changes: object = {}) {
  const inputs = check(calcInputsSchema, { ...calcInputs, ...changes });
  return { inputs, outputs: calculate({ ...inputs, wattPeak: inputs.wattPeak! }) };
}
const outputsOf = (changes?: object) => calculation(changes).outputs;
const costing = (amount: number) => ({ costItems: [{ label: 'All', amount }] });

describe('sizing', () => {
  test('covers the consumption with whole panels', () => {
    expect(outputsOf()).toEqual({
      kwp: 4,
      panelCount: 8,
      annualKwh: 6000,
      totalCost: 6000,
      annualSaving: 1200,
      paybackYears: 5,
    });
    expect(outputsOf({ monthlyKwh: 501 })).toMatchObject({ kwp: 4.5, panelCount: 9, annualKwh: 6750 });
  });

  test('an exact fit gets no extra panel', () => {
    expect(outputsOf({ monthlyKwh: 805, specificYield: 1200, wattPeak: 575 }).panelCount).toBe(14);
  });

  test('a given number of panels replaces the formula’s', () => {
    expect(outputsOf({ panelCount: 14, wattPeak: 440 })).toMatchObject({ kwp: 6.16, annualKwh: 9240 });
  });
});

describe('payback', () => {
  test.each([
    [{ annualTariffRise: 3, degradation: 0.5 }, 4.769],
    [{ selfUsePct: 35, exportPrice: 0.05 }, 9.756],
    [costing(36_000), 30],
  ])('with %j takes %d years', (changes, years) => expect(outputsOf(changes).paybackYears).toBeCloseTo(years, 3));

  test.each([costing(36_001), { selfUsePct: 0 }])('with %j takes over 30 years', (changes) => {
    expect(outputsOf(changes).paybackYears).toBeNull();
  });

  test('falls in the year that the geometric series says', () => {
    const cases = fc.record({
      cost: fc.integer({ min: 1, max: 80_000 }),
      rise: fc.integer({ min: 1, max: 10 }),
      loss: fc.integer({ min: 1, max: 5 }),
    });
    const property = fc.property(cases, ({ cost, rise, loss }) => {
      const growth = (1 + rise / 100) * (1 - loss / 100);
      const savedAfter = (years: number) => (1200 * (growth ** years - 1)) / (growth - 1);
      const { paybackYears } = outputsOf({ ...costing(cost), annualTariffRise: rise, degradation: loss });
      expect(savedAfter(paybackYears === null ? 30 : Math.ceil(paybackYears) - 1)).toBeLessThan(cost);
      if (paybackYears !== null) expect(savedAfter(Math.ceil(paybackYears))).toBeGreaterThan(cost - 0.001);
    });
    fc.assert(property, { seed: 5 });
  });
});

test.each([
  ['monthlyKwh', 0, 'moreThan'],
  ['tariff', 0, 'moreThan'],
  ['tariff', NaN, 'notANumber'],
  ['specificYield', 499, 'atLeast'],
  ['specificYield', 2501, 'atMost'],
  ['degradation', 100, 'lessThan'],
  ['costItems', [], 'tooFew'],
])('%s of %j is refused', (field, value, code) => {
  expect(() => calculation({ [field]: value })).toThrow(
    expect.objectContaining({ issues: { [field]: expect.objectContaining({ code }) } }),
  );
});

describe('a calculation as quote lines', () => {
  const panel = { id: '0b8f3c52-6f0e-4a57-9a3e-0f1d2c3b4a59', name: 'Field 500' };
  const catalogue = { get: (_entity, id) => (id === panel.id ? panel : undefined) } as Reader;

  test('a panel that a lump sum covers is listed at no price', () => {
    expect(quoteLinesOf(calculation({ panelId: panel.id }), catalogue)).toEqual([
      { itemId: panel.id, label: 'Field 500', qty: 8, unitPrice: 0 },
      { itemId: null, label: 'Supply and installation', qty: 1, unitPrice: 6000 },
    ]);
  });

  test('an amount typed for the panels is spread over them', () => {
    const costItems = [{ part: 'panel', label: 'Panels', amount: 1501 }];
    expect(quoteLinesOf(calculation({ panelId: panel.id, costItems }), catalogue)).toEqual([
      { itemId: panel.id, label: 'Panels', qty: 8, unitPrice: 187.625 },
    ]);
  });
});
