import { useIsFocused } from 'expo-router';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';

import { ButtonRow } from '@/components/ListRow';
import { useToast } from '@/components/Toast';
import { formatLastExport, getOverdueDate } from '@/lib/backup/exportStatus';
import { formatDate } from '@/lib/date/format';
import { useGetExportStatusQuery } from '@/store/endpoints/backup';
import { useToday } from '@/store/hooks';

import { useExport } from './useExport';

export function ExportRow(): ReactNode {
  const toast = useToast();
  const today = useToday();
  const { data: status } = useGetExportStatusQuery(undefined, { skip: !useIsFocused() });
  const { exportDialog, startExport } = useExport(() =>
    toast.showMessage('Backup exported. Check that it’s saved somewhere other than this phone.'),
  );
  const overdueDate = status && getOverdueDate(status, today);

  return (
    <>
      <ButtonRow
        icon={Share}
        label="Export backup"
        value={status && formatLastExport(status, today)}
        description={
          overdueDate &&
          `Check-ins since ${formatDate(overdueDate, 'shortWithYear')} have no backup`
        }
        descriptionColor="nowLine"
        onPress={startExport}
      />
      {exportDialog}
    </>
  );
}
