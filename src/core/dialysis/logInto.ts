import { sortBy } from '../lists';
import { HOUR, dateAt, type Instant, type Moment } from '../time';
import { MAX_NOTES_LENGTH } from '../validation';
import { overlaps } from './plan';
import type { Session } from './session';
import { READINGS, changed, hasReadings } from './status';

const SAME_EXCHANGE_WITHIN = 2 * HOUR;

const isOpen = ({ status, notLogged }: Session): boolean => status === 'planned' || notLogged;

/** An exchange is done at home, and often ahead of its time. */
export function couldBeEarly({ type, scheduledStart }: Session, now: Instant): boolean {
  return type === 'peritoneal' && scheduledStart <= now + SAME_EXCHANGE_WITHIN;
}

/** The nearest session that could be the same one, unless that is settled already. */
function sessionMeant(typed: Session, existing: readonly Session[], zone: string): Session | null {
  const apart = ({ scheduledStart }: Session): number => Math.abs(scheduledStart - typed.scheduledStart);
  const isNear = (other: Session): boolean =>
    typed.type === 'hemo'
      ? overlaps(other, typed) || dateAt(other.scheduledStart, zone) === dateAt(typed.scheduledStart, zone)
      : apart(other) <= SAME_EXCHANGE_WITHIN;
  const [nearest] = sortBy(
    existing.filter((other) => other.type === typed.type && other.status !== 'cancelled' && isNear(other)),
    apart,
  );
  return nearest && isOpen(nearest) ? nearest : null;
}

/**
 * What is logged on a new session goes into the planned one that it describes, which would otherwise be left
 * to count as missed. Any other new session comes back as it is.
 */
export function loggedInto(existing: readonly Session[], typed: Session, { now, zone }: Moment): Session {
  const meant = hasReadings(typed) || !isOpen(typed) ? sessionMeant(typed, existing, zone) : null;
  const notes = [meant?.notes, typed.notes].filter(Boolean).join('\n');
  if (!meant || notes.length > MAX_NOTES_LENGTH) return typed;

  const given = [...READINGS, 'targetWeightKg' as const].filter((field) => typed[field] !== null);
  // A start that is still to come is only the form's suggestion.
  const { scheduledStart, durationMin } = typed.scheduledStart <= now ? typed : meant;
  const changes = {
    ...Object.fromEntries(given.map((field) => [field, typed[field]])),
    scheduledStart,
    durationMin,
    notes,
  };
  return changed(meant, changes, isOpen(typed) ? null : typed.status, now);
}
