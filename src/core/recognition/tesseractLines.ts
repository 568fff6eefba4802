import { groupBy, sum } from '../lists';
import type { Reading } from './reading';

/** Tesseract's table of words, and its plain text, which alone tells where the spaces are. */
export interface TesseractOutput {
  tsv: string;
  text: string;
}

interface Word {
  text: string;
  line: string;
  left: number;
  top: number;
  width: number;
  height: number;
  /** From 0 to 100. */
  confidence: number;
  spaced: boolean;
}

export interface TextLine {
  text: string;
  top: number;
  bottom: number;
  confidence: number;
  doubtful: boolean;
}

const WORD_LEVEL = '5';
/** In line heights. */
const COLUMN_GAP = 1.2;
const NOISE_BELOW = 35;
const SURE_FROM = 75;

const DIRECTION_MARKS = /[\u200e\u200f]/g;
const ARABIC = /[\u0600-\u06ff]/;
const DIGIT = /\p{N}/u;
/** Arabic and Thai digits are misread even with high confidence, and letters are misread as them. */
const UNRELIABLE_DIGIT = /[\u0660-\u0669\u06f0-\u06f9\u0e50-\u0e59]/;

function wordsOf(output: TesseractOutput): Word[] {
  const plain = output.text.replace(DIRECTION_MARKS, '');
  let cursor = 0;
  return output.tsv
    .replace(DIRECTION_MARKS, '')
    .split('\n')
    .flatMap((row) => {
      const cells = row.split('\t');
      const text = cells[11]?.trim();
      if (cells[0] !== WORD_LEVEL || !text) return [];
      const [left = 0, top = 0, width = 0, height = 0, confidence = 0] = cells.slice(6, 11).map(Number);
      const at = plain.indexOf(text, cursor);
      const spaced = at !== cursor;
      cursor = Math.max(cursor, at + text.length);
      return { text, line: cells.slice(2, 5).join(), left, top, width, height, confidence, spaced };
    });
}

/** Weighted by length. */
export function meanConfidence(parts: { text: string; confidence: number }[]): number {
  const length = sum(parts.map(({ text }) => text.length));
  return length && sum(parts.map(({ text, confidence }) => text.length * confidence)) / length;
}

function lineOf(words: Word[]): TextLine {
  const top = Math.min(...words.map((word) => word.top));
  const bottom = Math.max(...words.map((word) => word.top + word.height));
  // The plain text drops some of the spaces of a right-to-left line.
  const isArabic = words.some(({ text }) => ARABIC.test(text));

  function spaceBefore(word: Word, before?: Word): string {
    if (!before || !(word.spaced || isArabic)) return '';
    const gap = Math.max(word.left - before.left - before.width, before.left - word.left - word.width);
    return gap > COLUMN_GAP * (bottom - top) ? '  ' : ' ';
  }

  return {
    text: words.map((word, index) => spaceBefore(word, words[index - 1]) + word.text).join(''),
    top,
    bottom,
    confidence: meanConfidence(words),
    doubtful: words.some(
      ({ text, confidence }) => UNRELIABLE_DIGIT.test(text) || (DIGIT.test(text) && confidence < SURE_FROM),
    ),
  };
}

export function linesOf(output: TesseractOutput): TextLine[] {
  return [...groupBy(wordsOf(output), ({ line }) => line).values()].map(lineOf);
}

/** Leaves out the lines that Tesseract made of specks and stray marks. */
export function readingOf(lines: TextLine[]): Reading {
  const kept = lines.filter(({ confidence }) => confidence >= NOISE_BELOW);
  return {
    text: kept.map(({ text }) => text).join('\n'),
    doubtful: kept.filter(({ doubtful }) => doubtful).map(({ text }) => text),
  };
}
