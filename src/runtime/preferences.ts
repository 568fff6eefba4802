import { createQueue } from '../core/queue';
import { defaultSettings, type Settings } from '../core/settings';
import { deviceLanguage } from '../i18n/locale';
import { createWording, type Wording } from '../i18n/wording';
import type { Services } from '../services/services';
import { observable, type Observable } from './observable';

/** The settings, and the wording that follows from them. */
export interface Preferences {
  settings: Observable<Settings>;
  wording: Observable<Wording>;
  change(changes: Partial<Settings>): Promise<void>;
}

export function firstSettings({ device }: Services): Settings {
  return defaultSettings(deviceLanguage(device.locale()));
}

export async function loadPreferences(services: Services): Promise<Preferences> {
  const { storage, device } = services;
  const stored: Partial<Settings> = JSON.parse((await storage.readSettings()) ?? '{}');
  const settings = observable<Settings>({ ...firstSettings(services), ...stored });
  const wording = observable(await createWording(settings.get().language, device.locale()));
  const enqueue = createQueue();

  async function change(changes: Partial<Settings>): Promise<void> {
    const next = { ...settings.get(), ...changes };
    const words =
      next.language === wording.get().language
        ? wording.get()
        : await createWording(next.language, device.locale());
    await storage.writeSettings(JSON.stringify(next));
    wording.set(words);
    settings.set(next);
  }

  return { settings, wording, change: (changes) => enqueue(() => change(changes)) };
}
