const ARABIC_AND_THAI_DIGITS = /[\u0660-\u0669\u06f0-\u06f9\u0e50-\u0e59]/g;
const INVISIBLE = /[\u061c\u200b-\u200f\u202a-\u202e\u2066-\u2069\ufeff]/g;

/** NFKC text with Western digits and no direction marks. "1½" becomes "1 1/2". */
export function plainDigits(text: string): string {
  return text
    .replace(/(\p{Nd})([¼-¾⅐-⅞])/gu, '$1 $2')
    .normalize('NFKC')
    .replace(ARABIC_AND_THAI_DIGITS, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(INVISIBLE, '')
    .replaceAll('\u2044', '/');
}
