import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { polledNotifications } from '../../dev/app/polledNotifications';
import { soleTab } from '../../mobile/src/platform/phone/soleTab';
import { syncedNotifications } from '../../mobile/src/services/syncedNotifications';
import { offline, online, TestDevice } from '../support/device';
import { startServer, type TestServer } from '../support/server';

let server: TestServer;
beforeAll(async () => void (server = await startServer()));
afterAll(() => server.close());

const implementations: Record<string, typeof polledNotifications> = {
  synced: () => syncedNotifications,
  polled: polledNotifications,
};

describe.each(Object.entries(implementations))('the %s NotificationService', (_name, implementation) => {
  /** A salesperson's new phone, signed in but not yet synced. */
  async function setUp() {
    const team = server.addTeam();
    const phone = new TestDevice(server.url);
    await phone.start();
    await phone.signIn(team.sales);
    const device = { ...phone.disk.mount(() => undefined), tabs: soleTab() };
    const onForeground = new Set<() => void>();
    const heard: unknown[] = [];

    async function register() {
      const service = implementation((listener) => {
        onForeground.add(listener);
        return () => onForeground.delete(listener);
      })({ device, store: phone.store, api: phone.engine.api });
      service.onMessage((arrived) => heard.push(...arrived.map(({ params }) => params.customer)));
      await service.register();
      return service;
    }

    async function foreground() {
      await phone.sync();
      for (const listener of onForeground) listener();
    }

    async function assign(name: string, to = team.sales) {
      server.advanceClock(10);
      const customer = await team.admin.post('/customers', { name });
      await team.admin.post('/requests', { customerId: customer.id, assigneeId: to.member.id });
    }

    /** One more notification goes through last, so that anything wrongly reported has been heard by then. */
    async function expectHeard(...names: string[]) {
      await assign('Last');
      await foreground();
      await expect.poll(() => heard).toEqual([...names, 'Last']);
    }

    return { team, phone, heard, register, foreground, assign, expectHeard };
  }

  test('lists the member’s own notifications, newest first', async () => {
    const { team, register, foreground, assign } = await setUp();
    await assign('Anke');
    await assign('Ben', team.installer);
    await assign('Cem');
    await foreground();
    const listed = await (await register()).list();
    expect(listed.map(({ text }) => text)).toEqual([
      'Mara Vogt assigned you the request from Cem.',
      'Mara Vogt assigned you the request from Anke.',
    ]);
  });

  test('reports each new one once, oldest first', async () => {
    const { register, foreground, assign, expectHeard } = await setUp();
    await register();
    await foreground();
    await assign('Anke');
    await assign('Ben');
    await foreground();
    await foreground();
    await expectHeard('Anke', 'Ben');
  });

  test('keeps quiet about what a first sync brings', async () => {
    const { register, foreground, assign, expectHeard } = await setUp();
    await assign('Anke');
    await register();
    await foreground();
    await expectHeard();
  });

  test('after a restart, reports only what came while the app was closed', async () => {
    const { phone, register, foreground, assign, expectHeard } = await setUp();
    const before = await register();
    await foreground();
    await expectHeard();
    before.unregister();
    phone.kill();
    await assign('Ben');
    await phone.start();
    await register();
    await expectHeard('Last', 'Ben');
  });

  test('skips what was already read on another device', async () => {
    const { team, register, foreground, assign, expectHeard } = await setUp();
    await register();
    await foreground();
    await assign('Anke');
    const [{ id }] = await team.sales.list('/notifications');
    await team.sales.patch(`/notifications/${id}`, { read: true });
    await expectHeard();
  });

  test('starts without a connection, and catches up', async () => {
    const { phone, register, foreground, assign, expectHeard } = await setUp();
    await foreground();
    (await register()).unregister();
    phone.network = offline;
    await assign('Anke');
    await register();
    await foreground();
    phone.network = online;
    await expectHeard('Anke');
  });

  test('reports in only one of two tabs', async () => {
    const { register, foreground, assign, expectHeard } = await setUp();
    await foreground();
    await Promise.all([register(), register()]);
    await assign('Anke');
    await foreground();
    await expectHeard('Anke');
  });

  test('leaves what comes after unregistering to the next registration', async () => {
    const { heard, register, foreground, assign } = await setUp();
    await foreground();
    const service = await register();
    service.onMessage(() => heard.push('after unregistering'));
    service.unregister();
    await assign('Anke');
    await foreground();
    await register();
    expect(heard).toEqual(['Anke']);
  });
});
