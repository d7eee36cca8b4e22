import type { ReactNode } from 'react';

import { useSubmitOnce } from '@/components/useSubmitOnce';
import { useExportBackupMutation } from '@/store/endpoints/backup';

import { useOperationDialog } from './useOperationDialog';

const TITLES = { running: 'Preparing your backup', failed: 'Couldn’t export the backup' };

interface ExportControls {
  exportDialog: ReactNode;
  startExport: () => void;
}

export function useExport(onExported: () => void): ExportControls {
  const [exportBackup] = useExportBackupMutation();
  const { dialog, runOperation } = useOperationDialog();

  const startExport = useSubmitOnce(async () => {
    const result = await runOperation(TITLES, (onProgress) => exportBackup({ onProgress }));
    if (!result.error) onExported();
    return false;
  });

  return { exportDialog: dialog, startExport };
}
