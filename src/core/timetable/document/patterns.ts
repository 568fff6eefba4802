import { mentions } from '../text/token';
import { hasDays, typeIn, type Entry, type Page } from './entries';
import { DIALYSIS_WORDS } from './sentences';

const MAX_PATTERNS = 40;
const ALL_WEEK = [1, 2, 3, 4, 5, 6, 7];

export const alternates = (entry: Entry): boolean =>
  entry.weekdays.length === 0 && mentions(entry.tokens, 'everyOtherDay');

export const weekdaysOf = (entry: Entry): number[] => (entry.weekdays.length > 0 ? entry.weekdays : ALL_WEEK);

function repeats({ weekdays, dates, start, end, tokens }: Entry): boolean {
  const headsCalendar = tokens.some(
    ({ fact }) => fact?.kind === 'weekdays' && fact.inColumns && weekdays.length > 5,
  );
  return weekdays.length > 0 && !headsCalendar && (dates.length === 0 || !!start || !!end);
}

/** A weekday or two among unknown words may be a name, as in Santo Domingo, or a notice. */
function isCredible({ weekdays, times, shifts, ranges, tokens }: Entry): boolean {
  const isLabelledPair = weekdays.length === 2 && mentions(tokens, 'dayUnit', ...DIALYSIS_WORDS);
  const hasMore = weekdays.length > 2 || times.length + shifts.length + ranges.length > 0;
  return hasMore || mentions(tokens, 'every', 'weekly') || isLabelledPair || !mentions(tokens, 'plain');
}

/** Keeps the entries that pass, or all of them when none does. */
function prefer(entries: Entry[], test: (entry: Entry) => boolean): Entry[] {
  return entries.some(test) ? entries.filter(test) : entries;
}

/** Drops "Mon/Wed/Fri" when other lines give each of those days its time. */
function withoutSummaries(patterns: Entry[]): Entry[] {
  const timed = new Set(patterns.flatMap(({ times, weekdays }) => (times.length > 0 ? weekdays : [])));
  return patterns.filter(
    ({ times, shifts, weekdays }) =>
      times.length + shifts.length > 0 || weekdays.some((day) => !timed.has(day)),
  );
}

/** The entries that repeat: by weekday, every other day or, for peritoneal dialysis, daily. */
export function patternsOf({ entries, isPeritoneal }: Page): Entry[] {
  // Beside other days, "Mon-Sat" or "daily" is about something else.
  const isSpecific = ({ weekdays, tokens }: Entry): boolean =>
    weekdays.length < 5 || isPeritoneal || typeIn(tokens) === 'peritoneal';
  const assigned = entries.find(
    (entry) => !hasDays(entry) && entry.times.length === 0 && entry.shifts.length === 1,
  )?.shifts[0];
  const candidates = [isCredible, isSpecific].reduce(prefer, entries.filter(repeats));
  const isChoice = candidates.every(({ shifts }) => shifts.length > 0);
  const chosen = prefer(candidates, ({ shifts }) => isChoice && shifts[0] === assigned);
  if (chosen.length > 0) return withoutSummaries(chosen).slice(0, MAX_PATTERNS);
  const isDaily = ({ ranges, start }: Entry): boolean => isPeritoneal && (ranges.length > 0 || !!start);
  return [entries.find(alternates) ?? entries.find(isDaily)].filter((entry) => entry !== undefined);
}
