import * as z from 'zod';
import { doubles, USUAL_DURATION_MIN, type Slot } from '../dialysis/plan';
import { sessionFields } from '../dialysis/schema';
import type { Session, SessionType } from '../dialysis/session';
import { addDays, instantAt, type ClockTime, type LocalDate, type Moment } from '../time';
import { readTimetable, type TimetableContext } from '../timetable';
import { addIssue, clockTime, localDate } from '../validation';
import { isDoubted, type Reading } from './reading';

/** What a schedule leaves open. */
export interface Questions {
  /** ISO weekdays that are printed without a range of dates. */
  weekdays: number[];
  asksTime: boolean;
  asksType: boolean;
  asksDuration: boolean;
  asksOrder: boolean;
  likelyStart: LocalDate;
  likelyType: SessionType;
}

const answerFields = z.object({
  from: localDate.nullable(),
  to: localDate.nullable(),
  time: clockTime.nullable(),
  type: sessionFields.shape.type,
  durationMin: sessionFields.shape.durationMin.nullable(),
  swapDayMonth: z.boolean(),
});
export type Answers = z.infer<typeof answerFields>;

export interface PreviewRow {
  /** The same while the time is being typed. */
  key: string;
  date: LocalDate;
  time: ClockTime | null;
  /** Without a time it starts at the day's end. */
  slot: Slot;
  doubtful: boolean;
}

const TRIAL_DAYS = 14;
const END_OF_DAY = '23:59';

/** Null when the reading holds no schedule. */
export function questionsOf({ text }: Reading, context: TimetableContext): Questions | null {
  const range = { from: context.today, to: addDays(context.today, TRIAL_DAYS) };
  const { sessions, ...timetable } = readTimetable(text, context, { range });
  if (sessions.length + timetable.weekdaysWithoutRange.length === 0) return null;
  return {
    weekdays: timetable.weekdaysWithoutRange,
    asksTime: timetable.lacksTime,
    asksType: sessions.some(({ type }) => !type),
    asksDuration: sessions.some(({ durationMin }) => !durationMin),
    asksOrder: timetable.orderAssumed,
    likelyStart: timetable.suggestedStart ?? context.today,
    likelyType: sessions.find(({ type }) => type)?.type ?? 'hemo',
  };
}

export function answersSchema({ weekdays, asksTime }: Questions): z.ZodType<Answers> {
  return answerFields.superRefine((answers, context) => {
    const { from, to, time, durationMin } = answers;
    if (weekdays.length > 0 && !from) addIssue(context, ['from'], 'problems.required');
    if (weekdays.length > 0 && !to) addIssue(context, ['to'], 'problems.required');
    if (from && to && to < from) addIssue(context, ['to'], 'problems.endBeforeStart');
    if (asksTime && !time) addIssue(context, ['time'], 'problems.required');
    if (!durationMin) addIssue(context, ['durationMin'], 'problems.required');
  });
}

/** The sessions of a reading, as far as the answers go. What is printed comes before any answer. */
export function previewOf(
  reading: Reading,
  { from, to, time, type, durationMin, swapDayMonth }: Answers,
  locale: string,
  { today, zone }: Moment,
): { rows: PreviewRow[]; truncated: boolean } {
  const { sessions, truncated } = readTimetable(
    reading.text,
    { locale, today },
    { range: from && to && from <= to ? { from, to } : undefined, time: time ?? undefined, swapDayMonth },
  );
  const rows = sessions.map((session, index) => ({
    key: `${session.date} ${index - sessions.findIndex(({ date }) => date === session.date)}`,
    date: session.date,
    time: session.time,
    slot: {
      type: session.type ?? type,
      scheduledStart: instantAt(session.date, session.time ?? END_OF_DAY, zone),
      durationMin: session.durationMin ?? durationMin ?? USUAL_DURATION_MIN[type],
    },
    doubtful: isDoubted(session.line, reading),
  }));
  return { rows, truncated };
}

export type Objection = 'exists' | 'past' | 'doubtful';

/** Why a row starts unticked. */
export function objectionTo(row: PreviewRow, existing: Session[], { now }: Moment): Objection | null {
  if (existing.some((session) => doubles(session, row.slot))) return 'exists';
  if (row.slot.scheduledStart < now) return 'past';
  return row.doubtful ? 'doubtful' : null;
}
