import { is, mentions, timeIn, type Token } from '../text/token';
import { hasDays, type Entry } from './entries';

type Cell = Pick<Entry, 'times' | 'shifts'> | undefined;

const isEmptyCell = (token: Token): boolean =>
  is(token, 'dash', 'cancelled') || ['×', 'off', '休'].includes(token.text);
const isFullCell = (token: Token): boolean =>
  is(token, 'time', 'shift', 'tick') || ['x', 'hd'].includes(token.text);

/** The cells of a row under a heading of days: a time, a shift, a tick, or a dash for none. */
function cellsOf({ tokens, times }: Entry): Cell[] {
  const printed = tokens.filter(timeIn);
  return tokens
    .filter((token) => isEmptyCell(token) || isFullCell(token))
    .map((token) => {
      if (isEmptyCell(token)) return undefined;
      const time = times[printed.indexOf(token)];
      return { times: time ? [time] : [], shifts: token.fact?.kind === 'shift' ? [token.fact.name] : [] };
    });
}

function isHeading({ tokens, dates, times }: Entry): boolean {
  const hasDateColumns = dates.length > 1 && !mentions(tokens, 'comma', 'and', 'dash', 'from');
  return (
    times.length === 0 &&
    (hasDateColumns || tokens.some(({ fact }) => fact?.kind === 'weekdays' && fact.inColumns))
  );
}

/** One entry for each full cell, or nothing when the row does not fit the heading. */
function splitRow(row: Entry, heading: Entry): Entry[] {
  const cells = cellsOf(row);
  const fits = cells.length === (heading.dates.length || heading.weekdays.length);
  const isMixed = row.times.length > 0 && row.shifts.length > 0;
  const namesEnd = row.tokens.some((token) => is(token, 'until') && !isEmptyCell(token));
  if (!fits || isMixed || namesEnd || mentions(row.tokens, 'comma', 'and')) return [];
  return cells.flatMap((cell, at) =>
    cell
      ? [
          {
            ...row,
            ...cell,
            dates: heading.dates.slice(at, at + 1),
            weekdays: heading.weekdays.slice(at, at + 1),
          },
        ]
      : [],
  );
}

/** Reads a table that has its days across the top. */
export function transpose(entries: Entry[]): Entry[] {
  const used = new Set<Entry>();
  let headings: Entry[] = [];
  const rows = entries.flatMap((entry) => {
    if (hasDays(entry)) {
      const above = headings.filter(({ row }) => row === entry.row - 1);
      headings = isHeading(entry) ? [...above, entry] : [];
      return [entry];
    }
    const heading = headings.findLast(({ dates }) => dates.length > 0) ?? headings.at(-1);
    const cells = heading ? splitRow(entry, heading) : [];
    if (cells.length === 0) return [entry];
    headings.forEach((each) => used.add(each));
    return cells;
  });
  return rows.filter((entry) => !used.has(entry));
}
