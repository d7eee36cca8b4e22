import { useEffect, useState } from 'react';

import { discardTemporaryPhoto } from '@/commands/discardTemporaryPhoto';
import { type CheckInDraft, createEmptyDraft } from '@/lib/checkIns/draft';
import { useServices } from '@/store/hooks';
import { useRecoveredDraft } from '@/store/useCheckInDraftRecovery';

export type UpdateDraft = (changes: Partial<CheckInDraft>) => void;

/** Holds the form's values. The photo's file is deleted when it is replaced and on unmount. */
export function useDraft(occurrenceId: string): [CheckInDraft, UpdateDraft] {
  const services = useServices();
  const recoveredDraft = useRecoveredDraft(occurrenceId);
  const [draft, setDraft] = useState(recoveredDraft ?? createEmptyDraft(occurrenceId));
  const { photoUri } = draft;

  useEffect(() => {
    return () => void discardTemporaryPhoto(services, photoUri);
  }, [services, photoUri]);

  return [draft, (changes) => setDraft((previous) => ({ ...previous, ...changes }))];
}
