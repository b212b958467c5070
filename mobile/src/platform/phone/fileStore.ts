import { Directory, File, Paths } from 'expo-file-system';
import type { FileStore } from '../../services/device';

/** Looked up on each use, and never stored: iOS moves the app's folder with every update. */
function folder(): Directory {
  const directory = new Directory(Paths.document, 'files');
  directory.create({ idempotent: true });
  return directory;
}

function uriOf(key: string): string | undefined {
  const file = new File(folder(), key);
  return file.exists ? file.uri : undefined;
}

export const fileStore: FileStore = {
  async put(key, source) {
    // The file gets its name only once it is whole.
    const partial = new File(folder(), `${key}_partial`);
    if (typeof source === 'string') await new File(source).copy(partial, { overwrite: true });
    else partial.write(new Uint8Array(source));
    await partial.move(new File(folder(), key), { overwrite: true });
  },
  uriOf: async (key) => uriOf(key),
  async formPart(key, mime) {
    const uri = uriOf(key);
    // React Native's FormData streams a part of this shape from disk.
    return uri ? ({ uri, name: key, type: mime } as unknown as Blob) : undefined;
  },
  keys: async () =>
    folder()
      .list()
      .map(({ name }) => name),
  remove: async (key) => new File(folder(), key).delete(),
};
