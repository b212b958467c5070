import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import type { FileStore } from '../../services/device';

/** Resolved on each call and never persisted: iOS changes the app container's path with every update. */
function getFileDirectory(): Directory {
  const directory = new Directory(Paths.document, 'files');
  directory.create({ idempotent: true });
  return directory;
}

function uriOf(key: string): string | undefined {
  const file = new File(getFileDirectory(), key);
  return file.exists ? file.uri : undefined;
}

export const fileStore: FileStore = {
  async put(key, source) {
    const directory = getFileDirectory();
    // Write and then rename, so that `key` never names a partial file. The suffix separates concurrent downloads.
    const partial = new File(directory, `${key}_${randomUUID()}`);
    if (typeof source === 'string') await new File(source).copy(partial);
    else partial.write(new Uint8Array(source));
    await partial.move(new File(directory, key), { overwrite: true });
  },
  uriOf: async (key) => uriOf(key),
  async formPart(key, mime) {
    const uri = uriOf(key);
    // React Native's FormData streams a part of this shape from disk.
    return uri ? ({ uri, name: key, type: mime } as unknown as Blob) : undefined;
  },
  keys: async () =>
    getFileDirectory()
      .list()
      .map(({ name }) => name),
  remove: async (key) => new File(getFileDirectory(), key).delete(),
};
