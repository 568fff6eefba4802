import type { SessionType } from '../../dialysis/session';
import { addDays, type DateRange, type LocalDate } from '../../time';
import { is, mentions, numberOf, weekdaysIn, type Length, type PrintedTime, type Token } from '../text/token';
import type { Calendar } from './calendar';
import { cancelledIn, givesOtherTime } from './changes';
import type { Sentence } from './sentences';

// Chinese, Japanese and Korean put "from" and "until" after the date.
const FOLLOWS_ITS_DATE = /^[ぁ-힣]/;

const LABEL_REACH = 8;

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

export interface Page {
  entries: Entry[];
  today: LocalDate;
  isPeritoneal: boolean;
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
    const startsException = is(token, 'except') && seen.includes('time');
    if (startsException || (kind && isComplete && seen.includes(kind) && seen.at(-1) !== kind)) {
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
    .slice(Math.max(0, index - LABEL_REACH), index)
    .findLast((token) => isLabel(token) || is(token, 'date', 'time'));
  const next = tokens[index + 1];
  const hasOwnLabel = before && isLabel(before) && !is(tokens[tokens.indexOf(before) - 1], 'date');
  const label = next && isLabel(next) && FOLLOWS_ITS_DATE.test(next.text) && !hasOwnLabel ? next : before;
  // "To" is too common a word to count from afar.
  if (is(label, 'to') && !tokens.slice(Math.max(0, index - 2), index + 2).some((token) => token === label))
    return undefined;
  if (is(label, 'weekOf')) return 'week';
  // Portuguese "início a" starts on a date, though "a" alone runs to it.
  if (is(label, 'from', 'early') || (is(label, 'to') && is(tokens[index - 2], 'from'))) return 'start';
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
  const isChange = mentions(tokens, 'moved', 'insteadOf') && !mentions(tokens, 'weekdays');
  tokens.forEach((token, index) => {
    const { fact } = token;
    const date = fact && calendar.get(fact);
    if (fact?.kind === 'date' && date) {
      const bound = isChange ? undefined : boundAt(tokens, index);
      if (bound === 'week') entry.ranges.push({ from: date, to: addDays(date, 6) });
      else entry.dates.push(date);
      if (bound === 'start' || bound === 'end') entry[bound] ??= date;
    }
    // A number that is no such weekday's date only counts the rows: "1 Mon 7:00".
    if (fact?.kind === 'date' && !date && !fact.month && fact.weekday && index === 0)
      entry.weekdays.push(fact.weekday);
    if (fact?.kind === 'month' && date) entry.months.push(date);
    if (fact?.kind === 'range') entry.ranges.push(...rangeOf(token, calendar));
    if (fact?.kind === 'weekdays') entry.weekdays = [...new Set([...entry.weekdays, ...fact.days])];
    if (fact?.kind === 'time') entry.times.push(fact);
    if (fact?.kind === 'shift') entry.shifts.push(fact.name);
    if (fact?.kind === 'length') entry.lengths.push(fact);
    if (fact?.kind === 'duration') entry.durationMin ??= fact.minutes;
    if (is(token, 'number') && entry.times.length > 0) entry.numbers.push(numberOf(token));
  });
  // A date amid a whole pattern, or beside its length, is where it starts.
  if (entry.dates.length === 1 && !entry.end && (entry.weekdays.length > 1 || entry.lengths.length > 0))
    entry.start ??= entry.dates[0];
  return entry;
}

export function entriesOf(sentence: Sentence, calendar: Calendar): Entry[] {
  const off = cancelledIn(sentence.tokens);
  const cancelled = [...off].flatMap((token) => rangeOf(token, calendar));
  const daysOff = [...off].flatMap(weekdaysIn);
  const cueAt = sentence.tokens.findIndex((token) => is(token, 'except'));
  const isRetimed = givesOtherTime(sentence.tokens, cueAt);
  return clausesOf(sentence.tokens).map((clause, index) => {
    if (isRetimed && mentions(clause, 'except') && cancelled.length === 0)
      return entryOf({ ...sentence, tokens: clause }, calendar);
    const entry = entryOf({ ...sentence, tokens: clause.filter((token) => !off.has(token)) }, calendar);
    const isCalledOff =
      !hasDays(entry) && entry.ranges.length === 0 && clause.some((token) => off.has(token));
    return {
      ...entry,
      cancelled: index === 0 ? cancelled : [],
      weekdays: entry.weekdays.filter((day) => !daysOff.includes(day)),
      ...(isCalledOff && { times: [], shifts: [], durationMin: undefined }),
    };
  });
}
