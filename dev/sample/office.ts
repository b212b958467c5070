import { randomUUID } from 'node:crypto';
import dayjs from 'dayjs';
import { catalogue, itemNames, type ItemIds, type ItemName } from './catalogue';
import type { Timeline } from './timeline';

export const OPENING_DAY = -400;

export const profile = {
  address: 'Sonnenmatte 8, 79108 Freiburg',
  phone: '+49 761 555020',
  email: 'hallo@dreisam-solar.example',
  taxId: 'DE 000 123 456',
  defaultVatPct: 19,
  quoteValidityDays: 30,
  quoteTerms: [
    '30% is due on order, and the rest within 14 days of handover.',
    'The price covers delivery, scaffolding, installation, the grid application and commissioning. Work on the meter cabinet that the grid operator asks for is charged separately, after we have agreed it with you.',
    'We guarantee our workmanship for five years. Yields and savings are forecasts and depend on weather and use.',
  ].join('\n\n'),
};

/** Each job orders what it uses, so these are today's quantities too. Three are at or below their minimum. */
const openingStock: Partial<Record<ItemName, number>> = {
  panel: 124,
  largePanel: 72,
  smallInverter: 5,
  inverter: 2,
  largeInverter: 3,
  battery: 1,
  rail: 210,
  hook: 85,
  cable: 1150,
  wallbox: 4,
};

const overheads = [
  { dayOfMonth: 1, category: 'Rent', amount: 1450, note: 'Warehouse and office' },
  { dayOfMonth: 4, category: 'Vehicles', amount: 780, note: 'Lease and charging for two vans' },
  { dayOfMonth: 15, category: 'Insurance', amount: 312.4, note: 'Liability and tools' },
  { dayOfMonth: 27, category: 'Wages', amount: 6900, note: 'Fitters' },
];

/** The profile, the catalogue with its opening stock, and a year of running costs. */
export function addOffice(timeline: Timeline): ItemIds {
  const items = Object.fromEntries(itemNames.map((name) => [name, randomUUID() as string])) as ItemIds;
  timeline.on(OPENING_DAY, 'mara', (author) => {
    author.update('company', timeline.team.mara.companyId, profile);
    for (const name of itemNames) {
      const { id: itemId } = author.create('stockItem', catalogue[name], items[name]);
      const delta = openingStock[name];
      if (delta) author.create('stockMove', { itemId, delta, reason: 'correction', note: 'Opening stock' });
    }
  });
  for (let days = -365; days <= 0; days++) {
    const date = timeline.day(days);
    for (const { dayOfMonth, ...cost } of overheads) {
      if (dayjs(date).date() !== dayOfMonth) continue;
      timeline.on(days, 'mara', (author) => author.create('ledgerEntry', { ...cost, kind: 'expense', date }));
    }
  }
  return items;
}
