import type { MemberApi } from '../api/MemberApi';
import type { Device } from '../services/device';
import type { AppStore } from '../store/createStore';
import type { SyncState, SyncStatus } from '../store/syncSlice';
import type { Cache } from './Cache';
import type { LocalFiles } from './LocalFiles';
import type { Queue } from './Queue';
import type { Shelf } from './Shelf';

/** What the parts of one member's sync engine share. */
export interface SyncContext {
  device: Device;
  /** Names this member's queue on this device. */
  deviceId: string;
  api: MemberApi;
  shelf: Shelf;
  queue: Queue;
  cache: Cache;
  files: LocalFiles;
  /** Aborted when the engine closes. `state` then throws and `dispatch` does nothing. */
  signal: AbortSignal;
  state(): SyncState;
  dispatch(action: Parameters<AppStore['dispatch']>[0]): void;
  setStatus(status: Partial<SyncStatus>): void;
}
