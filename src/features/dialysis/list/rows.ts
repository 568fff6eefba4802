import { listEntries, type ListEntry } from '../../../core/dialysis/days';
import type { Session } from '../../../core/dialysis/session';
import type { SessionPages } from '../../../db/sessionsList';

type Title = 'common.today' | 'dialysis.list.upcoming' | 'dialysis.list.past';

export type ListRow = ListEntry | { kind: 'heading'; id: Title } | { kind: 'fold'; id: 'fold' };

/** Today, then what is coming, then the past. `unfolded` keeps the row that folds the coming ones away again. */
export function listRows(
  { today, upcoming, past }: SessionPages,
  unfolded: boolean,
  zone: string,
): ListRow[] {
  const section = (id: Title, sessions: Session[]): ListRow[] =>
    sessions.length > 0 ? [{ kind: 'heading', id }, ...listEntries(sessions, zone)] : [];
  const fold: ListRow[] = upcoming.more || unfolded ? [{ kind: 'fold', id: 'fold' }] : [];
  return [
    ...section('common.today', today),
    ...section('dialysis.list.upcoming', upcoming.sessions),
    ...fold,
    ...section('dialysis.list.past', past.sessions),
  ];
}
