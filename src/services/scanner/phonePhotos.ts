import { File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { pickPhoto } from './pickPhoto';
import { LONGEST_SIDE, type Photos } from './scanner';

export const phonePhotos: Photos = {
  pick: pickPhoto,
  async scale(uri) {
    const context = ImageManipulator.manipulate(uri);
    const whole = await context.renderAsync();
    const side = whole.width > whole.height ? 'width' : 'height';
    const scaled = await context.resize({ [side]: Math.min(whole[side], LONGEST_SIDE) }).renderAsync();
    const photo = await scaled.saveAsync({ format: SaveFormat.JPEG, compress: 0.9 });
    for (const held of [context, whole, scaled]) held.release();
    return photo;
  },
  discard(uri) {
    const file = new File(uri);
    // Only the app's own copies: never a picture in the person's gallery.
    if (file.uri.startsWith(Paths.cache.uri) && file.exists) file.delete();
  },
};
