import { sortBy } from '../lists';
import { boxAround, type Box, type Word } from './tesseractWords';

const SURE_FROM = 85;
const LATIN_OR_DATE = /[A-Za-z]{2}|^\d+[/.-]\d+[/.-]\d+$/;
const NUMBER = /^[\d.,]+$/;
const UNIT = String.raw`(mg|mcg|m[lL]|IU)(?![a-z])`;
const BARE_UNIT = new RegExp(`^${UNIT}`);
const STRENGTH = new RegExp(String.raw`([\d.,]+)${UNIT}`);
/** A number, and the stray characters into which the unit after it was turned. */
const NUMBER_AND_NOISE = /\d[!-'*-.0-~\u0e50-\u0e59]*/g;
const DIGITS_AS_LETTERS = /(?<![A-Za-z])[\d.]*[SsOolI][\dSsOolI.]*(?=mc?g)/;
const LONG_NUMBER_AT_END = /\d{3,}$/;

function holds(outer: Box, inner: Box): boolean {
  const [x, y] = [(inner.left + inner.right) / 2, (inner.top + inner.bottom) / 2];
  return x >= outer.left && x <= outer.right && y >= outer.top && y <= outer.bottom;
}

const overlap = (a: Box, b: Box): boolean => holds(a, b) || holds(b, a);

/** Turns "정500019" back into "정500mg", with only the digits on which both readings agree. */
function withStrength(word: Word, inEnglish: string): Word | null {
  const [, digits, unit] = STRENGTH.exec(inEnglish) ?? [];
  if (!digits || !unit) return null;
  if (DIGITS_AS_LETTERS.test(word.text))
    return { ...word, text: word.text.replace(DIGITS_AS_LETTERS, digits), weakestNumber: 0 };
  if (STRENGTH.test(word.text)) return null;

  const endings = Array.from(digits, (_, start) => digits.slice(start));
  for (const [misread] of word.text.matchAll(NUMBER_AND_NOISE)) {
    const agreed = endings.find((ending) => misread.startsWith(ending));
    if (!agreed) continue;
    const weakestNumber = agreed === digits ? SURE_FROM : 0;
    return { ...word, text: word.text.replace(misread, agreed + unit), confidence: SURE_FROM, weakestNumber };
  }
  return null;
}

function crossChecked(word: Word, english: Word[]): Word {
  const inEnglish = english.flatMap((other) => (overlap(word, other) ? other.text : [])).join(' ');
  const [number = ''] = LONG_NUMBER_AT_END.exec(word.text) ?? [];
  return withStrength(word, inEnglish) ?? (inEnglish.includes(number) ? word : { ...word, weakestNumber: 0 });
}

/**
 * The models for Thai, Korean, Chinese and Japanese make digits and noise of Latin print, such as a drug's name
 * or "mg". This takes those words from a reading of the same page in English.
 */
export function withLatinWords(line: Word[], page: Word[]): Word[] {
  const box = boxAround(line);
  const english = page.filter((word) => holds(box, word));
  const better = english.filter((word) => {
    const rivals = line.filter((own) => overlap(word, own));
    const isLikelier = BARE_UNIT.test(word.text) || rivals.some(({ weakest }) => weakest < word.confidence);
    const isSure = word.confidence >= SURE_FROM && LATIN_OR_DATE.test(word.text);
    return isSure && isLikelier && rivals.every((own) => holds(word, own));
  });
  const kept = line.filter((own) => !better.some((word) => holds(word, own)));
  // The "40" of "40 mg", when the two had been read as one word.
  const orphans = english.filter(
    (word) =>
      NUMBER.test(word.text) &&
      line.some((own) => !kept.includes(own) && holds(own, word) && own.text.startsWith(word.text)),
  );
  return sortBy(
    [...new Set([...better, ...orphans]), ...kept.map((own) => crossChecked(own, english))],
    ({ left }) => left,
  );
}
