/** One byte a pixel, row after row. */
export interface GrayImage {
  width: number;
  height: number;
  pixels: Uint8Array;
}

export const WHITE = 255;

/** Holds once the light is even. */
export function isInk(shade = WHITE): boolean {
  return shade < 180;
}
