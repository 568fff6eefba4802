import type { Db } from './database';
import { chatMessages, deletedSessions, doses, medications, sessions } from './schema';

/** Removes every record. The reminder table follows when reminders are next rebuilt. */
export async function eraseRecords(db: Db): Promise<void> {
  for (const table of [doses, medications, sessions, deletedSessions, chatMessages]) await db.delete(table);
}
