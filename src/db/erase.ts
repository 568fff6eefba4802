import type { Db } from './database';
import { chatMessages, deletedSessions, doses, medications, reminders, sessions } from './schema';

/** Removes every record. The reminder table stays, so that the next rebuild knows what to cancel. */
export async function eraseRecords(db: Db): Promise<void> {
  for (const table of [doses, medications, sessions, deletedSessions, chatMessages]) await db.delete(table);
}

/** Empties every table. The caller cancels the notifications. */
export async function eraseTables(db: Db): Promise<void> {
  await eraseRecords(db);
  await db.delete(reminders);
}
