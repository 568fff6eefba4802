import { Asset } from 'expo-asset';
import { LANGUAGES } from '../../src/core/languages';
import { loadCatalogue } from '../../src/i18n/catalogues';
import type { Assets } from '../../src/services/storage/storage';

const content = require.context('../../src/content', true, /\.jsonc$/);
const fetched = new Map<number, Promise<Blob>>();

export function fileOf(asset: number): Promise<Blob> {
  const file = fetched.get(asset) ?? fetch(Asset.fromModule(asset).uri).then((response) => response.blob());
  fetched.set(asset, file);
  file.catch(() => fetched.delete(asset));
  return file;
}

export const browserAssets: Assets = {
  readText: async (asset) => (await fileOf(asset)).text(),
};

/** Chromium asks for the tab's icon again at every change of route. */
async function keepIcon(): Promise<void> {
  const href = URL.createObjectURL(await (await fetch('/favicon.ico')).blob());
  document.head.append(Object.assign(document.createElement('link'), { rel: 'icon', href }));
}

let icon: Promise<void> | undefined;

/** A phone has every bundled file at hand. Fetching them ahead lets the page, too, work with the network off. */
export async function keepBundleAtHand(): Promise<void> {
  await Promise.allSettled([
    ...content.keys().map((key) => fileOf(content<number>(key))),
    ...LANGUAGES.map(loadCatalogue),
    (icon ??= keepIcon()),
  ]);
}
