import { range, sortBy } from '../../lists';
import { dateOfDay, dayNumber, weekdayOf, weekdayOfDay, type DateRange, type LocalDate } from '../../time';
import { mentions } from '../text/token';
import { hasDays, typeIn, type Entry } from './entries';
import { LONGEST_PERIOD, periodsOf, type Period } from './periods';
import { DIALYSIS_WORDS } from './sentences';

const MAX_PATTERNS = 40;
const MAX_PERIODS = 12;
const ALL_WEEK = [1, 2, 3, 4, 5, 6, 7];

export interface SessionDay {
  date: LocalDate;
  entry: Entry;
}

interface Page {
  entries: Entry[];
  today: LocalDate;
  isPeritoneal: boolean;
}

const alternates = (entry: Entry): boolean => mentions(entry.tokens, 'everyOtherDay');

/** The entries that repeat by weekday. Beside other days, "Mon-Sat" or "daily" is about something else. */
function patternsOf({ entries, isPeritoneal }: Page): Entry[] {
  const repeating = entries.filter(
    (entry) => entry.weekdays.length > 0 && (entry.dates.length === 0 || entry.start || entry.end),
  );
  const isBroad = (entry: Entry): boolean =>
    entry.weekdays.length >= 5 && !isPeritoneal && typeIn(entry.tokens) !== 'peritoneal';
  const patterns = repeating.every(isBroad) ? repeating : repeating.filter((entry) => !isBroad(entry));
  const timed = new Set(patterns.flatMap(({ times, weekdays }) => (times.length > 0 ? weekdays : [])));
  const isSummary = (entry: Entry): boolean =>
    entry.times.length + entry.shifts.length === 0 && entry.weekdays.every((day) => timed.has(day));
  if (patterns.length > 0) return patterns.filter((entry) => !isSummary(entry)).slice(0, MAX_PATTERNS);
  const isDaily = (entry: Entry): boolean => isPeritoneal && (entry.ranges.length > 0 || !!entry.start);
  return [entries.find(alternates) ?? entries.find(isDaily)].filter((entry) => entry !== undefined);
}

/** The dates printed as sessions. One that stands alone without a time is more often the date of the letter. */
function listedDays({ entries, today }: Page, hasPattern: boolean): SessionDay[] {
  const isBound = (entry: Entry, date: LocalDate): boolean =>
    (date === entry.start && hasPattern) || (date === entry.end && (hasPattern || entry.times.length === 0));
  const dated = entries.filter((entry) => entry.dates.some((date) => !isBound(entry, date)));
  const datedRows = new Map(dated.map((entry) => [entry.row, entry]));
  const timeRows = new Set(
    entries.filter((entry) => !hasDays(entry) && entry.times.length > 0).map(({ row }) => row),
  );

  function isSession(entry: Entry): boolean {
    const { dates, times, shifts, tokens, row } = entry;
    const isPast = dates.every((date) => date <= today);
    const neighbours = [datedRows.get(row - 1), datedRows.get(row + 1)].filter((each) => each !== undefined);
    const isNamed = mentions(tokens, 'moved', 'insteadOf', 'sameTime', ...DIALYSIS_WORDS);
    if (dates.length > 1) return true;
    if (times.length + shifts.length > 0) {
      return (
        !isPast ||
        isNamed ||
        neighbours.length > 0 ||
        !!times[0]?.durationMin ||
        (dated.length === 1 && !hasPattern)
      );
    }
    if (timeRows.has(row + 1) && !hasPattern && (!isPast || timeRows.size > 1 || dated.length === 1))
      return true;
    if (isPast) return neighbours.some((each) => each.times.length === 0 && each.dates.length === 1);
    return isNamed || neighbours.length > 0 || (!hasPattern && (dated.length === 1 || timeRows.has(row + 2)));
  }

  return dated
    .filter(isSession)
    .flatMap((entry) =>
      entry.dates
        .filter((date) => entry.dates.length > 2 || !isBound(entry, date))
        .map((date) => ({ date, entry })),
    );
}

function repeat(entry: Entry, { from, to }: Period): SessionDay[] {
  const first = dayNumber(from);
  const weekdays = entry.weekdays.length > 0 ? entry.weekdays : ALL_WEEK;
  const step = entry.weekdays.length === 0 && alternates(entry) ? 2 : 1;
  return range(Math.min(dayNumber(to) - first, LONGEST_PERIOD) + 1)
    .filter((offset) => offset % step === 0 && weekdays.includes(weekdayOfDay(first + offset)))
    .map((offset) => ({ date: dateOfDay(first + offset), entry }));
}

export interface SessionDays {
  days: SessionDay[];
  weekdaysWithoutRange: number[];
}

/** Every day with a session. `answer` is the person's range for the patterns that have none. */
export function sessionDaysOf(page: Page, answer?: DateRange): SessionDays {
  const patterns = patternsOf(page);
  const cancelled = page.entries.flatMap((entry) => entry.cancelled);
  const isOn = ({ date }: SessionDay): boolean =>
    !cancelled.some(({ from, to }) => date >= from && date <= to);
  const listed = listedDays(page, patterns.length > 0);
  const periods = periodsOf(page.entries, patterns, page.today);
  const open = patterns.filter((pattern) => periods.get(pattern)?.length === 0);

  // A pattern above a list of its dates only describes the list.
  const weekdays = new Set(
    patterns.flatMap((pattern) => (pattern.weekdays.length > 0 ? pattern.weekdays : ALL_WEEK)),
  );
  const spelledOut = listed.filter(
    ({ date, entry }) => weekdays.has(weekdayOf(date)) && !mentions(entry.tokens, 'moved'),
  );
  if (spelledOut.length >= (open.length > 0 ? 2 : 3))
    return { days: listed.filter(isOn), weekdaysWithoutRange: [] };

  if (answer) open.forEach((pattern) => periods.set(pattern, [answer]));
  const limit = [...periods.values()].flat().find((period) => period.sessions)?.sessions;
  const repeated = [...periods].flatMap(([pattern, own]) =>
    own.slice(0, MAX_PERIODS).flatMap((period) => repeat(pattern, period)),
  );
  const listedDates = new Set(listed.map(({ date }) => date));
  const regular = sortBy(repeated.filter(isOn), ({ date }) => dayNumber(date))
    .slice(0, limit)
    .filter(({ date }) => !listedDates.has(date));
  const unbounded = open.flatMap((pattern) => (pattern.weekdays.length > 0 ? pattern.weekdays : ALL_WEEK));
  return { days: [...listed.filter(isOn), ...regular], weekdaysWithoutRange: [...new Set(unbounded)].sort() };
}
