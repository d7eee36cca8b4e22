import Pin from 'lucide-react-native/icons/pin';
import PinOff from 'lucide-react-native/icons/pin-off';
import type { ReactNode } from 'react';

import { IconButton } from '@/components/IconButton';
import { navigateBack } from '@/components/navigation';
import { useToast } from '@/components/Toast';
import { usePinGoal } from '@/components/usePinGoal';
import { useSubmitOnce } from '@/components/useSubmitOnce';
import type { Goal } from '@/lib/goals/types';
import { useSetGoalPinnedMutation } from '@/store/endpoints/tasks';

export function PinButton({ goal }: { goal: Goal }): ReactNode {
  const { taskId, taskName, goalPinnedAt } = goal;
  const toast = useToast();
  const pinGoal = usePinGoal();
  const [setGoalPinned] = useSetGoalPinnedMutation();

  const unpinGoal = useSubmitOnce(async (pinnedAt: string) => {
    const result = await setGoalPinned({ taskId, isGoal: false });
    if (result.error) {
      toast.showError(result.error);
      return false;
    }
    toast.showMessage(`${taskName} is unpinned. Its streak carries on.`, {
      label: 'Undo',
      onPress: () => void pinGoal(taskId, pinnedAt),
    });
    navigateBack();
    return true;
  });

  return goalPinnedAt === null ? (
    <IconButton icon={Pin} label="Pin as a goal" onPress={() => void pinGoal(taskId)} />
  ) : (
    <IconButton icon={PinOff} label="Unpin goal" onPress={() => unpinGoal(goalPinnedAt)} />
  );
}
