import { dateAt, instantAt, timeAt, type Moment } from '../time';
import { hasLapsed, type Session } from './session';
import { hasReadings } from './status';

/** Moves a session to the same local date and time in `timeZone`. One with readings keeps its instant. */
function moveToTimeZone(session: Session, timeZone: string): Session {
  if (hasReadings(session)) return { ...session, timeZone };
  const localDate = dateAt(session.scheduledStart, session.timeZone);
  const localTime = timeAt(session.scheduledStart, session.timeZone);
  return { ...session, timeZone, scheduledStart: instantAt(localDate, localTime, timeZone) };
}

/** Updates an unlogged session for the current time and time zone. Returns `stored` itself when it is up to date. */
export function reconcileSession(stored: Session, { now, zone }: Moment): Session {
  let session = stored;
  // A future session can only have lapsed while the device clock was ahead.
  if (session.notLogged && session.scheduledStart > now)
    session = { ...session, status: 'planned', notLogged: false };
  if (session.timeZone !== zone) session = moveToTimeZone(session, zone);
  if (hasLapsed(session, now)) session = { ...session, status: 'missed', notLogged: true };
  return session;
}
