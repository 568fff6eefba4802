import { parseNumber } from '../numbers';
import type { Lexicon } from './lexicon';
import { type Phrase, phrasesOf } from './phrases';
import { isLetters, type Piece } from './text';
import { is, type Kind, type Meaning, type Token } from './tokens';

const PUNCTUATION: [string, Kind][] = [
  [',،、', 'comma'],
  ['.;؛。!', 'end'],
  [':', 'colon'],
  ['([「【〔《<', 'open'],
  [')]」】〕》>', 'close'],
  ['|│', 'gap'],
];

const DATE = /^\d+[-/.]\d\d?[-/.]\d+$|[日일]$/;
/** Common or Buddhist era. */
const YEAR = /^(?:20[2-9]|25[6-9])\d$/;
const NO_DECIMAL_COMMA = /^(?:th|zh|ja|ko)/;

function readNumber(key: string, next: Phrase | undefined, locale: string): number {
  const parsed = parseNumber(key, { locale });
  if (parsed.kind === 'number') return parsed.value;
  // International units come in whole numbers, and so does "1,250" in a language with no decimal comma.
  const isWhole =
    next?.meanings?.[0]?.unit === 'IU' || (NO_DECIMAL_COMMA.test(locale) && /,\d\d0$/.test(key));
  return parsed.kind === 'ambiguous' && isWhole ? parsed.asThousands : NaN;
}

function readUnlisted(key: string, next: Phrase | undefined, locale: string): Meaning {
  if (isLetters(key)) return { kind: 'word', value: NaN };
  if (!/\d/.test(key))
    return { kind: PUNCTUATION.find(([marks]) => key && marks.includes(key))?.[1] ?? 'mark', value: NaN };
  const [, hours, minutes] = /^(\d+)[:h](\d+)$/.exec(key) ?? [];
  if (hours) return { kind: 'clock', value: 60 * Number(hours) + Number(minutes) };
  if (DATE.test(key) || (YEAR.test(key) && !is(next?.meanings?.[0], 'unit')))
    return { kind: 'date', value: NaN };
  return { kind: 'number', value: readNumber(key, next, locale) };
}

export function tokenize(pieces: Piece[], line: number, lexicon: Lexicon, locale: string): Token[] {
  const phrases = phrasesOf(pieces, lexicon.lookUp);
  return phrases.flatMap(({ key, start, end, meanings }, index) =>
    (meanings ?? [readUnlisted(key, phrases[index + 1], locale)]).map((meaning) => ({
      key,
      start,
      end,
      line,
      ...meaning,
    })),
  );
}
