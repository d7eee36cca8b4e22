import type { PhotoSize } from '@/lib/checkIns/photoFiles';
import { AppError, type ErrorDetail } from '@/lib/errors/AppError';
import type { Services } from '@/services';
import { ImageDecodeError } from '@/services/ImageDecodeError';
import type { EncodeOptions } from '@/services/ImageProcessor';

const PHOTO_MAX_EDGE_LENGTH = 1600;
const THUMBNAIL_EDGE_LENGTH = 320;

export interface PhotoInput {
  uri: string;
  cropToSquare: boolean;
}

async function writeJpeg(
  { fileStore, imageProcessor }: Services,
  sourceUri: string,
  path: string,
  options: EncodeOptions,
): Promise<void> {
  const temporaryUri = await imageProcessor.encodeJpeg(sourceUri, options);
  try {
    await fileStore.importFile(temporaryUri, path);
  } catch (error) {
    await fileStore.deleteTemporaryFile(temporaryUri);
    throw error;
  }
}

function rethrowDecodeError(error: unknown, detail: ErrorDetail): never {
  throw error instanceof ImageDecodeError ? new AppError(detail, error.message) : error;
}

export async function writePhotoFiles(
  services: Services,
  photo: PhotoInput,
  paths: Record<PhotoSize, string>,
): Promise<void> {
  await writeJpeg(services, photo.uri, paths.full, {
    maxEdgeLength: PHOTO_MAX_EDGE_LENGTH,
    cropToSquare: photo.cropToSquare,
  }).catch((error: unknown) => rethrowDecodeError(error, { code: 'unreadable_photo' }));

  // The resized photo decodes faster than the original. If it does not decode, it was truncated:
  // on Android, expo-image-manipulator ignores the failure of Bitmap.compress on a full disk.
  await writeJpeg(services, services.fileStore.getUri(paths.full), paths.thumbnail, {
    maxEdgeLength: THUMBNAIL_EDGE_LENGTH,
    cropToSquare: true,
  }).catch((error: unknown) => rethrowDecodeError(error, { code: 'disk_full' }));
}
