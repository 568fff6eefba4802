import type { Language } from '../core/languages';
import en from './locales/en.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** The keys of the English source, less the plural form that some languages lack. */
type Translated<Source> = {
  [Key in keyof Source as Key extends `${string}_one` ? never : Key]: Translated<Source[Key]>;
};
type Catalogue = Translated<typeof en>;

const TRANSLATIONS: Record<Exclude<Language, 'en'>, () => Promise<{ default: Catalogue }>> = {
  vi: () => import('./locales/vi.json'),
  es: () => import('./locales/es.json'),
  fr: () => import('./locales/fr.json'),
  de: () => import('./locales/de.json'),
  pt: () => import('./locales/pt.json'),
  zh: () => import('./locales/zh.json'),
  ja: () => import('./locales/ja.json'),
  ko: () => import('./locales/ko.json'),
  id: () => import('./locales/id.json'),
  ar: () => import('./locales/ar.json'),
  th: () => import('./locales/th.json'),
};

export async function loadCatalogue(language: Language): Promise<Catalogue> {
  return language === 'en' ? en : (await TRANSLATIONS[language]()).default;
}
