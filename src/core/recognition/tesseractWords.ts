import { groupBy, sum } from '../lists';
import { hasArabic } from '../prescription/text';

/** Tesseract's table of words, and its plain text, which alone tells where the spaces are. */
export interface TesseractOutput {
  tsv: string;
  text: string;
}

export interface Box {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

/** What stands between two spaces. Confidences run from 0 to 100. */
export interface Word extends Box {
  text: string;
  confidence: number;
  /** Of its least certain part. */
  weakest: number;
  /** Of its least certain number, and 100 without one. */
  weakestNumber: number;
}

/** A row of the table. In Thai, Chinese, Japanese and Korean it is often one letter. */
interface Part extends Box {
  text: string;
  confidence: number;
  line: string;
  word: number;
}

const WORD_LEVEL = '5';
const DIRECTION_MARKS = /[\u200e\u200f]/g;

/** Weighted by length. */
export function meanConfidence(parts: { text: string; confidence: number }[]): number {
  const length = sum(parts.map(({ text }) => text.length));
  return length && sum(parts.map(({ text, confidence }) => text.length * confidence)) / length;
}

export function boxAround(boxes: Box[]): Box {
  return {
    left: Math.min(...boxes.map(({ left }) => left)),
    right: Math.max(...boxes.map(({ right }) => right)),
    top: Math.min(...boxes.map(({ top }) => top)),
    bottom: Math.max(...boxes.map(({ bottom }) => bottom)),
  };
}

function partsOf(output: TesseractOutput): Part[] {
  const plain = output.text.replace(DIRECTION_MARKS, '');
  const rows = output.tsv.replace(DIRECTION_MARKS, '').split('\n');
  let cursor = 0;
  let word = 0;
  return rows.flatMap((row) => {
    const cells = row.split('\t');
    const text = cells[11]?.trim();
    if (cells[0] !== WORD_LEVEL || !text) return [];
    const [left = 0, top = 0, width = 0, height = 0, confidence = 0] = cells.slice(6, 11).map(Number);
    const at = plain.indexOf(text, cursor);
    if (at !== cursor) word++;
    cursor = Math.max(cursor, at + text.length);
    const line = cells.slice(2, 5).join();
    return { text, line, word, left, right: left + width, top, bottom: top + height, confidence };
  });
}

function wordOf(parts: Part[]): Word {
  const least = (some: Part[]): number => Math.min(100, ...some.map(({ confidence }) => confidence));
  return {
    ...boxAround(parts),
    text: parts.map(({ text }) => text).join(''),
    confidence: meanConfidence(parts),
    weakest: least(parts),
    weakestNumber: least(parts.filter(({ text }) => /\p{N}/u.test(text))),
  };
}

/** The words of each line, in reading order. */
export function wordsOf(output: TesseractOutput): Word[][] {
  return [...groupBy(partsOf(output), ({ line }) => line).values()].map((parts) =>
    // The plain text drops some of the spaces of a right-to-left line.
    parts.some(({ text }) => hasArabic(text))
      ? parts.map((part) => wordOf([part]))
      : [...groupBy(parts, ({ word }) => word).values()].map(wordOf),
  );
}
