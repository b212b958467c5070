import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import type { Sharing } from '../../services/Services';

export const sharing: Sharing = {
  /** The receiver sees the file's name on disk, so a copy is made under the name that people know. */
  async shareFile({ uri, name, mime }) {
    const folder = new Directory(Paths.cache, 'shared');
    if (folder.exists) folder.delete();
    folder.create();
    const copy = new File(
      folder,
      Array.from(name.replace(/[/\\:*?"<>|#%[\]]|^\.+/g, '_'))
        .slice(-60)
        .join(''),
    );
    await new File(uri).copy(copy);
    await shareAsync(copy.uri, { mimeType: mime, dialogTitle: name });
  },
  async shareText(message) {
    await Share.share({ message });
    return 'shared';
  },
};
