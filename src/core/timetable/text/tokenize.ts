import type { Atom } from './fold';
import { joined, type Lexicon } from './lexicon';
import { is, type MaybeToken, type Meanings, type Tag, type Token } from './token';

const LONGEST_PHRASE = 22;
const LONGEST_ABBREVIATION = 4;
const ARABIC_PREFIXES = [/^و(?=..)/, /^و?[بل](?=...)/, /^و?(?:بال|ال|لل)(?=...)/];
const PUNCTUATION: [string, Tag][] = [
  ['-', 'dash'],
  ['/\\', 'slash'],
  ['.', 'dot'],
  [',', 'comma'],
  [':', 'colon'],
  ['([【〔<「', 'open'],
  [')]】〕>」', 'close'],
  [';؛。!', 'stop'],
  ['&+', 'and'],
  ['°', 'dayAfter'],
  ['*●○◯〇◎✓✔√☑☒■★', 'tick'],
];

interface Phrase {
  text: string;
  meanings: Meanings;
  size: number;
}

function longestPhrase(first: string, rest: Atom[], lexicons: Lexicon[]): Phrase | undefined {
  let found: Phrase | undefined;
  let text = first;
  for (let size = 1; size <= rest.length + 1 && text.length <= LONGEST_PHRASE; size++) {
    const phrase = text;
    const meanings = lexicons.find((lexicon) => lexicon.has(phrase))?.get(phrase);
    if (meanings) found = { text, meanings, size };
    text = joined(text, rest[size - 1]?.text ?? '');
  }
  return found;
}

function phraseAt(atoms: Atom[], index: number, lexicons: Lexicon[]): Phrase {
  const text = atoms[index]?.text ?? '';
  if (/^\d/.test(text)) return { text, meanings: { number: Number(text) }, size: 1 };
  const rest = atoms.slice(index + 1, index + LONGEST_PHRASE);
  for (const stem of new Set([text, ...ARABIC_PREFIXES.map((prefix) => text.replace(prefix, ''))])) {
    const phrase = longestPhrase(stem, rest, lexicons);
    if (phrase) return phrase;
  }
  const tag = PUNCTUATION.find(([marks]) => marks.includes(text))?.[1] ?? 'plain';
  return { text, meanings: { [tag]: 0 }, size: 1 };
}

function endsAbbreviation(atoms: Atom[], index: number, previous: MaybeToken): boolean {
  const word = atoms[index - 1]?.text ?? '';
  const isShort = word.length <= LONGEST_ABBREVIATION || is(previous, 'shortWeekday', 'to');
  return atoms[index]?.text === '.' && word >= 'a' && isShort;
}

/** The longest known phrase wins, and then the first lexicon that has it. */
export function tokenize(atoms: Atom[], lexicons: Lexicon[]): Token[] {
  const tokens: Token[] = [];
  for (let index = 0; index < atoms.length;) {
    const { text, meanings, size } = phraseAt(atoms, index, lexicons);
    const token = { text, meanings, glued: atoms[index]?.glued ?? false };
    if (!is(token, 'filler') && !endsAbbreviation(atoms, index, tokens.at(-1))) tokens.push(token);
    index += size;
  }
  return tokens;
}
