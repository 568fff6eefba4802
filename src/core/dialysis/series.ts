import { sortBy } from '../lists';
import {
  addDays,
  dateAt,
  daysBetween,
  instantAt,
  timeAt,
  weekdayOf,
  type Instant,
  type Moment,
} from '../time';
import type { Timing } from './repeat';
import type { Session, SessionType } from './session';
import { changed, hasReadings } from './status';

export type Scope = 'one' | 'following';

/** Twelve weeks, with the first day. */
export const USUAL_REPEAT_DAYS = 83;
const WARNING_DAYS = 7;

/**
 * The later sessions of a series that an edit changes, as it leaves them. Only the plan carries over, and only
 * to planned sessions without readings: a new time to those at the old time, a new day to those on the old weekday.
 * The start and length of a completed session say how it went, and are no plan.
 */
export function followEdit(
  before: Session,
  edited: Session,
  following: readonly Session[],
  { now, zone }: Moment,
): Session[] {
  const { scheduledStart, durationMin } = edited.status === 'completed' ? before : edited;
  const after = { ...edited, scheduledStart, durationMin };
  const [oldDate, oldTime] = [dateAt(before.scheduledStart, zone), timeAt(before.scheduledStart, zone)];
  const days = daysBetween(oldDate, dateAt(after.scheduledStart, zone));
  const newTime = timeAt(after.scheduledStart, zone);
  const fields = (['type', 'durationMin', 'reminderOn', 'reminderLeadMin'] as const).filter(
    (field) => before[field] !== after[field],
  );
  const plan = Object.fromEntries(fields.map((field) => [field, after[field]]));

  function moved(start: Instant): Instant {
    const [date, time] = [dateAt(start, zone), timeAt(start, zone)];
    const toDate = weekdayOf(date) === weekdayOf(oldDate) ? addDays(date, days) : date;
    const toTime = time === oldTime ? newTime : time;
    return toDate === date && toTime === time ? start : instantAt(toDate, toTime, zone);
  }

  return following
    .filter((session) => session.status === 'planned' && !hasReadings(session))
    .flatMap((session) => {
      const start = moved(session.scheduledStart);
      const differs =
        start !== session.scheduledStart || fields.some((field) => session[field] !== after[field]);
      return differs ? [changed(session, { ...plan, scheduledStart: start }, null, now)] : [];
    });
}

/** From a series' first recent start to the last that it has planned. */
export interface SeriesSpan {
  seriesId: string;
  type: SessionType;
  first: Instant;
  last: Instant;
}

/** The series that ends within a week with no other to take over from it. */
export function endingSeries(spans: readonly SeriesSpan[], { today, zone }: Moment): SeriesSpan | null {
  const ending = spans.filter(
    ({ type, last }) =>
      daysBetween(today, dateAt(last, zone)) <= WARNING_DAYS &&
      !spans.some((other) => other.type === type && other.first > last),
  );
  return sortBy(ending, ({ last }) => last)[0] ?? null;
}

/** The repeat that carries on from `last`: the weekdays of its final week, at the times of its final day. */
export function continuation(last: Session, series: readonly Session[], zone: string): Timing {
  const lastDate = dateAt(last.scheduledStart, zone);
  const week = series
    .map(({ scheduledStart }) => ({ date: dateAt(scheduledStart, zone), time: timeAt(scheduledStart, zone) }))
    .filter(({ date }) => daysBetween(date, lastDate) < 7);
  const [time = timeAt(last.scheduledStart, zone), ...moreTimes] = week
    .filter(({ date }) => date === lastDate)
    .map((start) => start.time)
    .sort();
  const date = addDays(lastDate, 1);
  const weekdays = [...new Set(week.map((start) => weekdayOf(start.date)))];
  return { date, time, repeat: { weekdays, moreTimes, until: addDays(date, USUAL_REPEAT_DAYS) } };
}
