import { plainDigits } from './numbers/digits';

// Latin accents, Arabic vowel marks and tatweel, and Thai tone marks.
// Thai vowels and Japanese voicing marks stay, because they tell words apart.
const MARKS = /[\u0300-\u036f\u064b-\u065f\u0670\u0e47-\u0e4c]|\u0640/g;

const LETTERS: Record<string, string> = {
  đ: 'd',
  ð: 'd',
  ß: 'ss',
  œ: 'oe',
  æ: 'ae',
  ø: 'o',
  ٱ: 'ا',
  ة: 'ه',
  ى: 'ي',
  ی: 'ي',
  ک: 'ك',
};
const VARIANTS = new RegExp(`[${Object.keys(LETTERS).join('')}]`, 'g');

const KATAKANA = /[\u30a1-\u30f6]/g;
const KATAKANA_OFFSET = 0x60;

/** Text for comparing, not showing: one case, width, kana and set of digits, with no accents. */
export function fold(text: string): string {
  return plainDigits(text)
    .normalize('NFKD')
    .toLowerCase()
    .replace(MARKS, '')
    .normalize('NFC')
    .replace(VARIANTS, (letter) => LETTERS[letter] ?? letter)
    .replace(KATAKANA, (kana) => String.fromCharCode(kana.charCodeAt(0) - KATAKANA_OFFSET));
}
