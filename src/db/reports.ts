import { and, gte, lt } from 'drizzle-orm';
import type { Session, SessionType } from '../core/dialysis/session';
import {
  buildReport,
  compareMonths,
  datesNeeded,
  monthDatesNeeded,
  type MonthFigures,
  type Period,
  type Report,
} from '../core/reports';
import { instantsOf, type DateRange, type Moment, type Month } from '../core/time';
import type { Db } from './database';
import { sessions } from './schema';

function sessionsIn(db: Db, range: DateRange, zone: string): Promise<Session[]> {
  const { start, end } = instantsOf(range, zone);
  return db
    .select()
    .from(sessions)
    .where(and(gte(sessions.scheduledStart, start), lt(sessions.scheduledStart, end)));
}

export async function loadReport(
  db: Db,
  moment: Moment,
  period: Period,
  type: SessionType | null = null,
): Promise<Report> {
  return buildReport(await sessionsIn(db, datesNeeded(period, moment), moment.zone), period, moment, type);
}

export async function loadMonths(
  db: Db,
  moment: Moment,
  last: Month,
  type: SessionType | null,
): Promise<MonthFigures[]> {
  return compareMonths(await sessionsIn(db, monthDatesNeeded(last), moment.zone), last, moment, type);
}
