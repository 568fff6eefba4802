import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { Files } from './files';

export const phoneFiles: Files = {
  async share(name, text) {
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  },
  async pick() {
    const picked = (await getDocumentAsync()).assets?.[0];
    if (!picked) return null;
    const copy = new File(picked.uri);
    return { name: picked.name, bytes: copy.size, text: () => copy.text(), discard: () => copy.delete() };
  },
  async clearCache() {
    for (const entry of Paths.cache.list()) entry.delete();
  },
};
