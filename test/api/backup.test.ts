import { execFile } from 'node:child_process';
import { existsSync, readdirSync, readFileSync, rmSync, truncateSync, writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { describe, expect, onTestFinished, test } from 'vitest';
import { backUp } from '../../server/src/backup/backUp';
import { storageKeys } from '../../server/src/backup/contents';
import { restore } from '../../server/src/backup/restore';
import { dataPaths } from '../../server/src/settings';
import { Api, fileForm } from '../support/api';
import { offline, online, TestDevice } from '../support/device';
import { PASSWORD, startServer } from '../support/server';
import { filesIn, launch, signUp, tempFolder } from './helpers';

/** Runs the command as npm does when it is typed in the folder `typedIn`. */
const run = (args: string[], DATA_DIR: string, typedIn: string) =>
  new Promise<string>((resolve) => {
    const env = { PATH: process.env.PATH, DATA_DIR, INIT_CWD: typedIn };
    execFile(
      process.execPath,
      ['--import', 'tsx', 'server/src/backup/main.ts', ...args],
      { env },
      (error, stdout, stderr) => resolve(`${error?.code ?? 0} ${stdout}${stderr}`),
    );
  });

test('a running server is backed up, and after a restore its devices converge with all their work', async () => {
  const [DATA_DIR, home] = [tempFolder(), tempFolder()];
  const server = await launch({ DATA_DIR });
  const admin = await signUp(server.url);
  const laptopSession = await admin.post('/auth/login', { email: admin.member.email, password: PASSWORD });
  const [phone, laptop] = [await TestDevice.of(admin), await TestDevice.of(new Api(server.url, laptopSession))];
  onTestFinished(() => [phone, laptop].forEach((device) => device.kill()));
  const customerId = await phone.create('customer', { name: 'Before the backup' });
  const itemId = await phone.create('stockItem', { name: 'Rail' });
  await phone.create('stockMove', { itemId, delta: 10, reason: 'purchase' });
  const fileId = await phone.upload('Photo', { customerId });
  await phone.sync();

  expect(await run(['backup', 'monday'], DATA_DIR, home)).toMatch(/^0 Backed up the database and 1 file/);
  await phone.create('customer', { name: 'Synced after the backup' });
  await phone.create('stockMove', { itemId, delta: -3, reason: 'correction' });
  await admin.post('/customers', { name: 'From a program that keeps no queue' });
  for (const device of [phone, laptop]) await device.sync();
  laptop.network = offline;
  await laptop.create('customer', { name: 'Waiting offline' });

  expect(await run(['restore', 'monday', '--replace'], DATA_DIR, home)).toMatch(
    /^1 DATA_DIR .* in use by a running server/,
  );
  await server.stop();
  expect(await run(['restore', 'monday'], DATA_DIR, home)).toMatch(/^1 .* already holds data. Add --replace/);
  expect(await run(['restore', 'monday', '--replace'], DATA_DIR, home)).toMatch(
    /^0 Restored .*\nThe earlier data is in/,
  );
  await launch({ DATA_DIR, PORT: new URL(server.url).port });
  laptop.network = online;
  for (const device of [phone, laptop, phone, laptop]) await device.sync();

  const namesIn = (customers: readonly { name: string }[]) => customers.map(({ name }) => name).sort();
  const names = ['Before the backup', 'Synced after the backup', 'Waiting offline'];
  expect(namesIn(await admin.list('/customers'))).toEqual(names);
  for (const device of [phone, laptop]) {
    expect(namesIn(device.view.table('customer').all())).toEqual(names);
    expect([...device.waiting, ...device.refused]).toEqual([]);
  }
  expect((await admin.get(`/stock-items/${itemId}`)).qty).toBe(7);
  expect(String(await admin.get(`/files/${fileId}`))).toBe('Photo');
});

async function serverWithFiles(count: number) {
  const server = await startServer({ onDisk: true });
  onTestFinished(() => server.close());
  const admin = server.addCompany();
  const { id: customerId } = await admin.post('/customers', { name: 'Ingrid' });
  const files = [];
  while (files.length < count) {
    const form = fileForm({ customerId }, 'Photo');
    form.append('thumbnail', new Blob(['Small']), 'small.jpg');
    files.push(await admin.post('/files', form));
  }
  return { ...server, admin, files, folder: join(tempFolder(), 'backup') };
}

describe('a backup', () => {
  test('matches its database even if files are deleted while it is being made', async () => {
    const { admin, dataDir, services, files, folder } = await serverWithFiles(10);
    const backup = dataPaths(folder);
    const running = backUp(dataDir, folder);
    while (!existsSync(join(backup.files, files[1].storageKey))) await nextTurn();
    // One that it has copied and one that it has not, both gone before it takes its next step.
    for (const { id: recordId, storageKey } of [files[0], files[9]]) {
      services.writer.transact(admin.member.companyId, (tx) =>
        tx.apply({ entity: 'fileRecord', recordId, op: 'delete', payload: {} }, { actor: admin.member }),
      );
      rmSync(join(services.files.root, storageKey), { force: true });
    }
    expect(await running).toEqual({ copied: 16, missing: [] });
    expect(filesIn(backup.files)).toEqual([...storageKeys(backup.database)].map((key) => basename(key)).sort());
  });

  test('leaves uploads in progress alone, and names a file whose bytes are lost', async () => {
    const { dataDir, services, files, folder } = await serverWithFiles(2);
    writeFileSync(join(services.files.incoming, 'half'), 'Half an upload');
    rmSync(join(services.files.root, files[0].storageKey));
    expect(await backUp(dataDir, folder)).toEqual({ copied: 3, missing: [files[0].storageKey] });
    expect(filesIn(services.files.incoming)).toEqual(['half']);
    expect(filesIn(folder)).not.toContain('half');
  });

  test('overwrites nothing, and does not pass an empty data folder off as saved', async () => {
    const { dataDir, folder } = await serverWithFiles(0);
    await expect(backUp(tempFolder(), folder)).rejects.toThrow('holds no Sunrafter database');
    await backUp(dataDir, folder);
    for (const taken of [folder, dataDir]) await expect(backUp(dataDir, taken)).rejects.toThrow('is not empty');
    expect(await run(['backup'], dataDir, folder)).toMatch(/^1 Usage/);
  });
});

describe('a restore', () => {
  test('fills a new data folder, keeps what it replaces, and leaves the backup as it was', async () => {
    const { dataDir, folder } = await serverWithFiles(1);
    await backUp(dataDir, folder);
    const contentsOf = (dir: string) => [
      readFileSync(dataPaths(dir).database, 'base64'),
      filesIn(dataPaths(dir).files),
    ];
    const [saved, target] = [contentsOf(folder), join(tempFolder(), 'data')];
    expect(await restore(folder, target, false)).toEqual({ copied: 2, missing: [] });
    const earlier = contentsOf(target);
    const { setAside } = await restore(folder, target, true);
    expect(contentsOf(setAside!)).toEqual(earlier);
    expect(contentsOf(folder)).toEqual(saved);
    expect(readdirSync(folder)).toEqual(['files', 'sunrafter.sqlite']);
  });

  test('refuses a damaged or unfinished backup before it touches anything', async () => {
    const { dataDir, folder } = await serverWithFiles(1);
    await backUp(dataDir, folder);
    const target = tempFolder();
    for (const length of [50_000, 0]) {
      truncateSync(dataPaths(folder).database, length);
      await expect(restore(folder, target, true)).rejects.toThrow('is damaged');
    }
    rmSync(dataPaths(folder).database);
    await expect(restore(folder, target, true)).rejects.toThrow('no finished Sunrafter backup');
    expect(readdirSync(target)).toEqual([]);
  });
});
