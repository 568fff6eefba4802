import { addMonths, monthOf, type LocalDate, type Month } from '../../time';
import { createPhraseFinder, type Found } from './phrases';
import type { Normalise, PhraseList, Spelling } from './spelling';

export type NamedPeriod = { days: number } | { month: Month };

export interface PeriodWords {
  thisMonth: PhraseList;
  lastMonth: PhraseList;
  /** January first. */
  monthNames: PhraseList[];
  /** Phrases that need no number, by their length in days: "this week". */
  spans: Record<string, PhraseList>;
  /** Words that follow a number, by their length in days: "weeks". */
  units: Record<string, PhraseList>;
  /** Number words, by their value. */
  numbers: Record<string, PhraseList>;
}

interface Meaning {
  kind: 'monthsAgo' | 'monthName' | 'span' | 'unit' | 'number';
  value: number;
}

const LONGEST_DAYS = 3660;
const BUDDHIST_ERA_OFFSET = 543;

function namedMonth(number: number, text: string, today: LocalDate): Month {
  const inYear = (year: number | string): Month => `${year}-${String(number).padStart(2, '0')}`;
  const year = /\b2[05]\d\d\b/.exec(text)?.[0];
  if (year) return inYear(year.startsWith('25') ? Number(year) - BUDDHIST_ERA_OFFSET : year);
  const month = inYear(today.slice(0, 4));
  return month > monthOf(today) ? addMonths(month, -12) : month;
}

function countedDays(text: string, found: Found<Meaning>[]): number | undefined {
  return found
    .filter(({ tag }) => tag.kind === 'unit')
    .map((unit) => {
      const before = text.slice(0, unit.start).trimEnd();
      const word = found.find(({ tag, end }) => tag.kind === 'number' && end === before.length);
      return unit.tag.value * (word?.tag.value ?? Number(/\d+$/.exec(before)?.[0]));
    })
    .find((days) => days >= 1 && days <= LONGEST_DAYS);
}

/** Reads the period that a normalised text names. A month with no year is the latest one of that name. */
export function createPeriodReader(
  words: PeriodWords,
  spelling: Spelling,
  normalise: Normalise,
): (text: string, today: LocalDate) => NamedPeriod | null {
  const meaning = (
    kind: Meaning['kind'],
    lists: Record<string, PhraseList> | PhraseList[],
  ): [Meaning, PhraseList][] =>
    Object.entries(lists).map(([value, list]) => [{ kind, value: Number(value) }, list]);
  const { find } = createPhraseFinder(
    [
      ...meaning('monthsAgo', [words.thisMonth, words.lastMonth]),
      ...meaning('monthName', words.monthNames),
      ...meaning('span', words.spans),
      ...meaning('unit', words.units),
      ...meaning('number', words.numbers),
    ],
    spelling,
    normalise,
  );

  return (text, today) => {
    const found = find(text);
    const first = (kind: Meaning['kind']): number | undefined =>
      found.find(({ tag }) => tag.kind === kind)?.tag.value;
    const days = countedDays(text, found) ?? first('span');
    if (days) return { days };
    const monthIndex = first('monthName');
    if (monthIndex !== undefined) return { month: namedMonth(monthIndex + 1, text, today) };
    const monthsAgo = first('monthsAgo');
    return monthsAgo === undefined ? null : { month: addMonths(monthOf(today), -monthsAgo) };
  };
}
