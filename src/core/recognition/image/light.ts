import { WHITE, type GrayImage } from './gray';

/** Together they span 32 pixels, which is wider than any stroke. */
const STEPS = [1, 2, 4, 8, 16];
/** Keeps the grain of a dark desk from turning into ink. */
const DARKEST_PAPER = 80;
const PAPER_GRAIN = 0.1;
const FULL_INK = 0.75;

/** The page without its print: each pixel takes the lightest shade near it, then the darkest of those. */
function paperOf({ width, pixels }: GrayImage): Uint8Array {
  const paper = pixels.slice();
  const shifts = [...STEPS, ...STEPS.map((step) => step * width)];
  for (const shift of shifts) {
    for (let at = 0; at < paper.length - shift; at++)
      paper[at] = Math.max(paper[at] ?? 0, paper[at + shift] ?? 0);
  }
  for (const shift of shifts) {
    for (let at = paper.length - 1; at >= shift; at--)
      paper[at] = Math.min(paper[at] ?? 0, paper[at - shift] ?? 0);
  }
  return paper;
}

/** Lifts shadows, hard-edged ones too, and whitens whatever lies around the page. */
export function evenLight(image: GrayImage): GrayImage {
  const pixels = paperOf(image);
  for (let at = 0; at < pixels.length; at++) {
    const paper = pixels[at] ?? 0;
    const depth = (paper - (image.pixels[at] ?? 0)) / Math.max(paper, DARKEST_PAPER);
    pixels[at] = WHITE * Math.min(1, Math.max(0, (FULL_INK - depth) / (FULL_INK - PAPER_GRAIN)));
  }
  return { width: image.width, height: image.height, pixels };
}
