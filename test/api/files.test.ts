import { randomBytes, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { afterEach, describe, expect, test } from 'vitest';
import { fileForm, type Api } from '../support/api';
import { addProject, filesIn, outcome, serverForFile, startCall } from './helpers';

const MB = 1024 * 1024;
const server = await serverForFile();
const { root, incoming } = server.services.files;
const { admin, installer } = server.addTeam();
const { id: projectId } = await addProject(admin);

const upload = (form: FormData) => outcome(installer, 'POST', '/files', form);
const part = (disposition: string, content = '') =>
  `--cut\r\nContent-Disposition: form-data; ${disposition}\r\n\r\n${content}`;
const FORM_START = part('name="projectId"', `${projectId}\r\n`) + part('name="file"; filename="roof.jpg"');
const FORM_END = '\r\n--cut--\r\n';

const startUpload = (api: Api, headers: Record<string, string | number>) =>
  startCall(api, 'POST /files', { 'content-type': 'multipart/form-data; boundary=cut', ...headers });

// Whatever a test did, the disk holds the bytes of the records and no others. Deleting the records then empties it.
afterEach(async () => {
  const records = await admin.list('/files');
  await expect
    .poll(() => filesIn(root))
    .toHaveLength(records.length + records.filter((file) => file.hasThumbnail).length);
  for (const { id } of records) await admin.delete(`/files/${id}`);
  await expect.poll(() => filesIn(root)).toEqual([]);
});

describe('size', () => {
  test.each([0, 25 * MB])('a file of %d bytes comes back byte for byte', async (sizeBytes) => {
    const bytes = randomBytes(sizeBytes);
    const record = await installer.post('/files', fileForm({ projectId }, bytes, 'Dachplan.dwg', 'image/vnd.dwg'));
    expect(record).toMatchObject({
      projectId,
      sizeBytes,
      name: 'Dachplan.dwg',
      mime: 'image/vnd.dwg',
      uploaderId: installer.member.id,
    });
    const { body, headers } = await admin.call('GET', `/files/${record.id}`);
    expect(bytes.equals(body)).toBe(true);
    expect(headers.get('content-length')).toBe(String(sizeBytes));
  });

  test.each([25 * MB + 1, 30 * MB])('check 11: a file of %d bytes gets 413 and leaves no record', async (sizeBytes) => {
    expect(await upload(fileForm({ projectId }, new Uint8Array(sizeBytes)))).toBe('413 file_too_large');
    expect(await admin.list('/files')).toEqual([]);
  });

  test('a file that declares too great a size is refused before it is sent', async () => {
    const call = await startUpload(installer, { 'content-length': 4000 * MB });
    await expect.poll(() => call.reply).toMatch(/^HTTP\/1.1 413.*"file_too_large".*}$/s);
  });

  test.each([
    ['413', installer, 30 * MB],
    ['401', server.stranger, 20 * MB],
  ])(
    'the %s reaches a proxy that sends all before it reads, on a connection for one call',
    async (status, caller, size) => {
      const call = await startUpload(caller, { connection: 'close', 'content-length': size });
      call.socket.pause().write(FORM_START.padEnd(size), () => call.socket.resume());
      await once(call.socket, 'close');
      expect([call.reply.split(' ')[1], call.errors]).toEqual([status, []]);
    },
  );

  test('a file that does not declare its size is held to the limit too', async () => {
    const call = await startUpload(installer, { 'transfer-encoding': 'chunked' });
    const form = FORM_START.padEnd(26 * MB) + FORM_END;
    call.socket.write(`${form.length.toString(16)}\r\n${form}\r\n0\r\n\r\n`);
    await expect.poll(() => call.reply).toContain('file_too_large');
  });
});

describe('an upload leaves nothing behind', () => {
  async function sendHalf(api: Api) {
    const call = await startUpload(api, { 'content-length': MB + FORM_END.length });
    call.socket.write(FORM_START.padEnd(MB));
    await expect.poll(() => filesIn(incoming)).toHaveLength(1);
    return call;
  }
  afterEach(async () => expect(await admin.list('/files')).toEqual([]));

  test('when the connection breaks', async () => {
    (await sendHalf(installer)).socket.destroy();
    await expect.poll(() => filesIn(incoming)).toEqual([]);
  });

  test('when its sender is removed half-way', async () => {
    const leaver = server.addMember(admin, 'project', 'Tomasz Wójcik');
    const call = await sendHalf(leaver);
    await admin.delete(`/members/${leaver.member.id}`);
    call.socket.write(FORM_END);
    await expect.poll(() => call.reply).toMatch(/^HTTP\/1.1 401/);
  });

  test.each<[string, Record<string, string>, string]>([
    ['an unknown project', { projectId: randomUUID() }, '400 invalid: projectId'],
    ['a misspelt field', { projectID: projectId }, '400 invalid: projectID'],
    ['an id that is a path', { projectId, id: '../../x' }, '400 invalid: id'],
    ['an overlong name', { projectId, name: 'x'.repeat(256) }, '400 invalid: name'],
    ['a nested field', { 'projectId[4000000000]': projectId }, '400 malformed'],
  ])('when it has %s', async (_name, fields, expected) => {
    expect(await outcome(admin, 'POST', '/files', fileForm(fields, 'Bytes', 'roof.png', 'image/png'))).toBe(expected);
  });

  test.each([
    ['has no file', part('name="projectId"', projectId) + FORM_END],
    ['has two files', `${FORM_START}\r\n${part('name="file"; filename="b.jpg"')}${FORM_END}`],
    ['is cut short', `${FORM_START}Bytes`],
    ['is no form', 'Bytes'],
  ])('when its body %s', async (_name, form) => {
    const call = await startUpload(installer, { 'content-length': form.length });
    call.socket.write(form);
    await expect.poll(() => call.reply).toMatch(/^HTTP\/1.1 400/);
  });
});

