import Trash2 from 'lucide-react-native/icons/trash-2';
import { type ReactNode, useState } from 'react';

import { ButtonRow } from '@/components/ListRow';
import { useDeleteAllDataMutation } from '@/store/endpoints/backup';

import { DeleteAllDialog } from './DeleteAllDialog';
import { useOperationDialog } from './useOperationDialog';

const TITLES = { running: 'Deleting all data', failed: 'Couldn’t delete your data' };

export function DeleteAllRow(): ReactNode {
  const [deleteAllData] = useDeleteAllDataMutation();
  const { dialog, runOperation } = useOperationDialog();
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmDeletion(): void {
    setIsConfirming(false);
    // Success resets `onboarded`, on which the root layout replaces this screen with Onboarding.
    void runOperation(TITLES, () => deleteAllData(undefined));
  }

  return (
    <>
      <ButtonRow
        isDestructive
        icon={Trash2}
        label="Delete all data"
        onPress={() => setIsConfirming(true)}
      />
      {dialog}
      {isConfirming && (
        <DeleteAllDialog onConfirm={confirmDeletion} onDismiss={() => setIsConfirming(false)} />
      )}
    </>
  );
}
