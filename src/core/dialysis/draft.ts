import * as z from 'zod';
import { dateAt, instantAt, type Instant, type Moment } from '../time';
import { addIssue } from '../validation';
import { createPlannedSession } from './plan';
import { checkRepeat, repeatStarts, timingFields } from './repeat';
import { checkPressures, sessionFields } from './schema';
import { SESSION_STATUSES, type Session } from './session';
import { resolveStartInstant } from './startInstant';
import { RESULTS, changed, hasReadings } from './status';

const draftFields = sessionFields.extend({
  ...timingFields.shape,
  chosenStatus: z.enum(SESSION_STATUSES).nullable(),
});

/** What the editor holds, once read. */
export type SessionDraft = z.infer<typeof draftFields>;

export function draftSchema(saved: Session | null, { now, zone }: Moment): z.ZodType<SessionDraft> {
  return draftFields
    .superRefine(checkPressures)
    .superRefine(checkRepeat)
    .superRefine((draft, context) => {
      if (resolveStartInstant(draft, saved, zone) <= now) return;
      const field =
        RESULTS.find((result) => draft[result] !== null) ??
        (draft.chosenStatus === 'completed' && 'chosenStatus');
      if (field) addIssue(context, [field], 'dialysis.problems.future');
    });
}

export function editedSession(saved: Session, draft: SessionDraft, { now, zone }: Moment): Session {
  const { date, time, repeat, chosenStatus, ...fields } = draft;
  const scheduledStart = resolveStartInstant(draft, saved, zone);
  return changed(saved, { ...fields, scheduledStart, timeZone: zone }, chosenStatus, now);
}

/**
 * The session that a draft describes, then its repeats. A date that is not one of the repeat's weekdays only
 * says when the repeat begins, unless something was recorded for it.
 */
export function newSessions(
  id: string,
  draft: SessionDraft,
  newId: () => string,
  moment: Moment,
  extendedSeries?: string,
): [Session, ...Session[]] {
  const { now, zone } = moment;
  const seriesId = draft.repeat && (extendedSeries ?? newId());
  const blank = (scheduledStart: Instant, ownId: string): Session =>
    createPlannedSession({ ...draft, scheduledStart }, { id: ownId, seriesId, source: 'manual' }, moment);

  const starts = repeatStarts(draft, zone);
  const recorded = hasReadings(draft) || (draft.chosenStatus ?? 'planned') !== 'planned';
  const date = recorded || starts[0] === undefined ? draft.date : dateAt(starts[0], zone);
  const first = editedSession(blank(instantAt(date, draft.time, zone), id), { ...draft, date }, moment);
  const repeats = starts
    .filter((start) => start !== first.scheduledStart)
    .map((start) => changed(blank(start, newId()), {}, null, now));
  return [first, ...repeats];
}
