import type { Knowledge } from '../knowledge';
import { WORD_CONCEPTS, type Concept } from './concepts';
import { createPhraseFinder, type Found } from './phrases';
import type { Normalise, PhraseList } from './spelling';
import { isTypoOf } from './typos';

export interface Lexicon {
  find: (text: string) => Found<Concept>[];
  /** Replaces each unknown word that is one slip away from a known one. */
  correct: (text: string) => string;
}

/** `examples` are normalised texts whose words count as correctly spelled. */
export function createLexicon(
  { concepts, periods, spelling }: Knowledge,
  normalise: Normalise,
  examples: string[],
): Lexicon {
  const lists: [Concept, PhraseList][] = [
    ...WORD_CONCEPTS.map((concept): [Concept, PhraseList] => [concept, concepts[concept]]),
    ['month', [periods.thisMonth, periods.lastMonth, ...periods.monthNames].join('|')],
    ['period', Object.values(periods.spans).join('|')],
  ];
  const { phrases, find } = createPhraseFinder(lists, spelling, normalise);
  const known = new Set(phrases.concat(examples).join(' ').split(' '));
  const vocabulary = [...known];

  function correctWord(typed: string): string {
    if (known.has(typed) || find(typed).length > 0) return typed;
    return vocabulary.find((word) => isTypoOf(typed, word)) ?? typed;
  }

  return { find, correct: (text) => text.split(' ').map(correctWord).join(' ') };
}

/** What remains of a text around the found phrases, each of which takes the space after it along. */
export function gapsBetween(text: string, found: Found<Concept>[]): string[] {
  const gaps: string[] = [];
  let from = 0;
  found.forEach(({ start, end }) => {
    if (start > from) gaps.push(text.slice(from, start));
    from = Math.max(from, text[end] === ' ' ? end + 1 : end);
  });
  gaps.push(text.slice(from));
  return gaps;
}
