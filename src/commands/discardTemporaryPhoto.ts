import type { Services } from '@/services';

import { runCleanup } from './common/runCleanup';

/** Deletes a camera or gallery file. A failure is only logged, since the OS also clears the cache. */
export async function discardTemporaryPhoto(services: Services, uri: string | null): Promise<void> {
  if (uri === null) return;
  await runCleanup(services, 'discardTemporaryPhoto', () =>
    services.fileStore.deleteTemporaryFile(uri),
  );
}
