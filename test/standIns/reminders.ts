import { notificationIdOf, type ReminderTarget } from '../../src/core/reminders/reminder';
import type { Instant } from '../../src/core/time';
import {
  DENIED,
  type NotificationCenter,
  type Permission,
  type ReminderLabels,
  type ReminderResponse,
  type ReminderScheduler,
  type ReminderText,
} from '../../src/services/reminders/reminders';

export interface HeldReminder extends ReminderText {
  id: string;
  targetType: ReminderTarget;
  targetId: string;
  fireAt: Instant;
}

/** The phone's notifications as a list in memory. One counts as delivered once the clock has passed it. */
export class MemoryReminders implements ReminderScheduler, NotificationCenter {
  private held = new Map<string, HeldReminder>();
  private listener?: (response: ReminderResponse) => void;

  state: Permission = 'notAsked';
  /** What the person says when asked. */
  answer: Permission = 'granted';
  labels?: ReminderLabels;
  openExactAlarmSettings: NotificationCenter['openExactAlarmSettings'] = null;

  constructor(private now: () => Instant) {}

  async schedule(
    targetType: ReminderTarget,
    targetId: string,
    fireAt: Instant,
    text: ReminderText,
  ): Promise<string> {
    if (this.state !== 'granted') return DENIED;
    const id = notificationIdOf({ targetType, targetId, fireAt });
    this.held.set(id, { id, targetType, targetId, fireAt, ...text });
    return id;
  }

  async cancel(id: string): Promise<void> {
    this.held.delete(id);
  }

  async cancelAll(): Promise<void> {
    this.held.clear();
  }

  async permission(): Promise<Permission> {
    return this.state;
  }

  async requestPermission(): Promise<void> {
    if (this.state === 'notAsked') this.state = this.answer;
  }

  async openSettings(): Promise<void> {}

  async setLabels(labels: ReminderLabels): Promise<void> {
    this.labels = labels;
  }

  onResponse(listener: (response: ReminderResponse) => void): void {
    this.listener = listener;
  }

  press(notificationId: string, action: ReminderResponse['action']): void {
    if (action === 'open') this.held.delete(notificationId);
    this.listener?.({ notificationId, action });
  }

  pending(): HeldReminder[] {
    return this.inOrder().filter(({ fireAt }) => fireAt > this.now());
  }

  delivered(): HeldReminder[] {
    return this.inOrder().filter(({ fireAt }) => fireAt <= this.now());
  }

  private inOrder(): HeldReminder[] {
    return [...this.held.values()].sort((a, b) => a.fireAt - b.fireAt);
  }
}
