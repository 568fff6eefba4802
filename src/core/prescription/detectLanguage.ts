import type { Language } from '../languages';
import { sortBy, sum } from '../lists';
import { LATIN_LANGUAGES, vocabularyOf } from './lexicon';
import { phrasesOf } from './phrases';
import { MAX_TEXT_LENGTH, type Piece, piecesOf, tidy } from './text';
import { WORDS } from './words';

/** From this score on, a reading is in the right script and another need not be tried. */
export const GOOD_KEYWORD_SCORE = 6;

interface Script {
  letters: RegExp;
  languages: Language[];
  /** Shorter keywords turn up in noise, and count for little. */
  keywordLength: number;
}

interface Score {
  language: Language;
  score: number;
}

const LATIN: Script = { letters: /[a-z]/gi, languages: LATIN_LANGUAGES, keywordLength: 4 };
const OTHER_SCRIPTS: Script[] = [
  { letters: /[\u3041-\u30fa\u3400-\u9fff]/g, languages: ['zh', 'ja'], keywordLength: 2 },
  { letters: /[\uac00-\ud7a3]/g, languages: ['ko'], keywordLength: 2 },
  { letters: /[\u0621-\u064a]/g, languages: ['ar'], keywordLength: 3 },
  { letters: /[\u0e01-\u0e2e]/g, languages: ['th'], keywordLength: 3 },
];
const OWN_LETTERS: Partial<Record<Language, RegExp>> = {
  vi: /[đơưă\u1ea0-\u1ef9]/gi,
  es: /ñ|ón\b/gi,
  pt: /ão|õe/gi,
  fr: /[èùû]/gi,
  de: /[äöüß]/gi,
  ja: /[\u3041-\u30fa]{2}/g,
};
const FEWEST_LETTERS = 4;
const SHORT_KEYWORD = 0.2;
const OWN_LETTER = 0.5;
const MOST_OWN_LETTERS = 4;
const LEAST_LATIN_SCORE = 1;
/** Drug names and directions are often in English on a page of another language. */
const ENGLISH_DISCOUNT = 0.7;
const LATIN_DISCOUNT = 0.15;

const countOf = (text: string, letters?: RegExp): number => (letters && text.match(letters)?.length) ?? 0;
const bestOf = (scores: Score[]): Score | undefined =>
  sortBy(scores, ({ language, score }) => -score * (language === 'en' ? ENGLISH_DISCOUNT : 1))[0];

function scoresIn(text: string, pieces: Piece[], { letters, languages, keywordLength }: Script): Score[] {
  if (countOf(text, letters) < FEWEST_LETTERS) return [];
  const vocabularies = languages.map((language) => vocabularyOf(WORDS[language]));
  const phrases = phrasesOf(pieces, (key) => vocabularies.find((words) => words.has(key))?.get(key));
  const keywords = [...new Set(phrases.filter(({ meanings }) => meanings).map(({ key }) => key))];
  return languages.map((language) => {
    const own = keywords.filter((key) => vocabularyOf(WORDS[language]).has(key));
    const forWords = sum(own.map((key) => (key.length < keywordLength ? SHORT_KEYWORD : 1)));
    const forLetters = OWN_LETTER * Math.min(MOST_OWN_LETTERS, countOf(text, OWN_LETTERS[language]));
    return { language, score: forWords + forLetters };
  });
}

/** The language of tidy text that is already cut into pieces. */
export function languageOfPieces(text: string, pieces: Piece[]): Language | null {
  const other = bestOf(OTHER_SCRIPTS.flatMap((script) => scoresIn(text, pieces, script)));
  if (other && other.score >= GOOD_KEYWORD_SCORE / 2) return other.language;
  const latin = bestOf(scoresIn(text, pieces, LATIN));
  if (!latin || latin.score < LEAST_LATIN_SCORE) return other?.language ?? null;
  return other && other.score >= latin.score * LATIN_DISCOUNT ? other.language : latin.language;
}

/** Null when neither the script nor any keyword tells. */
export function detectLanguage(printed: string): Language | null {
  const text = tidy(printed.slice(0, MAX_TEXT_LENGTH));
  return languageOfPieces(text, piecesOf(text));
}

/** About the number of different keywords of the best-fitting language. The better of two readings scores higher. */
export function keywordScore(printed: string): number {
  const text = tidy(printed.slice(0, MAX_TEXT_LENGTH));
  const pieces = piecesOf(text);
  const top = (scripts: Script[]): number =>
    Math.max(0, ...scripts.flatMap((script) => scoresIn(text, pieces, script)).map(({ score }) => score));
  return top([LATIN]) + top(OTHER_SCRIPTS);
}
