import Camera from 'lucide-react-native/icons/camera';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { openBlockEditor, openCheckIn } from '@/components/navigation';
import { TaskDot } from '@/components/TaskDot';
import { Text } from '@/components/Text';
import { useBlockDeletion } from '@/components/useBlockDeletion';
import { useSubmitOnce } from '@/components/useSubmitOnce';
import { useUndoToast } from '@/components/useUndoToast';
import { canCheckIn, isRunning } from '@/lib/schedule/status';
import type { ScheduledBlock } from '@/lib/schedule/types';
import { useDuplicateOccurrenceMutation } from '@/store/endpoints/replanning';
import { useAppDispatch, useNow } from '@/store/hooks';
import { revealMinute, setSelectedOccurrenceId } from '@/store/slices/timetable';
import { createStyleHook, RADIUS } from '@/theme';

import { BLOCK_MAX_FONT_SCALE } from '../geometry';
import { RunningDetails, StatusDetails } from './Block/BlockDetails';

/** The selected block's details and full-size actions. On an earlier date it offers no edit. */
export function BlockActionBar({
  block,
  isPast,
}: {
  block: ScheduledBlock;
  isPast: boolean;
}): ReactNode {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const now = useNow();
  const reportChange = useUndoToast();
  const [duplicateOccurrence] = useDuplicateOccurrenceMutation();
  const isCheckInOpen = canCheckIn(block, now);
  const detailProps = {
    block,
    color: 'onSurfaceVariant',
    maxFontScale: BLOCK_MAX_FONT_SCALE,
  } as const;
  const editProps = { icon: Pencil, label: 'Edit', onPress: () => openBlockEditor(block.id) };

  function clearSelection(): void {
    dispatch(setSelectedOccurrenceId(null));
  }
  const { requestDeletion, scopeDialog } = useBlockDeletion(block, clearSelection);

  const duplicateBlock = useSubmitOnce(async () => {
    const change = await reportChange(
      duplicateOccurrence(block.id),
      () => `Added “${block.taskName}” in the next free slot.`,
    );
    const copy = change?.after.occurrences?.[0];
    if (copy) dispatch(revealMinute(copy.startMin));
    return copy !== undefined;
  });

  return (
    <Card role="toolbar" aria-label="Selected block" style={styles.bar}>
      <View style={styles.summary}>
        {block.kind === 'task' && <TaskDot color={block.color} />}
        <View style={styles.expanded}>
          <Text variant="bodyStrong" maxFontSizeMultiplier={BLOCK_MAX_FONT_SCALE}>
            {block.taskName}
          </Text>
          <View style={styles.details}>
            <StatusDetails {...detailProps} />
            {block.kind === 'task' && isRunning(block, now) && <RunningDetails {...detailProps} />}
          </View>
        </View>
        <IconButton variant="plain" icon={X} label="Deselect" onPress={clearSelection} />
      </View>
      {(isCheckInOpen || !isPast) && (
        <View style={styles.actions}>
          {isCheckInOpen && (
            <Button
              isCompact
              icon={Camera}
              label="Check in"
              onPress={() => openCheckIn(block.id)}
              style={styles.mainAction}
            />
          )}
          {!isPast && (
            <>
              {isCheckInOpen ? (
                <IconButton variant="tonal" {...editProps} />
              ) : (
                <Button isCompact variant="secondary" {...editProps} style={styles.mainAction} />
              )}
              <IconButton icon={CopyPlus} label="Duplicate" onPress={duplicateBlock} />
              <IconButton icon={Trash2} label="Delete" onPress={requestDeletion} />
            </>
          )}
        </View>
      )}
      {scopeDialog}
    </Card>
  );
}

const useStyles = createStyleHook(({ shadows }) => ({
  bar: { flex: 1, gap: 4, padding: 8, borderRadius: RADIUS.sheet, boxShadow: shadows.floating },
  summary: { flexDirection: 'row', alignItems: 'center', gap: 10, paddingLeft: 10 },
  expanded: { flex: 1 },
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    gap: 6,
  },
  mainAction: { flexGrow: 1, paddingHorizontal: 8 },
}));
