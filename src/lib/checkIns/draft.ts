import { getMetadata, setMetadata } from '@/database/metadata';
import type { SqlExecutor } from '@/services/Database';

/** The values of the Check-in form. */
export interface CheckInDraft {
  occurrenceId: string;
  reflection: string;
  /** A temporary file that the camera or the gallery wrote. */
  photoUri: string | null;
  cropToSquare: boolean;
}

export function createEmptyDraft(occurrenceId: string): CheckInDraft {
  return { occurrenceId, reflection: '', photoUri: null, cropToSquare: false };
}

export async function getStoredDraft(executor: SqlExecutor): Promise<CheckInDraft | null> {
  const json = await getMetadata(executor, 'checkInDraft');
  return json === null ? null : (JSON.parse(json) as CheckInDraft);
}

/** Null deletes the stored draft. */
export function setStoredDraft(executor: SqlExecutor, draft: CheckInDraft | null): Promise<void> {
  return setMetadata(executor, 'checkInDraft', draft && JSON.stringify(draft));
}
