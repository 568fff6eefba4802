import { addDays, addMonths, monthOf, monthRange, type DateRange, type LocalDate } from '../../time';
import type { Length } from '../text/token';
import type { Entry } from './entries';
import { providerFor } from './nearest';

/** The days over which a weekday pattern repeats. */
export interface Period extends DateRange {
  /** It ends early, after this many sessions. */
  sessions?: number;
}

export const LONGEST_PERIOD = 731;

function lasting(from: LocalDate, { count, unit }: Length): Period {
  if (unit === 'sessionUnit') return { from, to: addDays(from, LONGEST_PERIOD), sessions: count };
  if (unit === 'monthUnit') {
    return { from, to: addDays(`${addMonths(monthOf(from), count)}-01`, Number(from.slice(8)) - 2) };
  }
  return { from, to: addDays(from, count * (unit === 'weekUnit' ? 7 : 1) - 1) };
}

/** A number of sessions is exact, unless it is so small that it counts those of one week or one day. */
function bestLength(entries: Entry[]): Length | undefined {
  const lengths = entries.flatMap((entry) => entry.lengths);
  const perRound = Math.max(
    ...entries.map(({ weekdays, times }) => Math.max(weekdays.length % 7, times.length)),
  );
  const total = lengths.find(({ unit, count }) => unit === 'sessionUnit' && count > perRound);
  return total ?? lengths.find(({ unit }) => unit !== 'sessionUnit');
}

/** A period put together from a start, an end, a length or the months named. */
function piecedTogether(entries: Entry[], today: LocalDate): Period[] {
  const start = entries.find((entry) => entry.start)?.start;
  const end = entries.find((entry) => entry.end && entry.end >= (start ?? today))?.end;
  const length = bestLength(entries);
  if (start && length) return [lasting(start, length)];
  if (start && end) return [{ from: start, to: end }];
  const months = [...new Set(entries.flatMap((entry) => entry.months))].map((first) =>
    monthRange(monthOf(first)),
  );
  if (months.length === 0) return end ? [{ from: today, to: end }] : [];
  return months
    .map(({ from, to }) => ({ from: start && start > from ? start : from, to: end && end < to ? end : to }))
    .filter(({ from, to }) => from <= to);
}

/** Finds each pattern's periods: on its own line, on a line near it, or in pieces across the page. */
export function periodsOf(entries: Entry[], patterns: Entry[], today: LocalDate): Map<Entry, Period[]> {
  const ranged = entries.filter(({ ranges }) => ranges.length > 0);
  const ofPage = piecedTogether(entries, today);
  const periodsFor = (pattern: Entry): Period[] => {
    if (pattern.ranges.length > 0) return pattern.ranges;
    const own = pattern.start ? piecedTogether([pattern], today) : [];
    if (own.length > 0) return own;
    const lenders = ranged.filter(({ row, weekdays }) => weekdays.length === 0 || row <= pattern.row);
    return providerFor(pattern, patterns[0] ?? pattern, lenders)?.ranges ?? ofPage;
  };
  return new Map(patterns.map((pattern) => [pattern, periodsFor(pattern)]));
}
