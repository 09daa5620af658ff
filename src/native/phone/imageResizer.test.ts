import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';

import { imageResizer } from './imageResizer';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const PHOTO = { uri: 'file:///tmp/1.png', name: '1.png', mime: 'image/png', sizeBytes: 99 };
const OPTIONS = { maxSidePixels: 4096, quality: 0.8 };

function mockDecodedImage(width, height) {
  const output = new File(Paths.cache, 'output.jpg');
  output.write('123');
  const saveAsync = async () => ({ uri: output.uri, width: 40, height: 30 });
  const context = {
    renderAsync: jest.fn(async () => ({ width, height, saveAsync, release: jest.fn() })),
    resize: jest.fn(),
    release: jest.fn(),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return context;
}

it.each([
  [8000, 6000, [[{ width: 4096 }]]],
  [6000, 8000, [[{ height: 4096 }]]],
  [4000, 3000, []],
])('limits only a side that is too long in %i by %i', async (width, height, expectedCalls) => {
  const context = mockDecodedImage(width, height);

  await imageResizer.resizeImage(PHOTO, OPTIONS);

  expect(context.resize.mock.calls).toEqual(expectedCalls);
});

it('describes the saved JPEG', async () => {
  mockDecodedImage(8000, 6000);

  await expect(imageResizer.resizeImage(PHOTO, OPTIONS)).resolves.toMatchObject({
    mime: 'image/jpeg',
    sizeBytes: 3,
    width: 40,
    height: 30,
  });
});

it('releases the context when decoding fails', async () => {
  const context = mockDecodedImage(8000, 6000);
  context.renderAsync.mockRejectedValue(new Error('Out of memory'));

  await expect(imageResizer.resizeImage(PHOTO, OPTIONS)).rejects.toThrow('Out of memory');

  expect(context.release).toHaveBeenCalled();
});
