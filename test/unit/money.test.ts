import { quoteTotals } from '@sunrafter/shared/finance/quoteTotals';
import { languages } from '@sunrafter/shared/text/languages';
import { parseDecimal } from '@sunrafter/shared/text/parseDecimal';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

const totalsOf = (lines: [qty: number, unitPrice: number][], discountPct: number, vatPct: number) =>
  quoteTotals({ lines: lines.map(([qty, unitPrice]) => ({ qty, unitPrice })), discountPct, vatPct });

describe('quote totals', () => {
  test('VAT is worked out on the sum, not line by line', () => {
    const lines: [number, number][] = [55.55, 11.11].map((price) => [1, price]);
    expect(totalsOf(lines, 0, 23)).toMatchObject({ vat: 15.33, total: 81.99 });
  });

  test('the printed rows add up to a total that was rounded once', () => {
    const totals = totalsOf(
      [
        [8, 189.99],
        [1, 1249.5],
      ],
      10,
      20,
    );
    expect(totals).toEqual({ subtotal: 2769.42, discount: 276.94, net: 2492.48, vat: 498.49, total: 2990.97 });
  });

  test('half a cent rounds up, where floating point would round down', () => {
    expect(totalsOf([[2.25, 64.22]], 0, 0).total).toBe(144.5);
    expect(totalsOf([[1, 1249.5]], 0, 19).total).toBe(1486.91);
  });

  test('a full discount leaves a zero without a sign', () => {
    expect(totalsOf([[2.25, 64.22]], 100, 19)).toEqual({ subtotal: 144.5, discount: 144.5, net: 0, vat: 0, total: 0 });
  });

  test.each(languages)('a discount typed with a comma counts in full (%s)', (language) => {
    expect(totalsOf([[1, 1000]], parseDecimal('10,5', language)!, 19).total).toBe(1065.05);
  });

  test('any quote agrees with whole-number arithmetic, and its rows add up', () => {
    const line = fc.tuple(fc.integer({ min: 1, max: 500_000 }), fc.nat(99_999_999));
    const hundredths = fc.nat(10_000);
    const cents = (amount: number) => Math.round(amount * 100);
    fc.assert(
      fc.property(fc.array(line, { maxLength: 8 }), hundredths, hundredths, (lines, discount, vat) => {
        const totals = totalsOf(
          lines.map(([qty, price]) => [qty / 1000, price / 10_000]),
          discount / 100,
          vat / 100,
        );
        const sum = lines.reduce((sum, [qty, price]) => sum + BigInt(qty) * BigInt(price), 0n);
        const cent = 10n ** 13n;
        const expected = (sum * BigInt(10_000 - discount) * BigInt(10_000 + vat) + cent / 2n) / cent;
        expect(cents(totals.total)).toBe(Number(expected));
        expect(cents(totals.subtotal) - cents(totals.discount) + cents(totals.vat)).toBe(Number(expected));
      }),
      { seed: 2, numRuns: 500 },
    );
  });
});

describe.each(languages)('a number typed in %s', (language) => {
  test.each([
    ['123,00', 123],
    ['1.234,56', 1234.56],
    ['1,234.56', 1234.56],
    ['1.234.567', 1_234_567],
    ['1 234,5', 1234.5],
    ['1’234.50', 1234.5],
    ['0,2', 0.2],
    ['0.325', 0.325],
    ['0,325', 0.325],
    [',5', 0.5],
    ['12.', 12],
    [' € 12 ', 12],
    ['19 %', 19],
    ['−3,5', -3.5],
    ['-0', 0],
    ['１２', 12],
  ])('reads “%s” as %d', (typed, value) => expect(parseDecimal(typed, language)).toBe(value));

  test.each(['abc', '12abc', '1e3', '0x10', '1,2,3', '1.23,4', '12 34', '--1', '-', ',', 'Infinity'])(
    'refuses “%s”',
    (typed) => expect(parseDecimal(typed, language)).toBeNaN(),
  );

  test('is nothing when blank', () => expect(parseDecimal('  ', language)).toBeNull());

  test('reads back as the number that the language writes so', () => {
    const written = new Intl.NumberFormat(language, { maximumFractionDigits: 3 });
    fc.assert(
      fc.property(fc.integer(), fc.constantFrom(1, 100, 1000), (whole, divisor) => {
        expect(parseDecimal(written.format(whole / divisor), language)).toBe(whole / divisor);
      }),
      { seed: 2, numRuns: 500 },
    );
  });
});

test('a lone mark before three digits follows the language', () => {
  expect([parseDecimal('1.234', 'en'), parseDecimal('1,234', 'en')]).toEqual([1.234, 1234]);
  expect([parseDecimal('1.234', 'de'), parseDecimal('1,234', 'de')]).toEqual([1234, 1.234]);
});
