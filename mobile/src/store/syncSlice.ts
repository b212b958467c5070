import { createSlice, original, type Draft, type PayloadAction } from '@reduxjs/toolkit';
import type { Actor } from '@sunrafter/shared/roles';
import { nothingConfirmed, type Confirmed } from '../sync/pages';
import type { PendingChange } from '../sync/pendingChange';
import { isUnconfirmed, replay } from '../sync/replay';
import type { Records } from './Records';

export interface SyncStatus {
  /** By the result of the last call, not by what the system says about the network. */
  isOffline: boolean;
  lastSyncedAt?: number;
  /** From 0 to 1, while a pull takes several pages. */
  pullProgress?: number;
  upload?: { fileId: string; progress: number };
  /** Queue entries that are in storage but could not be read. They are left as they are. */
  unreadable: number;
}

export interface SyncState {
  actor: Actor;
  confirmed: Confirmed;
  queue: readonly PendingChange[];
  /** What screens show: the confirmed records with the unconfirmed changes replayed on top. */
  view: Records;
  status: SyncStatus;
}

const closed: SyncState = {
  actor: { id: '', companyId: '', role: 'project' },
  confirmed: nothingConfirmed,
  queue: [],
  view: nothingConfirmed.records,
  status: { isOffline: false, unreadable: 0 },
};

/** These reducers build plain values: walking a long queue through Immer's proxies is many times slower. */
const plain = (draft: Draft<SyncState>): SyncState => original(draft) as unknown as SyncState;

function withConfirmed(state: SyncState, confirmed: Confirmed): SyncState {
  const role = (confirmed.cursor?.role as Actor['role'] | undefined) ?? state.actor.role;
  const actor = role === state.actor.role ? state.actor : { ...state.actor, role };
  const view = replay(
    confirmed.records,
    state.queue.filter((change) => isUnconfirmed(change, confirmed)),
    actor,
  );
  return { ...state, actor, confirmed, view };
}

export interface QueueEdit {
  put?: readonly PendingChange[];
  removed?: readonly string[];
}

function withQueueEdit(state: SyncState, { put = [], removed = [] }: QueueEdit): SyncState {
  const byKey = new Map(state.queue.map((change) => [change.key, change]));
  for (const key of removed) byKey.delete(key);
  for (const change of put) byKey.set(change.key, change);
  const queue = [...byKey.values()].sort((a, b) => (a.key < b.key ? -1 : 1));

  const [shown, toShow] = [state.queue, queue].map((changes) =>
    changes.filter((change) => isUnconfirmed(change, state.confirmed)),
  );
  const onlyAdds = shown!.every(({ key }, index) => key === toShow![index]?.key);
  if (!onlyAdds) return withConfirmed({ ...state, queue }, state.confirmed);
  return { ...state, queue, view: replay(state.view, toShow!.slice(shown!.length), state.actor) };
}

export const syncSlice = createSlice({
  name: 'sync',
  initialState: closed,
  reducers: {
    opened: (_state, { payload }: PayloadAction<Omit<SyncState, 'view'>>) =>
      withConfirmed({ ...closed, ...payload }, payload.confirmed),
    pulled: (state, { payload }: PayloadAction<Confirmed>) => withConfirmed(plain(state), payload),
    queueEdited: (state, { payload }: PayloadAction<QueueEdit>) => withQueueEdit(plain(state), payload),
    statusChanged(state, { payload }: PayloadAction<Partial<SyncStatus>>) {
      Object.assign(state.status, payload);
    },
    closed: () => closed,
  },
});

export const syncActions = syncSlice.actions;

/** The server's epoch as last heard of. */
export const epochOf = ({ confirmed, queue }: SyncState): string | undefined =>
  confirmed.cursor?.epoch ?? queue.find(({ ack }) => ack)?.ack?.epoch;
