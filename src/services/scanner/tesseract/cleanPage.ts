import { WHITE, type GrayImage } from '../../../core/recognition/image/gray';
import { evenLight } from '../../../core/recognition/image/light';
import { eraseRulings } from '../../../core/recognition/image/rulings';
import { level } from '../../../core/recognition/image/tilt';
import { drawScaled } from './drawScaled';

/** A smaller picture is enlarged towards this, or its decimal points are lost as specks. */
const AMPLE_SIDE = 1600;
const MOST_ENLARGEMENT = 2;

/** Makes a photo look like a flatbed scan: evenly lit, level and without table lines. */
export async function cleanPage(file: Blob): Promise<GrayImage> {
  const drawn = await drawScaled(file, (side) => Math.min(MOST_ENLARGEMENT, Math.max(1, AMPLE_SIDE / side)));
  const { width, height } = drawn.canvas;
  const { data } = drawn.getImageData(0, 0, width, height);
  const pixels = new Uint8Array(width * height);
  // Green carries most of the brightness, and shows blue and red ink as dark.
  for (let at = 0; at < pixels.length; at++) pixels[at] = data[4 * at + 1] ?? WHITE;
  return eraseRulings(level(evenLight({ width, height, pixels })));
}
