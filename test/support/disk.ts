import type { FileStore, KeyValueStorage } from '../../mobile/src/services/device';

/** Android cannot read back a larger value. */
const MAX_VALUE_BYTES = 2 * 1024 * 1024;

/** A device's storage, with the faults of the real ones: a batch is not atomic, it can fill up, and values can go bad. */
export class Disk {
  readonly values = new Map<string, string>();
  readonly files = new Map<string, Blob>();
  /** Picked photos and documents, by URI. The system may empty it at any time. */
  readonly cacheFolder = new Map<string, string>();
  readonly unreadable = new Set<string>();
  capacity = Infinity;
  writes = 0;

  get used() {
    let chars = 0;
    for (const value of this.values.values()) chars += value.length;
    return chars;
  }

  keys(shelf: 'queue' | 'cache') {
    return [...this.values.keys()].filter((key) => key.includes(`/${shelf}/`));
  }

  /** Everything on it, to search for what must or must not be there. */
  async dump() {
    return [...this.values.values(), ...(await Promise.all([...this.files.values()].map((blob) => blob.text())))].join(
      '\n',
    );
  }

  /** One run of the app's access to the disk. `gate` is called before each operation, and throws once that run is dead. */
  mount(gate: (isWrite: boolean) => void): { storage: KeyValueStorage; fileStore: FileStore } {
    const read = async <T>(work: () => T) => {
      gate(false);
      return work();
    };
    const write = async <T>(items: T[], each: (item: T) => unknown) => {
      for (const item of items) {
        gate(true);
        this.writes++;
        each(item);
      }
    };
    return {
      storage: {
        getAllKeys: () => read(() => [...this.values.keys()]),
        multiGet: (keys) => read(() => keys.map((key) => [key, this.get(key)] as const)),
        multiSet: (entries) => write(entries, ([key, value]) => this.set(key, value)),
        multiRemove: (keys) => write(keys, (key) => this.values.delete(key)),
      },
      fileStore: {
        put: (key, source, type) =>
          write([source], () =>
            this.files.set(key, new Blob([typeof source === 'string' ? this.picked(source) : source], { type })),
          ),
        uriOf: (key) => read(() => (this.files.has(key) ? key : undefined)),
        formPart: (key) => read(() => this.files.get(key)),
        keys: () => read(() => [...this.files.keys()]),
        remove: (key) => write([key], () => this.files.delete(key)),
      },
    };
  }

  private get(key: string) {
    const value = this.values.get(key) ?? null;
    if (this.unreadable.has(key) || Buffer.byteLength(value ?? '') > MAX_VALUE_BYTES) throw new Error('Row too big');
    return value;
  }

  private set(key: string, value: string) {
    const growth = value.length - (this.values.get(key)?.length ?? 0);
    if (this.capacity < Infinity && growth > 0 && this.used + growth > this.capacity) throw new Error('Disk is full');
    this.values.set(key, value);
  }

  private picked(uri: string) {
    const content = this.cacheFolder.get(uri);
    if (content === undefined) throw new Error('No such file');
    return content;
  }
}
