import { randomUUID } from 'node:crypto';
import type { EntityName, RecordOf } from '@sunrafter/shared/entities';
import axios, { type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';
import { soleTab } from '../../mobile/src/platform/phone/soleTab';
import type { Tabs } from '../../mobile/src/services/device';
import { createStore } from '../../mobile/src/store/createStore';
import { selectRefused, selectWaiting } from '../../mobile/src/store/syncSelectors';
import { Account } from '../../mobile/src/sync/Account';
import type { FileOwner } from '../../mobile/src/sync/Editor';
import { isUpload } from '../../mobile/src/sync/pendingChange';
import type { Api } from './api';
import { Disk } from './disk';

const http = axios.getAdapter('http');

/** Stands between the app and the server. `send` makes the real call. */
export type Network = (
  request: InternalAxiosRequestConfig,
  send: (changes?: Partial<InternalAxiosRequestConfig>) => Promise<AxiosResponse>,
) => Promise<AxiosResponse>;

export const online: Network = (_request, send) => send();
export const offline: Network = () => Promise.reject(new Error('No signal'));

interface Options {
  /** Runs the engine's own loops. Otherwise the device syncs only when told to. */
  live?: boolean;
  disk?: Disk;
  tabs?: Tabs;
  stallMs?: number;
  now?(): number;
  newId?(): string;
}

/** The app's real store, account and sync engine, without screens, on storage and a network that tests can break. */
export class TestDevice {
  readonly disk: Disk;
  network = online;
  clockErrorMs = 0;
  /** The app dies just before its n-th storage write from now. */
  writesUntilKill = Infinity;
  store = createStore();
  account!: Account;
  private run = { isDead: true };

  constructor(
    private readonly url: string,
    private readonly options: Options = {},
  ) {
    this.disk = options.disk ?? new Disk();
  }

  /** A new device with this caller's sign-in, after its first sync. `server.signIn` makes further sign-ins. */
  static async of(api: Api, options?: Options) {
    const device = new TestDevice(api.url, options);
    await device.start();
    await device.signIn(api);
    await device.sync();
    return device;
  }

  get isDead() {
    return this.run.isDead;
  }
  get engine() {
    return this.account.engine!;
  }
  get editor() {
    return this.engine.editor;
  }
  get state() {
    return this.store.getState().sync;
  }
  get view() {
    return this.state.view;
  }
  get waiting() {
    return selectWaiting(this.store.getState());
  }
  get refused() {
    return selectRefused(this.store.getState());
  }
  get replaced() {
    return this.view.table('replacedEdit').all();
  }

  /** Starts the app from what is on its disk. A running one is killed first. */
  async start() {
    this.kill();
    const run = (this.run = { isDead: false });
    const { live, tabs = soleTab(), stallMs, now = Date.now, newId = randomUUID } = this.options;
    const gate = (isWrite: boolean) => {
      if (isWrite && !run.isDead && --this.writesUntilKill <= 0) this.kill();
      if (run.isDead) throw new Error('The app was killed');
    };
    const adapter = async (request: InternalAxiosRequestConfig) => {
      gate(false);
      return this.network(request, (changes) => http({ ...request, ...changes }));
    };
    const device = {
      ...this.disk.mount(gate),
      server: { url: this.url, adapter, stallMs },
      tabs,
      newId,
      clock: { now: () => now() + this.clockErrorMs },
    };
    this.store = createStore();
    this.account = new Account(device, this.store, (engine) => void (live && !run.isDead && engine.start()));
    await this.account.open();
  }

  kill() {
    this.run.isDead = true;
    this.writesUntilKill = Infinity;
    this.account?.close();
  }

  /** Takes over the caller's sign-in, which saves hashing a password. */
  signIn({ session }: Api) {
    return this.account.enter(session!);
  }

  /** Sends changes, then files, and pulls. */
  async sync() {
    await this.account.engine?.syncNow();
    for (let left = Infinity; this.waiting.some(isUpload) && this.waiting.length < left;) {
      left = this.waiting.length;
      await this.account.engine?.upload().catch(() => undefined);
      await this.account.engine?.syncNow();
    }
  }

  async create<E extends EntityName>(entity: E, fields: Partial<RecordOf<E>>, id?: string) {
    const edit = this.editor.create(entity, fields, id);
    await this.editor.save(edit);
    return edit.recordId;
  }

  update<E extends EntityName>(entity: E, id: string, fields: Partial<RecordOf<E>>) {
    return this.editor.save(this.editor.update(entity, this.view.get(entity, id)!, fields));
  }

  delete(entity: EntityName, id: string) {
    return this.editor.save(this.editor.delete(entity, id));
  }

  /** A file in the cache folder, as a picker leaves it. */
  pick(content: string, name = 'roof.jpg', mime = 'image/jpeg') {
    const uri = `file:///cache/${this.disk.cacheFolder.size}`;
    this.disk.cacheFolder.set(uri, content);
    return { uri, name, mime, sizeBytes: content.length };
  }

  async upload(content: string, owner: FileOwner) {
    const edit = this.editor.upload(this.pick(content), owner);
    await this.editor.save(edit);
    return edit.recordId;
  }
}
