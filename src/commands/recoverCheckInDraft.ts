import { type CheckInDraft, getStoredDraft, setStoredDraft } from '@/lib/checkIns/draft';
import type { Services } from '@/services';

import { discardTemporaryPhoto } from './discardTemporaryPhoto';

/** Returns, once, the draft of an interrupted `pickCheckInPhoto` with the photo selected there. */
export async function recoverCheckInDraft(services: Services): Promise<CheckInDraft | null> {
  const { database, logger, photoPicker } = services;
  const draft = await database.runExclusive(getStoredDraft);
  if (!draft) return null;
  await database.runExclusive((executor) => setStoredDraft(executor, null));

  // The reflection is recovered even when the selection is not.
  const pendingUri = await photoPicker
    .getPendingPhoto()
    .catch((error: unknown) => logger.logError('getPendingPhoto', error));
  if (!pendingUri) return draft;
  await discardTemporaryPhoto(services, draft.photoUri);
  return { ...draft, photoUri: pendingUri };
}
