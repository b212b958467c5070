import { quoteSchema, type Quote } from '@sunrafter/shared/entities/quote';
import { quoteSnapshotSchema } from '@sunrafter/shared/entities/quoteSnapshot';
import { check } from '@sunrafter/shared/validation/check';
import { expect, test } from 'vitest';
import { createI18n } from '../../mobile/src/i18n/createI18n';
import { html } from '../../mobile/src/pdf/html';
import { quoteDocument } from '../../mobile/src/pdf/quote/quoteDocument';

const texts = createI18n();
const labour = { label: 'Labour', qty: 2.25, unitPrice: 64.22 };

function markupOf(fields: object, frozen: object = {}) {
  const snapshot = check(quoteSnapshotSchema, {
    issuedOn: '2027-05-01',
    language: 'en',
    company: { name: 'Dreisam Solar', currency: 'EUR' },
    customer: { name: 'Anke Röder' },
    system: { kwp: 4 },
    assumptions: { specificYield: 1500, tariff: 0.2 },
    ...frozen,
  });
  const quote = check(quoteSchema, {
    number: 'Q-1',
    statusChangedAt: '2027-05-01T10:00:00Z',
    lines: [labour],
    ...fields,
  });
  return quoteDocument(quote as Quote, snapshot, texts);
}

const textOf = (fields: object, frozen?: object) => markupOf(fields, frozen).replace(/(<[^>]*>|\s)+/g, ' ');

test('the template escapes text, nests markup and skips what is absent', () => {
  const cells = ['a & b', 0, false, null].map((cell) => html`<b>${cell as string}</b>`);
  expect(html`<p title="${`"'`}">${['<i>', cells]}</p>`.markup).toBe(
    '<p title="&quot;&#39;">&lt;i&gt;<b>a &amp; b</b><b>0</b><b></b><b></b></p>',
  );
});

test('nothing that a user typed becomes markup', () => {
  const tagsWith = (typed: string) =>
    markupOf(
      { number: typed, terms: typed, lines: [{ ...labour, label: typed }] },
      {
        company: { name: typed, address: typed, taxId: typed, currency: 'EUR' },
        customer: { name: typed, address: typed },
        siteAddress: typed,
        components: [{ name: typed, kind: 'panel', qty: 1 }],
      },
    ).match(/<[^>]*>/g);
  expect(tagsWith('"}</style></title><b>')).toEqual(tagsWith('plain'));
});

test('half a cent rounds up, and a full discount leaves a zero without a sign', () => {
  expect(textOf({})).toContain('Labour 2.25 €64.22 €144.50');
  expect(textOf({ discountPct: 100 })).toContain('Subtotal €144.50 Discount 100% −€144.50 VAT 0% €0.00 Total €0.00');
});

test('lines whose rounded amounts miss the subtotal come with a reason', () => {
  expect(textOf({ lines: [labour, labour] })).toContain('adds up the exact ones. Subtotal €288.99');
  expect(textOf({})).not.toContain('exact ones');
});

test('a German quote has German words, numbers and dates', () => {
  const text = textOf({ lines: [{ ...labour, qty: 1, unitPrice: 6000 }], showFinancials: true }, { language: 'de' });
  for (const printed of ['Angebot Q-1', '1. Mai 2027', 'Gesamt 6.000,00 €', 'Amortisation 5,0 Jahre'])
    expect(text).toContain(printed);
});

test.each([
  ['saves nothing', {}, { assumptions: { specificYield: 1500, tariff: 0.2, selfUsePct: 0 } }],
  ['costs nothing', { discountPct: 100 }, {}],
  ['has no system', { lines: [] }, { system: null, assumptions: null }],
])('a quote that %s prints no broken number', (_case, fields, frozen) => {
  expect(markupOf({ showFinancials: true, ...fields }, frozen)).not.toMatch(/NaN|Infinity|∞|undefined|null/);
});
