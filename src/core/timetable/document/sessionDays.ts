import { range, sortBy } from '../../lists';
import { dateOfDay, dayNumber, weekdayOf, weekdayOfDay, type DateRange } from '../../time';
import { mentions } from '../text/token';
import { listedDays, type SessionDay } from './listedDays';
import { type Entry, type Page } from './entries';
import { alternates, patternsOf, weekdaysOf } from './patterns';
import { LONGEST_PERIOD, periodsOf, type Period } from './periods';

const MAX_PERIODS = 12;

function repeat(entry: Entry, { from, to }: Period): SessionDay[] {
  const first = dayNumber(from);
  const weekdays = weekdaysOf(entry);
  const step = alternates(entry) ? 2 : 1;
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
  const weekdays = new Set(patterns.flatMap(weekdaysOf));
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
    .filter(({ date }) => !listedDates.has(date))
    .slice(0, limit && Math.max(0, limit - listed.length));
  const unbounded = open.flatMap(weekdaysOf);
  return { days: [...listed.filter(isOn), ...regular], weekdaysWithoutRange: [...new Set(unbounded)].sort() };
}
