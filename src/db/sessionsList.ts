import { and, asc, desc, gte, lt, type SQL } from 'drizzle-orm';
import type { Session } from '../core/dialysis/session';
import { addDays, dateAt, instantAt, type DateRange, type LocalDate, type Moment } from '../core/time';
import type { Db } from './database';
import { sessions } from './schema';

type Side = 'upcoming' | 'past';

interface SessionPage {
  sessions: Session[];
  more: boolean;
}

export type SessionPages = Record<Side, SessionPage> & { today: Session[] };

const from = (date: LocalDate, zone: string): SQL =>
  gte(sessions.scheduledStart, instantAt(date, '00:00', zone));
const upTo = (date: LocalDate, zone: string): SQL =>
  lt(sessions.scheduledStart, instantAt(addDays(date, 1), '00:00', zone));
const beyond = (side: Side, date: LocalDate, zone: string): SQL =>
  side === 'past' ? upTo(addDays(date, -1), zone) : from(addDays(date, 1), zone);

export function sessionsIn(db: Db, range: DateRange, zone: string): Promise<Session[]> {
  return db
    .select()
    .from(sessions)
    .where(and(from(range.from, zone), upTo(range.to, zone)))
    .orderBy(sessions.scheduledStart);
}

/** The `count` sessions nearest to today, and the rest of the last one's day, so that no day's total is partial. */
async function pageOf(db: Db, side: Side, count: number, { today, zone }: Moment): Promise<SessionPage> {
  const order = (side === 'past' ? desc : asc)(sessions.scheduledStart);
  const nearest = (where?: SQL) => db.select().from(sessions).where(where).orderBy(order);
  const onSide = beyond(side, today, zone);

  const [last] = await nearest(onSide)
    .limit(1)
    .offset(count - 1);
  if (!last) return { sessions: await nearest(onSide), more: false };
  const lastDate = dateAt(last.scheduledStart, zone);
  const within = (side === 'past' ? from : upTo)(lastDate, zone);
  const further = await nearest(beyond(side, lastDate, zone)).limit(1);
  return { sessions: await nearest(and(onSide, within)), more: further.length > 0 };
}

export async function sessionPages(
  db: Db,
  counts: Record<Side, number>,
  moment: Moment,
): Promise<SessionPages> {
  const { today, zone } = moment;
  return {
    today: await sessionsIn(db, { from: today, to: today }, zone),
    upcoming: await pageOf(db, 'upcoming', counts.upcoming, moment),
    past: await pageOf(db, 'past', counts.past, moment),
  };
}
