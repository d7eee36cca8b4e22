import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { FieldError } from '@/components/FieldError';
import { ListSection } from '@/components/ListSection';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Sheet } from '@/components/Sheet';
import { SwitchRow } from '@/components/SwitchRow';
import { Text } from '@/components/Text';
import { useSubmitOnce } from '@/components/useSubmitOnce';
import { useUndoToast } from '@/components/useUndoToast';
import { getErrorMessage } from '@/lib/errors/getErrorMessage';
import { planShift, requiresFixedEnd } from '@/lib/schedule/shift';
import { formatCount } from '@/lib/text';
import { useShiftRemainingOccurrencesMutation } from '@/store/endpoints/replanning';
import { useNow } from '@/store/hooks';

import type { DaySheetProps } from '../../types';
import { ShiftPreviewRow } from './ShiftPreviewRow';

const SHIFT_OPTIONS = [15, 30, 60].map((value) => ({ value, label: `${value} min` }));

export function RunningLateSheet({ day, onClose }: DaySheetProps): ReactNode {
  const now = useNow();
  const [shiftMinutes, setShiftMinutes] = useState(15);
  const [isFixedEndSelected, setIsFixedEndSelected] = useState(false);
  const [shiftRemainingOccurrences] = useShiftRemainingOccurrencesMutation();
  const reportChange = useUndoToast();

  const isFixedEndOffered = requiresFixedEnd(day.blocks, now, shiftMinutes);
  const request = { shiftMinutes, isLastEndFixed: isFixedEndOffered && isFixedEndSelected };
  const { shiftedBlocks, error } = planShift(day.blocks, now, request);
  const countText = formatCount(shiftedBlocks.length, 'block');

  const submitShift = useSubmitOnce(async () => {
    onClose();
    await reportChange(
      shiftRemainingOccurrences(request),
      () => `Moved ${countText} ${shiftMinutes} min later.`,
    );
    return true;
  });

  const previewRows = day.blocks.flatMap((block) => {
    const shiftedBlock = shiftedBlocks.find(({ id }) => id === block.id);
    if (!shiftedBlock) return [];
    return <ShiftPreviewRow key={block.id} block={block} newStartMin={shiftedBlock.startMin} />;
  });

  return (
    <Sheet title="Running late" onClose={onClose}>
      <ScrollView contentContainerStyle={styles.content}>
        <Text color="onSurfaceVariant">It happens. Move what’s left, for today only.</Text>
        <SegmentedControl
          label="Delay"
          options={SHIFT_OPTIONS}
          value={shiftMinutes}
          onChange={setShiftMinutes}
        />
        {error && <FieldError message={getErrorMessage(error)} />}
        {isFixedEndOffered && (
          <SwitchRow
            label="Finish the day on time"
            description="The last block keeps its end, and shortens if it must"
            value={isFixedEndSelected}
            onChange={setIsFixedEndSelected}
          />
        )}
        <ListSection>{previewRows}</ListSection>
      </ScrollView>
      <Button
        label={`Move ${countText}`}
        disabled={error !== null || shiftedBlocks.length === 0}
        onPress={submitShift}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ content: { gap: 12 } });
