import { expect, test } from 'vitest';
import type { Api } from '../support/api';
import { serverForFile } from './helpers';

const server = await serverForFile();

const find = async (api: Api, query: string) => (await api.get(`/geocode?q=${encodeURIComponent(query)}`)).items;
const addCustomer = (api: Api, place: object) => api.post('/customers', { name: 'Ingrid', ...place });
const mill = { address: 'Mühlenstraße 7, 79199 Kirchzarten', lat: 47.96, lng: 0 };

test.each([
  ['mühlenstraße', [mill]],
  [' MUEHLENSTRASSE  7 ', [mill]],
  ['kirchzarten, muhlen', [mill]],
  ['mu\u0308hlen', [mill]],
  ['mühlen freiburg', []],
  ['%', []],
  [',', []],
  ['', []],
])('%j finds %j', async (query, places) => {
  const admin = server.addCompany();
  await addCustomer(admin, mill);
  await addCustomer(admin, { address: 'Mühlenstraße 7a, which has no position' });
  expect(await find(admin, query)).toEqual(places);
});

test('an address is listed once, with the site’s pin before the customer’s', async () => {
  const admin = server.addCompany();
  const { id: customerId } = await addCustomer(admin, mill);
  await admin.post('/requests', { customerId, siteAddress: mill.address, lat: 48, lng: 8 });
  await admin.post('/projects', { customerId, name: 'Barn', siteAddress: 'Mühlenweg 1', lat: 49, lng: 9 });
  expect(await find(admin, 'mühlen')).toEqual([
    { address: 'Mühlenweg 1', lat: 49, lng: 9 },
    { address: mill.address, lat: 48, lng: 8 },
  ]);
});

test('a search sees every change made since the one before', async () => {
  const admin = server.addCompany();
  expect(await find(admin, 'weg')).toEqual([]);
  const paths = [];
  for (const address of ['Weg 1', 'Weg 2', 'Weg 3'])
    paths.push(`/customers/${(await addCustomer(admin, { ...mill, address })).id}`);
  expect(await find(admin, 'weg')).toHaveLength(3);
  await admin.patch(paths[0]!, { address: 'Weg 10' });
  await admin.patch(paths[1]!, { lat: null, lng: null });
  await admin.delete(paths[2]!);
  expect(await find(admin, 'weg')).toEqual([{ ...mill, address: 'Weg 10' }]);
});

test('at most 20 places are listed', async () => {
  const admin = server.addCompany();
  await Promise.all(Array.from({ length: 21 }, (_, house) => addCustomer(admin, { ...mill, address: `Weg ${house}` })));
  expect(await find(admin, 'weg')).toHaveLength(20);
});
