import { fold } from '../../text';

/** Phrases separated by "|". A "*" at either end of one lets the word go on in that direction. */
export type PhraseList = string;

export interface Spelling {
  /** False where spaces are absent or unreliable: they are dropped, and a phrase matches anywhere. */
  spaces: boolean;
  /** True where accents tell many words apart, so that those typed are respected. */
  accents: boolean;
  /** The lengths of the character n-grams that questions are compared by. */
  grams: number[];
  /** Clitics and endings that may be attached to any listed word. */
  prefixes: PhraseList;
  suffixes: PhraseList;
  /** "from>to" pairs applied before anything else: shorthand, dialect, traditional characters. */
  rewrites: PhraseList;
}

/** Brings texts to the form they are compared in. It takes many at once because that is far quicker. */
export type Normalise = (texts: string[]) => string[];

const SEPARATORS = /[^a-z0-9%\n\u0621-\u06d3\u0e01-\u0e4e\u3005\u3041-\u30fa\u30fc\u3131-\ud7a3]+/g;

export function phrasesOf(list: PhraseList): string[] {
  return list.split('|').filter(Boolean);
}

/** Numbers always stand apart, and so do Latin words in a script without spaces. */
function separateWords(text: string, spaces: boolean): string {
  const words = fold(text).replace(SEPARATORS, ' ');
  const joined = spaces ? words : words.replace(/([^a-z0-9]) /g, '$1').replace(/[a-z]+/g, ' $& ');
  return joined.replace(/\d+|%/g, ' $& ').replace(/ {2,}/g, ' ');
}

export function createNormaliser({ spaces, rewrites }: Spelling): Normalise {
  const separate: Normalise = (texts) =>
    texts.length === 0
      ? []
      : separateWords(texts.map((text) => text.replaceAll('\n', ' ')).join('\n'), spaces)
          .split('\n')
          .map((line) => line.trim());

  const pairs = phrasesOf(rewrites).map((pair) => pair.split('>'));
  if (pairs.length === 0) return separate;
  const sources = separate(pairs.map(([from = '']) => from));
  const targets = separate(pairs.map(([, to = '']) => to));
  const targetOf = new Map(sources.map((source, index) => [source, targets[index]]));
  const anySource = sources.sort((a, b) => b.length - a.length).join('|');
  const pattern = new RegExp(
    spaces ? `(^| )(${anySource})(?= |$)` : `()(${anySource.replace(/[a-z]+/g, '\\b$&\\b')})`,
    'g',
  );
  const rewrite = (_: string, before: string, source: string): string => before + targetOf.get(source);
  return (texts) => separate(texts).map((text) => text.replace(pattern, rewrite));
}
