export const LANGUAGES = ['vi', 'en', 'es', 'fr', 'de', 'pt', 'zh', 'ja', 'ko', 'id', 'ar', 'th'] as const;
export type Language = (typeof LANGUAGES)[number];

/** The app language of a BCP-47 tag. Android can still call Indonesian "in". */
export function languageOf(tag: string): Language | undefined {
  const code = tag.toLowerCase().split(/[-_]/)[0];
  return LANGUAGES.find((language) => language === (code === 'in' ? 'id' : code));
}
