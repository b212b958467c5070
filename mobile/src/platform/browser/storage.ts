import { inertType } from '@sunrafter/shared/entities/fileRecord';
import { ensure } from '@sunrafter/shared/memoize';
import { openDB, type IDBPDatabase, type IDBPObjectStore } from 'idb';
import type { FileStore, KeyValueStorage } from '../../services/device';

let connection: Promise<IDBPDatabase> | undefined;

const database = (): Promise<IDBPDatabase> =>
  (connection ??= openDB('sunrafter', 1, {
    upgrade(db) {
      db.createObjectStore('values');
      db.createObjectStore('files');
      // Without this the browser may evict the queue when the disk runs low.
      void navigator.storage.persist();
    },
    terminated: () => (connection = undefined),
  }));

/** `strict` waits for the disk, so what is saved outlives a power cut. */
async function write<T>(
  items: T[],
  each: (store: IDBPObjectStore<unknown, ['values'], 'values', 'readwrite'>, item: T) => Promise<unknown>,
): Promise<void> {
  const { store, done } = (await database()).transaction('values', 'readwrite', { durability: 'strict' });
  await Promise.all([done, ...items.map((item) => each(store, item))]);
}

export const storage: KeyValueStorage = {
  getAllKeys: async () => (await (await database()).getAllKeys('values')) as string[],
  async multiGet(keys) {
    const { store } = (await database()).transaction('values');
    return Promise.all(keys.map(async (key) => [key, ((await store.get(key)) as string | undefined) ?? null] as const));
  },
  multiSet: (entries) => write(entries, (store, [key, value]) => store.put(value, key)),
  multiRemove: (keys) => write(keys, (store, key) => store.delete(key)),
};

const objectUrls = new Map<string, string>();

const blobOf = async (key: string): Promise<Blob | undefined> =>
  (await (await database()).get('files', key)) as Blob | undefined;

export const fileStore: FileStore = {
  async put(key, source, mime) {
    // Reading the bytes makes a true copy: a picked file's blob only points at the original.
    const bytes = typeof source === 'string' ? await (await fetch(source)).arrayBuffer() : source;
    await (await database()).put('files', new Blob([bytes], { type: inertType(mime) }), key);
  },
  async uriOf(key) {
    const blob = await blobOf(key);
    return blob && ensure(objectUrls, key, () => URL.createObjectURL(blob));
  },
  formPart: async (key, mime) => (await blobOf(key))?.slice(0, undefined, mime),
  keys: async () => (await (await database()).getAllKeys('files')) as string[],
  async remove(key) {
    URL.revokeObjectURL(objectUrls.get(key) ?? '');
    objectUrls.delete(key);
    await (await database()).delete('files', key);
  },
};
