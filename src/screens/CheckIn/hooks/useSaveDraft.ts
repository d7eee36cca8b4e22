import { router, useNavigation } from 'expo-router';

import type { SaveCheckInResult } from '@/commands/saveCheckIn/insertCheckIn';
import { navigateBack } from '@/components/navigation';
import { useToast } from '@/components/Toast';
import { useChallengesToast } from '@/components/useChallengesToast';
import { useSubmitOnce } from '@/components/useSubmitOnce';
import type { CheckInDraft } from '@/lib/checkIns/draft';
import { formatCount } from '@/lib/text';
import { useSaveCheckInMutation } from '@/store/endpoints/checkIns';
import { useServices } from '@/store/hooks';

interface DraftSubmission {
  saveDraft: (draft: CheckInDraft) => void;
  /** Stays true after a successful save, while the screen is leaving. */
  isSaving: boolean;
}

function formatConfirmation(streakLength: number): string {
  return streakLength > 1
    ? `Checked in. Your streak is ${formatCount(streakLength, 'day')}.`
    : 'Checked in. Your streak has begun.';
}

function leaveScreen({ checkIn, mendedDate }: SaveCheckInResult): void {
  if (mendedDate === null) navigateBack();
  else router.replace({ pathname: '/mend', params: { taskId: checkIn.taskId, mendedDate } });
}

/** Saves a draft, confirms it and leaves the screen. `onSaved` runs before the navigation. */
export function useSaveDraft(onSaved: () => void): DraftSubmission {
  const { haptics } = useServices();
  const navigation = useNavigation();
  const toast = useToast();
  const showChallengesToast = useChallengesToast();
  const [saveCheckIn, { isLoading, isSuccess }] = useSaveCheckInMutation();

  const saveDraft = useSubmitOnce(async (draft: CheckInDraft) => {
    const { occurrenceId, reflection, photoUri, cropToSquare } = draft;
    const photo = photoUri === null ? null : { uri: photoUri, cropToSquare };
    const result = await saveCheckIn({ occurrenceId, reflection, photo });
    if (result.error) {
      haptics.playFeedback('warning');
      toast.showError(result.error);
      return false;
    }

    haptics.playFeedback('success');
    const confirmation = formatConfirmation(result.data.streakLength);
    if (result.data.didCompleteChallenges) showChallengesToast(confirmation);
    else toast.showMessage(confirmation);
    onSaved();
    // The user can leave while the photo is being encoded.
    if (navigation.isFocused()) leaveScreen(result.data);
    return true;
  });

  return { saveDraft, isSaving: isLoading || isSuccess };
}
