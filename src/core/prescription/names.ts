import { sum } from '../lists';
import { isUnspaced } from './text';
import { has, is, type Kind, only, skip, type Token } from './tokens';

/** A drug's name: tokens `from` up to, but not including, `to`. */
export interface Name {
  from: number;
  to: number;
}

const MOST_WORDS = 6;
const MOST_TOKENS = 40;
const PUNCTUATION: Kind[] = [
  'mark',
  'dash',
  'cross',
  'plus',
  'slash',
  'end',
  'gap',
  'colon',
  'open',
  'close',
  'comma',
];
const LEAD_IN: Kind[] = [
  ...PUNCTUATION,
  'number',
  'and',
  'drugLabel',
  'start',
  'stop',
  'stopped',
  'quantity',
  'date',
];
const BEFORE_STRENGTH: Kind[] = [
  'gap',
  'dash',
  'comma',
  'colon',
  'open',
  'end',
  'mark',
  'of',
  'strengthLabel',
  'release',
  'filler',
  'form',
];
/** Endings of generic names, in their English, Romance, German and Indonesian spellings. */
const GENERIC_ENDING = /.{3}(?:[oi]l|[io]n|id|[aei]t|tan|[ai]m|mab|vir|mus|mer)[aeo]?$/;

const touches = (left?: Token, right?: Token): boolean => left !== undefined && left.end === right?.start;
const isThai = ({ key }: Token): boolean => /^[\u0e01-\u0e46]/.test(key);

/** Without spaces, short listed words turn up inside names by chance: 二 in 雌二醇. */
function isChanceWord(token: Token): boolean {
  if (!isUnspaced(token.key) || /^[\u3041-\u3096]/.test(token.key)) return false;
  return isThai(token) ? token.key.length <= 2 : token.key.length === 1 || is(token, 'form');
}

function isNamePart(tokens: Token[], index: number): boolean {
  const [before, token, after] = [tokens[index - 1], tokens[index], tokens[index + 1]];
  if (!token) return false;
  if (is(token, 'word')) return true;
  if (isChanceWord(token))
    return touches(token, after)
      ? !is(before, 'number') || !touches(before, token) || is(token, 'form')
      : touches(before, token);
  const followsLetters = before !== undefined && /^\D/.test(before.key) && !is(before, ...PUNCTUATION);
  if (is(token, 'number'))
    return (
      touches(before, token) && (followsLetters || (is(before, 'dash') && isNamePart(tokens, index - 1)))
    );
  if (is(token, 'dash')) return followsLetters && touches(before, token) && touches(token, after);
  if (is(token, 'of', 'slash', 'plus')) return is(before, 'word') && is(after, 'word');
  // The D of "vitamin D", or the OD of アムロジピンOD錠.
  const isInitial = /^[a-z]$/.test(token.key) && !is(token, 'to', 'and', 'cross', 'filler');
  return is(before, 'word') && (isInitial || (/^[a-z]+$/.test(token.key) && touches(before, token)));
}

function checked(tokens: Token[], from: number, to: number): Name | null {
  const words = only(tokens.slice(from, to), 'word');
  const spaced = words.filter(({ key }) => !isUnspaced(key));
  const letters = sum(spaced.map(({ key }) => key.length)) + 1.5 * (words.length - spaced.length);
  return letters >= 3 && spaced.length <= MOST_WORDS && to - from < MOST_TOKENS ? { from, to } : null;
}

/** Steps back over what stands between a name and its strength: a form, a bracket, a column gap. */
function endOfName(tokens: Token[], strengthFrom: number, floor: number): number {
  let end = strengthFrom;
  while (end > floor) {
    const token = tokens[end - 1];
    const isBrandNumber = is(token, 'number') && is(tokens[end - 2], 'word');
    if (is(token, 'close')) {
      const open = tokens.slice(floor, end).findLastIndex((other) => is(other, 'open'));
      end = open < 0 ? end - 1 : floor + open;
    } else if (
      (is(token, ...BEFORE_STRENGTH) || isBrandNumber) &&
      (is(token, 'dash') || !isNamePart(tokens, end - 1))
    )
      end -= 1;
    else break;
  }
  return end;
}

export function nameBefore(tokens: Token[], strengthFrom: number, after: number): Name | null {
  const floor = Math.max(after, strengthFrom - 2 * MOST_TOKENS);
  const to = endOfName(tokens, strengthFrom, floor);
  let from = to;
  while (from > floor && isNamePart(tokens, from - 1)) from -= 1;
  return is(tokens[to - 1], 'times', 'every') ? null : checked(tokens, from, to);
}

/** The name that opens a line, after any list number, label or form: "2. Tab. Metformin". */
export function openingName(tokens: Token[]): Name | null {
  let from = skip(tokens, 0, ...LEAD_IN);
  while (is(tokens[from], 'form') && !isNamePart(tokens, from))
    from = skip(tokens, from + 1, 'end', 'of', 'gap', 'colon');
  let to = from;
  while (
    isNamePart(tokens, to) &&
    !(is(tokens[to], 'number') && is(tokens[to + 1], 'unit', 'otherUnit', 'slash'))
  )
    to += 1;
  if (is(tokens[to - 1], 'dash')) to -= 1;
  return is(tokens[to - 1], 'times', 'every') ? null : checked(tokens, from, to);
}

/** Whether a name is a drug's by its own shape, wherever it stands. */
export function looksLikeDrug(name: Token[]): boolean {
  const isKatakana = name.filter(({ key }) => /^[\u30a1-\u30fc]/.test(key)).length >= 4;
  return (
    isKatakana ||
    (name.length > 3 && has(name.slice(-1), 'form')) ||
    only(name, 'word').some(({ key }) => GENERIC_ENDING.test(key))
  );
}
