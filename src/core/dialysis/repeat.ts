import * as z from 'zod';
import { sortBy } from '../lists';
import { datesIn, daysBetween, instantAt, weekdayOf, type Instant } from '../time';
import { addIssue, clockTime, localDate, wholeBetween } from '../validation';

export const MAX_SESSIONS_A_DAY = 8;
const MAX_REPEAT_DAYS = 366;

export const timingFields = z.object({
  date: localDate,
  time: clockTime,
  repeat: z
    .object({
      weekdays: z.array(wholeBetween(1, 7)),
      moreTimes: z.array(clockTime).max(MAX_SESSIONS_A_DAY - 1),
      until: localDate,
    })
    .nullable(),
});

/** When a session starts by the wall clock, and how it repeats. */
export type Timing = z.infer<typeof timingFields>;

export function checkRepeat({ date, time, repeat }: Timing, context: z.RefinementCtx): void {
  if (!repeat) return;
  const { weekdays, moreTimes, until } = repeat;

  moreTimes.forEach((other, index) => {
    if (other === time || moreTimes.indexOf(other) < index)
      addIssue(context, ['repeat', 'moreTimes', index], 'problems.repeatedTime');
  });
  if (weekdays.length === 0) addIssue(context, ['repeat', 'weekdays'], 'problems.noWeekday');
  else if (until < date) addIssue(context, ['repeat', 'until'], 'problems.endBeforeStart');
  else if (daysBetween(date, until) > MAX_REPEAT_DAYS)
    addIssue(context, ['repeat', 'until'], 'dialysis.problems.tooFar');
  else if (!datesIn({ from: date, to: until }).some((day) => weekdays.includes(weekdayOf(day))))
    addIssue(context, ['repeat', 'until'], 'dialysis.problems.noDays');
}

export const timingSchema = timingFields.superRefine(checkRepeat);

/** Every start of a repeat, in order. They keep their clock times when the clocks change. */
export function repeatStarts({ date, time, repeat }: Timing, zone: string): Instant[] {
  if (!repeat) return [];
  const starts = datesIn({ from: date, to: repeat.until })
    .filter((day) => repeat.weekdays.includes(weekdayOf(day)))
    .flatMap((day) => [time, ...repeat.moreTimes].map((clock) => instantAt(day, clock, zone)));
  return sortBy(new Set(starts), Number);
}
