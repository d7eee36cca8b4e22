import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';

import { IconButton } from '@/components/IconButton';
import { useBlockDeletion } from '@/components/useBlockDeletion';
import type { ScheduledBlock } from '@/lib/schedule/types';

interface DeleteButtonProps {
  block: ScheduledBlock;
  onDeleted: () => void;
}

export function DeleteButton({ block, onDeleted }: DeleteButtonProps): ReactNode {
  const { requestDeletion, scopeDialog } = useBlockDeletion(block, onDeleted);
  return (
    <>
      <IconButton icon={Trash2} label="Delete" onPress={requestDeletion} />
      {scopeDialog}
    </>
  );
}
