import { and, eq, gt, lte, ne } from 'drizzle-orm';
import { hasLapsed, type Session } from '../core/dialysis/session';
import { moveSessionToTimeZone } from '../core/dialysis/timeZone';
import { MAX_REMINDERS } from '../core/reminders/plan';
import type { Instant } from '../core/time';
import type { Db } from './database';
import { sessions } from './schema';
import { saveSessions } from './sessions';

/** Sessions that have begun and are not yet logged, oldest first. */
export function startedSessions(db: Db, now: Instant): Promise<Session[]> {
  return db
    .select()
    .from(sessions)
    .where(and(eq(sessions.status, 'planned'), lte(sessions.scheduledStart, now)))
    .orderBy(sessions.scheduledStart);
}

/** More than the cap, since a later session with a longer lead can be reminded sooner. */
export function sessionsToRemind(db: Db, now: Instant): Promise<Session[]> {
  return db
    .select()
    .from(sessions)
    .where(
      and(eq(sessions.status, 'planned'), gt(sessions.scheduledStart, now), eq(sessions.reminderOn, true)),
    )
    .orderBy(sessions.scheduledStart)
    .limit(2 * MAX_REMINDERS);
}

/** Moves the sessions planned in another time zone to `timeZone`. Returns true when any row changed. */
export async function syncSessionTimeZones(db: Db, timeZone: string): Promise<boolean> {
  const staleSessions = await db
    .select()
    .from(sessions)
    .where(and(eq(sessions.status, 'planned'), ne(sessions.timeZone, timeZone)));
  await saveSessions(
    db,
    staleSessions.map((session) => moveSessionToTimeZone(session, timeZone)),
  );
  return staleSessions.length > 0;
}

/** Applies the 24-hour rule. True when any session changed. */
export async function markLapsedSessions(db: Db, now: Instant): Promise<boolean> {
  const lapsed = (await startedSessions(db, now)).filter((session) => hasLapsed(session, now));
  await saveSessions(
    db,
    lapsed.map((session): Session => ({ ...session, status: 'missed', notLogged: true })),
  );
  return lapsed.length > 0;
}
