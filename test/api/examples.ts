import { fileForm, type Api } from '../support/api';

export interface Parents {
  memberId: string;
  customerId: string;
  projectId: string;
  itemId: string;
}

/** Each money figure in these examples has `7777.` in it, so a leak can be found in any reply. */
export const MONEY = /7777\.\d/;

const panel = {
  sku: 'PV-500',
  name: 'Helvane 500',
  kind: 'panel',
  unit: 'pcs',
  minQty: 5,
  unitCost: 7777.11,
  unitPrice: 7777.22,
  specs: { wattPeak: 500, widthMm: 1134, heightMm: 1961, efficiency: 22.5 },
};

const polygon = [
  [7.85, 48],
  [7.850123456789012, 48],
  [7.850123456789012, 48.0001],
  [7.85, 48.0001],
];

/** A valid body for each kind of record that a member creates, and a valid patch. */
export const examples: Record<string, { path: string; body(parents: Parents): any; patch: any }> = {
  customer: {
    path: '/customers',
    body: ({ memberId }) => ({
      type: 'business',
      name: 'Şule Çağlar & Oğulları <b>',
      phone: '+49 761 555020',
      email: 'info@caglar.example',
      address: "Rebhalde 14'); DROP TABLE customers; --",
      lat: 47.123456789012344,
      lng: -7.1,
      tags: ['Farm', '☀️'],
      ownerId: memberId,
    }),
    patch: { phone: '0761 1234' },
  },
  contactLog: {
    path: '/contact-logs',
    body: ({ customerId }) => ({ customerId, kind: 'call', at: '2026-05-01T08:30:00.000Z', text: 'Two\n"lines" \\' }),
    patch: { kind: 'visit' },
  },
  request: {
    path: '/requests',
    body: ({ customerId, memberId }) => ({
      customerId,
      source: 'walkin',
      siteAddress: 'Steinmatten 2',
      notes: '{"looks": "like JSON"}',
      status: 'new',
      assigneeId: memberId,
    }),
    patch: { notes: 'Barn roof' },
  },
  project: {
    path: '/projects',
    body: ({ customerId, memberId }) => ({
      customerId,
      name: '2026',
      stage: 'permits',
      startDate: '2027-03-01',
      targetDate: '2027-05-01',
      teamIds: [memberId],
      systemKwp: 9.68,
    }),
    patch: { stage: 'design' },
  },
  task: {
    path: '/tasks',
    body: ({ projectId, memberId }) => ({
      projectId,
      title: 'Mount the rails',
      assigneeId: memberId,
      dueDate: '2027-05-01',
      status: 'doing',
      checklist: [
        { text: 'Hooks', done: true },
        { text: 'Rails', done: false },
      ],
    }),
    patch: { dueDate: null },
  },
  ledgerEntry: {
    path: '/ledger-entries',
    body: ({ projectId }) => ({
      projectId,
      kind: 'income',
      amount: 7777.33,
      date: '2027-03-01',
      category: 'Deposit',
      note: '',
    }),
    patch: { amount: 7777.44 },
  },
  stockItem: { path: '/stock-items', body: () => panel, patch: { unitPrice: 7777.5555 } },
  stockMove: {
    path: '/stock-moves',
    body: ({ itemId, projectId }) => ({
      itemId,
      projectId,
      delta: -2.5,
      reason: 'project_use',
      at: '2026-05-01T08:30:00.000Z',
    }),
    patch: { delta: 1 },
  },
  calcResult: {
    path: '/calc-results',
    body: ({ projectId, itemId }) => ({
      projectId,
      inputs: {
        monthlyKwh: 500,
        specificYield: 1500,
        panelId: itemId,
        tariff: 0.2,
        costItems: [{ label: 'System', amount: 7777.66 }],
        annualTariffRise: 0,
        degradation: 0,
      },
    }),
    patch: { projectId: null },
  },
  roofDesign: {
    path: '/roof-designs',
    body: ({ projectId, itemId }) => ({
      projectId,
      lat: 48,
      lng: 7.85,
      faces: [{ id: 'south', polygon, tiltDeg: 35, azimuthDeg: 180, heightM: 6, setbackM: 0.3 }],
      panels: [],
      panelItemId: itemId,
    }),
    patch: { faces: [] },
  },
  quote: {
    path: '/quotes',
    body: ({ projectId, itemId }) => ({
      projectId,
      lines: [{ itemId, label: 'Helvane 500', qty: 1, unitPrice: 7777.88 }],
      discountPct: 0,
      vatPct: 0,
      showFinancials: false,
      showSpecs: true,
      status: 'draft',
    }),
    patch: { showSpecs: false },
  },
};

export async function addParents(admin: Api): Promise<Parents> {
  const { id: customerId } = await admin.post('/customers', { name: 'Hofgut Steinmatten' });
  const { id: projectId } = await admin.post('/projects', { customerId, name: 'Dairy barn' });
  const { id: itemId } = await admin.post('/stock-items', panel);
  return { memberId: admin.member.id, customerId, projectId, itemId };
}

export const addExample = (api: Api, entity: string, parents: Parents, fields: object = {}) =>
  api.post(examples[entity]!.path, { ...examples[entity]!.body(parents), ...fields });

/** One record of every kind, as ids by entity. */
export async function addEverything(admin: Api, parents: Parents) {
  const ids: Record<string, string> = { member: admin.member.id, company: admin.member.companyId };
  for (const entity of Object.keys(examples)) ids[entity] = (await addExample(admin, entity, parents)).id;
  ids.fileRecord = (await admin.post('/files', fileForm({ projectId: parents.projectId }, 'Site plan'))).id;
  return ids;
}
