import { pickPhoto } from '../../../src/services/scanner/pickPhoto';
import { LONGEST_SIDE, type Photos } from '../../../src/services/scanner/scanner';

export async function blobAt(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

export const browserPhotos: Photos = {
  pick: pickPhoto,
  async scale(uri) {
    const whole = await createImageBitmap(await blobAt(uri));
    const scale = Math.min(1, LONGEST_SIDE / Math.max(whole.width, whole.height));
    const [width, height] = [Math.ceil(whole.width * scale), Math.ceil(whole.height * scale)];
    const context = new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true });
    if (!context) throw new Error('No canvas to draw on');
    context.fillStyle = 'white';
    context.fillRect(0, 0, width, height);
    context.imageSmoothingQuality = 'high';
    context.drawImage(whole, 0, 0, width, height);
    whole.close();
    const copy = await context.canvas.convertToBlob({ type: 'image/jpeg', quality: 0.9 });
    return { uri: URL.createObjectURL(copy), width, height };
  },
  discard: (uri) => URL.revokeObjectURL(uri),
};
