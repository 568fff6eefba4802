import chi_sim from '@tesseract.js-data/chi_sim/4.0.0_best_int/chi_sim.traineddata.gz';
import chi_tra from '@tesseract.js-data/chi_tra/4.0.0_best_int/chi_tra.traineddata.gz';
import deu from '@tesseract.js-data/deu/4.0.0_best_int/deu.traineddata.gz';
import fra from '@tesseract.js-data/fra/4.0.0_best_int/fra.traineddata.gz';
import ind from '@tesseract.js-data/ind/4.0.0_best_int/ind.traineddata.gz';
import jpn from '@tesseract.js-data/jpn/4.0.0_best_int/jpn.traineddata.gz';
import kor from '@tesseract.js-data/kor/4.0.0_best_int/kor.traineddata.gz';
import por from '@tesseract.js-data/por/4.0.0_best_int/por.traineddata.gz';
import spa from '@tesseract.js-data/spa/4.0.0_best_int/spa.traineddata.gz';
import vie from '@tesseract.js-data/vie/4.0.0_best_int/vie.traineddata.gz';
import { createQueue } from '../../../src/core/queue';
import type { TesseractOutput } from '../../../src/core/recognition';
import type { GrayImage } from '../../../src/core/recognition/image/gray';
import { TESSERACT_FILES } from '../../../src/services/scanner/tesseract/files';
import { fileOf } from '../assets';
import type { Answer, Task } from './worker';

const FILES = { ...TESSERACT_FILES, chi_sim, chi_tra, deu, fra, ind, jpn, kor, por, spa, vie };
export type Model = Exclude<keyof typeof FILES, 'engine'>;

const inTurn = createQueue();
let worker: Worker | undefined;

function startWorker(): Worker {
  worker ??= new Worker(new URL('./worker', window.location.href));
  return worker;
}

function ask<Result>(task: Task, onProgress?: (share: number) => void): Promise<Result> {
  return inTurn(
    () =>
      new Promise((resolve, reject) => {
        const { port1, port2 } = new MessageChannel();
        port1.onmessage = ({ data }: MessageEvent<Answer<Result>>) => {
          if ('progress' in data) return onProgress?.(data.progress);
          port1.close();
          if ('result' in data) resolve(data.result);
          else reject(new Error(data.error));
        };
        startWorker().onerror = () => {
          worker = undefined;
          reject(new Error('The recognition worker did not load'));
        };
        startWorker().postMessage(task, [port2]);
      }),
  );
}

export function cleanInWorker(photo: Blob): Promise<GrayImage> {
  return ask({ photo });
}

export async function readInWorker(
  page: GrayImage,
  names: Model[],
  onProgress?: (share: number) => void,
): Promise<TesseractOutput> {
  const models: Record<string, Blob> = {};
  for (const name of names) models[name] = await fileOf(FILES[name]);
  return ask({ wasm: await fileOf(FILES.engine), page, models }, onProgress);
}

/** Fetches the worker, the engine and the models, one by one. Nothing is unpacked until a scan needs it. */
export async function keepTesseractAtHand(): Promise<void> {
  startWorker();
  for (const asset of Object.values(FILES)) await Promise.allSettled([fileOf(asset)]);
}
