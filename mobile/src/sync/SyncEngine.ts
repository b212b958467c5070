import { DAY_MS } from '@sunrafter/shared/dates';
import { revealsFinance } from '@sunrafter/shared/entities/access';
import { Refusal } from '@sunrafter/shared/problems';
import { seesFinance } from '@sunrafter/shared/roles';
import { id as idSchema } from '@sunrafter/shared/validation/fields';
import { Mutex } from 'async-mutex';
import { number } from 'yup';
import type { MemberApi } from '../api/MemberApi';
import type { Device } from '../services/device';
import type { AppStore } from '../store/createStore';
import { epochOf, syncActions, type QueueEdit } from '../store/syncSlice';
import { Cache } from './Cache';
import type { SyncContext } from './context';
import { Editor } from './Editor';
import { LocalFiles } from './LocalFiles';
import { Loop } from './Loop';
import { isWaiting, type PendingChange } from './pendingChange';
import { pullAll, type Wait } from './pull';
import { pushBatch, pushUpload } from './push';
import { Queue } from './Queue';
import { ignore, type Shelf } from './Shelf';

/** Under the half minute after which many proxies drop a silent connection. */
const LONG_POLL_SECONDS = 25;

/** How long a change that the server took is kept, in case a restore undoes it. */
const KEEP_SENT_MS = 7 * DAY_MS;

/** Which of the member's changes stay on the device when their sign-in ends. */
export type Kept = 'all' | 'unsent';

const isNewEpoch = (error: unknown): boolean => error instanceof Refusal && error.code === 'new_epoch';

/** Keeps one member's records on this device in step with the server. */
export class SyncEngine {
  readonly editor: Editor;
  readonly files: LocalFiles;
  /** For work in progress that must outlive the app being closed. Signing out empties it. */
  readonly drafts: Shelf;
  private readonly context: SyncContext;
  private readonly closing = new AbortController();
  private longPoll = new AbortController();
  private readonly turns = { push: new Mutex(), upload: new Mutex(), pull: new Mutex() };
  private readonly loops = {
    push: new Loop(() => this.push()),
    upload: new Loop(() => this.upload()),
    pull: new Loop(() => this.listen()),
  };
  /** The role for which stored files were last checked against the records. */
  private sweptFor?: string;
  private hasPullFailed = false;

  constructor(
    device: Device,
    store: AppStore,
    shelf: Shelf,
    readonly api: MemberApi,
  ) {
    const { signal } = this.closing;
    const dispatch: SyncContext['dispatch'] = (action) => void (signal.aborted || store.dispatch(action));
    this.files = new LocalFiles(device.fileStore, api, signal);
    this.drafts = shelf.shelf('drafts');
    this.context = {
      device,
      api,
      shelf,
      signal,
      dispatch,
      deviceId: device.newId(),
      files: this.files,
      cache: new Cache(shelf.shelf('cache'), device),
      queue: new Queue(shelf.shelf('queue'), (edit) => this.onQueueEdit(edit)),
      setStatus: (status) => dispatch(syncActions.statusChanged(status)),
      state() {
        // The store may hold another member's queue by now.
        if (signal.aborted) throw new Refusal('unauthenticated');
        return store.getState().sync;
      },
    };
    this.editor = new Editor(this.context);
  }

  /** Fills the store from storage, without the network. */
  async open(): Promise<void> {
    const { shelf, cache, queue, signal, dispatch } = this.context;
    const { id, companyId, role } = this.api.session.member;
    await shelf.exclusive(async () => {
      const stored = await shelf.readValue('device', idSchema());
      if (stored) this.context.deviceId = stored;
      else await shelf.writeValue('device', this.context.deviceId).catch(ignore);
    });
    const { confirmed, pulledAt = 0 } = await cache.load();
    const lastSyncedAt = Math.max(pulledAt, (await shelf.readValue('last-synced', number())) ?? 0) || undefined;
    const { changes, unreadable } = await queue.load();
    dispatch(
      syncActions.opened({
        actor: { id, companyId, role },
        confirmed,
        queue: changes,
        status: { isOffline: false, lastSyncedAt, unreadable },
      }),
    );
    signal.addEventListener('abort', queue.follow());
  }

  /** From here on it pushes what is saved and hears of what others do, unasked. */
  start(): void {
    for (const loop of Object.values(this.loops)) loop.start();
  }

  /** Tries at once, whatever the backoff says. It never fails: the status tells how it went. */
  async syncNow(): Promise<void> {
    await this.exchange().catch(ignore);
    for (const loop of Object.values(this.loops)) loop.wake();
  }

