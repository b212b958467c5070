import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';
import { expect, onTestFinished, test } from 'vitest';
import { Api } from '../support/api';
import { online, TestDevice } from '../support/device';
import { startServerProcess } from '../support/serverProcess';

test(
  'every acknowledged change survives SIGKILLs of the server during pushes, once',
  { timeout: 180_000 },
  async () => {
    const env = { DATA_DIR: mkdtempSync(join(tmpdir(), 'sunrafter-kill-')), PORT: '0' };
    let server = await startServerProcess(env);
    env.PORT = new URL(server.url).port;
    onTestFinished(() => server.stop().then(() => rmSync(env.DATA_DIR, { recursive: true })));

    const admin = new Api(server.url);
    admin.session = await admin.post('/auth/signup', {
      email: 'a@example.com',
      password: 'long enough',
      name: 'A',
      companyName: 'B',
      currency: 'EUR',
    });
    const { id: itemId } = await admin.post('/stock-items', { name: 'Rail' });
    const phone = await TestDevice.of(admin);
    const storedIds = async () => (await admin.list('/stock-moves')).map(({ id }) => id);

    // Each round lets one push through, then kills the server a little further into the next.
    for (const share of [0, 0.2, 0.4, 0.6, 0.8, 1]) {
      phone.network = online;
      await phone.sync();
      let pushMs: number | undefined;
      let killed: Promise<unknown> | undefined;
      phone.network = async ({ method }, send) => {
        if (method !== 'post') return send();
        if (pushMs) killed ??= pause(pushMs * share).then(() => server.stop('SIGKILL'));
        const start = performance.now();
        return send().finally(() => (pushMs ??= performance.now() - start));
      };
      while (!killed) {
        await phone.editor.save(
          ...Array.from({ length: 200 }, () =>
            phone.editor.create('stockMove', { itemId, delta: 1, reason: 'purchase' }),
          ),
        );
        await phone.sync();
      }
      await killed;
      server = await startServerProcess(env);
      const stored = new Set(await storedIds());
      expect(phone.state.queue.filter(({ ack, recordId }) => ack && !stored.has(recordId))).toEqual([]);
    }

    await phone.sync();
    expect(
      phone.state.queue.some(({ attempts }) => attempts > 0),
      'some push was cut off',
    ).toBe(true);
    expect([phone.waiting, phone.refused]).toEqual([[], []]);
    expect(await storedIds()).toEqual(phone.state.queue.map(({ recordId }) => recordId));
    expect(await admin.get(`/stock-items/${itemId}`)).toMatchObject({ qty: 2400 });
  },
);
