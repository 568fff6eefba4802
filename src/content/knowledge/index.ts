import type { Language } from '../../core/languages';
import en from './en.jsonc';
import es from './es.jsonc';
import pt from './pt.jsonc';
import vi from './vi.jsonc';

/** The asset that holds the `Knowledge` of each language. */
export const KNOWLEDGE: Record<Language, number> = {
  ar: en,
  de: en,
  en,
  es,
  fr: en,
  id: en,
  ja: en,
  ko: en,
  pt,
  th: en,
  vi,
  zh: en,
};
