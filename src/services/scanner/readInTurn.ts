import type { TextRecognitionResult } from '@react-native-ml-kit/text-recognition';
import {
  bestReading,
  hasText,
  linesOf,
  readingOf,
  readsWell,
  rowsOf,
  type Reading,
  type TesseractOutput,
} from '../../core/recognition';
import type { ReadOptions } from './scanner';

/** One page, read three times. Thai and Arabic apart, so that neither lends the other its digits. */
export type TesseractOutputs = Record<'arabic' | 'thai' | 'english', TesseractOutput>;

/** The ways in which a phone can read one photo. */
export interface Passes {
  /** One for each of ML Kit's scripts, Latin first. */
  mlKit: (() => Promise<TextRecognitionResult>)[];
  tesseract(options: ReadOptions): Promise<TesseractOutputs>;
}

const ML_KIT_SHARE = 0.5;

function mlKitReading({ blocks }: TextRecognitionResult): Reading {
  const frames = blocks
    .flatMap(({ lines }) => lines)
    .flatMap(({ text, cornerPoints }) => (cornerPoints ? { text, corners: cornerPoints } : []));
  return { text: rowsOf(frames).join('\n'), doubtful: [] };
}

/** ML Kit has no Arabic or Thai, so a photo that none of its scripts reads well also goes to Tesseract. */
export async function readInTurn(passes: Passes, { signal, onProgress }: ReadOptions): Promise<Reading> {
  const readings: Reading[] = [];
  for (const pass of passes.mlKit) {
    if (signal.aborted) break;
    readings.push(mlKitReading(await pass()));
    onProgress((ML_KIT_SHARE * readings.length) / passes.mlKit.length);
  }
  const best = bestReading(readings);
  if (signal.aborted || readsWell(best)) return best;

  try {
    const { arabic, thai, english } = await passes.tesseract({
      signal,
      onProgress: (share) => onProgress(ML_KIT_SHARE + (1 - ML_KIT_SHARE) * share),
    });
    return bestReading([best, readingOf(linesOf(arabic)), readingOf(linesOf(thai, english))]);
  } catch (error) {
    if (!hasText(best)) throw error;
    // The page may be Arabic or Thai, whose letters ML Kit can take for digits.
    return { text: best.text, doubtful: best.text.split('\n') };
  }
}
