import { createQueue } from '../../core/queue';
import type { Database } from '../../db/database';
import type { Services } from '../../services/services';
import { observable, type Observable } from '../observable';
import type { Preferences } from '../preferences';
import { syncReminders, type ReminderStatus } from './sync';

export interface ReminderKeeper {
  status: Observable<ReminderStatus>;
  /** Rebuilds the reminders. Calls made while one is waiting share it. A failure shows in `status`. */
  rebuild(): Promise<void>;
  /** Waits for the rebuilds already asked for. */
  settled(): Promise<void>;
  /** Asks for permission, or opens the system's settings where it will no longer ask. */
  allow(): Promise<void>;
}

export function createReminderKeeper(
  database: Database,
  services: Services,
  preferences: Preferences,
): ReminderKeeper {
  const status = observable<ReminderStatus>({ permission: 'granted', reach: null, failed: false });
  const enqueue = createQueue();
  let waiting: Promise<void> | null = null;

  function rebuild(): Promise<void> {
    waiting ??= enqueue(async () => {
      waiting = null;
      status.set(
        await syncReminders(database, services, preferences).catch(() => ({ ...status.get(), failed: true })),
      );
    });
    return waiting;
  }

  async function allow(): Promise<void> {
    const { notifications } = services;
    const before = await notifications.permission();
    await notifications.requestPermission();
    await rebuild();
    if (before === 'denied' && status.get().permission === 'denied') await notifications.openSettings();
  }

  return { status, rebuild, allow, settled: () => enqueue(async () => {}) };
}
