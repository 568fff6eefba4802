declare module '*.wasm' {
  const asset: number;
  export default asset;
}

declare module '*.traineddata.gz' {
  const asset: number;
  export default asset;
}

declare module 'tesseract.js-core/tesseract-core-simd-lstm.js' {
  interface TessBaseAPI {
    /** Zero on success. */
    Init(folder: null, models: string, engineMode: number): number;
    SetVariable(name: string, value: string): boolean;
    /** Reads "/input". Zero on success. */
    SetImageFile(exifOrientation: number, angle: number): number;
    Recognize(monitor: null): number;
    GetTSVText(page: number): string;
    GetUTF8Text(): string;
    Clear(): void;
  }

  interface Core {
    FS: { writeFile(path: string, bytes: Uint8Array): void; unlink(path: string): void };
    TessBaseAPI: new () => TessBaseAPI;
  }

  export default function createCore(options: {
    wasmBinary: ArrayBuffer;
    print(text: string): void;
    printErr(text: string): void;
    TesseractProgress(percent: number): void;
  }): Promise<Core>;
}