test('a repeated upload lands once, replaces nobody’s bytes, and does not bring a deleted file back', async () => {
  const id = randomUUID();
  const form = (content = 'First') => fileForm({ id, projectId }, content);
  const replies = await Promise.all([1, 2, 3].map(() => installer.post('/files', form())));
  expect(replies).toEqual(Array(3).fill((await admin.list('/files'))[0]));
  await upload(form('Second'));
  expect(await outcome(admin, 'POST', '/files', form('Third'))).toBe('409 already_exists');
  expect(String(await admin.get(`/files/${id}`))).toBe('First');
  await installer.delete(`/files/${id}`);
  expect(await upload(form())).toBe('409 stays_deleted');
  expect(await outcome(admin, 'GET', `/files/${id}`)).toBe('404 deleted');
});

test.each([
  '../../sunrafter.sqlite',
  'C:\\Fotos\\Dach.jpg',
  'a"\r\nSet-Cookie: b=1',
  'Dach Süd ☀️ 100%.jpg',
  '.htaccess',
])('the name %j is only ever a label', async (name) => {
  for (const form of [
    fileForm({ projectId }, 'Bytes', name),
    fileForm({ projectId, name, storageKey: '../x' }, 'Bytes'),
  ]) {
    const record = await installer.post('/files', form);
    expect(name.replace('\r\n', ' ').endsWith(record.name)).toBe(true);
    expect(record.storageKey).toMatch(new RegExp(`^${record.companyId}/[0-9a-f-]{36}$`));
    const { headers, body } = await admin.call('GET', `/files/${record.id}`);
    expect([String(body), headers.get('set-cookie')]).toEqual(['Bytes', null]);
  }
});

test.each([
  ['page.html', 'text/html', 'application/octet-stream'],
  ['logo.svg', 'image/svg+xml', 'application/octet-stream'],
  ['page.xhtml', 'application/xhtml+xml', 'application/octet-stream'],
  ['script.js', 'text/javascript', 'application/octet-stream'],
  ['page.html', 'image/png', 'image/png'],
  ['quote.pdf', 'application/pdf', 'application/pdf'],
])('%s sent as %s is served as %s, and never as a page', async (name, mime, served) => {
  const { id } = await installer.post('/files', fileForm({ projectId }, '<script>alert(1)</script>', name, mime));
  const { headers } = await admin.call('GET', `/files/${id}`);
  expect(Object.fromEntries(headers)).toMatchObject({
    'content-type': served,
    'content-disposition': expect.stringMatching(/^attachment;/),
    'x-content-type-options': 'nosniff',
    'content-security-policy': "sandbox; default-src 'none'",
    'cache-control': expect.stringContaining('no-store'),
  });
});

test('a thumbnail of up to 256 kB travels with its file', async () => {
  const withThumbnail = (size: number) => {
    const form = fileForm({ projectId }, 'Photo');
    form.append('thumbnail', new Blob([new Uint8Array(size)]), 'small.jpg');
    return form;
  };
  const photo = await installer.post('/files', withThumbnail(256 * 1024));
  const plain = await installer.post('/files', fileForm({ projectId }, 'Plan'));
  expect((await admin.get(`/files/${photo.id}/thumbnail`)).length).toBe(256 * 1024);
  expect(await outcome(admin, 'GET', `/files/${plain.id}/thumbnail`)).toBe('404 not_found');
  expect(await upload(withThumbnail(256 * 1024 + 1))).toBe('400 invalid: thumbnail');
});

test('an Admin’s picture that belongs to no record is the logo, until it is deleted', async () => {
  const logo = async () => (await installer.list('/companies'))[0].logoFileId;
  const { id } = await admin.post('/files', fileForm({}, 'Bytes', 'logo.png', 'image/png'));
  expect(await logo()).toBe(id);
  await admin.delete(`/files/${id}`);
  expect(await logo()).toBeNull();
});