  /** Sends the files that are ready to go. */
  upload(): Promise<void> {
    return this.turns.upload.runExclusive(async () => {
      while (await pushUpload(this.context));
    });
  }

  close(): void {
    for (const loop of Object.values(this.loops)) loop.stop();
    this.closing.abort();
    this.longPoll.abort();
  }

  /** Closes, and removes the company's records from the device. */
  async wipe(keep: Kept): Promise<void> {
    const { cache, queue } = this.context;
    const dropped = keep === 'unsent' ? this.sentChanges() : [];
    this.close();
    await cache.clear();
    await queue.remove(dropped);
    if (keep === 'unsent') await this.drafts.clear();
    await this.sweepFiles(() => false);
  }

  /** Pushes, then pulls. If that reveals a restore, there is more to push. */
  private async exchange(): Promise<void> {
    const { epoch } = this;
    await this.push().catch((error: unknown) => {
      if (!isNewEpoch(error)) throw error;
    });
    this.longPoll.abort();
    await this.pull();
    if (epoch && epoch !== this.epoch) await this.exchange();
  }

  private onQueueEdit(edit: QueueEdit): void {
    this.context.dispatch(syncActions.queueEdited(edit));
    // A noted failure must not wake the loops, or they would never back off.
    if (edit.put?.some(({ attempts, ack, error }) => error ?? (ack ? ack.epoch === this.epoch : !attempts)))
      this.wakeSenders();
  }

  private get epoch(): string | undefined {
    return this.closing.signal.aborted ? undefined : epochOf(this.context.state());
  }

  private wakeSenders(): void {
    this.loops.push.wake();
    this.loops.upload.wake();
  }

  private push(): Promise<void> {
    return this.turns.push.runExclusive(async () => {
      try {
        while (await pushBatch(this.context));
      } catch (error) {
        if (!isNewEpoch(error)) await this.goOffline();
        throw error;
      }
    });
  }

  /** Holds a request open only once the device has caught up, so that coming back online shows at once. */
  private async listen(): Promise<void> {
    const { signal } = (this.longPoll = new AbortController());
    const isCaughtUp = this.sweptFor !== undefined && !this.context.state().status.isOffline;
    await this.pull(isCaughtUp ? { seconds: LONG_POLL_SECONDS, signal } : undefined);
    this.loops.pull.wake();
  }

  private pull(wait?: Wait): Promise<void> {
    return this.turns.pull.runExclusive(async () => {
      const { epoch, hasPullFailed } = this;
      try {
        await pullAll(this.context, wait);
      } catch (error) {
        if (wait?.signal.aborted) return;
        this.hasPullFailed = true;
        await this.goOffline();
        throw error;
      }
      this.hasPullFailed = false;
      if (hasPullFailed || epoch !== this.epoch) this.wakeSenders();
      await this.tidy().catch(ignore);
    });
  }

  private async goOffline(): Promise<void> {
    const { shelf, state, setStatus } = this.context;
    const { isOffline, lastSyncedAt } = state().status;
    setStatus({ isOffline: true });
    // An idle sync writes nothing, so its time is stored only once it has turned out to be the last.
    if (!isOffline && lastSyncedAt) await shelf.writeValue('last-synced', lastSyncedAt).catch(ignore);
  }

  private sentChanges(): PendingChange[] {
    const { epoch } = this;
    return this.context.state().queue.filter((change) => change.ack && !isWaiting(change, epoch));
  }

  /** Once caught up, drops the sent changes and stored files that are too old, or no longer this role's to hold. */
  private async tidy(): Promise<void> {
    const { queue, state } = this.context;
    const { role } = state().actor;
    // `lastSyncedAt` is server time, so a jump of the device clock cannot expire changes early.
    const retentionStart = state().status.lastSyncedAt! - KEEP_SENT_MS;
    await queue.remove(
      this.sentChanges().filter(
        ({ ack, entity, payload }) =>
          ack!.at < retentionStart || (!seesFinance(role) && revealsFinance(entity, payload)),
      ),
    );
    if (this.sweptFor === role) return;
    this.sweptFor = role;
    await this.sweepFiles((id) => Boolean(state().view.get('fileRecord', id)));
  }

  private sweepFiles(isListed: (fileId: string) => boolean): Promise<void> {
    // Saving holds the same lock from storing a file to queueing it.
    return this.context.shelf.exclusive(async () => {
      const queued = await this.context.queue.storedIds();
      await this.files.removeAllBut((id) => queued.has(id) || isListed(id));
    });
  }
}
