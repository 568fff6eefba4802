import type { SessionDraft } from '../../../core/dialysis/draft';
import { USUAL_DURATION_MIN, isFarOff } from '../../../core/dialysis/plan';
import type { Timing } from '../../../core/dialysis/repeat';
import { continuation } from '../../../core/dialysis/series';
import { NO_MEASUREMENTS, type Session } from '../../../core/dialysis/session';
import { hasReadings } from '../../../core/dialysis/status';
import type { Settings } from '../../../core/settings';
import { DAY, HOUR, MINUTE, dateAt, minutesOf, timeAt, type Instant, type Moment } from '../../../core/time';
import type { Db } from '../../../db/database';
import {
  fillBefore,
  findSession,
  followingSessions,
  lastOfSeries,
  nextSession,
  sessionBefore,
  targetWeightBefore,
} from '../../../db/sessions';

/** What the editor opens with. */
export interface Opening {
  saved: Session | null;
  draft: SessionDraft;
  lastFillMl: number | null;
  extendedSeries?: string;
}

function onceAt(start: Instant, zone: string): Timing {
  return { date: dateAt(start, zone), time: timeAt(start, zone), repeat: null };
}

/** A session like the last one at the next full hour, or the repeat that extends a series. */
export async function newOpening(
  db: Db,
  seriesId: string | undefined,
  { remindByDefault, sessionLeadMin }: Settings,
  { now, zone }: Moment,
): Promise<Opening> {
  const last = seriesId ? await lastOfSeries(db, seriesId) : null;
  const model = last ?? (await sessionBefore(db, now)) ?? (await nextSession(db, now));
  const nextHour = now + HOUR - (minutesOf(timeAt(now, zone)) % 60) * MINUTE;
  const timing = last
    ? continuation(
        last,
        await followingSessions(db, { ...last, scheduledStart: last.scheduledStart - 8 * DAY }),
        zone,
      )
    : onceAt(nextHour, zone);
  const draft: SessionDraft = {
    ...NO_MEASUREMENTS,
    ...timing,
    type: model?.type ?? 'hemo',
    durationMin: model?.durationMin ?? USUAL_DURATION_MIN.hemo,
    reminderOn: last?.reminderOn ?? remindByDefault,
    reminderLeadMin: last?.reminderLeadMin ?? sessionLeadMin,
    targetWeightKg: last ? null : await targetWeightBefore(db, nextHour),
    notes: '',
    chosenStatus: null,
  };
  return {
    saved: null,
    draft,
    lastFillMl: await fillBefore(db, nextHour),
    extendedSeries: last?.seriesId ?? undefined,
  };
}

export async function savedOpening(db: Db, id: string, { now, zone }: Moment): Promise<Opening | null> {
  const saved = await findSession(db, id);
  if (!saved) return null;
  const start = saved.scheduledStart;
  const inherits = !hasReadings(saved) && !isFarOff(saved, now);
  const targetWeightKg = saved.targetWeightKg ?? (inherits ? await targetWeightBefore(db, start) : null);
  const draft = { ...saved, ...onceAt(start, zone), targetWeightKg, chosenStatus: null };
  return { saved, draft, lastFillMl: await fillBefore(db, start) };
}
