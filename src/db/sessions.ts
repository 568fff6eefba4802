import { and, between, desc, eq, gt, isNotNull, lt, ne, or, type SQL } from 'drizzle-orm';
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

async function lastSession(db: Db, ...conditions: (SQL | undefined)[]): Promise<Session | null> {
  const [session] = await db
    .select()
    .from(sessions)
    .where(and(...conditions))
    .orderBy(desc(sessions.scheduledStart))
    .limit(1);
  return session ?? null;
}

export function sessionBefore(db: Db, start: Instant): Promise<Session | null> {
  return lastSession(db, lt(sessions.scheduledStart, start));
}

const weighed = (): SQL | undefined => or(isNotNull(sessions.weightPreKg), isNotNull(sessions.weightPostKg));

export async function weightBefore(db: Db, { id, scheduledStart }: Session): Promise<number | null> {
  const last = await lastSession(
    db,
    lt(sessions.scheduledStart, scheduledStart),
    ne(sessions.id, id),
    weighed(),
  );
  return last?.weightPostKg ?? last?.weightPreKg ?? null;
}

/** It passes over sessions with no weights at all, so a target lasts until it is changed or cleared. */
export async function targetWeightBefore(db: Db, start: Instant): Promise<number | null> {
  const last = await lastSession(
    db,
    eq(sessions.type, 'hemo'),
    lt(sessions.scheduledStart, start),
    or(isNotNull(sessions.targetWeightKg), weighed()),
  );
  return last?.targetWeightKg ?? null;
}

export async function fillBefore(db: Db, start: Instant): Promise<number | null> {
  const last = await lastSession(
    db,
    eq(sessions.type, 'peritoneal'),
    lt(sessions.scheduledStart, start),
    isNotNull(sessions.fillMl),
  );
  return last?.fillMl ?? null;
}

export function lastOfSeries(db: Db, seriesId: string): Promise<Session | null> {
  return lastSession(db, eq(sessions.seriesId, seriesId));
}

/** The sessions of its series that start later, in order. */
export async function followingSessions(
  db: Db,
  { seriesId, scheduledStart }: Pick<Session, 'seriesId' | 'scheduledStart'>,
): Promise<Session[]> {
  if (seriesId === null) return [];
  return db
    .select()
    .from(sessions)
    .where(and(eq(sessions.seriesId, seriesId), gt(sessions.scheduledStart, scheduledStart)))
    .orderBy(sessions.scheduledStart);
}

export function saveSessions(db: Db, rows: readonly Session[]): Promise<void> {
  return saveRows(db, sessions, rows);
}
