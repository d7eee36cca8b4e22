import Share from 'lucide-react-native/icons/share';
import { type ReactNode, useState } from 'react';

import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';
import { formatDataSummary } from '@/lib/backup/dataSummary';
import { useGetStoredDataSummaryQuery } from '@/store/endpoints/backup';

import { Notice } from './Notice';
import { useExport } from './useExport';

const CONFIRMATION_WORD = 'DELETE';
const FIELD_LABEL = `Type ${CONFIRMATION_WORD} to confirm`;

interface DeleteAllDialogProps {
  onConfirm: () => void;
  onDismiss: () => void;
}

export function DeleteAllDialog({ onConfirm, onDismiss }: DeleteAllDialogProps): ReactNode {
  const { data: summary } = useGetStoredDataSummaryQuery(undefined);
  const [typedText, setTypedText] = useState('');
  const [didExport, setDidExport] = useState(false);
  const { exportDialog, startExport } = useExport(() => setDidExport(true));
  if (exportDialog) return exportDialog;

  const isConfirmed = typedText.trim().toUpperCase() === CONFIRMATION_WORD;
  const contents = summary ? formatDataSummary(summary) : 'all tasks, check-ins and photos';

  return (
    <Dialog
      title="Delete all data?"
      message={`This erases ${contents}, with your collection and settings. It can’t be undone.`}
      actions={[
        {
          label: 'Delete everything',
          variant: 'destructive',
          disabled: !isConfirmed,
          onPress: onConfirm,
        },
      ]}
      onDismiss={onDismiss}
    >
      {didExport ? (
        <Notice
          tone="success"
          message="Backup exported. Check that it has saved before you delete."
        />
      ) : (
        <Button
          isCompact
          variant="secondary"
          icon={Share}
          label="Export a backup first"
          onPress={startExport}
        />
      )}
      <Text aria-hidden variant="captionStrong">
        {FIELD_LABEL}
      </Text>
      <TextField
        label={FIELD_LABEL}
        placeholder={CONFIRMATION_WORD}
        value={typedText}
        onChangeText={setTypedText}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
      />
    </Dialog>
  );
}
