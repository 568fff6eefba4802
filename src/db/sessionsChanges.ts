import { plannedSession, withoutDoubles, type SessionPlan } from '../core/dialysis/plan';
import type { SessionSource } from '../core/dialysis/session';
import type { Instant } from '../core/time';
import type { Db } from './database';
import { saveSessions, sessionsAround } from './sessions';

/** Creates planned sessions as one series, leaving out those already there. Returns how many it made. */
export async function addPlannedSessions(
  db: Db,
  plans: readonly SessionPlan[],
  { source, newId, now }: { source: SessionSource; newId(): string; now: Instant },
): Promise<number> {
  const seriesId = plans.length > 1 ? newId() : null;
  const planned = plans.map((plan) => plannedSession(plan, { id: newId(), seriesId, source }, now));
  const fresh = withoutDoubles(planned, await sessionsAround(db, plans));
  await saveSessions(db, fresh);
  return fresh.length;
}
