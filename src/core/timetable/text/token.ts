import type { Cue } from '../words/wordList';

export interface PrintedDate {
  kind: 'date';
  day: number;
  month?: number;
  year?: number;
  weekday?: number;
  /** With "unknown", as in 03/02, `day` holds the first number and `month` the second. */
  order?: 'dayFirst' | 'monthFirst' | 'unknown';
}

export interface PrintedTime {
  kind: 'time';
  minutes: number;
  /** The half of the day is certain. */
  settled: boolean;
  durationMin?: number;
  shift?: string;
}

export interface Length {
  kind: 'length';
  count: number;
  unit: 'dayUnit' | 'weekUnit' | 'monthUnit' | 'sessionUnit';
}

/** What the grammar makes of a run of tokens. */
export type Fact =
  | PrintedDate
  | PrintedTime
  | Length
  | { kind: 'range'; from: PrintedDate; to: PrintedDate }
  | { kind: 'month'; month: number; year?: number }
  | { kind: 'weekdays'; days: number[]; inColumns?: boolean }
  | { kind: 'duration'; minutes: number }
  | { kind: 'shift'; name: string };

export type Mark = 'dash' | 'slash' | 'dot' | 'comma' | 'colon' | 'open' | 'close' | 'stop' | 'tick';
type Valued = 'number' | 'spelled' | 'ordinal' | 'monthName' | 'weekday' | 'shortWeekday' | 'era' | 'year';
/** "unsure" marks a fact that its neighbours must confirm. */
export type Tag = Cue | Mark | Valued | Fact['kind'] | 'dual' | 'unsure';

/** Every meaning a token could have, each with its value: "mar" is month 3 and weekday 2. */
export type Meanings = Partial<Record<string, number>>;

export interface Token {
  text: string;
  /** No space comes before it. */
  glued: boolean;
  meanings: Meanings;
  fact?: Fact;
}

export type MaybeToken = Token | undefined;

export function is(token: MaybeToken, ...tags: Tag[]): boolean {
  return tags.some((tag) => token?.meanings[tag] !== undefined);
}

/** The value of the first of these meanings that the token has, or NaN, which fails every comparison. */
export function valueOf(token: MaybeToken, ...tags: Tag[]): number {
  return tags.map((tag) => token?.meanings[tag]).find((value) => value !== undefined) ?? NaN;
}

export function numberOf(token: MaybeToken): number {
  return valueOf(token, 'number', 'spelled');
}

export function within(value: number, least: number, most: number): boolean {
  return value >= least && value <= most;
}

export function tagged(tag: Tag, value = 0): Token {
  return { text: '', glued: false, meanings: { [tag]: value } };
}

export function stating(fact: Fact, unsure = false): Token {
  return { text: '', glued: false, meanings: { [fact.kind]: 0, unsure: unsure ? 0 : undefined }, fact };
}

export function dateIn(token: MaybeToken): PrintedDate | undefined {
  return token?.fact?.kind === 'date' ? token.fact : undefined;
}

export function timeIn(token: MaybeToken): PrintedTime | undefined {
  return token?.fact?.kind === 'time' ? token.fact : undefined;
}

export function weekdaysIn(token: MaybeToken): number[] {
  return token?.fact?.kind === 'weekdays' ? token.fact.days : [];
}

export function mentions(tokens: Token[], ...tags: Tag[]): boolean {
  return tokens.some((token) => is(token, ...tags));
}
