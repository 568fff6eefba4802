import type { Language } from '../../languages';
import { WORDS } from '../words';
import { CUES, type WordList } from '../words/wordList';
import { foldPrint } from './fold';
import type { Meanings, Tag } from './token';

/** Folded phrases, with spaces only between Latin words. */
export type Lexicon = Map<string, Meanings>;

const isLatin = (letter = ''): boolean => letter >= 'a' && letter <= 'z';

export function joined(phrase: string, atom: string): string {
  return isLatin(phrase.at(-1)) && isLatin(atom[0]) ? `${phrase} ${atom}` : phrase + atom;
}

type Sense = [spellings: string, tag: Tag, value: number];

function sensesOf(words: WordList): Sense[] {
  const counted = (tag: Tag, list: string[] = [], first = 1): Sense[] =>
    list.map((spellings, index) => [spellings, tag, first + index]);
  const cued = (cues: WordList['cues'] = {}): Sense[] => CUES.map((cue) => [cues[cue] ?? '', cue, 0]);
  return [
    ...counted('monthName', words.months),
    ...counted('weekday', words.weekdays),
    ...counted('shortWeekday', words.shortWeekdays),
    ...counted('spelled', words.numbers),
    ...counted('spelled', words.halves, 1.5),
    ...counted('ordinal', words.ordinals),
    ...Object.entries(words.eras ?? {}).map(([spellings, year]): Sense => [spellings, 'era', year]),
    ...Object.values(words.duals ?? {}).map((spellings): Sense => [spellings, 'dual', 2]),
    ...cued(words.duals),
    ...cued(words.cues),
  ].filter((sense) => sense[0]);
}

function build(words: WordList): Lexicon {
  const lexicon: Lexicon = new Map();
  const senses = sensesOf(words);
  // Folding the whole list at once is several times quicker than word by word.
  const folded = foldPrint(senses.map(([spellings]) => spellings).join('#'))
    .replace(/([a-z] (?=[a-z]))|\s/g, '$1')
    .split('#');
  senses.forEach(([, tag, value], index) => {
    for (const phrase of folded[index]?.split('|') ?? []) {
      const meanings = lexicon.get(phrase) ?? {};
      meanings[tag] = value;
      lexicon.set(phrase, meanings);
    }
  });
  return lexicon;
}

const lexicons = new Map<Language, Lexicon>();

export function lexiconOf(language: Language): Lexicon {
  const lexicon = lexicons.get(language) ?? build(WORDS[language]);
  lexicons.set(language, lexicon);
  return lexicon;
}
