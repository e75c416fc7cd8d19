import { ImageManipulator } from 'expo-image-manipulator';

import { resizePhoto } from './pickers';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));

const PHOTO = { uri: 'file:///cache/IMG_2041.HEIC', name: 'IMG_2041.HEIC', mime: 'image/heic' };

function stubManipulatorContext(size) {
  const image = {
    ...size,
    saveAsync: async ({ format }) => ({ uri: `file:///cache/resized.${format}` }),
    release: jest.fn(),
  };
  const context = { renderAsync: async () => image, resize: jest.fn(), release: jest.fn() };
  ImageManipulator.manipulate.mockReturnValue(context);
  return context;
}

test.each([
  [{ width: 8000, height: 6000 }, { width: 2048 }],
  [{ width: 6000, height: 8000 }, { height: 2048 }],
])('a photo of %j is reduced along its long side', async (size, expectedSize) => {
  const context = stubManipulatorContext(size);

  await resizePhoto(PHOTO, 2048);

  expect(context.resize).toHaveBeenCalledWith(expectedSize);
});

test('a small photo is not enlarged', async () => {
  const context = stubManipulatorContext({ width: 640, height: 480 });

  await resizePhoto(PHOTO, 2048);

  expect(context.resize).not.toHaveBeenCalled();
});

test.each([
  ['image/heic', { uri: 'file:///cache/resized.jpeg', mime: 'image/jpeg' }],
  ['image/png', { uri: 'file:///cache/resized.png', mime: 'image/png' }],
])('a photo of type %s is saved as %j', async (mime, expectedFile) => {
  stubManipulatorContext({ width: 640, height: 480 });

  const file = await resizePhoto({ ...PHOTO, mime }, 2048);

  expect(file).toMatchObject(expectedFile);
});
