import ara from '@tesseract.js-data/ara/4.0.0_best_int/ara.traineddata.gz';
import eng from '@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz';
import tha from '@tesseract.js-data/tha/4.0.0_best_int/tha.traineddata.gz';
import engine from 'tesseract.js-core/tesseract-core-simd-lstm.wasm';

/** Metro ships these as assets, straight from their packages, so they add nothing to the JavaScript. */
export const TESSERACT_FILES = { engine, ara, tha, eng };
export type TesseractFile = keyof typeof TESSERACT_FILES;
