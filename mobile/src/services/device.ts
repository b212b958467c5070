import type { Clock } from '@sunrafter/shared/dates';
import type { CreateAxiosDefaults } from 'axios';

/** The part of AsyncStorage that the app uses. Each key is written whole or not at all, a batch of them not so. */
export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiSet(entries: [string, string][]): Promise<void>;
  multiRemove(keys: string[]): Promise<void>;
}

/** Coordinates all running copies of the app that share one storage: browser tabs, or the one app on a phone. */
export interface Tabs {
  exclusive<T>(name: string, work: () => Promise<T>): Promise<T>;
  /** Tells the other copies that these storage keys changed. */
  announce(keys: string[]): void;
  onAnnounce(listener: (keys: string[]) => void): () => void;
}

/** Bytes that the system never clears on its own, unlike its cache folder. Keys are safe as file names. */
export interface FileStore {
  /** Stores a copy of the bytes, or of the file at a local URI. */
  put(key: string, source: ArrayBuffer | string, mime: string): Promise<void>;
  /** A local URI to show or share the file by. */
  uriOf(key: string): Promise<string | undefined>;
  /** The file as this platform's `FormData` takes it. */
  formPart(key: string, mime: string): Promise<Blob | undefined>;
  keys(): Promise<string[]>;
  remove(key: string): Promise<void>;
}

export interface ServerAddress extends Pick<CreateAxiosDefaults, 'adapter'> {
  url: string;
  /** How long a call may make no progress before it counts as failed. */
  stallMs?: number;
}

/** What the sync engine needs of the device it runs on. */
export interface Device {
  server: ServerAddress;
  storage: KeyValueStorage;
  tabs: Tabs;
  fileStore: FileStore;
  clock: Clock;
  newId(): string;
}
