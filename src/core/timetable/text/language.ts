import { languageOf, LANGUAGES, type Language } from '../../languages';
import { sortBy, sum } from '../../lists';
import { atomsOf, type Atom } from './fold';
import { joined, lexiconOf } from './lexicon';

const IN_LATIN_SCRIPT: Language[] = ['en', 'vi', 'es', 'fr', 'de', 'pt', 'id'];
const SCRIPTS: [RegExp, Language[]][] = [
  [/[a-z]{3}/, IN_LATIN_SCRIPT],
  [/[一-鿿]/, ['zh', 'ja']],
  [/[가-힣]/, ['ko']],
  [/[ء-ي]/, ['ar']],
  [/[ก-ฮ]/, ['th']],
];
const LONGEST_CLUE = 5;
const LOCALE_HEAD_START = 1;

/** Every run of a few atoms. Short Latin words belong to too many languages to be a clue. */
function cluesIn(lines: Atom[][]): string[] {
  const clues = new Set<string>();
  for (const atoms of lines) {
    atoms.forEach((_, start) => {
      let phrase = '';
      for (const { text } of atoms.slice(start, start + LONGEST_CLUE)) {
        if (text < 'a' && !(phrase && text === '.')) break;
        phrase = joined(phrase, text);
        clues.add(phrase);
      }
    });
  }
  return [...clues].filter((clue) => !/^[a-z]{1,2}$/.test(clue));
}

/**
 * The languages whose words a document is read with, the likeliest first.
 * English is always among them, because forms everywhere mix it in.
 */
export function languagesOf(lines: Atom[][], locale: string): Language[] {
  const clues = cluesIn(lines);
  const own = languageOf(locale) ?? 'en';
  const page = lines.flatMap((atoms) => atoms.map(({ text }) => text)).join(' ');
  const candidates = new Set<Language>([own, 'en']);
  for (const [script, languages] of SCRIPTS) {
    if (script.test(page)) languages.forEach((language) => candidates.add(language));
  }
  const scored = [...candidates].map((language) => {
    const lexicon = lexiconOf(language);
    const letters = sum(clues.filter((clue) => lexicon.has(clue)).map((clue) => clue.length));
    return { language, score: letters + (language === own ? LOCALE_HEAD_START : 0) };
  });
  const ranked = sortBy(scored, ({ score }) => -score);
  const best = ranked[0]?.score ?? 0;
  const foreign = ranked.find(({ language }) => language !== 'en');
  const clashesWithEnglish = IN_LATIN_SCRIPT.some((language) => language === foreign?.language);
  const isPresent = (foreign?.score ?? 0) > (clashesWithEnglish ? best / 2 : 0);
  return ranked
    .filter((entry) => entry.language === 'en' || (entry === foreign && isPresent))
    .map(({ language }) => language);
}

/** Shorter words turn up in the noise of a wrong script. */
const TELLING_CLUE = /.{4}|[一-鿿가-힣]{2}/;

/** How many different schedule words of one language a text holds. */
export function timetableKeywords(text: string): number {
  const clues = cluesIn(text.split('\n').map(atomsOf)).filter((clue) => TELLING_CLUE.test(clue));
  return Math.max(
    ...LANGUAGES.map((language) => clues.filter((clue) => lexiconOf(language).has(clue)).length),
  );
}
