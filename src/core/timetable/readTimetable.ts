import type { SessionType } from '../dialysis/session';
import { groupBy } from '../lists';
import type { ClockTime, DateRange, LocalDate } from '../time';
import { dropAsides } from './document/asides';
import { calendarOf, dayMonthOrder, printedDates } from './document/calendar';
import { readColumns } from './document/columns';
import { entriesOf, typeIn, type Entry } from './document/entries';
import { dropOtherVisits } from './document/otherVisits';
import { sentencesOf, type Sentence } from './document/sentences';
import type { SessionDay } from './document/listedDays';
import { sessionDaysOf } from './document/sessionDays';
import { timingOf } from './document/timing';

export const MAX_TEXT_LENGTH = 10_000;
export const MAX_SESSIONS = 200;

export interface TimetableContext {
  /** BCP-47, with the region when known: it settles 03/02 when the document does not. */
  locale: string;
  today: LocalDate;
}

/** What the person adds in the preview. */
export interface TimetableAnswers {
  range?: DateRange;
  time?: ClockTime;
  swapDayMonth?: boolean;
}

export interface TimetableSession {
  date: LocalDate;
  time: ClockTime | null;
  durationMin: number | null;
  type: SessionType | null;
  /** The printed line that gave the date or the weekday. */
  line: string;
}

/** The questions describe the document, so they stay set once they are answered. */
export interface Timetable {
  /** In order, with no repeats. */
  sessions: TimetableSession[];
  /** ISO weekdays that need `answers.range` to become sessions. */
  weekdaysWithoutRange: number[];
  /** A first day that is printed without a last one. */
  suggestedStart: LocalDate | null;
  /** Some sessions need `answers.time`. */
  lacksTime: boolean;
  /** The locale chose the order of day and month, and `answers.swapDayMonth` reverses it. */
  orderAssumed: boolean;
  /** The text or the sessions went past their limit, and the rest is left out. */
  truncated: boolean;
}

/** One session more than the limit at most, in order. A day with a timed session has no untimed one. */
function sessionsOn(days: SessionDay[], entries: Entry[], pageType?: SessionType): TimetableSession[] {
  const giving = new Set(days.map(({ entry }) => entry));
  const slotsOf = timingOf(
    entries,
    entries.filter((entry) => giving.has(entry)),
  );
  const typed = entries.filter(({ tokens }) => typeIn(tokens));
  const typeOf = (entry: Entry): SessionType | null =>
    typeIn(entry.tokens) ??
    pageType ??
    typeIn(typed.findLast(({ row }) => row <= entry.row)?.tokens ?? []) ??
    null;
  const byDate = groupBy(days, ({ date }) => date);
  const sessions: TimetableSession[] = [];
  for (const date of [...byDate.keys()].sort()) {
    if (sessions.length > MAX_SESSIONS) break;
    const found = [...new Set(byDate.get(date)?.map(({ entry }) => entry))].flatMap((entry) =>
      slotsOf(entry, date).map((slot) => ({ date, ...slot, type: typeOf(entry), line: entry.line })),
    );
    const byTime = groupBy(found, ({ time }) => time);
    if (byTime.size > 1) byTime.delete(null);
    sessions.push(...[...byTime.keys()].sort().flatMap((time) => byTime.get(time)?.[0] ?? []));
  }
  return sessions;
}

function hasSwappableDate(sentences: Sentence[]): boolean {
  return sentences
    .flatMap(({ tokens }) => tokens.flatMap(printedDates))
    .some(({ order, day, month = 0 }) => order === 'unknown' && day !== month && Math.max(day, month) <= 12);
}

/** Reads the sessions of a dialysis schedule from its text, one printed line or table row to a line. */
export function readTimetable(
  text: string,
  { locale, today }: TimetableContext,
  answers: TimetableAnswers = {},
): Timetable {
  const everything = sentencesOf(wholeLines(text), locale, today);
  const sentences = dropAsides(everything);
  const order = dayMonthOrder(everything, locale, today);
  const orderAssumed = order.assumed && hasSwappableDate(sentences);
  const monthFirst = orderAssumed && answers.swapDayMonth ? !order.monthFirst : order.monthFirst;
  const calendar = calendarOf(sentences, monthFirst, today);

  const pageType = typeIn(sentences.flatMap(({ tokens }) => tokens));
  const isPeritoneal = pageType === 'peritoneal';
  const clauses = sentences.flatMap((sentence) => entriesOf(sentence, calendar));
  const entries = dropOtherVisits(readColumns(clauses, isPeritoneal), isPeritoneal);
  const { days, weekdaysWithoutRange } = sessionDaysOf({ entries, today, isPeritoneal }, answers.range);
  const sessions = sessionsOn(days, entries, pageType);

  const needsRange = weekdaysWithoutRange.length > 0;
  return {
    sessions: sessions
      .slice(0, MAX_SESSIONS)
      .map((session) => ({ ...session, time: session.time ?? answers.time ?? null })),
    weekdaysWithoutRange,
    suggestedStart: (needsRange && entries.find(({ start }) => start)?.start) || null,
    lacksTime:
      sessions.some(({ time }) => !time) || (needsRange && entries.every(({ times }) => times.length === 0)),
    orderAssumed,
    truncated: text.length > MAX_TEXT_LENGTH || sessions.length > MAX_SESSIONS,
  };
}

/** Cuts at a line's end, since half a line could give a wrong date. */
function wholeLines(text: string): string {
  return text.length > MAX_TEXT_LENGTH ? text.slice(0, text.lastIndexOf('\n', MAX_TEXT_LENGTH) + 1) : text;
}
