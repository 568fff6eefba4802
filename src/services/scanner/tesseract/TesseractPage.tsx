'use dom';

import type { DOMProps } from 'expo/dom';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import type { TesseractOutputs } from '../readInTurn';
import { cleanPage } from './cleanPage';
import { startEngine, type Engine } from './engine';
import type { TesseractFile } from './files';

interface Props {
  dom?: DOMProps;
  /** A file as base64. A page on file:// cannot fetch one by itself. */
  load(name: TesseractFile | 'photo'): Promise<string>;
  onProgress(share: number): void;
  onRead(output: TesseractOutputs): void;
  onError(message: string): void;
}

const PASSES = 3;

async function read({ load, onProgress }: Props): Promise<TesseractOutputs> {
  const file = async (name: TesseractFile | 'photo'): Promise<Blob> =>
    (await fetch(`data:application/octet-stream;base64,${await load(name)}`)).blob();
  let passesDone = 0;
  const engine = await startEngine(await file('engine'), (share) =>
    onProgress((passesDone + share) / PASSES),
  );
  const page = await cleanPage(await file('photo'));
  const pass = (models: Record<string, Blob>): ReturnType<Engine> =>
    engine(page, models).finally(() => passesDone++);

  const eng = await file('eng');
  return {
    arabic: await pass({ ara: await file('ara'), eng }),
    thai: await pass({ tha: await file('tha') }),
    english: await pass({ eng }),
  };
}

/** Runs in a web view, reads one photo and draws nothing. */
export default function TesseractPage(props: Props): ReactNode {
  const start = useEffectEvent(() =>
    read(props).then(props.onRead, (error: unknown) => props.onError(String(error))),
  );
  useEffect(() => void start(), []);
  return null;
}
