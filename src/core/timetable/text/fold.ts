import { plainDigits } from '../../numbers';
import { fold } from '../../text';

// Recognition loses these too often for a match to depend on them.
const THAI_VOWEL_MARKS = /[\u0e31\u0e34-\u0e3a\u0e4d]/g;
// Its vowel mark is all that tells March (มี.ค.) from January (ม.ค.), so it is spelled out first.
const THAI_MARCH = /ม ?ี ?\.? ?ค(?![ก-๎])/g;
// The Thai era (พ.ศ.) is spelled like "Wed. Fri.", and the size of a year gives its era anyway.
const THAI_ERA = /[พค] ?\.? ?ศ ?\.? ?(?=2[05]\d\d)/g;
const HAN_DIGITS = '一二三四五六七八九';
const HAN_NUMBER = `(?:[二三四五]?十[${HAN_DIGITS}]?|[${HAN_DIGITS}])`;
const HAN_QUANTITY = new RegExp(
  `${HAN_NUMBER}(?=[次回])|(?<![周週期拜])${HAN_NUMBER}(?=[月日号號点點时時分])`,
  'g',
);
const EMPTY_CELL = /\|(?: ?- ?(?=\||$)| +(?=\|))/g;
const DIGIT_LOOKALIKES = /(?<![\wÀ-ỹ])[\dOoIl]{1,4}(?:[:/.][\dOoIl]{1,4}){1,2}\b/g;

const VARIANTS: [RegExp, string][] = [
  [THAI_VOWEL_MARKS, ''],
  [/[’‘`]/g, "'"],
  [/[-‐-―−~〜→]+>?|ー(?= ?\d)/g, '-'],
  [/[、،・·•‧ㆍᆞ]/g, ','],
  [/٫/g, '.'],
];

function hanValue(numeral: string): string {
  const digit = (text = ''): number => (text ? HAN_DIGITS.indexOf(text) + 1 : 0);
  const [tens, units] = numeral.split('十');
  return String(units === undefined ? digit(tens) : (digit(tens) || 1) * 10 + digit(units));
}

function repairDigits(text: string): string {
  return /\d/.test(text) ? text.replace(/o/gi, '0').replace(/[Il]/g, '1') : text;
}

/** One spelling for all the ways in which a text is printed or misread. */
export function foldPrint(text: string): string {
  const repaired = plainDigits(text.replaceAll('º', '°'))
    .replace(DIGIT_LOOKALIKES, repairDigits)
    .replace(HAN_QUANTITY, hanValue)
    .replace(THAI_MARCH, 'มีนาคม')
    .replace(THAI_ERA, ' ');
  return VARIANTS.reduce((result, [variant, usual]) => result.replace(variant, usual), fold(repaired));
}

const UNSPACED = '[\u0e01-\u0e4e\u3041-\u30ff\u4e00-\u9fff\uac00-\ud7a3]';
const LETTER_PAIRS = new RegExp(`${UNSPACED} ?(?=${UNSPACED})`, 'g');
const LETTER_GAPS = new RegExp(` ?(${UNSPACED}) ?`, 'g');

/** Closes up Chinese, Japanese, Korean and Thai when recognition has put spaces between most letters. */
export function closeGaps(page: string): string {
  const pairs = page.match(LETTER_PAIRS) ?? [];
  const spaced = pairs.filter((pair) => pair.endsWith(' '));
  return spaced.length * 2 > pairs.length ? page.replace(LETTER_GAPS, '$1') : page;
}

export interface Atom {
  text: string;
  glued: boolean;
}

/** Numbers, Latin and Arabic words, and single characters of everything else. Table bars count as spaces. */
export function atomsOf(line: string): Atom[] {
  return foldPrint(line)
    .replace(EMPTY_CELL, '| × ')
    .split(/[\s|¦_\u2500-\u257f]+/)
    .flatMap((chunk) =>
      (chunk.match(/\d+|[a-z]+|[ء-ي]+|./g) ?? []).map((text, index) => ({ text, glued: index > 0 })),
    );
}
