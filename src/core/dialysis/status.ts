import type { Instant } from '../time';
import { hasLapsed, type Measurements, type Session, type SessionStatus } from './session';

/** The values from after a session. Any one of them completes it. */
export const RESULTS = [
  'drainMl',
  'bpPostSys',
  'bpPostDia',
  'weightPostKg',
  'fluidRemovedMl',
  'wellness',
] as const;

export const READINGS = ['bpPreSys', 'bpPreDia', 'weightPreKg', 'fillMl', ...RESULTS] as const;

export function hasReadings(values: Measurements): boolean {
  return READINGS.some((field) => values[field] !== null);
}

/** Whether the person recorded anything about how it went. */
export function isLogged(session: Session): boolean {
  const { status, notLogged, notes } = session;
  return (
    status === 'completed' || (status === 'missed' && !notLogged) || notes !== '' || hasReadings(session)
  );
}

function statusOf(
  before: Session,
  after: Session,
  chosen: SessionStatus | null,
  now: Instant,
): SessionStatus {
  if (after.scheduledStart > now) {
    const unmoved = after.scheduledStart === before.scheduledStart;
    return (chosen ?? (unmoved && before.status)) === 'cancelled' ? 'cancelled' : 'planned';
  }
  if (chosen && chosen !== 'planned') return chosen;
  const standing = chosen ?? (before.notLogged ? 'planned' : before.status);
  // Results that were already there when it was cancelled do not undo the cancelling.
  const completes = RESULTS.some(
    (field) => after[field] !== null && (standing === 'planned' || after[field] !== before[field]),
  );
  return completes ? 'completed' : standing;
}

/** A person's change to a session, with the status that follows. `chosen` is a status that they picked. */
export function changed(
  before: Session,
  changes: Partial<Session>,
  chosen: SessionStatus | null,
  now: Instant,
): Session {
  const after = { ...before, ...changes, notLogged: false, updatedAt: now };
  const session = { ...after, status: statusOf(before, after, chosen, now) };
  return hasLapsed(session, now) ? { ...session, status: 'missed', notLogged: true } : session;
}

/** The statuses that a person can pick for it. */
export function statusChoices(session: Session, now: Instant): SessionStatus[] {
  if (session.scheduledStart > now) return ['planned', 'cancelled'];
  const settled: SessionStatus[] = ['completed', 'missed', 'cancelled'];
  return changed(session, {}, 'planned', now).status === 'planned' ? ['planned', ...settled] : settled;
}
