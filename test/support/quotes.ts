import type { StockItem } from '@sunrafter/shared/entities/stockItem';
import type { Face } from '@sunrafter/shared/entities/roofDesign';
import { measuredPolygon } from '@sunrafter/shared/solar/faceEdits';
import { panelSpecsOf } from '@sunrafter/shared/solar/roofRules';
import { fillFace } from '@sunrafter/shared/solar/panelLayout';
import type { Api } from './api';

export const TURKISH_NAME = 'Şule Çağlar & Oğulları <b>';

/** 500 kWh a month at a yield of 1500 needs 4 kWp, which saves 1200 a year. */
export const calcInputs = {
  monthlyKwh: 500,
  specificYield: 1500,
  wattPeak: 500,
  tariff: 0.2,
  costItems: [{ label: 'Supply and installation', amount: 6000 }],
};

/** A request, and a catalogue whose costs no document may show. */
export async function addQuotingGround(admin: Api) {
  const customer = await admin.post('/customers', { name: TURKISH_NAME, address: 'Łąkowa 7, Žďár' });
  const request = await admin.post('/requests', { customerId: customer.id, siteAddress: 'Am Rebberg 3, Merzhausen' });
  const panel = await admin.post('/stock-items', {
    name: 'Field 500',
    kind: 'panel',
    unitCost: 123.45,
    unitPrice: 189.99,
    specs: { wattPeak: 500, widthMm: 1143, heightMm: 2032, efficiency: 21.5 },
  });
  const inverter = await admin.post('/stock-items', {
    name: 'Hybrid 4',
    kind: 'inverter',
    unitCost: 876.54,
    unitPrice: 1249.5,
    specs: { acKw: 4 },
  });
  return { customer, request, panel, inverter };
}

/** One face of 8 by 5 metres, which holds two rows of six of the catalogue's panel. */
export function addRoofDesign(api: Api, requestId: string, panel: StockItem) {
  const site = { lat: 47.97, lng: 7.83 };
  const slope = { tiltDeg: 35, azimuthDeg: 200 };
  const polygon = measuredPolygon(site, { x: 0, y: 0 }, { ...slope, widthM: 8, lengthM: 5 });
  const face = { id: 'south', polygon, ...slope, heightM: 5, setbackM: 0.3 } as Face;
  const roof = { ...site, faces: [face], panels: [], panelSpecs: panelSpecsOf(panel)! };
  return api.post('/roof-designs', { ...roof, requestId, panelItemId: panel.id, panels: fillFace(roof, face) });
}

/** Line n costs 1000 + n, so the 60 add up to 61,830. */
export const longQuote = {
  lines: Array.from({ length: 60 }, (_, index) => ({
    label: index === 12 ? 'Scaffolding '.repeat(50).trim() : `Part ${index + 1}`,
    qty: 1,
    unitPrice: 1001 + index,
  })),
  terms: Array.from(
    { length: 32 },
    (_, index) => `Clause ${index + 1}. ${'The work is carried out with due care and skill. '.repeat(6)}`,
  ).join('\n\n'),
  vatPct: 20,
  showFinancials: true,
  assumptions: { kwp: 60, specificYield: 1000, tariff: 0.2 },
};
