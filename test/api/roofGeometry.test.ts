import { afterAll, expect, test } from 'vitest';
import { faceOf, PANEL, panel, rectangle, SITE, type Corner } from '../support/roofs';
import { startServer } from '../support/server';

const server = await startServer();
afterAll(() => server.close());

const { admin, installer } = server.addTeam();
const customer = await admin.post('/customers', { name: 'Anke Röder' });
const project = await admin.post('/projects', { name: 'Barn', customerId: customer.id });
const itemWith = async (specs: object) =>
  (await admin.post('/stock-items', { name: 'Panel', kind: 'panel', specs })).id;

const design = {
  ...SITE,
  projectId: project.id,
  panelItemId: await itemWith(PANEL),
  faces: [faceOf(rectangle(9, 4), { tiltDeg: 35, setbackM: 0.3 })],
  panels: [panel(0.3, 0.3), panel(1.5, 0.3)],
};
const circle = (corners: number) =>
  Array.from({ length: corners }, (_, index): Corner => [
    90 * Math.cos((index * 2 * Math.PI) / corners),
    90 * Math.sin((index * 2 * Math.PI) / corners),
  ]);
const field = (count: number) =>
  Array.from({ length: count }, (_, index) => panel(50 + (index % 50) * 1.2, 50 + Math.floor(index / 50) * 1.8));

test.each([
  ['face_too_few_points', { faces: [faceOf(rectangle(9, 4).slice(2))] }],
  [
    'face_crosses_itself',
    {
      faces: [
        faceOf([
          [0, 0],
          [9, 4],
          [9, 0],
          [0, 4],
        ]),
      ],
    },
  ],
  ['face_too_large', { faces: [faceOf(rectangle(4e6, 4e6))] }],
  ['face_too_far', { lat: SITE.lng, lng: SITE.lat }],
  ['panel_crosses_setback', { panels: [panel(0.29, 0.3)] }],
  ['panels_overlap', { panels: Array(2000).fill(panel(1, 1)) }],
  ['panel_model_missing', { panelItemId: null }],
  ['panel_specs_missing', { panelItemId: await itemWith({ wattPeak: 440 }) }],
  ['panel_too_small', { panelItemId: await itemWith({ wattPeak: 440, widthMm: 1.134, heightMm: 1.722 }) }],
  ['invalid', { panels: [panel(1, 1, false, 'unknown')] }],
  ['invalid', { faces: [...design.faces, ...design.faces] }],
  ['invalid', { faces: Array.from({ length: 21 }, (_, id) => faceOf(circle(4), { id: `${id}` })), panels: [] }],
  ['invalid', { faces: [faceOf(circle(41))], panels: [] }],
  ['invalid', { faces: [faceOf(circle(40))], panels: field(2001) }],
])('the server refuses with %s (case %#)', async (code, fields) => {
  const reply = await installer.call('POST', '/roof-designs', { ...design, ...fields });
  expect([reply.status, reply.body.error.code]).toEqual([400, code]);
});

test('a design at the limits is stored', async () => {
  const saved = await installer.post('/roof-designs', { ...design, faces: [faceOf(circle(40))], panels: field(2000) });
  expect(saved.panels).toEqual(field(2000));
});

test('a change to a face checks the panels that are on it', async () => {
  const { id } = await installer.post('/roof-designs', design);
  const reply = await installer.call('PATCH', `/roof-designs/${id}`, {
    faces: [{ ...design.faces[0], setbackM: 0.5 }],
  });
  expect(reply.body.error.code).toBe('panel_crosses_setback');
});

test('the panel’s size is taken from the catalogue when it is chosen, and then kept', async () => {
  const panelItemId = await itemWith(PANEL);
  const saved = await installer.post('/roof-designs', { ...design, panelItemId });
  const path = `/roof-designs/${saved.id}`;
  await admin.patch(`/stock-items/${panelItemId}`, { specs: { ...PANEL, widthMm: 1300 } });
  expect((await installer.patch(path, { panels: [...design.panels, panel(2.7, 0.3)] })).panelSpecs).toEqual(PANEL);

  const wider = await installer.call('PATCH', path, { panelItemId: await itemWith({ ...PANEL, widthMm: 1300 }) });
  expect(wider.body.error.code).toBe('panels_overlap');
  const narrow = { widthMm: 1000, heightMm: 1600, wattPeak: 350 };
  expect((await installer.patch(path, { ...saved, panelItemId: await itemWith(narrow) })).panelSpecs).toEqual(narrow);
});
