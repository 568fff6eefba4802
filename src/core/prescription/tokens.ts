import type { DoseUnit, Form } from '../medications/medication';
import type { Piece } from './text';

/** Kinds that a word list names directly. words/wordList.ts says what each is for. */
export const PLAIN_KINDS = [
  'word',
  'header',
  'drugLabel',
  'strengthLabel',
  'quantity',
  'aside',
  'notice',
  'lunchOrMeal',
  'fasting',
  'notDrug',
  'stopped',
  'start',
  'verb',
  'filler',
  'stop',
  'pause',
  'cycle',
  'again',
  'unsure',
  'if',
  'notDaily',
  'then',
  'of',
  'outOf',
  'upTo',
  'and',
  'andHalf',
  'or',
  'to',
  'hourly',
  'at',
  'in',
  'for',
  'forAfter',
  'every',
  'everyAfter',
  'everyCounted',
  'apart',
  'per',
  'times',
  'split',
  'minute',
  'meals',
  'oclock',
  'pack',
  'release',
  'amountColumn',
  'countColumn',
  'daysColumn',
  'otherUnit',
  'labUnit',
  'am',
  'pm',
  'cross',
  'dash',
  'slash',
  'plus',
  'comma',
  'colon',
  'open',
  'close',
  'gap',
  'end',
] as const;

export type Kind =
  | (typeof PLAIN_KINDS)[number]
  | 'mark'
  | 'date'
  | 'number'
  | 'numberWord'
  | 'unit'
  | 'form'
  | 'evening' // "evening at bedtime" is one dose
  | 'part' // value: index in DAY_PARTS
  | 'clock' // value: minutes since midnight
  | 'weekday'
  | 'period' // "week"; value: hours
  | 'span' // "2 weeks"
  | 'course' // "for 2 weeks"
  | 'rate' // "every 2 weeks"
  | 'count' // "3 times"
  | 'dailyCount' // "3x1": daily, unless another rate is printed
  | 'amount' // "2 tablets"
  | 'total' // "2 tablets a day"
  | 'mass'; // "5 mg"

export interface Meaning {
  kind: Kind;
  /** NaN when there is none, or it can be read two ways. */
  value: number;
  scale?: 'hour' | 'day' | 'week' | 'month';
  /** Doses in each period of a rate. */
  count?: number;
  /** A course that may only be the days dispensed. */
  isSupply?: boolean;
  /** An aside about a test or a measurement. */
  isMonitoring?: boolean;
  unit?: 'mg' | 'mcg' | 'IU';
  form?: Form;
  doseUnit?: DoseUnit;
}

export interface Token extends Meaning, Piece {
  /** Index of its line. */
  line: number;
}

export const DAY_HOURS = 24;
export const WEEK_HOURS = 7 * DAY_HOURS;

export function is(token: Meaning | undefined, ...kinds: Kind[]): boolean {
  return token !== undefined && kinds.includes(token.kind);
}

export function only(tokens: readonly Token[], ...kinds: Kind[]): Token[] {
  return tokens.filter((token) => kinds.includes(token.kind));
}

export function has(tokens: readonly Meaning[], ...kinds: Kind[]): boolean {
  return tokens.some((token) => kinds.includes(token.kind));
}

export function touches(left?: Piece, right?: Piece): boolean {
  return left !== undefined && left.end === right?.start;
}

/** The different values of some kinds of token, in rising order. */
export function valuesOf(tokens: readonly Token[], ...kinds: Kind[]): number[] {
  return [...new Set(only(tokens, ...kinds).map(({ value }) => value))].sort((a, b) => a - b);
}

/** The first index from `from` on whose token is of none of these kinds. */
export function skip(tokens: readonly Token[], from: number, ...kinds: Kind[]): number {
  let index = from;
  while (is(tokens[index], ...kinds)) index += 1;
  return index;
}

/** Splits after each token of these kinds. */
export function splitAfter(tokens: readonly Token[], ...kinds: Kind[]): Token[][] {
  const groups: Token[][] = [[]];
  for (const token of tokens) {
    groups.at(-1)?.push(token);
    if (kinds.includes(token.kind)) groups.push([]);
  }
  return groups;
}
