import { ImageManipulator } from 'expo-image-manipulator';
import { createExpoImageProcessor } from './createExpoImageProcessor';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

function mockSourceImage(width, height) {
  const image = {
    width,
    height,
    release: jest.fn(),
    saveAsync: jest.fn(async () => ({ uri: 'file:///cache/result.jpg' })),
  };
  const context = {
    resize: jest.fn(),
    rotate: jest.fn(),
    release: jest.fn(),
    renderAsync: async () => image,
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return { image, context };
}

function convertImage(options = {}) {
  return createExpoImageProcessor().convertToJpeg('file:///cache/photo.heic', {
    maxPixelCount: 3_000_000,
    ...options,
  });
}

it('returns the URI of the saved JPEG', async () => {
  mockSourceImage(800, 600);

  expect(await convertImage()).toBe('file:///cache/result.jpg');
});

it.each([
  [4000, 3000, { width: 2000, height: 1500 }],
  [1200, 10_000, { width: 600, height: 5000 }],
])('scales %i × %i down to maxPixelCount', async (width, height, expected) => {
  const { context } = mockSourceImage(width, height);

  await convertImage();

  expect(context.resize).toHaveBeenCalledWith(expected);
});

it('does not enlarge a small image', async () => {
  const { context } = mockSourceImage(800, 600);

  await convertImage();

  expect(context.resize).not.toHaveBeenCalled();
});

it('rotates by rotationDegrees', async () => {
  const { context } = mockSourceImage(800, 600);

  await convertImage({ rotationDegrees: 90 });

  expect(context.rotate).toHaveBeenCalledWith(90);
});

it('releases its shared objects when saving fails', async () => {
  const { context, image } = mockSourceImage(800, 600);
  image.saveAsync.mockRejectedValue(new Error('disk is full'));

  await expect(convertImage()).rejects.toThrow('disk is full');

  expect(image.release).toHaveBeenCalledTimes(2);
  expect(context.release).toHaveBeenCalledTimes(1);
});
