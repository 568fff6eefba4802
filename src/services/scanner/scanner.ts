import type { ComponentType, Ref } from 'react';
import type { Reading } from '../../core/recognition';

/** A photo's longer side is scaled down to this many pixels. */
export const LONGEST_SIDE = 2000;

/** The app's own copy of a photo. */
export interface Photo {
  uri: string;
  width: number;
  height: number;
}

export interface Photos {
  /** The address of a copy of the chosen picture. Null when the person cancels. */
  pick(): Promise<string | null>;
  /** Makes an upright copy within `LONGEST_SIDE`. It rejects a file that is not an image. */
  scale(uri: string): Promise<Photo>;
  discard(uri: string): void;
}

export interface Shutter {
  /** The address of the new photo. */
  take(): Promise<string>;
}

export interface ViewfinderProps {
  ref: Ref<Shutter>;
  torch: boolean;
  onReady(): void;
  onError(): void;
}

export interface Camera {
  /** Asks for permission if need be. */
  allowed(): Promise<boolean>;
  Viewfinder: ComponentType<ViewfinderProps>;
}

export interface ReadOptions {
  /** Once it aborts, no further pass starts and the result is of no use. */
  signal: AbortSignal;
  /** From 0 to 1. */
  onProgress(share: number): void;
}

export interface TextRecognizer {
  read(photo: Photo, options: ReadOptions): Promise<Reading>;
  /** An unseen view that has to be mounted during `read`. */
  Host?: ComponentType;
}

export interface Scanner {
  camera: Camera;
  photos: Photos;
  recognizer: TextRecognizer;
}
