import * as z from 'zod';
import { sortBy } from '../lists';
import { datesIn, daysBetween, instantAt, weekdayOf, type Instant } from '../time';
import { clockTime, localDate, problem, wholeBetween } from '../validation';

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
  const refuse = (key: string, ...path: (string | number)[]): void =>
    context.addIssue({ code: 'custom', path: ['repeat', ...path], ...problem(key) });

  moreTimes.forEach((other, index) => {
    if (other === time || moreTimes.indexOf(other) < index)
      refuse('problems.repeatedTime', 'moreTimes', index);
  });
  if (weekdays.length === 0) refuse('problems.noWeekday', 'weekdays');
  else if (until < date) refuse('problems.endBeforeStart', 'until');
  else if (daysBetween(date, until) > MAX_REPEAT_DAYS) refuse('dialysis.problems.tooFar', 'until');
  else if (!datesIn({ from: date, to: until }).some((day) => weekdays.includes(weekdayOf(day))))
    refuse('dialysis.problems.noDays', 'until');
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
