import { sum } from '../lists';
import { isLetters, isUnspaced } from './text';
import { has, is, type Kind, only, skip, type Token, touches } from './tokens';

/** A drug's name: tokens `from` up to, but not including, `to`. */
export interface Name {
  from: number;
  to: number;
}

const FEWEST_LETTERS = 3;
/** Two Chinese characters make a name. */
const UNSPACED_WEIGHT = 1.5;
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
export const BEFORE_STRENGTH: Kind[] = [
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
  'form',
];
/** Endings of generic names, in their English, Romance, German and Indonesian spellings. */
const GENERIC_ENDING = /.{3}(?:[oi]l|[io]n|id|[aei]t|tan|[ai]m|mab|vir|mus|mer)[aeo]?$/;

const isThai = ({ key }: Token): boolean => /^[\u0e01-\u0e46]/.test(key);

/** Without spaces, short listed words turn up inside names by chance: 二 in 雌二醇. */
function isChanceWord(token: Token, before?: Token, after?: Token): boolean {
  if (!isUnspaced(token.key) || /^[\u3041-\u3096]/.test(token.key)) return false;
  if (!isThai(token)) return token.key.length === 1 || is(token, 'form');
  const followsLetters = is(before, 'word', 'oclock', 'at') && touches(before, token);
  // The เวลา (time) of เซเวลาเมอร์.
  if (followsLetters && touches(token, after) && is(token, 'at')) return true;
  return token.key.length <= (is(token, 'form') || followsLetters ? 3 : 2);
}

/** The first half of "L-Thyroxin" or "Un-Alfa". */
function startsCompound(tokens: Token[], index: number): boolean {
  const [first, dash, second] = tokens.slice(index, index + 3);
  return (
    is(first, 'numberWord', 'labUnit', 'period', 'form') &&
    is(second, 'word') &&
    touches(first, dash) &&
    touches(dash, second)
  );
}

/** The D of "vitamin D", or the OD of アムロジピンOD錠. */
function isSuffix(before: Token | undefined, token: Token, after: Token | undefined): boolean {
  if (!is(before, 'word') || !/^[a-z]+$/.test(token.key)) return false;
  const isInitial = token.key.length === 1 && !is(token, 'to', 'and', 'or', 'cross', 'filler');
  return isInitial || touches(before, token) || (is(after, 'form') && isUnspaced(after?.key ?? ''));
}

function isNamePart(tokens: Token[], index: number): boolean {
  const [before, token, after] = [tokens[index - 1], tokens[index], tokens[index + 1]];
  if (!token) return false;
  if (is(token, 'word') || startsCompound(tokens, index)) return true;
  if (isChanceWord(token, before, after)) {
    const isCounted = is(before, 'number') && touches(before, token) && !is(token, 'form');
    return touches(token, after) ? !isCounted : touches(before, token);
  }
  const followsLetters = touches(before, token) && isLetters(before?.key ?? '');
  if (is(token, 'dash')) return followsLetters && touches(token, after);
  // "B12" and "B-12"
  if (is(token, 'number')) return followsLetters || (is(before, 'dash') && isNamePart(tokens, index - 1));
  if (is(token, 'of', 'slash', 'plus') || token.key === '・') return is(before, 'word') && is(after, 'word');
  // "Adcal-D3", "Ben-u-ron"
  const isHyphenated = is(before, 'dash') && is(tokens[index - 2], 'word') && /^[a-z]$/.test(token.key);
  return isHyphenated ? isNamePart(tokens, index - 1) : isSuffix(before, token, after);
}

function checked(tokens: Token[], from: number, to: number): Name | null {
  const words = only(tokens.slice(from, to), 'word');
  const spaced = words.filter(({ key }) => !isUnspaced(key));
  const letters = sum(spaced.map(({ key }) => key.length)) + UNSPACED_WEIGHT * (words.length - spaced.length);
  return letters >= FEWEST_LETTERS && spaced.length <= MOST_WORDS && to - from < MOST_TOKENS
    ? { from, to }
    : null;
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
      (is(token, ...BEFORE_STRENGTH, 'filler') || isBrandNumber) &&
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
  // The 와 (and) of 와파린.
  if (is(tokens[from - 1], 'and') && isNamePart(tokens, from - 1)) from -= 1;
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
    only(name, 'word').some(({ key }) => GENERIC_ENDING.test(key) && !key.endsWith('ion'))
  );
}
