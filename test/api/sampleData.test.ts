import { dayOf } from '@sunrafter/shared/dates';
import { projectStages } from '@sunrafter/shared/entities/project';
import { quoteStatuses } from '@sunrafter/shared/entities/quote';
import { requestStatuses } from '@sunrafter/shared/entities/request';
import { expect, test } from 'vitest';
import { generateCompany } from '../../bench/generateCompany';
import { logins, SAMPLE_PASSWORD } from '../../dev/sample/logins';
import { addSampleCompany } from '../../dev/sample/sampleCompany';
import { Api } from '../support/api';
import { serverForFile } from './helpers';

const server = await serverForFile();

test('the sample company is added once, and has something for every screen', async () => {
  await addSampleCompany(server.services);
  await addSampleCompany(server.services);
  const admin = new Api(
    server.url,
    await server.stranger.post('/auth/login', { ...logins.admin, password: SAMPLE_PASSWORD }),
  );
  const valuesOf = async (path: string, field: string) =>
    new Set((await admin.list(path)).map((record) => record[field]));

  expect(await valuesOf('/requests', 'status')).toEqual(new Set(requestStatuses));
  expect(await valuesOf('/projects', 'stage')).toEqual(new Set(projectStages));
  expect(await valuesOf('/quotes', 'status')).toEqual(new Set(quoteStatuses));
  expect((await valuesOf('/notifications', 'kind')).size).toBe(4);
  expect((await admin.list('/stock-items')).filter(({ qty, minQty }) => qty < minQty)).toHaveLength(3);
  expect(
    (await admin.list('/tasks')).some(({ status, dueDate }) => status !== 'done' && dueDate < dayOf(Date.now())),
  ).toBe(true);
  for (const { snapshot } of await admin.list('/quotes'))
    expect(snapshot?.roof.panels.length).toBe(snapshot?.system.panelCount);
  const [company] = await admin.list('/companies');
  expect(company).toMatchObject({ defaultVatPct: 19, quoteTerms: expect.stringContaining('due on order') });
  expect(String(await admin.get(`/files/${company.logoFileId}`))).toContain('PNG');
});

test('a generated company has exactly the size asked for, and its seed decides what is in it', async () => {
  async function generate(seed: number) {
    const admin = server.addCompany();
    generateCompany(server.services, admin.member, 300, seed);
    const rows = Object.values<any>((await admin.get('/sync')).records).flatMap((set) => set.rows);
    // The company and its Admin were there before.
    expect(rows).toHaveLength(302);
    return (await admin.list('/customers')).map(({ name, phone }) => name + phone);
  }
  const first = await generate(1);
  expect(await generate(1)).toEqual(first);
  expect(await generate(2)).not.toEqual(first);
});
