import type { PhotoSize } from '@/lib/checkIns/photoFiles';
import type { Services } from '@/services';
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

export async function writePhotoFiles(
  services: Services,
  photo: PhotoInput,
  paths: Record<PhotoSize, string>,
): Promise<void> {
  await writeJpeg(services, photo.uri, paths.full, {
    maxEdgeLength: PHOTO_MAX_EDGE_LENGTH,
    cropToSquare: photo.cropToSquare,
  });
  // The resized photo decodes faster than the original.
  await writeJpeg(services, services.fileStore.getUri(paths.full), paths.thumbnail, {
    maxEdgeLength: THUMBNAIL_EDGE_LENGTH,
    cropToSquare: true,
  });
}
