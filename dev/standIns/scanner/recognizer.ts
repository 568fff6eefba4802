import { linesOf, readingOf, type TesseractOutput } from '../../../src/core/recognition';
import type { GrayImage } from '../../../src/core/recognition/image/gray';
import type { TextRecognizer } from '../../../src/services/scanner/scanner';
import { ASIAN_MODELS, chooseModel } from './chooseModel';
import { blobAt } from './photos';
import { cleanInWorker, readInWorker, type Model } from './tesseract';

/** Tesseract for all 12 languages. A first pass in English shows which model the page needs. */
export const browserRecognizer: TextRecognizer = {
  async read(photo, { signal, onProgress }) {
    let done = 0.1;
    /** `weight` is the pass's share of the progress bar. */
    async function pass(image: GrayImage, models: Model[], weight: number): Promise<TesseractOutput> {
      signal.throwIfAborted();
      const output = await readInWorker(image, models, (share) => onProgress(done + share * weight));
      done += weight;
      return output;
    }

    onProgress(done);
    const page = await cleanInWorker(await blobAt(photo.uri));
    const english = await pass(page, ['eng'], 0.3);
    const model = await chooseModel(page, linesOf(english), async (sample, candidate) =>
      linesOf(await pass(sample, [candidate], 0.03)),
    );
    if (model === 'eng') return readingOf(linesOf(english));

    const own = await pass(page, model === 'ara' ? ['ara', 'eng'] : [model], 1 - done);
    return readingOf(linesOf(own, ASIAN_MODELS.includes(model) ? english : undefined));
  },
};
