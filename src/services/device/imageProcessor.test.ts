import { ImageManipulator, type ImageManipulatorContext } from 'expo-image-manipulator';

import { ImageDecodeError } from '../ImageDecodeError';
import { createImageProcessor } from './imageProcessor';

jest.mock('expo-image-manipulator', () => ({
  ...jest.requireActual('expo-image-manipulator'),
  ImageManipulator: { manipulate: jest.fn() },
}));

const OUTPUT_URI = 'file:///cache/ImageManipulator/1.jpg';

/** Every `manipulate` call returns `context`, and every `renderAsync` call returns `image`. */
function mockSourceImage(width: number, height: number) {
  const saveAsync = jest.fn().mockResolvedValue({ uri: OUTPUT_URI });
  const image = { width, height, saveAsync, release: jest.fn() };
  const renderAsync = jest.fn().mockResolvedValue(image);
  const context = { crop: jest.fn(), resize: jest.fn(), renderAsync, release: jest.fn() };
  jest
    .mocked(ImageManipulator.manipulate)
    .mockReturnValue(context as unknown as ImageManipulatorContext);
  return { context, image };
}

function encodeJpeg(cropToSquare = false) {
  return createImageProcessor().encodeJpeg('file:///cache/1.heic', {
    maxEdgeLength: 1600,
    cropToSquare,
  });
}

it.each([
  [4000, 3000, { width: 1600 }],
  [3000, 4000, { height: 1600 }],
])(
  'resizes %d × %d by its longer edge, which keeps the ratio',
  async (width, height, expectedSize) => {
    const { context } = mockSourceImage(width, height);

    await encodeJpeg();

    expect(context.resize).toHaveBeenCalledWith(expectedSize);
    expect(context.crop).not.toHaveBeenCalled();
  },
);

it('re-encodes an image within the limit without resizing it', async () => {
  const { context, image } = mockSourceImage(1600, 900);

  expect(await encodeJpeg()).toBe(OUTPUT_URI);
  expect(image.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
  expect(context.resize).not.toHaveBeenCalled();
});

it.each([
  [4001, 3000, { originX: 500, originY: 0 }],
  [3000, 4001, { originX: 0, originY: 500 }],
])('crops %d × %d to its centred square at whole pixels', async (width, height, expectedOrigin) => {
  const { context } = mockSourceImage(width, height);

  await encodeJpeg(true);

  expect(context.crop).toHaveBeenCalledWith({ ...expectedOrigin, width: 3000, height: 3000 });
});

it('does not enlarge a square cropped from a panorama', async () => {
  const { context } = mockSourceImage(6000, 1000);

  await encodeJpeg(true);

  expect(context.resize).not.toHaveBeenCalled();
});

it('rejects with ImageDecodeError when the source does not load', async () => {
  const { context } = mockSourceImage(0, 0);
  context.renderAsync.mockRejectedValue(new Error('Could not load the image'));

  await expect(encodeJpeg()).rejects.toBeInstanceOf(ImageDecodeError);
});

it('releases both contexts and both bitmaps when saving fails', async () => {
  const { context, image } = mockSourceImage(4000, 3000);
  image.saveAsync.mockRejectedValue(new Error('ENOSPC'));

  await expect(encodeJpeg()).rejects.toThrow('ENOSPC');
  expect(context.release).toHaveBeenCalledTimes(2);
  expect(image.release).toHaveBeenCalledTimes(2);
});
