import type { ReactNode } from 'react';

import type { StagedImport } from '@/commands/importBackup/stagedImport';
import { Dialog } from '@/components/Dialog';
import { formatDataSummary } from '@/lib/backup/dataSummary';
import { formatDate, formatTime } from '@/lib/date/format';
import { toLocalDate } from '@/lib/date/localDate';
import { getMinuteOfDay } from '@/lib/date/localTime';
import { formatCount } from '@/lib/text';
import { useSetting } from '@/store/hooks';

import { Notice } from './Notice';
import { SummaryComparison } from './SummaryComparison';

interface ImportDialogProps {
  stagedImport: StagedImport;
  onDismiss: () => void;
}

function MissingPhotosNotice({ count }: { count: number }): ReactNode {
  if (count === 0) return null;
  const message = `The file is missing ${formatCount(count, 'photo')}. A placeholder shows instead.`;
  return <Notice tone="warning" message={message} />;
}

export function ImportConfirmationDialog({
  stagedImport,
  onConfirm,
  onDismiss,
}: ImportDialogProps & { onConfirm: () => void }): ReactNode {
  const { backupSummary, storedSummary, lostCheckInCount } = stagedImport;
  const exportedAt = new Date(stagedImport.exportedAt);
  const dateText = formatDate(toLocalDate(exportedAt), 'shortWithYear');
  const timeText = formatTime(getMinuteOfDay(exportedAt), useSetting('clockFormat'));

  return (
    <Dialog
      title="Replace your data?"
      message={`Exported ${dateText}, ${timeText}.\nIt replaces all data and settings.`}
      actions={[{ label: 'Replace all data', variant: 'destructive', onPress: onConfirm }]}
      onDismiss={onDismiss}
    >
      <SummaryComparison stored={storedSummary} backup={backupSummary} />
      {lostCheckInCount > 0 && (
        <Notice
          tone="warning"
          message={`You will lose ${formatCount(lostCheckInCount, 'check-in')} not in this backup.`}
        />
      )}
      <MissingPhotosNotice count={stagedImport.missingPhotoCount} />
    </Dialog>
  );
}

export function ImportResultDialog({ stagedImport, onDismiss }: ImportDialogProps): ReactNode {
  const isBlockerEnabled = useSetting('blockerEnabled');

  return (
    <Dialog
      title="Backup imported"
      message={`Welcome back. Goldseam now holds ${formatDataSummary(stagedImport.backupSummary)}.`}
      dismissLabel="Done"
      onDismiss={onDismiss}
    >
      <MissingPhotosNotice count={stagedImport.missingPhotoCount} />
      {isBlockerEnabled && (
        <Notice
          tone="warning"
          message="A backup can’t carry your blocked apps. Choose them again."
        />
      )}
    </Dialog>
  );
}
