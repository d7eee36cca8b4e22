import type { ReactNode } from 'react';

import { Dialog } from '@/components/Dialog';
import { useToast } from '@/components/Toast';
import { useSubmitOnce } from '@/components/useSubmitOnce';
import type { TaskSummary } from '@/lib/tasks/taskSummaries';
import { formatCount } from '@/lib/text';
import { useDeleteTaskMutation } from '@/store/endpoints/tasks';

interface DeleteTaskDialogProps {
  task: TaskSummary;
  onClose: () => void;
  onDeleted: () => void;
}

function formatWarning(checkInCount: number): string {
  if (checkInCount === 0) return 'All of its blocks go with it. This can’t be undone.';
  return `Its blocks, its streak and ${formatCount(checkInCount, 'check-in')} go with it, photos included. Your collection stays. This can’t be undone.`;
}

export function DeleteTaskDialog({ task, onClose, onDeleted }: DeleteTaskDialogProps): ReactNode {
  const toast = useToast();
  const [deleteTask, { isLoading }] = useDeleteTaskMutation();

  const confirmDeletion = useSubmitOnce(async () => {
    const { error } = await deleteTask(task.id);
    onClose();
    if (error) {
      toast.showError(error);
      return false;
    }
    toast.showMessage(`“${task.name}” deleted.`);
    onDeleted();
    return true;
  });

  return (
    <Dialog
      title={`Delete “${task.name}”?`}
      message={formatWarning(task.checkInCount)}
      actions={[{ label: 'Delete', variant: 'destructive', isLoading, onPress: confirmDeletion }]}
      onDismiss={isLoading ? undefined : onClose}
    />
  );
}
