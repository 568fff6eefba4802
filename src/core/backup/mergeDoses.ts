import { isLogged, slotKey, type Dose } from '../doses/dose';
import { groupBy, sortBy } from '../lists';
import type { Medication } from '../medications/medication';
import { doseTimes } from '../medications/schedule';
import type { Instant } from '../time';

/** From the surest sign that two records are one dose to the weakest. */
const SIGNS: ((dose: Dose) => string | number)[] = [
  ({ id }) => id,
  slotKey,
  ({ scheduledAt }) => scheduledAt,
];

export interface Paired {
  /** Of each dose that both sides have, the one that a person answered last. */
  shared: Dose[];
  phoneOnly: Dose[];
  fileOnly: Dose[];
}

const answeredAt = ({ updatedAt }: Dose): number => updatedAt ?? -Infinity;

/** Pairs one medication's doses. */
export function pairDoses(onPhone: Dose[], inFile: Dose[]): Paired {
  const shared: Dose[] = [];
  const phoneOnly = new Set(onPhone);
  const fileOnly = new Set(inFile);
  for (const signOf of SIGNS) {
    const waiting = groupBy(phoneOnly, signOf);
    for (const dose of fileOnly) {
      const twin = waiting.get(signOf(dose))?.pop();
      if (!twin) continue;
      shared.push(answeredAt(dose) > answeredAt(twin) ? dose : twin);
      phoneOnly.delete(twin);
      fileOnly.delete(dose);
    }
  }
  return { shared, phoneOnly: [...phoneOnly], fileOnly: [...fileOnly] };
}

/** The side whose version of a medication is kept. */
export interface Lead {
  medication: Medication;
  /** Its doses that the other side lacks. */
  doses: Dose[];
  /** It knows nothing of later days. */
  knownUntil: Instant;
}

function wasDue(dose: Dose, { medication, knownUntil }: Lead, zone: string): boolean {
  const { scheduledAt, localDate } = dose;
  if (scheduledAt >= (medication.deletedAt ?? Infinity)) return false;
  const changedAt = Math.min(medication.scheduledSince, medication.updatedAt);
  if (scheduledAt < changedAt || scheduledAt > knownUntil) return true;
  const times = [...doseTimes(medication, { from: localDate, to: localDate }, zone)];
  return times.some((time) => slotKey(time) === slotKey(dose));
}

/**
 * Joins the doses that only one side has, as after an edit made on one phone. Every log stays. A dose that
 * nobody logged goes when a log stands for it, or when it comes from a schedule that no longer applied.
 */
export function joinUnpaired(lead: Lead, others: Dose[], shared: Dose[], zone: string): Dose[] {
  const dateOf = ({ localDate }: Dose): string => localDate;
  const leadDates = new Set([...shared, ...lead.doses].map(dateOf));
  const standIns = groupBy(others.filter(isLogged), dateOf);
  return [
    ...sortBy(lead.doses, ({ scheduledAt }) => scheduledAt).filter(
      (dose) => isLogged(dose) || !standIns.get(dose.localDate)?.pop(),
    ),
    ...others.filter(
      (dose) => isLogged(dose) || (!leadDates.has(dose.localDate) && wasDue(dose, lead, zone)),
    ),
  ];
}
