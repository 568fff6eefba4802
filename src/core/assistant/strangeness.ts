import { chunks, sum } from '../lists';
import type { Concept } from './language/concepts';
import { gapsBetween } from './language/lexicon';
import type { Found } from './language/phrases';
import type { Spelling } from './language/spelling';

const STEM_LENGTH = 5;
/** How much a word counts when other entries use it but this one does not. */
const USED_ELSEWHERE = 0.3;

/** The words that the lexicon does not list, as stems. Without spaces, runs of characters stand in for words. */
function unlistedStems(text: string, found: Found<Concept>[], { spaces, grams }: Spelling): string[] {
  const words = gapsBetween(text, found).flatMap((gap) => gap.match(/[^\d ]+/g) ?? []);
  if (spaces) return words.map((word) => ` ${word} `.slice(0, STEM_LENGTH + 1));
  return words.flatMap((run) => chunks([...run], Math.max(...grams)).map((chunk) => chunk.join('')));
}

/** Measures the share of a question that is explained neither by the lexicon nor by an entry's own wording. */
export function strangenessOf(
  text: string,
  found: Found<Concept>[],
  spelling: Spelling,
  allWording: string,
): (entryWording: string) => number {
  const stems = unlistedStems(text, found, spelling).map((stem) => ({
    stem,
    weight: allWording.includes(stem) ? USED_ELSEWHERE : 1,
  }));
  const listed = new Set(found.filter(({ tag }) => tag !== 'filler').map(({ start }) => start)).size;
  return (entryWording) =>
    sum(stems.map(({ stem, weight }) => (entryWording.includes(stem) ? 0 : weight))) /
    (stems.length + listed || 1);
}
