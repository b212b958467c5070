import { File, Paths } from 'expo-file-system';

/** Writes `content` to the cache directory, as the pickers and expo-print do, and returns the file's URI. */
export function writeCacheFile(name: string, content: string | Uint8Array) {
  const file = new File(Paths.cache, name);
  file.write(content);
  return file.uri;
}

class MockPermission {
  status = 'undetermined';
  canAskAgain = true;
  /** The `status` that results from the system prompt. */
  promptResult: 'granted' | 'denied' = 'granted';

  get = async () => ({ status: this.status, granted: this.status === 'granted', canAskAgain: this.canAskAgain });

  request = () => {
    if (this.canAskAgain) this.status = this.promptResult;
    return this.get();
  };

  reset(overrides: Partial<MockPermission> = {}) {
    Object.assign(this, { status: 'undetermined', canAskAgain: true, promptResult: 'granted' }, overrides);
  }
}

export const permissions = {
  camera: new MockPermission(),
  photos: new MockPermission(),
  location: new MockPermission(),
  notifications: new MockPermission(),
};
