import { desc, sql } from 'drizzle-orm';
import type { Db } from './database';
import { chatMessages } from './schema';

export type ChatMessage = typeof chatMessages.$inferSelect;

/** The latest messages, oldest first. They keep the order of writing, whatever the clock did. */
export async function recentMessages(db: Db, limit: number): Promise<ChatMessage[]> {
  const newestFirst = await db
    .select()
    .from(chatMessages)
    .orderBy(desc(sql`rowid`))
    .limit(limit);
  return newestFirst.reverse();
}

export async function addMessages(db: Db, messages: ChatMessage[]): Promise<void> {
  await db.insert(chatMessages).values(messages);
}

export async function clearMessages(db: Db): Promise<void> {
  await db.delete(chatMessages);
}
