import { useSetGoalPinnedMutation } from '@/store/endpoints/tasks';

import { useToast } from './Toast';

/** Returns a function that pins a task, shows the outcome in a toast and resolves to its success. */
export function usePinGoal(): (taskId: string, pinnedAt?: string) => Promise<boolean> {
  const toast = useToast();
  const [setGoalPinned] = useSetGoalPinnedMutation();

  return async (taskId, pinnedAt) => {
    const result = await setGoalPinned({ taskId, isGoal: true, pinnedAt });
    if (result.error) toast.showError(result.error);
    else toast.showMessage(`${result.data.name} is pinned as a goal.`);
    return !result.error;
  };
}
