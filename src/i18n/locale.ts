import { languageOf, type Language } from '../core/languages';

export interface DeviceLocale {
  /** BCP-47, the preferred first. */
  tags: string[];
  /** ISO: 1 is Monday. Null where the system does not say. */
  firstWeekday: number | null;
  uses24Hours: boolean | null;
}

export const LANGUAGE_NAMES: Record<Language, string> = {
  vi: 'Tiếng Việt',
  en: 'English',
  es: 'Español',
  fr: 'Français',
  de: 'Deutsch',
  pt: 'Português',
  zh: '中文',
  ja: '日本語',
  ko: '한국어',
  id: 'Bahasa Indonesia',
  ar: 'العربية',
  th: 'ไทย',
};

const HOME_REGION: Record<Language, string> = {
  vi: 'VN',
  en: 'US',
  es: 'ES',
  fr: 'FR',
  de: 'DE',
  pt: 'BR',
  zh: 'CN',
  ja: 'JP',
  ko: 'KR',
  id: 'ID',
  ar: 'AE',
  th: 'TH',
};

// From CLDR's week data. Every other region starts on Monday.
const SUNDAY_FIRST =
  'AG AS BD BR BS BT BW BZ CA CO DM DO ET GT GU HK HN ID IL IN JM JP KE KH KR LA MH MM MO MT MX MZ NI NP PA PE PH PK PR PT PY SA SG SV TH TT TW UM US VE VI WS YE ZA ZW';
const SATURDAY_FIRST = 'AF BH DJ DZ EG IQ IR JO KW LY OM QA SD SY';

export function deviceLanguage({ tags }: DeviceLocale): Language {
  return tags.map(languageOf).find(Boolean) ?? 'en';
}

/** The region that the phone pairs with the language, or else the phone's own. */
export function regionFor(language: Language, { tags }: DeviceLocale): string {
  const candidates = [...tags.filter((tag) => languageOf(tag) === language), ...tags];
  return candidates.map((tag) => /-([A-Z]{2}|\d{3})\b/.exec(tag)?.[1]).find(Boolean) ?? HOME_REGION[language];
}

export function firstWeekdayIn(region: string): number {
  if (SUNDAY_FIRST.includes(region)) return 7;
  return SATURDAY_FIRST.includes(region) ? 6 : 1;
}
