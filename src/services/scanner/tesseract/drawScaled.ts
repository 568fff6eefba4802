/** Draws a picture on white, at the scale that `scaleFor` gives for its longer side. */
export async function drawScaled(
  file: Blob,
  scaleFor: (longerSide: number) => number,
): Promise<OffscreenCanvasRenderingContext2D> {
  const picture = await createImageBitmap(file);
  const scale = scaleFor(Math.max(picture.width, picture.height));
  const [width, height] = [Math.ceil(picture.width * scale), Math.ceil(picture.height * scale)];
  const context = new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error('No canvas to draw on');
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'medium';
  context.drawImage(picture, 0, 0, width, height);
  picture.close();
  return context;
}
