import { parseNumber } from '../../src/core/numbers';

export function answer({
  lang,
  text,
  whole,
}: {
  lang: string;
  text: string;
  whole: boolean;
}): number | string {
  const parsed = parseNumber(text, { locale: lang, whole });
  return parsed.kind === 'number' ? parsed.value : parsed.kind;
}
