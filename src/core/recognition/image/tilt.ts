import { isInk, WHITE, type GrayImage } from './gray';

const DEGREE = Math.PI / 180;
const MOST_TILT = 30 * DEGREE;
const SAMPLE_EVERY = 7;

/** The clockwise angle, in radians, along which the ink falls into the sharpest rows. */
export function tiltOf({ width, height, pixels }: GrayImage): number {
  const ink: { x: number; y: number }[] = [];
  for (let at = 0; at < pixels.length; at += SAMPLE_EVERY) {
    if (isInk(pixels[at])) ink.push({ x: at % width, y: Math.floor(at / width) });
  }

  function sharpness(angle: number): number {
    const rows = new Uint32Array(height + 2 * width);
    const sin = Math.sin(angle);
    const cos = Math.cos(angle);
    for (const { x, y } of ink) {
      const row = Math.round(width + y * cos - x * sin) >> 1;
      rows[row] = (rows[row] ?? 0) + 1;
    }
    return rows.reduce((total, count) => total + count * count, 0);
  }

  function sharpestNear(centre: number, reach: number, step: number): number {
    let best = { angle: centre, score: sharpness(centre) };
    for (let angle = centre - reach; angle <= centre + reach; angle += step) {
      const score = sharpness(angle);
      if (score > best.score) best = { angle, score };
    }
    return best.angle;
  }

  return sharpestNear(sharpestNear(0, MOST_TILT, DEGREE / 2), DEGREE / 2, DEGREE / 10);
}

/** Turns the page level, on a white ground that is large enough to lose no corner. */
export function level(image: GrayImage): GrayImage {
  const tilt = tiltOf(image);
  const sin = Math.sin(tilt);
  const cos = Math.cos(tilt);
  const width = Math.round(image.width * cos + image.height * Math.abs(sin));
  const height = Math.round(image.height * cos + image.width * Math.abs(sin));
  const pixels = new Uint8Array(width * height).fill(WHITE);
  const between = (at: number, share: number): number =>
    (image.pixels[at] ?? WHITE) * (1 - share) + (image.pixels[at + 1] ?? WHITE) * share;

  for (let row = 0; row < height; row++) {
    for (let column = 0; column < width; column++) {
      const x = image.width / 2 + (column - width / 2) * cos - (row - height / 2) * sin;
      const y = image.height / 2 + (column - width / 2) * sin + (row - height / 2) * cos;
      if (x < 0 || y < 0 || x >= image.width || y >= image.height) continue;
      const left = Math.floor(x);
      const top = Math.floor(y);
      const above = between(top * image.width + left, x - left);
      const below = between((top + 1) * image.width + left, x - left);
      pixels[row * width + column] = Math.round(above + (below - above) * (y - top));
    }
  }
  return { width, height, pixels };
}
