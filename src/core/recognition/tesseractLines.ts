import { textsOf } from './columns';
import { withLatinWords } from './latinWords';
import type { Reading } from './reading';
import { boxAround, meanConfidence, wordsOf, type TesseractOutput, type Word } from './tesseractWords';

export interface TextLine {
  text: string;
  top: number;
  height: number;
  confidence: number;
  doubtful: boolean;
}

const NOISE_BELOW = 35;
const SURE_FROM = 60;

/** Arabic and Thai digits are misread even with high confidence. */
const UNRELIABLE_DIGIT = /[\u0660-\u0669\u06f0-\u06f9\u0e50-\u0e59]/;

function isUnsure({ text, weakestNumber }: Word): boolean {
  return weakestNumber < SURE_FROM || UNRELIABLE_DIGIT.test(text);
}

/** `english` is the same page read in English. It is of use only beside a script that runs left to right. */
export function linesOf(output: TesseractOutput, english?: TesseractOutput): TextLine[] {
  const latin = english && wordsOf(english).flat();
  const lines = wordsOf(output).map((own) => {
    const { top, bottom } = boxAround(own);
    return { spans: latin ? withLatinWords(own, latin) : own, top, height: bottom - top };
  });
  const texts = textsOf(lines);
  return lines.map(({ spans, top, height }, index) => ({
    text: texts[index] ?? '',
    top,
    height,
    confidence: meanConfidence(spans),
    doubtful: spans.some(isUnsure),
  }));
}

/** Leaves out the lines that Tesseract made of specks and stray marks. */
export function readingOf(lines: TextLine[]): Reading {
  const kept = lines.filter(({ confidence }) => confidence >= NOISE_BELOW);
  return {
    text: kept.map(({ text }) => text).join('\n'),
    doubtful: kept.filter(({ doubtful }) => doubtful).map(({ text }) => text),
  };
}
