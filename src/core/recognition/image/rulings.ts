import { isInk, WHITE, type GrayImage } from './gray';

/** A connected patch of ink. */
interface Blot {
  points: number[];
  width: number;
  height: number;
}

const SPECK = 6;
// In letter heights.
const WIDEST_WORD = 12;
const TALLEST_LETTER = 4;
const LEAST_RUN = 1.6;
/** The grey edge of a ruling, in pixels. */
const FRINGE = 2;

function blotsOf({ width, pixels }: GrayImage): Blot[] {
  const left = pixels.slice();
  const blots: Blot[] = [];
  const neighbours = [-1, 1, -width, width];
  for (let start = 0; start < left.length; start++) {
    if (!isInk(left[start])) continue;
    left[start] = WHITE;
    const points = [start];
    let [first, last, lowest] = [width, 0, start];
    for (const at of points) {
      first = Math.min(first, at % width);
      last = Math.max(last, at % width);
      lowest = Math.max(lowest, at);
      for (const step of neighbours) {
        if (!isInk(left[at + step])) continue;
        left[at + step] = WHITE;
        points.push(at + step);
      }
    }
    blots.push({ points, width: last - first + 1, height: Math.ceil((lowest - start + 1) / width) });
  }
  return blots;
}

/** Takes a table's lines off a level page, since they read as "1" and "|". Letters that touch one stay. */
export function eraseRulings(image: GrayImage): GrayImage {
  const { width, height, pixels } = image;
  const blots = blotsOf(image);
  const heights = blots.map((blot) => blot.height).filter((size) => size > SPECK);
  const letter = heights.sort((a, b) => a - b)[Math.floor(heights.length * 0.75)] ?? Infinity;
  const erased = pixels.slice();

  function eraseRun(start: number, along: number, across: number): void {
    if (isInk(pixels[start - along])) return;
    let length = 0;
    while (isInk(pixels[start + length * along])) length++;
    if (length < LEAST_RUN * letter) return;
    for (let step = 0; step < length; step++) {
      for (let side = -FRINGE; side <= FRINGE; side++) erased[start + step * along + side * across] = WHITE;
    }
  }

  for (const blot of blots) {
    if (blot.width < WIDEST_WORD * letter && blot.height < TALLEST_LETTER * letter) continue;
    for (const at of blot.points) {
      eraseRun(at, 1, width);
      eraseRun(at, width, 1);
    }
  }
  return { width, height, pixels: erased };
}
