import type { Language } from '../languages';
import { fold } from './text';
import { DAY_HOURS, has, type Meaning, PLAIN_KINDS } from './tokens';
import { WORDS } from './words';
import { international } from './words/international';
import { MEANINGS, type WordList } from './words/wordList';

/** Folded phrases and the tokens that each stands for. */
export type Vocabulary = Map<string, Meaning[]>;

export interface Lexicon {
  lookUp: (key: string) => Meaning[] | undefined;
  shortDays: Map<string, number>;
  nonDailyWords: string[];
  customs: Pick<WordList, 'timesIn2x1' | 'intervalFirst' | 'amountsPerDay'>;
}

export const LATIN_LANGUAGES: Language[] = ['en', 'es', 'pt', 'fr', 'de', 'id', 'vi'];
const SHORTEST_FOREIGN_WORD = 5;

const vocabularies = new Map<WordList, Vocabulary>();

function keysOf(phrases: string): string[] {
  return fold(phrases).replace(/[\s.]/g, '').split(',').filter(Boolean);
}

function withPrefixes(bare: Vocabulary, prefixes: string[]): Vocabulary {
  const vocabulary = new Map(bare);
  bare.forEach((meanings, key) => {
    if (key.length < 2) return;
    for (const prefix of prefixes) if (!bare.has(prefix + key)) vocabulary.set(prefix + key, meanings);
  });
  return vocabulary;
}

function buildVocabulary({
  phrases,
  numbers = {},
  days = {},
  weekdays = [],
  dayEndings = '',
  prefixes,
}: WordList): Vocabulary {
  const vocabulary: Vocabulary = new Map();
  const listed: Partial<Record<string, string>> = phrases;
  const add = (entry: string | undefined, meanings: Meaning[]): void => {
    if (entry) keysOf(entry).forEach((key) => vocabulary.set(key, meanings));
  };
  PLAIN_KINDS.forEach((kind) => add(phrases[kind], [{ kind, value: NaN }]));
  Object.entries(MEANINGS).forEach(([name, meanings]) => add(listed[name], meanings));
  Object.entries(numbers).forEach(([value, entry]) =>
    add(entry, [{ kind: 'numberWord', value: Number(value) }]),
  );
  Object.entries(days).forEach(([count, entry]) =>
    add(entry, [{ kind: 'span', value: Number(count) * DAY_HOURS, scale: 'day' }]),
  );
  weekdays.forEach((entry, index) => {
    const weekday: Meaning = { kind: 'weekday', value: index + 1 };
    add(entry, [weekday]);
    for (const ending of keysOf(dayEndings))
      for (const key of keysOf(entry))
        vocabulary.set(key + ending, [weekday, ...(vocabulary.get(ending) ?? [])]);
  });
  return prefixes ? withPrefixes(vocabulary, keysOf(prefixes)) : vocabulary;
}

export function vocabularyOf(words: WordList): Vocabulary {
  const vocabulary = vocabularies.get(words) ?? buildVocabulary(words);
  vocabularies.set(words, vocabulary);
  return vocabulary;
}

function rulesOutDaily(meanings: Meaning[] = []): boolean {
  return (
    has(meanings, 'weekday', 'notDaily') || meanings.some(({ scale, value }) => scale && value > DAY_HOURS)
  );
}

/**
 * A language's own words, then English and Latin. Other languages lend their non-daily words,
 * so that a wrong guess of language cannot turn a weekly drug into a daily one.
 */
export function lexiconOf(language: Language): Lexicon {
  const words = WORDS[language];
  const own = vocabularyOf(words);
  const english = vocabularyOf(WORDS.en);
  const latin = vocabularyOf(international);
  const related = LATIN_LANGUAGES.includes(language)
    ? LATIN_LANGUAGES.map((other) => vocabularyOf(WORDS[other]))
    : [];
  const borrow = (key: string): Meaning[] | undefined =>
    key.length < SHORTEST_FOREIGN_WORD
      ? undefined
      : related.find((other) => other.has(key) && rulesOutDaily(other.get(key)))?.get(key);
  return {
    lookUp: (key) => own.get(key) ?? english.get(key) ?? latin.get(key) ?? borrow(key),
    shortDays: new Map(
      words.shortDays?.flatMap((entry, index) => keysOf(entry).map((key) => [key, index + 1])),
    ),
    nonDailyWords: [...own.keys()].filter((key) => rulesOutDaily(own.get(key))),
    customs: words,
  };
}
