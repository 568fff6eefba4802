import { byId, groupBy } from '../lists';
import { DAY, type Instant, type Moment } from '../time';
import { NO_MEASUREMENTS, sessionEnd, type Session, type SessionType } from './session';

export const USUAL_DURATION_MIN: Record<SessionType, number> = { hemo: 240, peritoneal: 30 };

/** When a session takes place, and which kind it is. */
export type Slot = Pick<Session, 'type' | 'scheduledStart' | 'durationMin'>;

export type SessionPlan = Slot & Pick<Session, 'reminderOn' | 'reminderLeadMin'>;

export function createPlannedSession(
  { type, scheduledStart, durationMin, reminderOn, reminderLeadMin }: SessionPlan,
  identity: Pick<Session, 'id' | 'seriesId' | 'source'>,
  { now, zone }: Moment,
): Session {
  return {
    ...identity,
    ...NO_MEASUREMENTS,
    type,
    scheduledStart,
    timeZone: zone,
    durationMin,
    reminderOn,
    reminderLeadMin,
    status: 'planned',
    notLogged: false,
    notes: '',
    updatedAt: now,
  };
}

/** A target weight copied to such a session could be out of date by the time it is logged. */
export function isFarOff({ scheduledStart }: Slot, now: Instant): boolean {
  return scheduledStart >= now + DAY;
}

export function overlaps(one: Slot, other: Slot): boolean {
  return one.scheduledStart < sessionEnd(other) && other.scheduledStart < sessionEnd(one);
}

/** Whether `slot` is a session that is already there. Exchanges may overlap, since a dwell can count as their length. */
export function doubles(existing: Session, slot: Slot): boolean {
  if (existing.scheduledStart === slot.scheduledStart) return true;
  return (
    existing.type === 'hemo' &&
    slot.type === 'hemo' &&
    (existing.status === 'planned' || existing.status === 'completed') &&
    overlaps(existing, slot)
  );
}

/** The new or changed sessions that double neither an existing one nor each other. */
export function withoutDoubles(sessions: readonly Session[], existing: readonly Session[]): Session[] {
  const dayOf = ({ scheduledStart }: Slot): number => Math.floor(scheduledStart / DAY);
  const days = groupBy(existing, dayOf);
  const current = byId(existing);
  return sessions.filter((session) => {
    const day = dayOf(session);
    const others = [day - 1, day, day + 1]
      .flatMap((near) => days.get(near) ?? [])
      .filter((other) => other.id !== session.id && current.get(other.id) === other);
    if (others.some((other) => doubles(other, session))) return false;
    current.set(session.id, session);
    days.set(day, [session, ...(days.get(day) ?? [])]);
    return true;
  });
}
