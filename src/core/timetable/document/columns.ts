import { daysBetween } from '../../time';
import { spanning } from '../grammar/times';
import { transpose } from './grids';
import { is, mentions, within, type PrintedTime, type Token } from '../text/token';
import { hasDays, typeIn, type Entry } from './entries';

const SHORTEST_SESSION = 120;
const LONGEST_SESSION = 12 * 60;
const EVENING = 19 * 60;

const DURATION_WORDS = ['lasting', 'hours', 'minutes'] as const;

const isTimesOnly = (entry: Entry): boolean => entry.times.length > 0 && !hasDays(entry);

/** Reads times that stand side by side, as under "Pick-up, On, Off" or "Start, Length", as one session. */
function joinTimes(times: PrintedTime[], hasDurations: boolean): PrintedTime[] {
  const [first, second, ...rest] = times;
  if (!first || !second || times.length > 4) return times;
  if (first.durationMin) return second.durationMin ? times : [first];
  if (within(second.minutes - first.minutes, 0, SHORTEST_SESSION - 1))
    return joinTimes([second, ...rest], hasDurations);
  const span = spanning(first, second);
  const isLength = within(second.minutes, SHORTEST_SESSION, 330) && !second.shift && first.minutes < EVENING;
  const isNoEnd =
    (span.durationMin ?? 0) > 330 || (rest.length === 0 && hasDurations) || (first.settled && !first.shift);
  if (isLength && isNoEnd) return [{ ...first, durationMin: second.minutes }];
  return within(span.durationMin ?? 0, SHORTEST_SESSION, LONGEST_SESSION) ? [span] : times;
}

/** Moves "End: 11:00" up to the "Start: 7:00" before it. */
function joinEnds(entries: Entry[]): Entry[] {
  const joined: Entry[] = [];
  let open: Entry | undefined;
  for (const entry of entries.map((each) => ({ ...each }))) {
    const isEnd = isTimesOnly(entry) && mentions(entry.tokens, 'until') && !mentions(entry.tokens, 'from');
    const ends = entry.times.filter((time) => !time.durationMin);
    if (open && isEnd && ends.length === open.times.length) {
      open.times = open.times.map((time, index) => spanning(time, ends[index] ?? time));
      entry.times = [];
    } else if (entry.times.length > 0) open = entry;
    joined.push(entry);
  }
  return joined;
}

/** A bare "240" or "4" under a heading such as "Duration", which may stand beside a column of chair numbers. */
function durationColumn({ numbers }: Entry, heading: Token[]): number | undefined {
  const minutes = numbers.find((number) => within(number, SHORTEST_SESSION, 600) && number % 5 === 0);
  const column = heading
    .filter((token) => is(token, 'place', ...DURATION_WORDS))
    .findIndex((token) => !is(token, 'place'));
  const hours = numbers[Math.min(column, numbers.length - 1)] ?? 0;
  return minutes ?? (within(hours, 2, 8) ? hours * 60 : undefined);
}

/** Beside a weekday pattern, two dates in neighbouring cells, over a week apart, are its first and last. */
function joinBounds(entries: Entry[]): Entry[] {
  if (!entries.some(({ weekdays }) => weekdays.length > 1)) return entries;
  return entries.map((entry) => {
    const [from, to, more] = entry.dates;
    const areCells = entry.tokens.some((token, at) => is(token, 'date') && is(entry.tokens[at + 1], 'date'));
    return from && to && !more && areCells && daysBetween(from, to) > 7
      ? { ...entry, dates: [], ranges: [{ from, to }] }
      : entry;
  });
}

/** Gives the cells of tables and forms their meaning. */
export function readColumns(entries: Entry[], isPeritoneal: boolean): Entry[] {
  const heading = entries.find(
    ({ tokens }) =>
      mentions(tokens, ...DURATION_WORDS) && !tokens.some((token) => token.fact ?? token.text === 'for'),
  );
  const namesEnds = entries.some(({ tokens }) => mentions(tokens, 'until'));
  return transpose(joinEnds(joinBounds(entries))).map((entry) => {
    // Several exchanges a day are usual in peritoneal dialysis, so there a pair needs a word for its end.
    const isExchanges =
      (isPeritoneal || typeIn(entry.tokens) === 'peritoneal') && !(namesEnds && entry.times.length === 2);
    const isLegend =
      !hasDays(entry) && !mentions(entry.tokens, 'until') && entry.times.every((time) => time.shift);
    return {
      ...entry,
      times: isExchanges || isLegend ? entry.times : joinTimes(entry.times, !!heading),
      durationMin:
        entry.durationMin ??
        (heading && heading.row < entry.row ? durationColumn(entry, heading.tokens) : undefined),
    };
  });
}
