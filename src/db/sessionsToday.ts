import { and, eq, gte, isNotNull, sql } from 'drizzle-orm';
import { endingSeries, type SeriesSpan } from '../core/dialysis/series';
import type { Session } from '../core/dialysis/session';
import { DAY, instantsOf, type Instant, type Moment } from '../core/time';
import type { Db } from './database';
import { startedSessions } from './plannedSessions';
import { sessions } from './schema';
import { nextSession } from './sessions';

/** Long enough to ask on Monday about Friday. */
const ASK_FOR_DAYS = 3;

export interface SessionsToday {
  /** Those not yet logged, oldest first, from the last few days to the first one after today. */
  open: Session[];
  ending: SeriesSpan | null;
}

/** It looks a week back, so that a series that runs beside another is not taken for its successor. */
function seriesSpans(db: Db, from: Instant): Promise<SeriesSpan[]> {
  const last = sql<Instant>`max(${sessions.scheduledStart}) filter (where ${eq(sessions.status, 'planned')})`;
  return db
    .select({
      seriesId: sql<string>`${sessions.seriesId}`,
      type: sessions.type,
      first: sql<Instant>`min(${sessions.scheduledStart})`,
      last,
    })
    .from(sessions)
    .where(and(gte(sessions.scheduledStart, from - 7 * DAY), isNotNull(sessions.seriesId)))
    .groupBy(sessions.seriesId, sessions.type)
    .having(gte(last, from));
}

/** What Today needs. It holds for the whole day, so the screen follows the clock without reading again. */
export async function sessionsToday(db: Db, moment: Moment): Promise<SessionsToday> {
  const { start, end } = instantsOf({ from: moment.today, to: moment.today }, moment.zone);
  const lapsed = await db
    .select()
    .from(sessions)
    .where(
      and(
        eq(sessions.status, 'missed'),
        gte(sessions.scheduledStart, start - ASK_FOR_DAYS * DAY),
        eq(sessions.notLogged, true),
      ),
    )
    .orderBy(sessions.scheduledStart);
  const planned = await startedSessions(db, end);
  const later = await nextSession(db, end);
  return {
    open: [...lapsed, ...planned, ...(later ? [later] : [])],
    ending: endingSeries(await seriesSpans(db, start), moment),
  };
}
