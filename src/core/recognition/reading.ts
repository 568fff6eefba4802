import { GOOD_KEYWORD_SCORE, keywordScore } from '../prescription';
import { timetableKeywords } from '../timetable';

/** What a recogniser made of a photo. */
export interface Reading {
  /** One printed line or table row to a line, with two spaces between columns. */
  text: string;
  /** The lines with a number that may be misread. */
  doubtful: string[];
}

/** A stray keyword in the noise of a wrong script must not decide. */
const CLEAR_LEAD = 1;

function scoreOf(text: string): number {
  return Math.max(keywordScore(text), timetableKeywords(text));
}

export function readsWell({ text }: Reading): boolean {
  return scoreOf(text) >= GOOD_KEYWORD_SCORE;
}

/** The reading with the most keywords. They come most trusted first, and a later one needs a clear lead. */
export function bestReading(readings: Reading[]): Reading {
  let best: { reading: Reading; score: number } = { reading: { text: '', doubtful: [] }, score: -Infinity };
  for (const reading of readings.filter(hasText)) {
    const score = scoreOf(reading.text);
    if (score >= best.score + CLEAR_LEAD) best = { reading, score };
  }
  return best.reading;
}

export function hasText({ text }: Reading): boolean {
  return /[\p{L}\p{N}]{3}/u.test(text);
}

/** Whether any of these printed lines is doubtful. */
export function isDoubted(printed: string, { doubtful }: Reading): boolean {
  return doubtful.some((line) => printed.includes(line));
}
