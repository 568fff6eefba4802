import type { Language } from '../../../src/core/languages';
import { sortBy, sum } from '../../../src/core/lists';
import { detectLanguage } from '../../../src/core/prescription';
import { meanConfidence, readingOf, type TextLine } from '../../../src/core/recognition';
import { WHITE, type GrayImage } from '../../../src/core/recognition/image/gray';
import type { Model } from './tesseract';

const LATIN_MODELS: Partial<Record<Language, Model>> = {
  vi: 'vie',
  es: 'spa',
  fr: 'fra',
  de: 'deu',
  pt: 'por',
  id: 'ind',
};
const HAN_MODELS: Model[] = ['chi_sim', 'jpn', 'chi_tra'];
/** These run left to right and read Latin print badly. */
export const ASIAN_MODELS: Model[] = ['kor', 'tha', ...HAN_MODELS];

// Confidences, from 0 to 100.
const LEGIBLE = 75;
const BEYOND_DOUBT = 90;
/** The traditional model reads simplified print with confidence, and changes its letters. */
const HANDICAP: Partial<Record<Model, number>> = { chi_tra: 3 };

const SAMPLE_LINES = 2;
const SHORTEST_LINE = 5;
const MARGIN = 16;

/** The lines that were read worst, as one small page. */
function sampleOf({ width, pixels }: GrayImage, lines: TextLine[]): GrayImage {
  const worst = sortBy(lines, ({ text, confidence }) => text.length * (confidence - LEGIBLE)).slice(
    0,
    SAMPLE_LINES,
  );
  const height = MARGIN + sum(worst.map((line) => line.height + MARGIN));
  const sample = new Uint8Array(width * height).fill(WHITE);
  let row = MARGIN;
  for (const line of worst) {
    sample.set(pixels.subarray(line.top * width, (line.top + line.height) * width), row * width);
    row += line.height + MARGIN;
  }
  return { width, height, pixels: sample };
}

/** The English reading's keywords name a Latin language. Lines that it could not read are tried in other scripts. */
export async function chooseModel(
  page: GrayImage,
  english: TextLine[],
  read: (sample: GrayImage, model: Model) => Promise<TextLine[]>,
): Promise<Model> {
  const latin = LATIN_MODELS[detectLanguage(readingOf(english).text) ?? 'en'] ?? 'eng';
  const illegible = english.filter(
    ({ text, confidence }) => text.length >= SHORTEST_LINE && confidence < LEGIBLE,
  );
  if (illegible.length === 0) return latin;

  const sample = sampleOf(page, illegible);
  let best = { model: latin, score: 0 };
  for (const model of new Set<Model>([latin, 'vie', 'ara', ...ASIAN_MODELS])) {
    const lines = await read(sample, model);
    const score = meanConfidence(lines) - (HANDICAP[model] ?? 0);
    if (score > best.score) best = { model, score };
    if (score >= BEYOND_DOUBT && !HAN_MODELS.includes(model)) break;
  }
  return best.model;
}
