import type { Language } from '../../../src/core/languages';
import { sortBy, sum } from '../../../src/core/lists';
import { detectLanguage } from '../../../src/core/prescription';
import { meanConfidence, readingOf, type TextLine } from '../../../src/core/recognition';
import { WHITE, type GrayImage } from '../../../src/core/recognition/image/gray';
import type { TextRecognizer } from '../../../src/services/scanner/scanner';
import { blobAt } from './photos';
import { cleanInWorker, readInWorker, type Model } from './tesseract';

const LATIN_MODELS: Partial<Record<Language, Model>> = {
  vi: 'vie',
  es: 'spa',
  fr: 'fra',
  de: 'deu',
  pt: 'por',
  id: 'ind',
};
const OTHER_SCRIPTS: Model[] = ['ara', 'tha', 'kor', 'chi_sim', 'jpn', 'chi_tra'];

const LEGIBLE = 75;
const SAMPLE_LINES = 2;
const MARGIN = 16;

/** The lines that English made least of, as a small page on which to try the other scripts. */
function sampleOf({ width, pixels }: GrayImage, lines: TextLine[]): GrayImage {
  const strips = sortBy(lines, ({ text, confidence }) => text.length * (confidence - LEGIBLE))
    .slice(0, SAMPLE_LINES)
    .map(({ top, bottom }) => pixels.subarray(top * width, bottom * width));
  const height = MARGIN + sum(strips.map((strip) => strip.length / width + MARGIN));
  const sample = new Uint8Array(width * height).fill(WHITE);
  let at = 0;
  for (const strip of strips) {
    sample.set(strip, at + MARGIN * width);
    at += strip.length + MARGIN * width;
  }
  return { width, height, pixels: sample };
}

/** Tesseract for all 12 languages. A first pass in English shows which model the page needs. */
export const browserRecognizer: TextRecognizer = {
  async read(photo, { signal, onProgress }) {
    function pass(image: GrayImage, models: Model[], from: number, to: number): Promise<TextLine[]> {
      signal.throwIfAborted();
      return readInWorker(image, models, (share) => onProgress(from + share * (to - from)));
    }

    const page = await cleanInWorker(await blobAt(photo.uri));
    const english = await pass(page, ['eng'], 0.1, 0.4);
    const latin = LATIN_MODELS[detectLanguage(readingOf(english).text) ?? 'en'] ?? 'eng';
    const illegible = english.filter(({ text, confidence }) => text.length > 5 && confidence < LEGIBLE);

    let best = { model: latin, confidence: 0 };
    if (illegible.length > 0) {
      const sample = sampleOf(page, illegible);
      for (const [index, model] of [latin, ...OTHER_SCRIPTS].entries()) {
        const at = 0.4 + index * 0.03;
        const confidence = meanConfidence(await pass(sample, [model], at, at));
        if (confidence > best.confidence) best = { model, confidence };
      }
    }
    if (best.model === 'eng') return readingOf(english);
    return readingOf(await pass(page, best.model === latin ? [latin] : [best.model, 'eng'], 0.6, 1));
  },
};
