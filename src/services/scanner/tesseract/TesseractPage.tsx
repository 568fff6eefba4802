'use dom';

import type { DOMProps } from 'expo/dom';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import type { TesseractOutput } from '../../../core/recognition';
import { cleanPage } from './cleanPage';
import { startEngine } from './engine';
import type { TesseractFile } from './files';

interface Props {
  dom?: DOMProps;
  /** A file as base64. A page on file:// cannot fetch one by itself. */
  load(name: TesseractFile | 'photo'): Promise<string>;
  onProgress(share: number): void;
  onRead(output: TesseractOutput): void;
  onError(message: string): void;
}

async function read({ load, onProgress }: Props): Promise<TesseractOutput> {
  const file = async (name: TesseractFile | 'photo'): Promise<Blob> =>
    (await fetch(`data:application/octet-stream;base64,${await load(name)}`)).blob();
  const engine = await startEngine(await file('engine'), onProgress);
  const page = await cleanPage(await file('photo'));
  return engine(page, { ara: await file('ara'), tha: await file('tha'), eng: await file('eng') });
}

/** Runs in a web view, reads one photo and draws nothing. */
export default function TesseractPage(props: Props): ReactNode {
  const start = useEffectEvent(() =>
    read(props).then(props.onRead, (error: unknown) => props.onError(String(error))),
  );
  useEffect(() => void start(), []);
  return null;
}
