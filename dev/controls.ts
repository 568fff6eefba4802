import { router, type Href } from 'expo-router';
import type { Settings } from '../src/core/settings';
import { instantAt } from '../src/core/time';
import type { Permission } from '../src/services/reminders/reminders';
import type { HeldReminder } from '../test/standIns/reminders';
import { launcher } from './launcher';
import { loadSample } from './samples';
import { keepBundleAtHand } from './standIns/assets';
import { devClock } from './standIns/clock';
import { devReminders } from './standIns/reminders';
import { keepTesseractAtHand } from './standIns/scanner/tesseract';

/** Changes something outside the app, which then finds out as it does on returning to the foreground. */
async function outside(change: () => void): Promise<void> {
  change();
  await (await launcher.start()).refresh();
}

/** What the dev menu does. Browser tests and the benchmark reach it as `window.dev`. */
export const controls = {
  loadSample: async (name: string): Promise<void> => loadSample(await launcher.start(), name),
  changeSettings: async (changes: Partial<Settings>): Promise<void> =>
    (await launcher.start()).changeSettings(changes),
  moveClock: (ms: number): Promise<void> => outside(() => devClock.set(devClock.now() + ms)),
  /** `local` is "2027-01-07 08:00". */
  setClock: (local: string): Promise<void> =>
    outside(() => devClock.set(instantAt(local.slice(0, 10), local.slice(11), devClock.zone()))),
  go: (href: Href): void => router.navigate(href),
  setZone: (zone: string): Promise<void> => outside(() => devClock.setZone(zone)),
  setPermission: (state: Permission): Promise<void> => outside(() => devReminders.setPermission(state)),
  async pendingReminders(): Promise<HeldReminder[]> {
    const { read, reminders } = await launcher.start();
    // An empty read waits for the writes before it.
    await read(async () => {});
    await reminders.settled();
    return devReminders.pending();
  },
  async keepBundleAtHand(): Promise<void> {
    await keepBundleAtHand();
    await keepTesseractAtHand();
  },
};

declare global {
  var dev: typeof controls;
}
