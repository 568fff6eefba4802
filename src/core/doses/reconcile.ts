import { groupBy } from '../lists';
import type { Medication } from '../medications/medication';
import { doseTimes, isRunning, type DoseTime } from '../medications/schedule';
import { HOUR, addDays, dateAt, instantAt, type Instant, type LocalDate, type Moment } from '../time';
import { isLogged, newDose, slotKey, type Dose } from './dose';
import { snoozed } from './log';

const STORED_DAYS = 14;
const MISSED_AFTER = 4 * HOUR;
/** A change of zone can move a dose this many dates. */
export const ZONE_SLACK_DAYS = 2;

export interface DoseChanges {
  save: Dose[];
  remove: Dose[];
}

/** Never before the schedule began on this phone, however far back a wrong clock has been. */
function firstOpenDate({ openFrom, scheduledSince }: Medication, { today, zone }: Moment): LocalDate {
  const began = dateAt(scheduledSince, zone);
  const first = openFrom > began ? openFrom : began;
  return first < today ? first : today;
}

/** `reconcileDoses` needs a medication's pending doses and every other from this date on. */
export function reconcileFrom(medication: Medication, moment: Moment): LocalDate {
  return addDays(firstOpenDate(medication, moment), -ZONE_SLACK_DAYS);
}

const dateOf = (dose: Dose, zone: string): LocalDate =>
  dose.slot === null ? dateAt(dose.scheduledAt, zone) : dose.localDate;

const dueFrom = ({ scheduledAt, graceFrom }: Dose): Instant => Math.max(scheduledAt, graceFrom ?? 0);

export function hasLapsed(dose: Dose, now: Instant): boolean {
  return now >= dueFrom(dose) + MISSED_AFTER;
}

/** A change of zone takes neither a dose's four hours nor a reminder that was still to come. */
function rescheduleDose(dose: Dose, scheduledAt: Instant, remindersOn: boolean, now: Instant): Dose {
  if (scheduledAt === dose.scheduledAt) return dose;
  const isPast = scheduledAt <= now;
  const next = { ...dose, scheduledAt, graceFrom: isPast ? Math.min(dueFrom(dose), now) : dose.graceFrom };
  const skippedOver = remindersOn && isPast && dose.scheduledAt > now;
  return skippedOver || (dose.snoozedUntil ?? 0) > now ? snoozed(next, now) : next;
}

/** A pending dose follows the medication's amount and the phone's zone. */
function syncPendingDose(dose: Dose, medication: Medication, { now, zone }: Moment): Dose {
  if (dose.status !== 'pending') return dose;
  const scheduledAt = dose.slot === null ? dose.scheduledAt : instantAt(dose.localDate, dose.slot, zone);
  return {
    ...rescheduleDose(dose, scheduledAt, medication.remindersOn, now),
    localDate: dateOf(dose, zone),
    amount: medication.doseAmount,
    doseUnit: medication.doseUnit,
  };
}

/** The 4-hour rule. It also lets go of a dose when a wrong clock is put back. */
function applyMissedRule(dose: Dose, now: Instant): Dose {
  if (isLogged(dose)) return dose;
  const missed = hasLapsed(dose, now);
  return { ...dose, status: missed ? 'missed' : 'pending', notLogged: missed };
}

/**
 * Of one day's open times, those that doses of an earlier schedule stand for. One that is taken, or was logged
 * before the edit, stands for the first; any other only for a time that had passed by the edit.
 */
function findCoveredTimes(open: DoseTime[], offScheduleDoses: Dose[], editedAt: Instant): DoseTime[] {
  const answered = offScheduleDoses.filter(
    (dose) => dose.status === 'taken' || (isLogged(dose) && (dose.updatedAt ?? 0) <= editedAt),
  );
  return open
    .slice(0, offScheduleDoses.length)
    .filter((time, index) => index < answered.length || time.scheduledAt < editedAt);
}

/**
 * Whether an unlogged dose dated outside the generated range stays stored. A clock rollback makes past doses
 * pending again, and those that lapsed before `scheduledSince` cannot be regenerated from the current schedule.
 */
function shouldKeepOutsideRange(dose: Dose, medication: Medication, { now, today }: Moment): boolean {
  const { scheduledSince } = medication;
  if (!hasLapsed(dose, scheduledSince))
    return dose.localDate < today && isRunning(medication, dose.localDate);

  const wasGeneratedDuringRollback = dose.graceFrom !== null && dose.updatedAt === null;
  const isClockRestored = now >= scheduledSince;
  return !(wasGeneratedDuringRollback && isClockRestored);
}

const DERIVED = ['scheduledAt', 'localDate', 'status', 'amount', 'doseUnit'] as const;

/** What makes a medication's stored doses agree with its schedule, the clock and the zone. */
export function reconcileDoses(medication: Medication, doses: readonly Dose[], moment: Moment): DoseChanges {
  if (medication.deletedAt !== null)
    return { save: [], remove: doses.filter((dose) => dose.status === 'pending') };

  const { now, zone, today } = moment;
  const { scheduledSince } = medication;
  const from = firstOpenDate(medication, moment);
  const to = addDays(today, STORED_DAYS - 1);
  const times = [...doseTimes(medication, { from, to }, zone)];
  const expectedTimes = new Map(times.map((time) => [slotKey(time), time]));
  const stored = new Map(doses.map((dose) => [slotKey(dose), dose]));
  const refreshDose = (dose: Dose): Dose => applyMissedRule(syncPendingDose(dose, medication, moment), now);
  const isOrBecomesPending = (dose: Dose): boolean =>
    dose.status === 'pending' || refreshDose(dose).status === 'pending';

  function isOpen(time: DoseTime): boolean {
    const dose = stored.get(slotKey(time));
    return !dose || refreshDose(dose).status === 'pending';
  }

  const offScheduleDoses = doses.filter(
    (dose) => !expectedTimes.has(slotKey(dose)) && !isOrBecomesPending(dose),
  );
  for (const [date, ofDate] of groupBy(offScheduleDoses, (dose) => dateOf(dose, zone))) {
    const open = times.filter((time) => time.localDate === date && isOpen(time));
    for (const time of findCoveredTimes(open, ofDate, scheduledSince)) expectedTimes.delete(slotKey(time));
  }

  const changes: DoseChanges = { save: [], remove: [] };
  for (const dose of doses) {
    const next = refreshDose(dose);
    const isInRange = next.localDate >= from && next.localDate <= to;
    const shouldKeep = isInRange
      ? expectedTimes.has(slotKey(next))
      : shouldKeepOutsideRange(next, medication, moment);
    if (!shouldKeep && isOrBecomesPending(dose)) changes.remove.push(dose);
    else if (DERIVED.some((field) => next[field] !== dose[field])) changes.save.push(next);
  }
  for (const [key, time] of expectedTimes) {
    if (stored.has(key)) continue;
    const graceFrom = time.scheduledAt < scheduledSince ? Math.min(scheduledSince, now) : null;
    changes.save.push(applyMissedRule({ ...newDose(medication, time), graceFrom }, now));
  }
  return changes;
}
