import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import type { Assets } from './storage';

export const phoneAssets: Assets = {
  async readText(asset) {
    // In a release this copies the file out of the app's package; nothing is downloaded.
    const { localUri, uri } = await Asset.fromModule(asset).downloadAsync();
    return new File(localUri ?? uri).text();
  },
};
