import type { Permission } from '../../src/services/reminders/reminders';
import { MemoryReminders } from '../../test/standIns/reminders';
import { devClock } from './clock';

const PERMISSION = 'dev.permission';
export const PERMISSIONS = ['notAsked', 'granted', 'denied'] as const;

/** The test stand-in, with a permission that survives a reload and the dev menu as its system settings. */
class BrowserReminders extends MemoryReminders {
  override state: Permission =
    PERMISSIONS.find((one) => one === localStorage.getItem(PERMISSION)) ?? 'notAsked';

  setPermission(state: Permission): void {
    this.state = state;
    localStorage.setItem(PERMISSION, state);
  }

  override async requestPermission(): Promise<void> {
    await super.requestPermission();
    this.setPermission(this.state);
  }

  override async openSettings(): Promise<void> {
    document.getElementById('dev-menu')?.showPopover();
  }
}

export const devReminders = new BrowserReminders(devClock.now);
