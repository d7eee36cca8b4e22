import { type CheckInDraft, setStoredDraft } from '@/lib/checkIns/draft';
import type { Services } from '@/services';

/**
 * Opens the gallery and returns the URI of the selection, or null on cancellation. Android can
 * destroy the activity meanwhile, so `draft` is stored for `recoverCheckInDraft` until it closes.
 */
export async function pickCheckInPhoto(
  { database, photoPicker }: Services,
  draft: CheckInDraft,
): Promise<string | null> {
  await database.runExclusive((executor) => setStoredDraft(executor, draft));
  try {
    return await photoPicker.pickPhoto({ cropToSquare: draft.cropToSquare });
  } finally {
    await database.runExclusive((executor) => setStoredDraft(executor, null));
  }
}
