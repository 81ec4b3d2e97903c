import { AppError } from '../../domain/errors';

const blobsByUri = new Map();

async function decodeImage(uri) {
  const image = Object.assign(new Image(), { src: uri });
  try {
    await image.decode();
  } catch (cause) {
    throw new AppError('invalid_image', `Cannot decode ${uri}`, { cause });
  }
  return image;
}

/** The browser's file chooser stands in for the photo library. */
export const images = {
  pickImages(maxCount) {
    const input = document.createElement('input');
    Object.assign(input, { type: 'file', accept: 'image/*', multiple: maxCount > 1 });
    return new Promise((resolve) => {
      input.oncancel = () => resolve([]);
      input.onchange = () =>
        resolve(
          [...input.files].slice(0, maxCount).map((file) => ({ uri: URL.createObjectURL(file) })),
        );
      input.click();
    });
  },

  async resizeToJpeg(source, maxSide) {
    const image = await decodeImage(source.uri);
    const scale = Math.min(1, maxSide / Math.max(image.width, image.height));
    const [width, height] = [image.width, image.height].map((side) => Math.round(side * scale));
    const canvas = new OffscreenCanvas(width, height);
    const context = Object.assign(canvas.getContext('2d'), { imageSmoothingQuality: 'high' });
    context.drawImage(image, 0, 0, width, height);
    const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.85 });
    const uri = URL.createObjectURL(blob);
    blobsByUri.set(uri, blob);
    return { uri, width, height };
  },

  createFormPart: ({ uri }) => blobsByUri.get(uri),

  clearCaches: async () => blobsByUri.clear(),
};
