import type { Page } from '@playwright/test';
import { appOn } from './app';

export async function openSettings(page: Page) {
  await appOn(page).tab('More');
  await appOn(page).tap(/^Settings/);
}

/** Exports, and saves the download under its own name. */
export async function exportTo(page: Page, folder: string) {
  const [download] = await Promise.all([page.waitForEvent('download'), appOn(page).tap('Export backup')]);
  const path = `${folder}/${download.suggestedFilename()}`;
  await download.saveAs(path);
  return path;
}

export async function chooseFile(page: Page, button: string, path: string) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), appOn(page).tap(button)]);
  await chooser.setFiles(path);
}
