import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import type { Sharing } from '../../services/Services';

/** At 4 bytes per code point, this stays under the file systems' limit of 255 bytes. */
const MAX_NAME_CODE_POINTS = 60;

/** Replaces characters that are invalid in a path or `file:` URI, and truncates the start to keep the extension. */
function sanitizeFileName(name: string): string {
  const codePoints = Array.from(name.replace(/[/\\:*?"<>|#%^[\]]|^\.+/g, '_'));
  return codePoints.slice(-MAX_NAME_CODE_POINTS).join('');
}

export const sharing: Sharing = {
  /** The receiving app shows the file name on disk, so `uri` is copied to a file called `name`. */
  async shareFile({ uri, name, mime }) {
    const directory = new Directory(Paths.cache, 'shared');
    if (directory.exists) directory.delete();
    directory.create();
    const copy = new File(directory, sanitizeFileName(name));
    await new File(uri).copy(copy);
    await shareAsync(copy.uri, { mimeType: mime, dialogTitle: name });
  },
  async shareText(message) {
    await Share.share({ message });
    return 'shared';
  },
};
