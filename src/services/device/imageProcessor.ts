import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';

import { ImageDecodeError } from '../ImageDecodeError';
import type { EncodeOptions, ImageProcessor } from '../ImageProcessor';

const JPEG_QUALITY = 0.8;

async function decodeImage(sourceUri: string): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(sourceUri);
  try {
    return await context.renderAsync();
  } catch (error) {
    throw new ImageDecodeError(sourceUri, error);
  } finally {
    context.release();
  }
}

async function transformImage(source: ImageRef, options: EncodeOptions): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(source);
  const shorterEdge = Math.min(source.width, source.height);
  const width = options.cropToSquare ? shorterEdge : source.width;
  const height = options.cropToSquare ? shorterEdge : source.height;

  if (options.cropToSquare) {
    const originX = Math.floor((source.width - width) / 2);
    const originY = Math.floor((source.height - height) / 2);
    context.crop({ originX, originY, width, height });
  }
  if (Math.max(width, height) > options.maxEdgeLength) {
    context.resize({ [width >= height ? 'width' : 'height']: options.maxEdgeLength });
  }
  return context.renderAsync().finally(() => context.release());
}

export function createImageProcessor(): ImageProcessor {
  return {
    async encodeJpeg(sourceUri, options) {
      // The decoded image has the EXIF orientation applied, so its dimensions are the displayed ones.
      const source = await decodeImage(sourceUri);
      const output = await transformImage(source, options).finally(() => source.release());
      const { uri } = await output
        .saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })
        .finally(() => output.release());
      return uri;
    },
  };
}
