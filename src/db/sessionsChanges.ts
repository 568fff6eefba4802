import { inArray } from 'drizzle-orm';
import { editedSession, newSessions, type SessionDraft } from '../core/dialysis/draft';
import { loggedInto } from '../core/dialysis/logInto';
import { createPlannedSession, isFarOff, withoutDoubles, type SessionPlan } from '../core/dialysis/plan';
import { doubtsAbout, pressuresToReport, type Doubt, type Pressure } from '../core/dialysis/readings';
import { followEdit, type Scope } from '../core/dialysis/series';
import type { Session, SessionSource, SessionStatus } from '../core/dialysis/session';
import { changed, isLogged } from '../core/dialysis/status';
import { HOUR, type Instant, type Moment } from '../core/time';
import type { Db } from './database';
import { saveRows } from './saveRows';
import { deletedSessions, sessions } from './schema';
import {
  findSession,
  followingSessions,
  saveSessions,
  sessionsAround,
  targetWeightBefore,
  weightBefore,
} from './sessions';

async function thatFit(db: Db, rows: readonly Session[]): Promise<Session[]> {
  return withoutDoubles(rows, await sessionsAround(db, rows));
}

/** Creates planned sessions as one series, leaving out those already there. Returns how many it made. */
export async function addPlannedSessions(
  db: Db,
  plans: readonly SessionPlan[],
  { source, newId }: { source: SessionSource; newId(): string },
  moment: Moment,
): Promise<number> {
  const seriesId = plans.length > 1 ? newId() : null;
  const planned = plans.map((plan) => createPlannedSession(plan, { id: newId(), seriesId, source }, moment));
  const fresh = await thatFit(db, planned);
  await saveSessions(db, fresh);
  return fresh.length;
}

export interface SaveAnswers {
  /** The unlikely values are right. */
  confirmed?: boolean;
  scope?: Scope;
}

interface SaveRequest extends SaveAnswers {
  id: string;
  draft: SessionDraft;
  newId(): string;
  /** The series that a new repeat joins. */
  extendedSeries?: string;
}

/** Only `saved` wrote anything. `doubts` and `scope` are questions: save again with the answer. */
export type SaveOutcome =
  | { kind: 'timeTaken' }
  | { kind: 'doubts'; doubts: Doubt[] }
  | { kind: 'scope'; following: Session[] }
  | { kind: 'saved'; count: number; pressures: Pressure[] };

/** The session in the editor, and every row to write. No rows means that its time is taken. */
interface Change {
  session: Session;
  rows: Session[];
}

/** A session that is still far off takes the target of its own time, unless it was given a new one. */
async function withoutStaleTarget(db: Db, session: Session, now: Instant): Promise<Session> {
  const isCopy =
    isFarOff(session, now) && session.targetWeightKg === (await targetWeightBefore(db, now + HOUR));
  return isCopy ? { ...session, targetWeightKg: null } : session;
}

async function additionOf(
  db: Db,
  [typed, ...repeats]: [Session, ...Session[]],
  moment: Moment,
): Promise<Change> {
  const first = await withoutStaleTarget(db, typed, moment.now);
  const session = loggedInto(await sessionsAround(db, [first]), first, moment);
  const rows = await thatFit(db, [session, ...repeats]);
  return { session, rows: isLogged(session) && !rows.includes(session) ? [] : rows };
}

async function editOf(db: Db, saved: Session, draft: SessionDraft, moment: Moment): Promise<Change> {
  const session = editedSession(saved, draft, moment);
  const following = followEdit(saved, session, await followingSessions(db, saved), moment);
  const rows = await thatFit(db, [session, ...following]);
  if (rows.includes(session)) return { session, rows };
  // A merge can leave two sessions at one time, and each must still be open to logging.
  return { session, rows: session.scheduledStart === saved.scheduledStart ? [session, ...rows] : [] };
}

/** Adds the session `id` with its repeats, or edits it when it exists. */
export async function saveDraft(
  db: Db,
  { id, draft, newId, extendedSeries, confirmed, scope }: SaveRequest,
  moment: Moment,
): Promise<SaveOutcome> {
  const saved = await findSession(db, id);
  const { session, rows } = saved
    ? await editOf(db, saved, draft, moment)
    : await additionOf(db, newSessions(id, draft, newId, moment, extendedSeries), moment);
  if (rows.length === 0) return { kind: 'timeTaken' };

  const doubts = confirmed ? [] : doubtsAbout(session, saved, await weightBefore(db, session));
  if (doubts.length > 0) return { kind: 'doubts', doubts };
  if (saved && rows.length > 1 && !scope) return { kind: 'scope', following: rows.slice(1) };

  const written = scope === 'one' ? [session] : rows;
  await saveSessions(db, written);
  return { kind: 'saved', count: written.length, pressures: pressuresToReport(session, saved, moment.now) };
}

export async function setSessionStatus(
  db: Db,
  id: string,
  status: SessionStatus,
  now: Instant,
): Promise<void> {
  const session = await findSession(db, id);
  if (session) await saveSessions(db, [changed(session, {}, status, now)]);
}

/** The ids that "this and following" deletes besides the session itself: never one with anything logged. */
export async function deletableAfter(db: Db, session: Session): Promise<string[]> {
  return (await followingSessions(db, session)).filter((later) => !isLogged(later)).map(({ id }) => id);
}

export async function deleteSession(db: Db, id: string, scope: Scope, now: Instant): Promise<void> {
  const session = await findSession(db, id);
  if (!session) return;
  const ids = [id, ...(scope === 'following' ? await deletableAfter(db, session) : [])];
  await db.delete(sessions).where(inArray(sessions.id, ids));
  await saveRows(
    db,
    deletedSessions,
    ids.map((gone) => ({ id: gone, deletedAt: now })),
  );
}
