import type { UndoableChange } from '@/commands/common/runUndoableChange';
import { useUndoScheduleChangeMutation } from '@/store/endpoints/replanning';

import { useToast } from './Toast';

type ReportChange = <Change extends UndoableChange>(
  mutation: Promise<{ data?: Change; error?: unknown }>,
  getMessage: (change: Change) => string,
) => Promise<Change | undefined>;

/**
 * Returns a function that awaits a schedule `mutation` and shows either its error or a message with
 * Undo. That function resolves to the change, or to undefined after an error.
 */
export function useUndoToast(): ReportChange {
  const toast = useToast();
  const [undoScheduleChange] = useUndoScheduleChangeMutation();

  async function undoChange(change: UndoableChange): Promise<void> {
    const { error } = await undoScheduleChange(change);
    if (error) toast.showError(error);
    else toast.showMessage('Undone.');
  }

  return async (mutation, getMessage) => {
    const { data: change, error } = await mutation;
    if (!change) {
      toast.showError(error);
      return undefined;
    }
    const isEmpty = [change.before, change.after].every(
      (rows) => Object.values(rows).flat().length === 0,
    );
    const undoAction = { label: 'Undo', onPress: () => void undoChange(change) };
    toast.showMessage(getMessage(change), isEmpty ? undefined : undoAction);
    return change;
  };
}
