import Download from 'lucide-react-native/icons/download';
import { type ReactNode, useState } from 'react';

import type { StagedImport } from '@/commands/importBackup/stagedImport';
import { ButtonRow } from '@/components/ListRow';
import { useToast } from '@/components/Toast';
import { useSubmitOnce } from '@/components/useSubmitOnce';
import {
  useCommitImportMutation,
  useDiscardImportMutation,
  usePickArchiveMutation,
  useStageImportMutation,
} from '@/store/endpoints/backup';

import { ImportConfirmationDialog, ImportResultDialog } from './ImportDialogs';
import { useOperationDialog } from './useOperationDialog';

const STAGING_TITLES = { running: 'Checking the backup', failed: 'Couldn’t import that file' };
const COMMIT_TITLES = { ...STAGING_TITLES, running: 'Importing the backup' };

export function ImportRow(): ReactNode {
  const toast = useToast();
  const [pickArchive] = usePickArchiveMutation();
  const [stageImport] = useStageImportMutation();
  const [discardImport] = useDiscardImportMutation();
  const [commitImport] = useCommitImportMutation();
  const { dialog, runOperation } = useOperationDialog();
  const [pendingImport, setPendingImport] = useState<StagedImport>();
  const [completedImport, setCompletedImport] = useState<StagedImport>();

  const startImport = useSubmitOnce(async () => {
    const { data: archive, error } = await pickArchive(undefined);
    if (error) toast.showError(error);
    if (archive) {
      const result = await runOperation(STAGING_TITLES, (onProgress) =>
        stageImport({ archive, onProgress }),
      );
      setPendingImport(result.data);
    }
    return false;
  });

  const confirmImport = useSubmitOnce(async (stagedImport: StagedImport) => {
    setPendingImport(undefined);
    const result = await runOperation(COMMIT_TITLES, (onProgress) =>
      commitImport({ stagedImport, onProgress }),
    );
    if (!result.error) setCompletedImport(stagedImport);
    return false;
  });

  function cancelImport(stagedImport: StagedImport): void {
    setPendingImport(undefined);
    void discardImport(stagedImport);
  }

  return (
    <>
      <ButtonRow icon={Download} label="Import backup" onPress={startImport} />
      {dialog}
      {pendingImport && (
        <ImportConfirmationDialog
          stagedImport={pendingImport}
          onConfirm={() => confirmImport(pendingImport)}
          onDismiss={() => cancelImport(pendingImport)}
        />
      )}
      {completedImport && (
        <ImportResultDialog
          stagedImport={completedImport}
          onDismiss={() => setCompletedImport(undefined)}
        />
      )}
    </>
  );
}
