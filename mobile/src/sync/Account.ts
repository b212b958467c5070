import type { Session } from '@sunrafter/shared/accounts/schemas';
import { Refusal } from '@sunrafter/shared/problems';
import { roles } from '@sunrafter/shared/roles';
import { choice, id } from '@sunrafter/shared/validation/fields';
import { Mutex } from 'async-mutex';
import { number, object, string } from 'yup';
import { HttpClient } from '../api/HttpClient';
import { isSignedOut, MemberApi } from '../api/MemberApi';
import type { Device } from '../services/device';
import { accountChanged, type Ending } from '../store/accountSlice';
import type { AppStore } from '../store/createStore';
import { syncActions } from '../store/syncSlice';
import { Queue } from './Queue';
import { ignore, Shelf, StorageFull } from './Shelf';
import { SyncEngine, type Kept } from './SyncEngine';

const SESSION = 'session';

const sessionSchema = object({
  token: string().required(),
  refreshToken: string().required(),
  quoteCode: string().required(),
  member: object({ id: id().required(), companyId: id().required(), role: choice(roles).required() }),
});

/** Stored in the session's place, so that the sign-in screen can say what happened after a restart too. */
const endingSchema = object({
  reason: choice(['expired', 'removed'] as const).required(),
  memberId: id().required(),
  email: string().defined(),
});

export type SignInPath = '/auth/login' | '/auth/signup' | '/auth/reset-password';

/** Who is signed in on this device. The stored session decides, for all tabs alike. */
export class Account {
  readonly http: HttpClient;
  engine?: SyncEngine;
  private readonly shelf: Shelf;
  private readonly switching = new Mutex();
  private unfollow?: () => void;

  constructor(
    private readonly device: Device,
    private readonly store: AppStore,
    /** Called with each member's engine once it has filled the store. */
    private readonly onOpen: (engine: SyncEngine) => void,
  ) {
    this.shelf = new Shelf(device).shelf(device.server.url);
    this.http = new HttpClient(
      device.server,
      device.clock,
      (offsetMs) => void this.shelf.writeValue('clock-offset', offsetMs).catch(ignore),
    );
  }

  /** Picks up where the device left off, without the network. */
  async open(): Promise<void> {
    this.unfollow ??= this.shelf.onAnnounce((keys) => void (keys.includes(SESSION) && this.followStoredSession()));
    this.http.clockOffsetMs = (await this.shelf.readValue('clock-offset', number())) ?? 0;
    await this.followStoredSession();
  }

  async signIn(url: SignInPath, data: object): Promise<void> {
    await this.enter((await this.http.call<Session>({ method: 'post', url, data })).body);
  }

  async enter(session: Session): Promise<void> {
    await this.replaceSession(session).catch((cause: unknown) => {
      throw new StorageFull(undefined, { cause });
    });
  }

  /** Works offline too. Unsent work stays on the device for this member's next sign-in, unless there will be none. */
  async signOut({ eraseUnsent = false } = {}): Promise<void> {
    await this.switching.runExclusive(() => this.closeEngine('unsent'));
    const session = await this.storedSession();
    const memberId = session?.member.id ?? (await this.shelf.readValue(SESSION, endingSchema))?.memberId;
    if (eraseUnsent && memberId) await this.shelf.shelf(memberId).clear();
    await this.replaceSession(null);
    if (session) void this.revoke(session).catch(ignore);
  }

  /** Drops the notice of an ended sign-in. The unsent work itself stays. */
  dismissEnding(): Promise<void> {
    return this.replaceSession(null);
  }

  close(): void {
    this.store.dispatch(accountChanged({ phase: 'starting' }));
    this.unfollow?.();
    this.engine?.close();
    this.unfollow = this.engine = undefined;
  }

  private storedSession(): Promise<Session | undefined> {
    return this.shelf.readValue(SESSION, sessionSchema) as Promise<Session | undefined>;
  }

  private async replaceSession(next: Session | Omit<Ending, 'unsent'> | null): Promise<void> {
    await (next ? this.shelf.writeValue(SESSION, next) : this.shelf.remove([SESSION]));
    this.shelf.announce([SESSION]);
    await this.followStoredSession();
  }

  /** The records go before the session does, so that a crash in between leaves none behind unowned. */
  private async leave(ending: Omit<Ending, 'unsent'>): Promise<void> {
    await this.switching.runExclusive(() => this.closeEngine(ending.reason === 'removed' ? 'unsent' : 'all'));
    await this.replaceSession(ending);
  }

  private async closeEngine(keep: Kept): Promise<void> {
    const { engine } = this;
    if (!engine) return;
    this.store.dispatch(accountChanged({ phase: 'starting' }));
    this.engine = undefined;
    await engine.wipe(keep).catch(ignore);
    this.store.dispatch(syncActions.closed());
  }

  private followStoredSession(): Promise<void> {
    return this.switching.runExclusive(async () => {
      try {
        const session = await this.storedSession();
        if (session && session.member.id === this.engine?.api.session.member.id) return;
        await this.closeEngine('all');
        if (session) await this.openEngine(session);
        else this.store.dispatch(accountChanged({ phase: 'signedOut', ending: await this.storedEnding() }));
      } catch {
        this.store.dispatch(accountChanged({ phase: 'storageFailed' }));
      }
    });
  }

  private async openEngine(session: Session): Promise<void> {
    const api = new MemberApi(this.http, session, () => this.renew(engine));
    const engine: SyncEngine = new SyncEngine(this.device, this.store, this.shelf.shelf(session.member.id), api);
    await engine.open();
    this.engine = engine;
    this.store.dispatch(accountChanged({ phase: 'signedIn', memberId: session.member.id }));
    this.onOpen(engine);
  }

  private async storedEnding(): Promise<Ending | undefined> {
    const ending = await this.shelf.readValue(SESSION, endingSchema);
    if (!ending) return undefined;
    const { changes } = await new Queue(this.shelf.shelf(ending.memberId).shelf('queue')).load();
    return { ...ending, unsent: changes.filter(({ ack }) => !ack) };
  }

  /** Always starts from the stored refresh token, which stays good until a stored successor is used. */
  private async renew(engine: SyncEngine): Promise<Session> {
    const { member } = engine.api.session;
    try {
      return await this.shelf.exclusive(async () => {
        const stored = await this.storedSession();
        const renewed = await this.refresh(stored?.member.id === member.id ? stored : engine.api.session);
        if (this.engine !== engine) throw new Refusal('unauthenticated');
        if (stored?.member.id === member.id) await this.shelf.writeValue(SESSION, renewed).catch(ignore);
        return renewed;
      });
    } catch (error) {
      if (isSignedOut(error) && this.engine === engine) {
        const reason = error.code === 'member_removed' ? 'removed' : 'expired';
        await this.leave({ reason, memberId: member.id, email: member.email ?? '' });
      }
      throw error;
    }
  }

  private async refresh({ refreshToken }: Session): Promise<Session> {
    return (await this.http.call<Session>({ method: 'post', url: '/auth/refresh', data: { refreshToken } })).body;
  }

  private async revoke(session: Session): Promise<void> {
    await this.http.call({ method: 'post', url: '/auth/logout', token: (await this.refresh(session)).token });
  }
}
