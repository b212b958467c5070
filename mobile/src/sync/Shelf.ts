import type { AnySchema, InferType } from 'yup';
import type { Device } from '../services/device';

/** The keys of the device's storage that share a prefix. */
export class Shelf {
  constructor(
    private readonly device: Pick<Device, 'storage' | 'tabs'>,
    private readonly prefix = 'sunrafter/',
  ) {}

  shelf(name: string): Shelf {
    return new Shelf(this.device, `${this.prefix}${encodeURIComponent(name)}/`);
  }

  async keys(): Promise<string[]> {
    return this.own(await this.device.storage.getAllKeys());
  }

  /** `null` for a key that is absent, `undefined` for one that cannot be read. One bad value fails no other. */
  async read(keys: string[]): Promise<(string | null | undefined)[]> {
    if (!keys.length) return [];
    try {
      const values = new Map(await this.device.storage.multiGet(this.full(keys)));
      return this.full(keys).map((key) => values.get(key) ?? null);
    } catch {
      const half = Math.floor(keys.length / 2);
      return half ? [...(await this.read(keys.slice(0, half))), ...(await this.read(keys.slice(half)))] : [undefined];
    }
  }

  /** The stored JSON, if it is there and fits the schema. */
  async readValue<S extends AnySchema>(key: string, schema: S): Promise<InferType<S> | undefined> {
    const [text] = await this.read([key]);
    try {
      return schema.validateSync(JSON.parse(text ?? ''));
    } catch {
      return undefined;
    }
  }

  async write(entries: [string, string][]): Promise<void> {
    if (entries.length) await this.device.storage.multiSet(entries.map(([key, value]) => [this.prefix + key, value]));
  }

  writeValue(key: string, value: unknown): Promise<void> {
    return this.write([[key, JSON.stringify(value)]]);
  }

  async remove(keys: string[]): Promise<void> {
    if (keys.length) await this.device.storage.multiRemove(this.full(keys));
  }

  async clear(): Promise<void> {
    await this.remove(await this.keys());
  }

  /** Runs while no other tab holds this shelf. */
  exclusive<T>(work: () => Promise<T>): Promise<T> {
    return this.device.tabs.exclusive(this.prefix, work);
  }

  announce(keys: string[]): void {
    if (keys.length) this.device.tabs.announce(this.full(keys));
  }

  onAnnounce(listener: (keys: string[]) => void): () => void {
    return this.device.tabs.onAnnounce((keys) => {
      if (this.own(keys).length) listener(this.own(keys));
    });
  }

  private full(keys: string[]): string[] {
    return keys.map((key) => this.prefix + key);
  }

  private own(keys: readonly string[]): string[] {
    return keys.filter((key) => key.startsWith(this.prefix)).map((key) => key.slice(this.prefix.length));
  }
}

/** The device could not store something, even after the cache had made room. */
export class StorageFull extends Error {}

/** For work whose failure costs nothing, because it is repeated or can be done without. */
export const ignore = (): void => undefined;
