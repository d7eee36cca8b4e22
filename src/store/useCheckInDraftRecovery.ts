import { router } from 'expo-router';
import { useEffect } from 'react';

import type { CheckInDraft } from '@/lib/checkIns/draft';

import { useRecoverCheckInDraftMutation } from './endpoints/checkIns';

// The draft reaches its screen through the store. As a route parameter, its photoUri would let any
// link name a private file for the screen to delete.
const SHARED_RESULT_OPTIONS = { fixedCacheKey: 'recoveredCheckInDraft' };

/** At launch, reopens the check-in during whose gallery selection Android destroyed the activity. */
export function useCheckInDraftRecovery(): void {
  const [recoverDraft] = useRecoverCheckInDraftMutation(SHARED_RESULT_OPTIONS);

  useEffect(() => {
    void recoverDraft(undefined).then(({ data: draft }) => {
      if (!draft) return;
      const params = { occurrenceId: draft.occurrenceId };
      router.navigate({ pathname: '/check-in/[occurrenceId]', params });
    });
  }, [recoverDraft]);
}

/** Returns the recovered draft of `occurrenceId` for one render, and then null. */
export function useRecoveredDraft(occurrenceId: string): CheckInDraft | null {
  const [, { data, reset }] = useRecoverCheckInDraftMutation(SHARED_RESULT_OPTIONS);
  const draft = data?.occurrenceId === occurrenceId ? data : null;

  useEffect(() => {
    if (draft) reset();
  }, [draft, reset]);

  return draft;
}
