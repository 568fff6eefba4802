import { and, eq, gt, lte, ne, or } from 'drizzle-orm';
import { reconcileSession } from '../core/dialysis/reconcile';
import type { Session } from '../core/dialysis/session';
import { MAX_REMINDERS } from '../core/reminders/plan';
import type { Instant, Moment } from '../core/time';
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

/** Applies `reconcileSession` to every row that it can change. Returns true when any row changed. */
export async function updateUnloggedSessions(db: Db, moment: Moment): Promise<boolean> {
  const { now, zone } = moment;
  const isStartedOrInOtherZone = and(
    eq(sessions.status, 'planned'),
    or(lte(sessions.scheduledStart, now), ne(sessions.timeZone, zone)),
  );
  const isLapsedInFuture = and(
    eq(sessions.status, 'missed'),
    gt(sessions.scheduledStart, now),
    eq(sessions.notLogged, true),
  );
  const storedSessions = await db.select().from(sessions).where(or(isStartedOrInOtherZone, isLapsedInFuture));
  const changedSessions = storedSessions
    .map((session) => reconcileSession(session, moment))
    .filter((session, index) => session !== storedSessions[index]);
  await saveSessions(db, changedSessions);
  return changedSessions.length > 0;
}
