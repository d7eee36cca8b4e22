import { useIsFocused } from 'expo-router';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';

import { ButtonRow } from '@/components/ListRow';
import { useToast } from '@/components/Toast';
import { formatLastExport, isExportOverdue } from '@/lib/backup/exportStatus';
import { useGetExportStatusQuery } from '@/store/endpoints/backup';
import { useToday } from '@/store/hooks';

import { useExport } from './useExport';

export function ExportRow(): ReactNode {
  const toast = useToast();
  const today = useToday();
  const { data: status } = useGetExportStatusQuery(undefined, { skip: !useIsFocused() });
  const { exportDialog, startExport } = useExport(() =>
    toast.showMessage('Backup exported. Check that it has saved, and keep it off this phone.'),
  );
  const isOverdue = status && isExportOverdue(status, today);

  return (
    <>
      <ButtonRow
        icon={Share}
        label="Export backup"
        value={status && formatLastExport(status, today)}
        description={isOverdue ? 'Backup overdue' : undefined}
        descriptionColor="nowLine"
        onPress={startExport}
      />
      {exportDialog}
    </>
  );
}
