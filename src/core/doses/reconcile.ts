import { groupBy } from '../lists';
import type { Medication } from '../medications/medication';
import { doseTimes, isRunning, type DoseTime } from '../medications/schedule';
import { HOUR, addDays, dateAt, instantAt, type Instant, type LocalDate, type Moment } from '../time';
import { isLogged, newDose, slotKey, type Dose } from './dose';

const STORED_DAYS = 14;
export const MISSED_AFTER = 4 * HOUR;
/** A change of zone can move a dose this many dates. */
export const ZONE_SLACK_DAYS = 2;

export interface DoseChanges {
  save: Dose[];
  remove: Dose[];
}

const firstOpenDate = ({ openFrom }: Medication, today: LocalDate): LocalDate =>
  openFrom < today ? openFrom : today;

/** `reconcileDoses` needs a medication's pending doses and every other from this date on. */
export function reconcileFrom(medication: Medication, today: LocalDate): LocalDate {
  return addDays(firstOpenDate(medication, today), -ZONE_SLACK_DAYS);
}

const dateOf = (dose: Dose, zone: string): LocalDate =>
  dose.slot === null ? dateAt(dose.scheduledAt, zone) : dose.localDate;

/** A pending dose follows the medication's amount and the phone's zone. */
function followed(dose: Dose, medication: Medication, { now, zone }: Moment): Dose {
  if (dose.status !== 'pending') return dose;
  const scheduledAt = dose.slot === null ? dose.scheduledAt : instantAt(dose.localDate, dose.slot, zone);
  const jumpedIntoPast = dose.scheduledAt > now && scheduledAt < now;
  return {
    ...dose,
    scheduledAt,
    localDate: dateOf(dose, zone),
    graceFrom: jumpedIntoPast ? now : dose.graceFrom,
    amount: medication.doseAmount,
    doseUnit: medication.doseUnit,
  };
}

/** The 4-hour rule. It also lets go of a dose when a wrong clock is put back. */
function aged(dose: Dose, now: Instant): Dose {
  if (isLogged(dose)) return dose;
  const missed = now >= Math.max(dose.scheduledAt, dose.graceFrom ?? 0) + MISSED_AFTER;
  return { ...dose, status: missed ? 'missed' : 'pending', notLogged: missed };
}

/**
 * The times of one day that doses of an earlier schedule stand for. A logged one stands for the first
 * time still open at the edit; a missed one only for a time that had passed by then.
 */
function coveredTimes(
  times: DoseTime[],
  strays: Dose[],
  stored: Map<string, Dose>,
  editedAt: Instant,
): DoseTime[] {
  const openAtEdit = times.filter((time) => {
    const dose = stored.get(slotKey(time));
    return !dose || !isLogged(dose) || (dose.updatedAt ?? 0) > editedAt;
  });
  const logged = strays.filter(isLogged).length;
  return openAtEdit
    .slice(0, strays.length)
    .filter((time, index) => index < logged || time.scheduledAt < editedAt);
}

const DERIVED = ['scheduledAt', 'localDate', 'status', 'amount', 'doseUnit'] as const;

/** What makes a medication's stored doses agree with its schedule, the clock and the zone. */
export function reconcileDoses(medication: Medication, doses: readonly Dose[], moment: Moment): DoseChanges {
  if (medication.deletedAt !== null)
    return { save: [], remove: doses.filter((dose) => dose.status === 'pending') };

  const { now, zone, today } = moment;
  const { scheduledSince } = medication;
  const from = firstOpenDate(medication, today);
  const times = [...doseTimes(medication, { from, to: addDays(today, STORED_DAYS - 1) }, zone)];
  const wanted = new Map(times.map((time) => [slotKey(time), time]));
  const stored = new Map(doses.map((dose) => [slotKey(dose), dose]));

  const strays = doses.filter((dose) => dose.status !== 'pending' && !wanted.has(slotKey(dose)));
  for (const [date, ofDate] of groupBy(strays, (dose) => dateOf(dose, zone))) {
    const timesOfDate = times.filter((time) => time.localDate === date);
    for (const time of coveredTimes(timesOfDate, ofDate, stored, scheduledSince))
      wanted.delete(slotKey(time));
  }

  const changes: DoseChanges = { save: [], remove: [] };
  for (const dose of doses) {
    const next = aged(followed(dose, medication, moment), now);
    const stillDue =
      next.localDate < from ? isRunning(medication, next.localDate) : wanted.has(slotKey(next));
    if (!stillDue && (dose.status === 'pending' || next.status === 'pending')) changes.remove.push(dose);
    else if (DERIVED.some((field) => next[field] !== dose[field])) changes.save.push(next);
  }
  for (const [key, time] of wanted) {
    if (stored.has(key)) continue;
    const graceFrom = time.scheduledAt < scheduledSince ? Math.min(scheduledSince, now) : null;
    changes.save.push(aged({ ...newDose(medication, time), graceFrom }, now));
  }
  return changes;
}
