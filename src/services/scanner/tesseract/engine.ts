import createCore from 'tesseract.js-core/tesseract-core-simd-lstm.js';
import type { TesseractOutput } from '../../../core/recognition';
import type { GrayImage } from '../../../core/recognition/image/gray';

/** Reads a page with gzipped models, by name. The first is the main one. */
export type Engine = (page: GrayImage, models: Record<string, Blob>) => Promise<TesseractOutput>;

const LSTM_ONLY = 1;
const UPRIGHT = 1;
const SETTINGS = {
  // One block of text, so that a table comes row by row.
  tessedit_pageseg_mode: '6',
  preserve_interword_spaces: '1',
  // The page is dark on white by now, so a second try in negative would only cost time.
  tessedit_do_invert: '0',
};

const GZIP_MARK = 0x1f8b;

/** A server that labels a .gz file as gzip-encoded has had it unpacked by the browser already. */
async function unpack(model: Blob): Promise<Uint8Array> {
  const isPacked = new DataView(await model.slice(0, 2).arrayBuffer()).getUint16(0) === GZIP_MARK;
  const body = isPacked ? model.stream().pipeThrough(new DecompressionStream('gzip')) : model;
  return new Uint8Array(await new Response(body).arrayBuffer());
}

function asPgm({ width, height, pixels }: GrayImage): Uint8Array {
  const header = new TextEncoder().encode(`P5 ${width} ${height} 255\n`);
  const file = new Uint8Array(header.length + pixels.length);
  file.set(header);
  file.set(pixels, header.length);
  return file;
}

/** Needs WebAssembly, so it runs in a web view or a worker and never on Hermes. */
export async function startEngine(wasm: Blob, onProgress: (share: number) => void): Promise<Engine> {
  const core = await createCore({
    wasmBinary: await wasm.arrayBuffer(),
    print() {},
    printErr() {},
    TesseractProgress: (percent) => onProgress(percent / 100),
  });
  const api = new core.TessBaseAPI();
  const unpacked = new Set<string>();

  return async (page, models) => {
    for (const [name, model] of Object.entries(models)) {
      if (unpacked.has(name)) continue;
      core.FS.writeFile(`${name}.traineddata`, await unpack(model));
      unpacked.add(name);
    }
    if (api.Init(null, Object.keys(models).join('+'), LSTM_ONLY)) throw new Error('Tesseract did not start');
    for (const [name, value] of Object.entries(SETTINGS)) api.SetVariable(name, value);

    core.FS.writeFile('/input', asPgm(page));
    const refused = api.SetImageFile(UPRIGHT, 0);
    core.FS.unlink('/input');
    if (refused) throw new Error('Tesseract could not open the page');
    api.Recognize(null);
    const output = { tsv: api.GetTSVText(0), text: api.GetUTF8Text() };
    api.Clear();
    return output;
  };
}
