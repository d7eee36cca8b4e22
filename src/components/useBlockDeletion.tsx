import { type ReactNode, useState } from 'react';

import type { EditScope, ScheduledBlock } from '@/lib/schedule/types';
import { useDeleteBlockMutation } from '@/store/endpoints/schedule';

import { Dialog } from './Dialog';
import { useSubmitOnce } from './useSubmitOnce';
import { useUndoToast } from './useUndoToast';

interface BlockDeletion {
  /** Deletes a single block at once, and asks for the scope of a recurring one. */
  requestDeletion: () => void;
  /** The caller renders this element. */
  scopeDialog: ReactNode;
}

export function useBlockDeletion(block: ScheduledBlock, onDeleted: () => void): BlockDeletion {
  const [deleteBlock] = useDeleteBlockMutation();
  const reportChange = useUndoToast();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  const submitDeletion = useSubmitOnce(async (scope: EditScope) => {
    setIsDialogOpen(false);
    const mutation = deleteBlock({ occurrenceId: block.id, scope });
    const scopeText = scope === 'future' ? ' from this day on' : '';
    const change = await reportChange(mutation, () => `Deleted “${block.taskName}”${scopeText}.`);
    if (change) onDeleted();
    return change !== undefined;
  });

  return {
    requestDeletion: () =>
      block.isRecurring ? setIsDialogOpen(true) : submitDeletion('occurrence'),
    scopeDialog: isDialogOpen && (
      <Dialog
        title="Delete a repeating block"
        message="Earlier days and your check-ins stay either way."
        actions={[
          {
            label: 'This day only',
            variant: 'destructive',
            onPress: () => submitDeletion('occurrence'),
          },
          {
            label: 'This and future',
            variant: 'destructive',
            onPress: () => submitDeletion('future'),
          },
        ]}
        onDismiss={() => setIsDialogOpen(false)}
      />
    ),
  };
}
