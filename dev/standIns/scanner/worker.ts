import type { GrayImage } from '../../../src/core/recognition/image/gray';
import { cleanPage } from '../../../src/services/scanner/tesseract/cleanPage';
import { startEngine, type Engine } from '../../../src/services/scanner/tesseract/engine';

export type Task = { photo: Blob } | { wasm: Blob; page: GrayImage; models: Record<string, Blob> };
export type Answer<Result> = { progress: number } | { result: Result } | { error: string };

let engine: Promise<Engine> | undefined;
/** Tasks come one at a time, each with a port for its answers. */
let port: MessagePort | undefined;

const answer = (message: Answer<unknown>): void => port?.postMessage(message);

async function perform(task: Task): Promise<unknown> {
  if ('photo' in task) return cleanPage(task.photo);
  engine ??= startEngine(task.wasm, (progress) => answer({ progress }));
  return (await engine)(task.page, task.models);
}

self.onmessage = ({ data, ports }: MessageEvent<Task>) => {
  port = ports[0];
  perform(data).then(
    (result) => answer({ result }),
    (error: unknown) => answer({ error: String(error) }),
  );
};
