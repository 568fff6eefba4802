import type { Medication } from '../medications/medication';
import { doseTimes, isDaily, usualGap, type DoseTime } from '../medications/schedule';
import { dosesLeft, isLowStock } from '../medications/stock';
import { addDays, type Instant, type LocalDate, type Moment } from '../time';
import { slotKey, type Dose } from './dose';

/** A current medication with its doses around now, in order, its latest due and latest taken among them. */
export interface Course {
  medication: Medication;
  doses: Dose[];
}

/** A course holds its pending doses up to this date. Later ones come from the schedule. */
export function lastHeldDate(today: LocalDate): LocalDate {
  return addDays(today, 1);
}

/** Every dose still to take, overdue ones first, as far ahead as the caller reads. */
export function* comingDoses(
  { medication, doses }: Course,
  { today, zone }: Moment,
): Generator<Dose | DoseTime, undefined> {
  yield* doses.filter((dose) => dose.status === 'pending');
  const held = new Set(doses.map(slotKey));
  for (const time of doseTimes(medication, { from: addDays(lastHeldDate(today), 1) }, zone)) {
    if (!held.has(slotKey(time))) yield time;
  }
}

export function nextDose(course: Course, moment: Moment): DoseTime | undefined {
  return comingDoses(course, moment).next().value;
}

/** The soonest dose among the courses, with every medication that is due then. */
export function soonestDose(
  courses: readonly Course[],
  moment: Moment,
): { at: Instant; medications: Medication[] } | null {
  const times = courses.map((course) => nextDose(course, moment)?.scheduledAt ?? Infinity);
  const at = Math.min(...times);
  if (at === Infinity) return null;
  return {
    at,
    medications: courses.filter((_, index) => times[index] === at).map((course) => course.medication),
  };
}

const FARTHEST_RUN_OUT = 1500;

/** The date of the first dose that the stock cannot cover. Null when it covers all, or is untracked. */
export function runOutDate(course: Course, moment: Moment): LocalDate | null {
  let left = dosesLeft(course.medication);
  if (left === null || left > FARTHEST_RUN_OUT) return null;
  for (const dose of comingDoses(course, moment)) {
    if (left-- === 0) return dose.localDate;
  }
  return null;
}

/** Low on stock, and not a treatment that has ended. */
export function needsRefill(medication: Medication, today: LocalDate): boolean {
  return isLowStock(medication) && today <= (medication.endDate ?? today);
}

export function toRefill(courses: readonly Course[], today: LocalDate): Medication[] {
  return courses.map(({ medication }) => medication).filter((medication) => needsRefill(medication, today));
}

/** When the last dose was taken, if taking this one at `at` would be within half the usual gap of it. */
export function crowdedBy({ medication, doses }: Course, dose: DoseTime, at: Instant): Instant | null {
  const last = Math.max(...doses.map((other) => other.takenAt ?? -Infinity));
  return Math.abs(at - last) < usualGap(medication, dose) / 2 ? last : null;
}

/** Whether Take must ask first. */
export function isRiskyToTake(course: Course, dose: DoseTime, now: Instant): boolean {
  return !isDaily(course.medication) && crowdedBy(course, dose, now) !== null;
}
