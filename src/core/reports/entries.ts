import { fluidOf, hasLapsed, NO_MEASUREMENTS, type Session } from '../dialysis/session';
import { sortBy } from '../lists';
import { dateAt, daysBetween, timeAt, type ClockTime, type LocalDate, type Moment } from '../time';
import { exact } from '../numbers';

/** A gain is measured only from a session at most this many days earlier. */
export const MAX_GAIN_DAYS = 7;

export interface Pressure {
  sys: number;
  dia: number;
}

/** A session as a report counts it. Every measure is blank unless the session was completed. */
export interface Entry extends Pick<Session, 'id' | 'type' | 'durationMin' | 'notes'> {
  date: LocalDate;
  time: ClockTime;
  outcome: Outcome;
  before: Pressure | null;
  after: Pressure | null;
  weightPreKg: number | null;
  weightPostKg: number | null;
  targetWeightKg: number | null;
  overTargetKg: number | null;
  fluidMl: number | null;
  /** In mL/kg/h. */
  removalRate: number | null;
  /** Since the previous hemodialysis, and as a percentage of the weight after it. */
  gain: { kg: number; percent: number } | null;
  wellness: number | null;
}

export type Outcome = Session['status'] | 'notLogged';

function outcomeOf(session: Session, { now }: Moment): Outcome {
  const notLogged = hasLapsed(session, now) || (session.status === 'missed' && session.notLogged);
  return notLogged ? 'notLogged' : session.status;
}

function pressureOf(sys: number | null, dia: number | null): Pressure | null {
  return sys === null || dia === null ? null : { sys, dia };
}

function difference(value: number | null, less: number | null): number | null {
  return value === null || less === null ? null : exact(value - less);
}

function removalRateOf({ weightPreKg, weightPostKg, durationMin }: Session): number | null {
  if (weightPreKg === null || weightPostKg === null) return null;
  return exact(((weightPreKg - weightPostKg) * 1000) / (durationMin / 60) / weightPostKg);
}

function gainSince(previous: Entry | undefined, date: LocalDate, weightKg: number | null): Entry['gain'] {
  if (!previous || previous.weightPostKg === null || weightKg === null) return null;
  if (daysBetween(previous.date, date) > MAX_GAIN_DAYS) return null;
  const kg = weightKg - previous.weightPostKg;
  return { kg: exact(kg), percent: exact((100 * kg) / previous.weightPostKg) };
}

function entryOf(stored: Session, previousHemo: Entry | undefined, moment: Moment): Entry {
  const session = stored.status === 'completed' ? stored : { ...stored, ...NO_MEASUREMENTS };
  const { id, type, scheduledStart, durationMin, notes, weightPreKg, weightPostKg, wellness } = session;
  const date = dateAt(scheduledStart, moment.zone);
  const isHemo = type === 'hemo';
  const targetWeightKg = isHemo ? session.targetWeightKg : null;
  return {
    id,
    type,
    durationMin,
    notes,
    date,
    time: timeAt(scheduledStart, moment.zone),
    outcome: outcomeOf(session, moment),
    before: pressureOf(session.bpPreSys, session.bpPreDia),
    after: pressureOf(session.bpPostSys, session.bpPostDia),
    weightPreKg,
    weightPostKg,
    targetWeightKg,
    overTargetKg: difference(weightPostKg, targetWeightKg),
    fluidMl: fluidOf(session),
    removalRate: isHemo ? removalRateOf(session) : null,
    gain: isHemo ? gainSince(previousHemo, date, weightPreKg) : null,
    wellness,
  };
}

/** Oldest first. */
export function entriesOf(sessions: readonly Session[], moment: Moment): Entry[] {
  let previousHemo: Entry | undefined;
  return sortBy(sessions, (session) => session.scheduledStart).map((session) => {
    const entry = entryOf(session, previousHemo, moment);
    if (entry.type === 'hemo' && entry.outcome !== 'cancelled') previousHemo = entry;
    return entry;
  });
}
