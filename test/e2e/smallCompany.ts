import type { TestServer } from '../support/server';
import { setServerTime } from './deviceState';

/** A company small enough to add up on paper, on the morning of 15 March 2027. */
export async function addSmallCompany(server: TestServer, team: ReturnType<TestServer['addTeam']>) {
  const { admin, sales, installer } = team;
  const add = async (path: string, fields: object): Promise<string> => (await admin.post(path, fields)).id;
  const task = (projectId: string, title: string, fields: object) => add('/tasks', { projectId, title, ...fields });
  const book = (projectId: string | null, kind: string, amount: number, date: string) =>
    add('/ledger-entries', { projectId, kind, amount, date });
  const move = (itemId: string, delta: number, projectId?: string) =>
    add('/stock-moves', { itemId, delta, projectId, reason: projectId ? 'project_use' : 'purchase' });
  const [deniz, jonas] = [{ assigneeId: sales.member.id }, { assigneeId: installer.member.id }];

  setServerTime(server, '2026-12-10T09:00Z', Object.values(team));
  const anke = await add('/customers', { name: 'Anke Röder' });
  const baker = await add('/customers', { name: 'Lindner & Söhne <b>' });
  const ismail = await add('/customers', { name: 'İsmail Işık' });
  await add('/requests', { customerId: baker, source: 'web', status: 'lost' });
  const shop = await add('/projects', { customerId: baker, name: 'Shop roof', stage: 'permits' });
  await task(shop, 'Survey the roof', { ...jonas, status: 'done' });
  await book(shop, 'income', 1000, '2026-12-10');

  setServerTime(server, '2027-03-15T08:00Z', Object.values(team));
  const won = await add('/requests', { customerId: anke, source: 'referral', ...deniz });
  const barn = await add(`/requests/${won}/convert`, {});
  await admin.patch(`/projects/${barn}`, { name: 'Barn roof', stage: 'installation', teamIds: [installer.member.id] });
  const carport = await add('/projects', { customerId: anke, name: 'Carport', stage: 'done' });
  await add('/requests', { customerId: anke, source: 'referral', status: 'quoted' });
  await add('/requests', { customerId: baker, source: 'web' });
  await add('/requests', {
    customerId: ismail,
    source: 'phone',
    status: 'site_visit',
    ...deniz,
    nextActionAt: '2027-03-15T13:30:00Z',
  });

  await task(barn, 'Mount the rails', { ...jonas, status: 'done', dueDate: '2027-03-01' });
  await task(barn, 'Wire the strings', { ...jonas, dueDate: '2027-03-14' });
  await task(shop, 'File the permit', { dueDate: '2027-02-01' });
  await task(shop, 'Call the grid operator', { ...deniz, dueDate: '2027-03-15' });
  await task(carport, 'Hand over', { ...deniz, status: 'done' });

  const panel = await add('/stock-items', { name: 'Panel 440 W', minQty: 5, unitCost: 87.65, unitPrice: 143.21 });
  const cable = await add('/stock-items', { name: 'Solar cable', minQty: 50 });
  await move(cable, 51);
  await move(panel, 35);
  await move(panel, -20, barn);
  await move(panel, -10, shop);

  await book(carport, 'income', 2500.25, '2027-02-28');
  await book(barn, 'income', 8000.1, '2027-03-01');
  await book(barn, 'expense', 1200.2, '2027-03-05');
  await book(shop, 'expense', 640, '2027-03-10');
  await book(null, 'expense', 310.45, '2027-03-31');
  return { barn, panel };
}
