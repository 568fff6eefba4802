import { dateAt, instantAt, timeAt } from '../time';
import type { Session } from './session';
import { hasReadings } from './status';

/** Moves a planned session to the same local date and time in `timeZone`. One with readings keeps its instant. */
export function moveSessionToTimeZone(session: Session, timeZone: string): Session {
  if (hasReadings(session)) return { ...session, timeZone };
  const localDate = dateAt(session.scheduledStart, session.timeZone);
  const localTime = timeAt(session.scheduledStart, session.timeZone);
  return { ...session, timeZone, scheduledStart: instantAt(localDate, localTime, timeZone) };
}
