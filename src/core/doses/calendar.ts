import { groupBy, sortBy } from '../lists';
import type { Medication } from '../medications/medication';
import { doseTimes, type DoseTime } from '../medications/schedule';
import { addDays, type DateRange, type LocalDate, type Moment } from '../time';
import { adherenceOf, type Adherence, type DoseCount } from './adherence';

export const DAY_MARKS = ['all', 'some', 'none', 'coming'] as const;
/** How many of a day's doses were taken, or that they are still to come. */
export type DayMark = (typeof DAY_MARKS)[number];

export interface ComingDose extends DoseTime {
  medication: Medication;
}

/** The doses that the schedules give for those of these dates that are after today, in order. */
export function futureDoses(
  medications: readonly Medication[],
  { from, to }: DateRange,
  { today, zone }: Moment,
): ComingDose[] {
  const dates = { from: from > today ? from : addDays(today, 1), to };
  const doses = medications.flatMap((medication) =>
    [...doseTimes(medication, dates, zone)].map((time) => ({ ...time, medication })),
  );
  return sortBy(doses, ({ scheduledAt }) => scheduledAt);
}

function markOf({ taken, counted, pending }: Adherence): DayMark {
  if (taken === counted) return pending > 0 ? 'coming' : 'all';
  return taken > 0 ? 'some' : 'none';
}

export function dayMarks(
  counts: readonly DoseCount[],
  coming: readonly DoseTime[],
): Record<LocalDate, DayMark> {
  const marks: Record<LocalDate, DayMark> = {};
  for (const { localDate } of coming) marks[localDate] = 'coming';
  for (const [date, ofDate] of groupBy(counts, (count) => count.localDate))
    marks[date] = markOf(adherenceOf(ofDate));
  return marks;
}
