import { dayNumber } from '../../time';
import { is, mentions, within, type PrintedTime } from '../text/token';
import { hasDays, type Entry } from './entries';
import { DIALYSIS_WORDS } from './sentences';

const WORKING_DAY = 8 * 60;
const SHORTEST_HEMO = 150;
const LONGEST_GAP = 7;

const isWorkingDay = ({ minutes, durationMin = 0 }: PrintedTime): boolean =>
  minutes < 12 * 60 && durationMin >= WORKING_DAY;

/** The last date of the page, when it lies past the printed ranges or over a week after the other dates. */
function outlierOf(entries: Entry[]): string | undefined {
  const ends = entries.flatMap(({ ranges }) => ranges.map(({ to }) => to));
  const [last, previous, third] = [...new Set([...entries.flatMap(({ dates }) => dates), ...ends])]
    .sort()
    .reverse();
  if (!last || !previous || ends.includes(last)) return undefined;
  return ends.includes(previous) || (third && !within(dayNumber(last) - dayNumber(previous), 0, LONGEST_GAP))
    ? last
    : undefined;
}

function hasUnknownLabel({ tokens }: Entry): boolean {
  const first = tokens.findIndex(({ fact }) => fact);
  return is(tokens[first - 1], 'colon') && is(tokens[first - 2], 'plain');
}

/** The entries whose words suggest something other than dialysis. */
function doubtfulIn(entries: Entry[]): Set<Entry> {
  const timed = entries.filter(({ times }) => times.length > 0);
  const rows = timed.filter(({ dates }) => dates.length === 1);
  const named = rows.filter(({ tokens }) => mentions(tokens, ...DIALYSIS_WORDS)).length;
  const rowsNameTheirSubject = named >= 2 && named * 2 >= rows.length;
  const outlier = outlierOf(entries);
  const dated = timed.filter(({ dates }) => dates.length > 0);
  const labelled = dated.filter(hasUnknownLabel);
  const footnote =
    labelled.length === 1 &&
    entries.flatMap(({ dates, weekdays }) => [...dates, ...weekdays]).length > 2 &&
    dated.at(-1);
  return new Set(
    entries.filter((entry) => {
      const { tokens, dates, times, start, end } = entry;
      if (mentions(tokens, 'moved', 'insteadOf', ...DIALYSIS_WORDS) || start || end) return false;
      if (!hasDays(entry)) return mentions(tokens, 'other') && times.length > 0 && timed.length > 1;
      const isOdd = (rowsNameTheirSubject || dates[0] === outlier) && mentions(tokens, 'plain');
      return (
        dates.length === 1 &&
        (mentions(tokens, 'other') || isOdd || (entry === footnote && hasUnknownLabel(entry)))
      );
    }),
  );
}

/**
 * Drops opening hours that no word announced, and rows such as "14 Jan 10:00 Dietitian".
 * A row with a session's usual time or length stays: there, "blood test" is only a note.
 */
export function dropOtherVisits(entries: Entry[], isPeritoneal: boolean): Entry[] {
  const doubtful = doubtfulIn(entries);
  const usual = new Set(
    entries.flatMap((entry) => (doubtful.has(entry) ? [] : entry.times.map(({ minutes }) => minutes))),
  );
  const looksLikeSession = ({ minutes, durationMin }: PrintedTime): boolean =>
    durationMin ? durationMin >= SHORTEST_HEMO : usual.has(minutes);
  const isVisit = (entry: Entry): boolean => doubtful.has(entry) && !entry.times.some(looksLikeSession);
  const datesVisitBelow = ({ dates, times }: Entry, below: Entry | undefined): boolean =>
    dates.length === 1 && times.length === 0 && below?.dates.length === 0 && isVisit(below);
  return entries
    .filter((entry, index) => !isVisit(entry) && !datesVisitBelow(entry, entries[index + 1]))
    .filter((entry) => isPeritoneal || !entry.times.some(isWorkingDay));
}
