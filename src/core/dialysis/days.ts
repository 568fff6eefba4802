import { groupBy, sortBy, sum } from '../lists';
import { dateAt, type Instant, type LocalDate } from '../time';
import { fluidOf, sessionEnd, type Session } from './session';

export interface ExchangeDay {
  kind: 'exchanges';
  id: string;
  date: LocalDate;
  exchanges: Session[];
  /** Of the completed exchanges that were measured. */
  totalMl: number | null;
}

export type ListEntry = { kind: 'hemo'; id: string; date: LocalDate; session: Session } | ExchangeDay;

/** One entry for each hemodialysis session and each day of exchanges, in the order given. */
export function listEntries(sessions: readonly Session[], zone: string): ListEntry[] {
  const groups = groupBy(sessions, ({ id, type, scheduledStart }) =>
    type === 'hemo' ? id : dateAt(scheduledStart, zone),
  );
  return [...groups].map(([id, group]) => {
    const [session] = group;
    const date = dateAt(session.scheduledStart, zone);
    if (session.type === 'hemo') return { kind: 'hemo', id, date, session };
    const fluids = group.filter(({ status }) => status === 'completed').flatMap((one) => fluidOf(one) ?? []);
    const exchanges = sortBy(group, ({ scheduledStart }) => scheduledStart);
    return { kind: 'exchanges', id, date, exchanges, totalMl: fluids.length > 0 ? sum(fluids) : null };
  });
}

/** Whether it has ended and the person has not said how it went. */
export function awaitsAnswer(session: Session, now: Instant): boolean {
  return session.notLogged || (session.status === 'planned' && sessionEnd(session) <= now);
}
