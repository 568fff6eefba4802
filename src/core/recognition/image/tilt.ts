import { isInk, type GrayImage } from './gray';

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
