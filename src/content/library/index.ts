import type { Language } from '../../core/languages';
import ar from './ar.jsonc';
import de from './de.jsonc';
import en from './en.jsonc';
import es from './es.jsonc';
import fr from './fr.jsonc';
import id from './id.jsonc';
import ja from './ja.jsonc';
import ko from './ko.jsonc';
import pt from './pt.jsonc';
import th from './th.jsonc';
import vi from './vi.jsonc';
import zh from './zh.jsonc';

/** The asset that holds the `LibraryWords` of each language. */
export const LIBRARY_WORDS: Record<Language, number> = {
  ar,
  de,
  en,
  es,
  fr,
  id,
  ja,
  ko,
  pt,
  th,
  vi,
  zh,
};
