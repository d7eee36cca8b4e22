import type { Services } from '@/services';

/** Deletes a camera or gallery file. A failure is only logged, since the OS also clears the cache. */
export async function discardTemporaryPhoto(services: Services, uri: string | null): Promise<void> {
  if (uri === null) return;
  try {
    await services.fileStore.deleteTemporaryFile(uri);
  } catch (error) {
    services.logger.logError('discardTemporaryPhoto', error);
  }
}
