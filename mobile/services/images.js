import { File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { AppError } from '../domain/errors';

const JPEG_QUALITY = 0.85;

async function renderJpeg(uri, maxSide) {
  const context = ImageManipulator.manipulate(uri);
  // The decoded size has the EXIF orientation applied; the picker's size can be 0.
  const original = await context.renderAsync();
  if (Math.max(original.width, original.height) > maxSide) {
    context.resize(original.width > original.height ? { width: maxSide } : { height: maxSide });
  }
  const resized = await context.renderAsync();
  const jpeg = await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  // A decoded photo holds 50 MB or more of native memory until it is released.
  for (const sharedObject of [context, original, resized]) sharedObject.release();
  return { uri: jpeg.uri, width: jpeg.width, height: jpeg.height };
}

export const images = {
  /**
   * Opens the system's photo picker, which needs no permission. Resolves to at most `maxCount`
   * images of `{ uri }`, and to none if the user cancels.
   */
  async pickImages(maxCount) {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: ['images'],
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
    });
    return (assets ?? []).map(({ uri }) => ({ uri }));
  },

  /**
   * Resolves to `{ uri, width, height }`: an upright JPEG without metadata, at most `maxSide`
   * pixels on each side.
   */
  async resizeToJpeg({ uri }, maxSide) {
    try {
      return await renderJpeg(uri, maxSide);
    } catch (cause) {
      throw new AppError('invalid_image', `Cannot convert ${uri} to JPEG`, { cause });
    }
  },

  /** Returns the FormData value of a resized image. The phone's fetch refuses `{ uri }` parts. */
  createFormPart: ({ uri }) => new File(uri),

  /** Removes downloaded images, and the photos and exports in the app's cache directory. */
  async clearCaches() {
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
    for (const entry of Paths.cache.list()) {
      try {
        entry.delete();
      } catch {
        // iOS keeps entries of its own here, which an app may not delete.
      }
    }
  },
};
