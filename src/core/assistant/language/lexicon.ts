import type { Knowledge } from '../knowledge';
import { WORD_CONCEPTS, type Concept } from './concepts';
import { createPhraseFinder, type Found, type PhraseFinder } from './phrases';
import type { Normalise, PhraseList } from './spelling';
import { isTypoOf, soundingLike } from './typos';

export interface Lexicon extends PhraseFinder<Concept> {
  /** Replaces each unknown word that is one slip away from a known one. */
  correct: (text: string) => string;
}

/** Technical terms, which are seldom found by chance where a script has no spaces. */
const TERMS: Concept[] = ['egfr', 'bloodTest', 'ultrafiltration', 'anemia', 'boneMineral'];

/** Whether a phrase takes its first characters from the end of a term at least as long. */
const borrowsFromTerm = ({ start, end }: Found<Concept>, all: Found<Concept>[]): boolean =>
  all.some(
    (term) =>
      term.start < start &&
      start < term.end &&
      term.end - term.start >= end - start &&
      TERMS.includes(term.tag),
  );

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
  const { phrasesWhere, find } = createPhraseFinder(lists, spelling, normalise);
  const known = ` ${phrasesWhere(() => true)
    .concat(examples)
    .join(' ')} `;

  function correctWord(typed: string): string {
    if (!typed || known.includes(` ${typed} `) || find(typed).length > 0) return typed;
    // An off-topic word can silence an urgent answer, so it is never guessed.
    const isOnTopic = (word: string): boolean => find(word).every(({ tag }) => tag !== 'offTopic');
    const alike = known.match(new RegExp(` [${soundingLike(typed.charAt(0))}][^ ]*`, 'g')) ?? [];
    return alike.map((word) => word.trim()).find((word) => isTypoOf(typed, word) && isOnTopic(word)) ?? typed;
  }

  return {
    phrasesWhere,
    find: spelling.spaces
      ? find
      : (text, isMeant) => find(text, isMeant).filter((found, _, all) => !borrowsFromTerm(found, all)),
    correct: (text) => text.split(' ').map(correctWord).join(' '),
  };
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
