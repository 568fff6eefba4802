import type { Instant } from '../time';

export const REMINDER_TARGETS = ['dose', 'session'] as const;
export type ReminderTarget = (typeof REMINDER_TARGETS)[number];

export interface Reminder {
  targetType: ReminderTarget;
  /** A session, or the first of the doses. */
  targetId: string;
  fireAt: Instant;
  /** Every dose that it lists. */
  doseIds: string[];
}

/** Stable, so scheduling a reminder again replaces it. Doses due together share one. */
export function notificationIdOf({ targetType, targetId, fireAt }: Omit<Reminder, 'doseIds'>): string {
  return targetType === 'dose' ? `dose-${fireAt}` : `session-${targetId}-${fireAt}`;
}
