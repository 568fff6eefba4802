import type { Instant } from '../time';
import { NO_MEASUREMENTS, sessionEnd, type Session } from './session';

/** When a session takes place, and which kind it is. */
export type Slot = Pick<Session, 'type' | 'scheduledStart' | 'durationMin'>;

export type SessionPlan = Slot & Pick<Session, 'reminderOn' | 'reminderLeadMin'>;

export function plannedSession(
  { type, scheduledStart, durationMin, reminderOn, reminderLeadMin }: SessionPlan,
  identity: Pick<Session, 'id' | 'seriesId' | 'source'>,
  now: Instant,
): Session {
  return {
    ...identity,
    ...NO_MEASUREMENTS,
    type,
    scheduledStart,
    durationMin,
    reminderOn,
    reminderLeadMin,
    status: 'planned',
    notLogged: false,
    notes: '',
    updatedAt: now,
  };
}

/** Whether `slot` is a session that is already there. Exchanges may overlap, since a dwell can count as their length. */
export function doubles(existing: Session, slot: Slot): boolean {
  if (existing.scheduledStart === slot.scheduledStart) return true;
  return (
    existing.type === 'hemo' &&
    slot.type === 'hemo' &&
    (existing.status === 'planned' || existing.status === 'completed') &&
    existing.scheduledStart < sessionEnd(slot) &&
    slot.scheduledStart < sessionEnd(existing)
  );
}

/** The sessions that double neither an existing one nor each other. */
export function withoutDoubles(sessions: readonly Session[], existing: readonly Session[]): Session[] {
  const all = [...existing];
  for (const session of sessions) {
    if (!all.some((other) => doubles(other, session))) all.push(session);
  }
  return all.slice(existing.length);
}
