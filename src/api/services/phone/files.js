import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { MINUTE } from '../../../../rules/time.js';

// The share sheet closes before a mail or cloud app has read the file, so deleting it then would lose a backup.
const KEEP_COPIES_FOR = 10 * MINUTE;

// Apps that a backup has passed through often relabel it.
const BACKUP_TYPES = ['application/*', 'text/*'];

// The answer must be the app's own copy, never the user's file. iOS always makes one, and Android when asked.
const PICKING = Platform.select({
  ios: { copyToCacheDirectory: false },
  android: { copyToCacheDirectory: true, type: BACKUP_TYPES },
});

/** Files pass through one private folder, which is emptied at every launch and soon after each use. */
export function createFiles() {
  const folder = new Directory(Paths.cache, 'transfers');
  let timer;

  function empty() {
    try {
      if (folder.exists) folder.delete();
    } catch {
      // The next launch tries again.
    }
  }

  async function withCopy(name, work) {
    clearTimeout(timer);
    try {
      folder.create({ idempotent: true });
      return await work(new File(folder, name));
    } finally {
      timer = setTimeout(empty, KEEP_COPIES_FOR);
    }
  }

  empty();
  return {
    share: ({ name, mimeType, text }) =>
      withCopy(name, (copy) => {
        copy.write(text);
        return shareAsync(copy.uri, { mimeType });
      }),

    async pick() {
      const { canceled, assets } = await getDocumentAsync(PICKING);
      if (canceled) return null;
      const [{ name, uri }] = assets;
      return withCopy('picked', async (copy) => {
        await new File(uri).move(copy, { overwrite: true });
        return { name, sizeBytes: copy.size, text: () => copy.text() };
      });
    },
  };
}
