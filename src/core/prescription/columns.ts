import { asLunch, asMorning } from './timesOfDay';
import { DAY_HOURS, has, is, type Token, touches } from './tokens';

/** The heading of a table column that holds bare numbers. */
export type Column = Token;

const LARGEST_DOSE = 6;

const isPart = (token: Token): boolean => is(token, 'part', 'evening');

function asColumn(token: Token, index: number, tokens: Token[]): Column[] {
  const [before, next, afterNext] = [tokens[index - 1], tokens[index + 1], tokens[index + 2]];
  if (is(token, 'times') && [next, afterNext].some((other) => other?.scale === 'day'))
    return [{ ...token, kind: 'countColumn' }];
  if (is(token, 'lunchOrMeal')) return [asLunch(token)];
  if (is(token, 'fasting')) return [asMorning(token)];
  const standsAlone = is(before, 'gap') && (!next || is(next, 'gap'));
  if (standsAlone && (is(token, 'for') || token.scale === 'day')) return [{ ...token, kind: 'daysColumn' }];
  return isPart(token) || is(token, 'amountColumn', 'countColumn', 'daysColumn', 'quantity') ? [token] : [];
}

/** The number columns of a table's heading line. Any other line has none. */
export function columnsOf(tokens: Token[]): Column[] {
  if (has(tokens, 'number', 'and')) return [];
  const columns = tokens.flatMap(asColumn).filter(({ key }) => key !== '#');
  return has(columns, 'countColumn', 'daysColumn') || columns.filter(isPart).length >= 2 ? columns : [];
}

/** What a number says under a heading, or after the same words used as a label. */
export function cellOf(column: Column, cell: Token): Token[] {
  if (!(cell.value > 0) || is(column, 'quantity')) return [];
  if (is(column, 'countColumn')) return [{ ...cell, kind: 'dailyCount' }];
  if (is(column, 'daysColumn'))
    return [{ ...cell, kind: 'course', isSupply: true, scale: 'day', value: cell.value * DAY_HOURS }];
  const amount: Token = { ...cell, kind: 'amount' };
  return isPart(column) ? [{ ...cell, kind: 'part', value: column.value }, amount] : [amount];
}

/** A number that counts nothing, or a dash that stands for an empty cell. */
function isCell(token: Token, index: number, row: Token[]): boolean {
  const [before, after] = [row[index - 1], row[index + 1]];
  const endsFree = is(after, 'gap') || !touches(token, after);
  if (is(token, 'dash')) return endsFree && (is(before, 'gap') || !touches(before, token));
  const counts =
    is(after, 'times', 'pack', 'forAfter', 'minute') || (is(after, 'period') && !is(before, 'number'));
  return is(token, 'number') && endsFree && !counts;
}

/** Replaces a row's bare numbers with what their headings say, when each heading has exactly one. */
export function readRow(row: Token[], columns: Column[]): Token[] {
  const cells = row.filter(isCell);
  const filled =
    cells.length === columns.length ? columns : columns.filter((column) => !is(column, 'quantity'));
  const fits =
    cells.length === filled.length &&
    filled.every((column, index) => !isPart(column) || !(Number(cells[index]?.value) > LARGEST_DOSE));
  if (!fits) return row;
  return row.flatMap((token) => {
    const column = filled[cells.indexOf(token)];
    return column ? cellOf(column, token) : [token];
  });
}
