import { and, between, eq, gt } from 'drizzle-orm';
import type { Slot } from '../core/dialysis/plan';
import type { Session } from '../core/dialysis/session';
import { DAY, type Instant } from '../core/time';
import type { Db } from './database';
import { saveRows } from './saveRows';
import { sessions } from './schema';

export async function findSession(db: Db, id: string): Promise<Session | null> {
  const [session] = await db.select().from(sessions).where(eq(sessions.id, id));
  return session ?? null;
}

/** The first planned session that has not begun. */
export async function nextSession(db: Db, now: Instant): Promise<Session | null> {
  const [session] = await db
    .select()
    .from(sessions)
    .where(and(eq(sessions.status, 'planned'), gt(sessions.scheduledStart, now)))
    .orderBy(sessions.scheduledStart)
    .limit(1);
  return session ?? null;
}

/** Every session that one of these slots could double. */
export async function sessionsAround(db: Db, slots: readonly Slot[]): Promise<Session[]> {
  if (slots.length === 0) return [];
  const starts = slots.map(({ scheduledStart }) => scheduledStart);
  return db
    .select()
    .from(sessions)
    .where(between(sessions.scheduledStart, Math.min(...starts) - DAY, Math.max(...starts) + DAY));
}

export function saveSessions(db: Db, rows: readonly Session[]): Promise<void> {
  return saveRows(db, sessions, rows);
}
