import { plainDigits } from '../numbers';

/** About five dense pages. */
export const MAX_TEXT_LENGTH = 20_000;

/** A number, a word, a mark, a column gap, or one letter of a script that does not space its words. */
export interface Piece {
  key: string;
  start: number;
  end: number;
}

const THAI_MARKS = '\u0e31\u0e34-\u0e3a\u0e47-\u0e4e';
const HAN_AND_KANA = '\u3005\u3041-\u30fa\u30fc\u3400-\u9fff';
const UNSPACED = `\u0e01-\u0e46${HAN_AND_KANA}\uac00-\ud7a3`;
const LATIN = 'a-zA-Z\u00c0-\u00d6\u00d8-\u00f6\u00f8-\u024f\u0391-\u03c9\u1e00-\u1eff';
const ARABIC = '\u0621-\u065f\u0670-\u06d3';

const DATE = String.raw`\d{4}[-/.]\d\d?[-/.]\d\d?|(?:0?[1-9]|[1-3]\d)[-/.](?:0?[1-9]|[1-3]\d)[-/.](?:\d{4}|[2-7]\d)(?![\d.,]| ?[mM][gG])`;
const DATE_IN_WORDS = String.raw`(?:\d{1,4} ?[年년] ?)?\d\d? ?[月월] ?\d\d? ?[日일]`;
const CLOCK = String.raw`\d\d?[:h][0-5]\d(?!\d)`;
const SPACED_THOUSANDS = String.raw`(?<![a-zA-Z])(?:\d{1,3}(?: 000){1,2}|[12] \d\d0)(?!\d)`;
const FRACTION = String.raw`(?:(?<![-\d] ?)1 )?(?:1/[24]|3/4)(?![\d/]|[.,]\d)`;
const NUMBER = String.raw`(?:(?<=^| )\.)?\d+(?:[.,٫٬]\d+)*`;
const PIECE = new RegExp(
  [
    DATE,
    DATE_IN_WORDS,
    CLOCK,
    SPACED_THOUSANDS,
    FRACTION,
    NUMBER,
    `[${LATIN}]+`,
    `[${ARABIC}]+`,
    ' {2,}',
    `\\S[${THAI_MARKS}]*`,
  ].join('|'),
  'g',
);
const ASCII = /^[ -~]*$/;
const MARKS = new RegExp(`[\u0300-\u036f\u0640\u064b-\u065f\u0670${THAI_MARKS}]`, 'g');
const LETTER = new RegExp(`^[${LATIN}${ARABIC}${UNSPACED}]`);
const UNSPACED_LETTER = new RegExp(`^[${UNSPACED}]`);
const ARABIC_SCRIPT = /[\u0600-\u06ff\ufb50-\ufdff\ufe70-\ufefc]/;
const SPACE_IN_CJK = new RegExp(`([${HAN_AND_KANA}]) (?=[${HAN_AND_KANA}](?![${HAN_AND_KANA}]))`, 'g');
const LONE_LETTER = `[${UNSPACED}][${THAI_MARKS}]{0,3}`;
const SPACED_LETTERS = new RegExp(
  `(?<![${UNSPACED}${THAI_MARKS}])${LONE_LETTER}(?: ${LONE_LETTER}){2,}`,
  'g',
);
/** Recognition takes 夕 (evening) for the kana タ, which would lose a dose. */
const EVENING_AS_KANA = /(?<![\u30a1-\u30fa\u30fc])タ(?![\u30a1-\u30fa\u30fc])/g;
const SAME_LETTER: Record<string, string> = {
  đ: 'd',
  ß: 'ss',
  ة: 'ه',
  ى: 'ي',
  μ: 'u',
  ำ: 'า',
  ae: 'a',
  oe: 'o',
  ue: 'u',
};

export const isLetters = (key: string): boolean => LETTER.test(key);
export const isUnspaced = (key: string): boolean => UNSPACED_LETTER.test(key);
export const hasArabic = (text: string): boolean => ARABIC_SCRIPT.test(text);

/** Drops what recognition and typists lose: case, accents, Thai and Arabic marks, umlauts. */
export function fold(text: string): string {
  const lower = text.toLowerCase();
  const bare = ASCII.test(lower) ? lower : lower.normalize('NFD').replace(MARKS, '').normalize('NFC');
  return bare.replace(/[đßةىμำ]|[aou]e/g, (letter) => SAME_LETTER[letter] ?? letter);
}

/** Repairs digits read as letters in front of a unit: "5OO mg", "l0 mg". */
function repairDigits(line: string): string {
  return line.replace(/\b[\dlI][\dOo]{1,5}(?= ?(?:mg|mcg|MG|MCG|IU|UI)\b)/g, (digits) =>
    digits.replace(/[lI]/, '1').replace(/o/gi, '0'),
  );
}

/** A printed line with plain digits and dashes, and without the spaces that recognition puts between letters. */
export function tidy(line: string): string {
  return repairDigits(plainDigits(line.replace(/[①-⑳]/g, '$&) ')))
    .replace(/\u0e4d([\u0e48-\u0e4b]?)\u0e32/g, '$1\u0e33')
    .replace(/[\u2010-\u2015\u2212~〜]/g, '-')
    .replace(/\t|[-._=]{3,}/g, '  ')
    .replace(/(\d)['’](?=\d{3})/g, '$1')
    .replace(SPACED_LETTERS, (letters) => letters.replaceAll(' ', ''))
    .replace(SPACE_IN_CJK, '$1')
    .replace(EVENING_AS_KANA, '夕')
    .trim();
}

export function piecesOf(line: string): Piece[] {
  return Array.from(line.matchAll(PIECE), ({ 0: text, index }) => ({
    key: text.startsWith(' ') ? '|' : fold(text),
    start: index,
    end: index + text.length,
  }));
}
