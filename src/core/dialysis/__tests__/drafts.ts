import { instantAt, momentAt } from '../../time';
import type { SessionDraft } from '../draft';
import { NO_MEASUREMENTS } from '../session';

export const ZONE = 'America/New_York';
export const at = (local, zone = ZONE) => instantAt(local.slice(0, 10), local.slice(11), zone);
export const moment = (local, zone = ZONE) => momentAt(at(local, zone), zone);

/** Four hours of hemodialysis from 07:30 on Monday 2027-01-04, unless told otherwise. */
export function draft(fields = {}): SessionDraft {
  return {
    ...NO_MEASUREMENTS,
    type: 'hemo',
    date: '2027-01-04',
    time: '07:30',
    durationMin: 240,
    reminderOn: true,
    reminderLeadMin: 60,
    notes: '',
    chosenStatus: null,
    repeat: null,
    ...fields,
  };
}

export const repeat = (weekdays, until, moreTimes = []) => ({ repeat: { weekdays, until, moreTimes } });
export const DAILY = [1, 2, 3, 4, 5, 6, 7];
