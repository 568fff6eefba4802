import { spanning } from '../grammar/times';
import { is, mentions, within, type PrintedTime } from '../text/token';
import { hasDays, typeIn, type Entry } from './entries';

const SHORTEST_SESSION = 120;
const LONGEST_SESSION = 12 * 60;
const EVENING = 19 * 60;

const isTimesOnly = (entry: Entry): boolean => entry.times.length > 0 && !hasDays(entry);

/** Reads times that stand side by side, as under "Pick-up, On, Off" or "Start, Length", as one session. */
function joinTimes(times: PrintedTime[]): PrintedTime[] {
  const [first, second, ...rest] = times;
  if (!first || !second || times.length > 4) return times;
  if (first.durationMin) return second.durationMin ? times : [first];
  if (within(second.minutes - first.minutes, 0, SHORTEST_SESSION - 1)) return joinTimes([second, ...rest]);
  const span = spanning(first, second);
  const isLength = within(second.minutes, SHORTEST_SESSION, 330) && !second.shift && first.minutes < EVENING;
  if (isLength && (span.durationMin ?? 0) > 330) return [{ ...first, durationMin: second.minutes }];
  return within(span.durationMin ?? 0, SHORTEST_SESSION, LONGEST_SESSION) ? [span] : times;
}

/** Several exchanges a day are usual in peritoneal dialysis, so there a pair needs a word for its end. */
function listsExchanges(entry: Entry, all: Entry[]): boolean {
  const hasEnd = entry.times.length === 2 && all.some(({ tokens }) => mentions(tokens, 'until'));
  return !hasEnd;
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

/** The cells of a row under a heading of days: a time, a shift, a tick, or a dash for none. */
function cellsOf({ tokens }: Entry): (Pick<Entry, 'times' | 'shifts'> | undefined)[] {
  return tokens
    .filter(
      (token) => is(token, 'time', 'shift', 'dash', 'tick', 'hemo', 'cancelled') || /^[x×]$/.test(token.text),
    )
    .map((token) => {
      const { fact } = token;
      if (is(token, 'dash', 'cancelled') || token.text === '×') return undefined;
      return {
        times: fact?.kind === 'time' ? [fact] : [],
        shifts: fact?.kind === 'shift' ? [fact.name] : [],
      };
    });
}

/** Turns a table with its days across the top into one entry for each cell. */
function transpose(entries: Entry[]): Entry[] {
  const headings = new Set<Entry>();
  let heading: Entry | undefined;
  const rows = entries.flatMap((entry) => {
    if (hasDays(entry)) {
      const isWeekdayRow = heading?.dates.length && entry.dates.length === 0 && entry.row === heading.row + 1;
      if (isWeekdayRow && entry.times.length === 0) return [entry];
      heading = entry.times.length === 0 ? entry : undefined;
      return [entry];
    }
    const top = heading;
    const cells = cellsOf(entry);
    const columns = top?.dates.length || top?.weekdays.length;
    const isList =
      mentions(entry.tokens, 'comma', 'and', 'until') ||
      (top && mentions(top.tokens, 'comma', 'and', 'dash', 'slash'));
    if (!top || isList || cells.length < 2 || cells.length !== columns || !cells.some(Boolean))
      return [entry];
    headings.add(top);
    return cells.flatMap((cell, at) =>
      cell
        ? [
            {
              ...entry,
              ...cell,
              dates: top.dates.slice(at, at + 1),
              weekdays: top.weekdays.slice(at, at + 1),
            },
          ]
        : [],
    );
  });
  return rows.filter((entry) => !headings.has(entry));
}

/** A bare "240" or "4" under a heading such as "Duration". */
function durationColumn({ numbers }: Entry): number | undefined {
  const minutes = numbers.filter((number) => within(number, SHORTEST_SESSION, 600) && number % 5 === 0);
  const hours = numbers.filter((number) => within(number, 2, 8)).map((number) => number * 60);
  const candidates = new Set(minutes.length > 0 ? minutes : hours);
  return candidates.size === 1 ? [...candidates][0] : undefined;
}

/** Gives the cells of tables and forms their meaning. */
export function readColumns(entries: Entry[], isPeritoneal: boolean): Entry[] {
  const hasDurations = entries.some(
    ({ tokens }) =>
      mentions(tokens, 'lasting', 'hours', 'minutes') &&
      !tokens.some((token) => token.fact ?? token.text === 'for'),
  );
  return transpose(joinEnds(entries)).map((entry) => {
    const isExchanges =
      (isPeritoneal || typeIn(entry.tokens) === 'peritoneal') && listsExchanges(entry, entries);
    const isLegend =
      !hasDays(entry) && !mentions(entry.tokens, 'until') && entry.times.every((time) => time.shift);
    return {
      ...entry,
      times: isExchanges || isLegend ? entry.times : joinTimes(entry.times),
      durationMin: entry.durationMin ?? (hasDurations ? durationColumn(entry) : undefined),
    };
  });
}
