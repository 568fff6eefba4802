import type { Language } from '../../core/languages';
import en from './en.jsonc';
import vi from './vi.jsonc';

/** The asset that holds the `Knowledge` of each language. */
export const KNOWLEDGE: Record<Language, number> = {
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
  vi,
  zh: en,
};
