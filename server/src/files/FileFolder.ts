import { mkdirSync, rmSync } from 'node:fs';
import { mkdir, open, rename, rm } from 'node:fs/promises';
import { dirname, join, resolve } from 'node:path';

export const thumbnailKey = (storageKey: string): string => `${storageKey}-thumbnail`;

/** Resolves once the file's bytes would survive a power cut. */
export async function flush(path: string): Promise<void> {
  const file = await open(path, 'r+');
  await file.sync().finally(() => file.close());
}

/** Uploaded bytes on disk, under keys that the server makes up: `<company id>/<random id>`. */
export class FileFolder {
  readonly root: string;
  /** Uploads stream here, and move to their key once they are whole. */
  readonly incoming: string;

  constructor(root: string) {
    this.root = resolve(root);
    this.incoming = join(this.root, 'incoming');
    rmSync(this.incoming, { recursive: true, force: true });
    mkdirSync(this.incoming, { recursive: true });
  }

  async keep(incomingPath: string, key: string): Promise<void> {
    await flush(incomingPath);
    const path = join(this.root, key);
    await mkdir(dirname(path), { recursive: true });
    await rename(incomingPath, path);
  }

  /** Removes a file with its thumbnail or, given a company's id, all of that company's files. */
  async remove(key: string): Promise<void> {
    await Promise.all(
      [key, thumbnailKey(key)].map((each) => rm(join(this.root, each), { recursive: true, force: true })),
    );
  }
}
