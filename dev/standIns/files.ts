import { getDocumentAsync } from 'expo-document-picker';
import type { Files } from '../../src/services/files/files';

const links: string[] = [];

export const browserFiles: Files = {
  async share(name, text) {
    const href = URL.createObjectURL(new Blob([text], { type: 'application/json' }));
    links.push(href);
    Object.assign(document.createElement('a'), { href, download: name }).click();
  },
  async pick() {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
    return file ? { name: file.name, bytes: file.size, text: () => file.text(), discard() {} } : null;
  },
  async clearCache() {
    for (const link of links.splice(0)) URL.revokeObjectURL(link);
  },
};
