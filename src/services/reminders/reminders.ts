import type { ReminderTarget } from '../../core/reminders/reminder';
import type { Instant } from '../../core/time';

export const REMINDER_BUTTONS = ['take', 'skip', 'snooze'] as const;
export type ReminderButton = (typeof REMINDER_BUTTONS)[number];

export const BUTTON_SETS = { snoozeOnly: ['snooze'], all: REMINDER_BUTTONS } as const;

export interface ReminderText {
  title: string;
  body: string;
  buttons?: keyof typeof BUTTON_SETS;
}

export const DENIED = 'denied';

export interface ReminderScheduler {
  /** Gives the notification's id, or `DENIED`. Scheduling the same reminder again replaces it. */
  schedule(
    targetType: ReminderTarget,
    targetId: string,
    fireAt: Instant,
    text: ReminderText,
  ): Promise<string>;
  /** Removes it, delivered or not. */
  cancel(notificationId: string): Promise<void>;
  cancelAll(): Promise<void>;
}

export type Permission = 'granted' | 'denied' | 'notAsked';

export interface ReminderResponse {
  notificationId: string;
  action: ReminderButton | 'open';
}

export type ReminderLabels = Record<ReminderButton | 'channel', string>;

export interface NotificationCenter {
  permission(): Promise<Permission>;
  requestPermission(): Promise<void>;
  openSettings(): Promise<void>;
  /** Null where the system delivers on time without being asked. */
  openExactAlarmSettings: (() => Promise<void>) | null;
  setLabels(labels: ReminderLabels): Promise<void>;
  /** Also reports the response that launched the app. */
  onResponse(listener: (response: ReminderResponse) => void): void;
}
