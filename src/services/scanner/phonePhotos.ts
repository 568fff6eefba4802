import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { pickPhoto } from './pickPhoto';
import { LONGEST_SIDE, type Photos } from './scanner';

/** Where expo-camera, expo-image-picker and expo-image-manipulator put their copies. */
const PHOTO_FOLDERS = ['Camera', 'ImagePicker', 'ImageManipulator'];

/** Deletes the photos of a scan during which the app was closed. */
export function discardLeftPhotos(): void {
  for (const name of PHOTO_FOLDERS) {
    const folder = new Directory(Paths.cache, name);
    if (folder.exists) folder.delete();
  }
}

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
