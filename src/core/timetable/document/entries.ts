import type { SessionType } from '../../dialysis/session';
import { addDays, type DateRange, type LocalDate } from '../../time';
import { is, mentions, numberOf, weekdaysIn, type Length, type PrintedTime, type Token } from '../text/token';
import type { Calendar } from './calendar';
import { cancelledIn } from './changes';
import type { Sentence } from './sentences';

/** The facts that belong together: one table row, or one clause such as "Mon and Wed at 7:00". */
export interface Entry extends Sentence {
  dates: LocalDate[];
  weekdays: number[];
  times: PrintedTime[];
  shifts: string[];
  ranges: DateRange[];
  /** The first day of each month named. */
  months: LocalDate[];
  lengths: Length[];
  /** Unexplained numbers after a time, one of which may stand in a duration column. */
  numbers: number[];
  cancelled: DateRange[];
  durationMin?: number;
  /** Dates labelled as the first or the last. */
  start?: LocalDate;
  end?: LocalDate;
}

export const hasDays = (entry: Entry): boolean => entry.dates.length + entry.weekdays.length > 0;

export function typeIn(tokens: Token[]): SessionType | undefined {
  const [hemo, peritoneal] = [mentions(tokens, 'hemo'), mentions(tokens, 'peritoneal')];
  if (hemo === peritoneal) return undefined;
  return hemo ? 'hemo' : 'peritoneal';
}

function rangeOf({ fact }: Token, calendar: Calendar): DateRange[] {
  if (fact?.kind !== 'range' && fact?.kind !== 'date') return [];
  const [from, to] = (fact.kind === 'range' ? [fact.from, fact.to] : [fact, fact]).map((end) =>
    calendar.get(end),
  );
  return from && to && from <= to ? [{ from, to }] : [];
}

/** A new clause starts when a kind of fact comes round again: "Mon 7:00, | Wed 13:00". */
function clausesOf(tokens: Token[]): Token[][] {
  const clauses: Token[][] = [[]];
  let seen: string[] = [];
  for (const token of tokens) {
    const kind = (['date', 'weekdays', 'range', 'time', 'shift'] as const).find((tag) => is(token, tag));
    const isComplete = seen.includes('time') || seen.includes('shift') || kind === 'range';
    if (kind && isComplete && seen.includes(kind) && seen.at(-1) !== kind) {
      const clause = clauses.at(-1) ?? [];
      const label = clause.findLastIndex((each) => each.fact ?? is(each, 'comma', 'close'));
      clauses.push(clause.splice(label + 1));
      seen = [];
    }
    if (kind && seen.at(-1) !== kind) seen.push(kind);
    clauses.at(-1)?.push(token);
  }
  return clauses;
}

/** The nearest word before a date, or the one right after it, that makes it a first or a last day. */
function boundAt(tokens: Token[], index: number): 'start' | 'end' | 'week' | undefined {
  const isLabel = (token: Token): boolean => is(token, 'from', 'to', 'until', 'weekOf', 'early');
  const before = tokens
    .slice(Math.max(0, index - 5), index)
    .findLast((token) => isLabel(token) || is(token, 'date', 'time'));
  const next = tokens[index + 1];
  const label = next?.glued && isLabel(next) ? next : before;
  if (is(label, 'weekOf')) return 'week';
  if (is(label, 'from', 'early')) return 'start';
  return is(label, 'to', 'until') ? 'end' : undefined;
}

function entryOf(sentence: Sentence, calendar: Calendar): Entry {
  const { tokens } = sentence;
  const entry: Entry = {
    ...sentence,
    dates: [],
    weekdays: [],
    times: [],
    shifts: [],
    ranges: [],
    months: [],
    lengths: [],
    numbers: [],
    cancelled: [],
  };
  const isChange = mentions(tokens, 'moved', 'insteadOf');
  tokens.forEach((token, index) => {
    const { fact } = token;
    const date = fact && calendar.get(fact);
    if (fact?.kind === 'date' && date) {
      const bound = isChange ? undefined : boundAt(tokens, index);
      if (bound === 'week') entry.ranges.push({ from: date, to: addDays(date, 6) });
      else entry.dates.push(date);
      if (bound === 'start' || bound === 'end') entry[bound] ??= date;
    }
    if (fact?.kind === 'month' && date) entry.months.push(date);
    if (fact?.kind === 'range') entry.ranges.push(...rangeOf(token, calendar));
    if (fact?.kind === 'weekdays') entry.weekdays = [...new Set([...entry.weekdays, ...fact.days])];
    if (fact?.kind === 'time') entry.times.push(fact);
    if (fact?.kind === 'shift') entry.shifts.push(fact.name);
    if (fact?.kind === 'length') entry.lengths.push(fact);
    if (fact?.kind === 'duration') entry.durationMin ??= fact.minutes;
    if (is(token, 'number') && entry.times.length > 0) entry.numbers.push(numberOf(token));
  });
  return entry;
}

export function entriesOf(sentence: Sentence, calendar: Calendar): Entry[] {
  const off = cancelledIn(sentence.tokens);
  const cancelled = [...off].flatMap((token) => rangeOf(token, calendar));
  const daysOff = [...off].flatMap(weekdaysIn);
  return clausesOf(sentence.tokens).map((clause, index) => {
    const entry = entryOf({ ...sentence, tokens: clause.filter((token) => !off.has(token)) }, calendar);
    const isCalledOff =
      !hasDays(entry) && entry.ranges.length === 0 && clause.some((token) => off.has(token));
    return {
      ...entry,
      cancelled: index === 0 ? cancelled : [],
      weekdays: entry.weekdays.filter((day) => !daysOff.includes(day)),
      ...(isCalledOff && !mentions(clause, 'except') && { times: [], shifts: [], durationMin: undefined }),
    };
  });
}
