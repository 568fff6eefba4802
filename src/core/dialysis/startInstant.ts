import { dateAt, instantAt, timeAt, type Instant } from '../time';
import type { Timing } from './repeat';
import type { Session } from './session';

/** An unchanged `date` and `time` keep the instant of `saved`, because a local time is ambiguous when DST ends. */
export function resolveStartInstant(
  { date, time }: Omit<Timing, 'repeat'>,
  saved: Session | null,
  zone: string,
): Instant {
  const start = saved?.scheduledStart;
  const unchanged = start !== undefined && dateAt(start, zone) === date && timeAt(start, zone) === time;
  return unchanged ? start : instantAt(date, time, zone);
}
