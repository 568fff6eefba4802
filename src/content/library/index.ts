import type { Language } from '../../core/languages';
import en from './en.jsonc';

/** The asset that holds the `LibraryWords` of each language. */
export const LIBRARY_WORDS: Record<Language, number> = {
  ar: en,
  de: en,
  en,
  es: en,
  fr: en,
  id: en,
  ja: en,
  ko: en,
  pt: en,
  th: en,
  vi: en,
  zh: en,
};
