import type { Lexicon } from './lexicon';
import { isUnspaced, type Piece } from './text';
import { is, type Meaning } from './tokens';

export interface Phrase extends Piece {
  /** Missing for a piece that is in no list. */
  meanings?: Meaning[];
}

const LONGEST_KEY = 22;
const MOST_WORDS = 9;
const MOST_LETTERS = 16;
const LIST_MARKS = new Set([',', '、']);
/** Shorter phrases would match by chance across a comma. */
const SHORTEST_LIST = 10;

/** In 每周三次 the numeral belongs to "times": it is "three times a week", not "Wednesday". */
function stealsNumeral(last: Piece, next: Piece | undefined, lookUp: Lexicon['lookUp']): boolean {
  return (
    isUnspaced(last.key) &&
    is(lookUp(last.key)?.[0], 'numberWord') &&
    is(next && lookUp(next.key)?.[0], 'times', 'form')
  );
}

function longestAt(
  pieces: Piece[],
  from: number,
  first: Piece,
  lookUp: Lexicon['lookUp'],
): { phrase: Phrase; next: number } {
  const limit = from + (isUnspaced(first.key) ? MOST_LETTERS : MOST_WORDS);
  let best: { phrase: Phrase; next: number } = { phrase: first, next: from + 1 };
  let key = '';
  let isList = false;
  for (let index = from; index < limit && key.length < LONGEST_KEY; index += 1) {
    const piece = pieces[index];
    if (!piece) break;
    if (key && (piece.key === '.' || LIST_MARKS.has(piece.key))) {
      isList ||= piece.key !== '.';
      continue;
    }
    key += piece.key;
    const meanings = lookUp(key);
    if (!meanings || (isList && meanings.length < 3 && key.length < SHORTEST_LIST)) continue;
    if (is(meanings[0], 'weekday') && stealsNumeral(piece, pieces[index + 1], lookUp)) continue;
    best = { phrase: { key, start: first.start, end: piece.end, meanings }, next: index + 1 };
  }
  return best;
}

/** Joins pieces into the longest listed phrases, whatever spaces and full stops lie between them. */
export function phrasesOf(pieces: Piece[], lookUp: Lexicon['lookUp']): Phrase[] {
  const phrases: Phrase[] = [];
  let from = 0;
  for (let first = pieces[0]; first; first = pieces[from]) {
    const { phrase, next } = longestAt(pieces, from, first, lookUp);
    phrases.push(phrase);
    from = next;
  }
  return phrases;
}
