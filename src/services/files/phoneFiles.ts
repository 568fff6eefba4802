import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { Files } from './files';

// expo-asset unpacks the app's own fonts and content under this name, and does not unpack them twice in a run.
const BUNDLED_PREFIX = 'ExponentAsset-';

export const phoneFiles: Files = {
  async share(name, text) {
    // The receiving app may read the file after the sheet closes, so it stays until the next export.
    const folder = new Directory(Paths.cache, 'export');
    if (folder.exists) folder.delete();
    folder.create();
    const file = new File(folder, name);
    file.create();
    file.write(text);
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  },
  async pick() {
    // Any type: mail and chat apps often relabel a JSON file.
    const picked = (await getDocumentAsync()).assets?.[0];
    if (!picked) return null;
    const copy = new File(picked.uri);
    return { name: picked.name, bytes: copy.size, text: () => copy.text(), discard: () => copy.delete() };
  },
  async clearCache() {
    for (const entry of Paths.cache.list()) if (!entry.name.startsWith(BUNDLED_PREFIX)) entry.delete();
  },
};
