import { mentions, type PrintedTime } from '../text/token';
import type { Entry } from './entries';
import { DIALYSIS_WORDS } from './sentences';

const WORKING_DAY = 8 * 60;
const SHORTEST_HEMO = 150;

const isWorkingDay = ({ minutes, durationMin = 0 }: PrintedTime): boolean =>
  minutes < 12 * 60 && durationMin >= WORKING_DAY;

/**
 * Drops opening hours that no word announced, and rows such as "14 Jan 10:00 Dietitian".
 * A row with a session's usual time or length stays: there, "blood test" is only a note.
 */
export function dropOtherVisits(entries: Entry[], isPeritoneal: boolean): Entry[] {
  const isDoubtful = ({ tokens, dates }: Entry): boolean =>
    dates.length === 1 && mentions(tokens, 'other') && !mentions(tokens, ...DIALYSIS_WORDS);
  const usual = new Set(
    entries.flatMap((entry) => (isDoubtful(entry) ? [] : entry.times.map(({ minutes }) => minutes))),
  );
  const looksLikeSession = ({ minutes, durationMin }: PrintedTime): boolean =>
    durationMin ? durationMin >= SHORTEST_HEMO : usual.has(minutes);
  return entries
    .filter((entry) => isPeritoneal || !entry.times.some(isWorkingDay))
    .filter((entry) => !isDoubtful(entry) || entry.times.some(looksLikeSession));
}
