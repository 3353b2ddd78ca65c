import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { pickPhotos } from './pickFiles';

jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

/** Mocks a gallery of `photoCount` photos for which the picker reports no size. */
function mockGallery(photoCount: number, size: { width: number; height: number }) {
  const usage = { resize: jest.fn(), openCount: 0, maxOpenCount: 0 };
  const assets = Array.from({ length: photoCount }, () => ({ uri: 'a.heic', width: 0, height: 0 }));
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ assets });
  ImageManipulator.manipulate.mockImplementation(() => {
    usage.maxOpenCount = Math.max(usage.maxOpenCount, ++usage.openCount);
    const image = { ...size, saveAsync: async () => ({ uri: 'a.jpg' }), release() {} };
    return {
      resize: usage.resize,
      renderAsync: async () => image,
      release: () => usage.openCount--,
    };
  });
  return usage;
}

test.each([
  [{ width: 8000, height: 6000 }, [[{ width: 2048 }]]],
  [{ width: 3000, height: 4000 }, [[{ height: 2048 }]]],
  [{ width: 800, height: 600 }, []],
])('a photo of %j is resized with %j', async (size, expected) => {
  const { resize } = mockGallery(1, size);

  await pickPhotos('gallery', 1);

  expect(resize.mock.calls).toEqual(expected);
});

test('only one photo is decoded at a time', async () => {
  const usage = mockGallery(4, { width: 8000, height: 6000 });

  await pickPhotos('gallery', 4);

  expect(usage).toMatchObject({ maxOpenCount: 1, openCount: 0 });
});
