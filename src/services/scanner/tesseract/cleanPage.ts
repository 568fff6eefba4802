import { WHITE, type GrayImage } from '../../../core/recognition/image/gray';
import { evenLight } from '../../../core/recognition/image/light';
import { eraseRulings } from '../../../core/recognition/image/rulings';
import { tiltOf } from '../../../core/recognition/image/tilt';

/** A smaller picture is enlarged towards this, or its decimal points are lost as specks. */
const AMPLE_SIDE = 1600;
const MOST_ENLARGEMENT = 2;

function draw(photo: ImageBitmap, scale: number, turn: number): GrayImage {
  const sin = Math.abs(Math.sin(turn));
  const cos = Math.abs(Math.cos(turn));
  const width = Math.round(scale * (photo.width * cos + photo.height * sin));
  const height = Math.round(scale * (photo.width * sin + photo.height * cos));
  const canvas = new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true });
  if (!canvas) throw new Error('No canvas to draw on');
  canvas.fillStyle = 'white';
  canvas.fillRect(0, 0, width, height);
  canvas.translate(width / 2, height / 2);
  canvas.rotate(turn);
  canvas.scale(scale, scale);
  canvas.drawImage(photo, -photo.width / 2, -photo.height / 2);

  const { data } = canvas.getImageData(0, 0, width, height);
  const pixels = new Uint8Array(width * height);
  // Green carries most of the brightness, and shows blue and red ink as dark.
  for (let at = 0; at < pixels.length; at++) pixels[at] = data[4 * at + 1] ?? WHITE;
  return { width, height, pixels };
}

/** Makes a photo look like a flatbed scan: level, evenly lit and without table lines. */
export async function cleanPage(file: Blob): Promise<GrayImage> {
  const photo = await createImageBitmap(file);
  const toAmple = AMPLE_SIDE / Math.max(photo.width, photo.height);
  const tilt = tiltOf(evenLight(draw(photo, toAmple / 2, 0)));
  const level = draw(photo, Math.min(MOST_ENLARGEMENT, Math.max(1, toAmple)), -tilt);
  photo.close();
  return eraseRulings(evenLight(level));
}
