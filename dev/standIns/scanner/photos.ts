import { pickPhoto } from '../../../src/services/scanner/pickPhoto';
import { LONGEST_SIDE, type Photos } from '../../../src/services/scanner/scanner';
import { drawScaled } from '../../../src/services/scanner/tesseract/drawScaled';

export async function blobAt(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

export const browserPhotos: Photos = {
  pick: pickPhoto,
  async scale(uri) {
    const { canvas } = await drawScaled(await blobAt(uri), (side) => Math.min(1, LONGEST_SIDE / side));
    const copy = await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.9 });
    return { uri: URL.createObjectURL(copy), width: canvas.width, height: canvas.height };
  },
  discard: (uri) => URL.revokeObjectURL(uri),
};
