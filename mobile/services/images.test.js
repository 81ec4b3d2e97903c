import { File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { images } from './images';

jest.mock('expo-file-system', () => ({ File: jest.fn(), Paths: { cache: { list: jest.fn() } } }));
jest.mock('expo-image', () => ({
  Image: { clearDiskCache: jest.fn(), clearMemoryCache: jest.fn() },
}));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const IMAGE = { uri: 'file:///photo.heic' };

function mockDecodedImage(size) {
  const saveAsync = async ({ format }) => ({ uri: `file:///resized.${format}`, ...size });
  const context = {
    renderAsync: jest.fn().mockResolvedValue({ ...size, saveAsync, release: jest.fn() }),
    resize: jest.fn(),
    release: jest.fn(),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return context;
}

test('a cancelled picker returns no images', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await images.pickImages(1)).toEqual([]);
});

test.each([
  [1, false],
  [9, true],
])('maxCount %i sets allowsMultipleSelection to %j', async (maxCount, allowsMultipleSelection) => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets: [IMAGE] });

  await images.pickImages(maxCount);

  expect(launchImageLibraryAsync).toHaveBeenCalledWith({
    mediaTypes: ['images'],
    allowsMultipleSelection,
    selectionLimit: maxCount,
  });
});

test.each([
  [{ width: 4000, height: 3000 }, [[{ width: 1024 }]]],
  [{ width: 3000, height: 4000 }, [[{ height: 1024 }]]],
  [{ width: 640, height: 480 }, []],
])('only the longer side of %j is reduced to the limit', async (size, expectedCalls) => {
  const context = mockDecodedImage(size);

  await images.resizeToJpeg(IMAGE, 1024);

  expect(context.resize.mock.calls).toEqual(expectedCalls);
});

test('another format is saved as JPEG', async () => {
  mockDecodedImage({ width: 640, height: 480 });

  const jpeg = await images.resizeToJpeg(IMAGE, 1024);

  expect(jpeg).toEqual({ uri: 'file:///resized.jpeg', width: 640, height: 480 });
});

test('a file that cannot be decoded is reported as invalid_image', async () => {
  mockDecodedImage({}).renderAsync.mockRejectedValue(new Error('Could not load the image'));

  await expect(images.resizeToJpeg(IMAGE, 1024)).rejects.toMatchObject({ code: 'invalid_image' });
});

test('a form part is an expo-file-system File', () => {
  expect(images.createFormPart(IMAGE)).toBeInstanceOf(File);
  expect(File).toHaveBeenCalledWith(IMAGE.uri);
});

test.each(['clearDiskCache', 'clearMemoryCache'])('clearing the caches calls %s', async (name) => {
  Paths.cache.list.mockReturnValue([]);

  await images.clearCaches();

  expect(Image[name]).toHaveBeenCalled();
});

test('a protected cache entry does not keep the others from being deleted', async () => {
  const protectedEntry = {
    delete() {
      throw new Error('Operation not permitted');
    },
  };
  const photoDirectory = { delete: jest.fn() };
  Paths.cache.list.mockReturnValue([protectedEntry, photoDirectory]);

  await images.clearCaches();

  expect(photoDirectory.delete).toHaveBeenCalled();
});
