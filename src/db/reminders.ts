import { inArray } from 'drizzle-orm';
import { notificationIdOf, type Reminder } from '../core/reminders/reminder';
import type { Db } from './database';
import { saveRows } from './saveRows';
import { reminders } from './schema';

export function recordedReminders(db: Db): Promise<Reminder[]> {
  return db.select().from(reminders);
}

export function recordReminders(db: Db, rows: readonly Reminder[]): Promise<void> {
  return saveRows(
    db,
    reminders,
    rows.map((row) => ({ ...row, notificationId: notificationIdOf(row) })),
  );
}

export async function forgetReminders(db: Db, rows: readonly Reminder[]): Promise<void> {
  await db.delete(reminders).where(inArray(reminders.notificationId, rows.map(notificationIdOf)));
}
