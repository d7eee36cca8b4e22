import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { FieldError } from '@/components/FieldError';
import { Icon } from '@/components/Icon';
import { ListSection } from '@/components/ListSection';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Sheet } from '@/components/Sheet';
import { TaskDot } from '@/components/TaskDot';
import { Text } from '@/components/Text';
import { useSubmitOnce } from '@/components/useSubmitOnce';
import { useUndoToast } from '@/components/useUndoToast';
import { formatTime } from '@/lib/date/format';
import { MINUTES_PER_DAY } from '@/lib/date/localTime';
import { getErrorMessage } from '@/lib/errors/getErrorMessage';
import { planShift } from '@/lib/schedule/shift';
import type { ScheduledBlock } from '@/lib/schedule/types';
import { formatCount } from '@/lib/text';
import { useShiftRemainingOccurrencesMutation } from '@/store/endpoints/replanning';
import { useNow, useSetting } from '@/store/hooks';
import { MIN_TOUCH_SIZE, useTheme } from '@/theme';

import type { DaySheetProps } from '../../types';

const SHIFT_OPTIONS = [15, 30, 60].map((value) => ({ value, label: `${value} min` }));

function PreviewRow({
  block,
  shiftMinutes,
}: {
  block: ScheduledBlock;
  shiftMinutes: number;
}): ReactNode {
  const { colors } = useTheme();
  const clockFormat = useSetting('clockFormat');
  const oldStartText = formatTime(block.startMin - shiftMinutes, clockFormat);
  const newStartText = formatTime(block.startMin % MINUTES_PER_DAY, clockFormat);

  return (
    <View
      accessible
      role="group"
      aria-label={`${block.taskName}, from ${oldStartText} to ${newStartText}`}
      style={styles.row}
    >
      <TaskDot color={block.kind === 'task' ? block.color : colors.outline} size={10} />
      <Text variant="bodyMedium" numberOfLines={1} style={styles.name}>
        {block.taskName}
      </Text>
      <Text
        variant="caption"
        color="onSurfaceVariant"
        maxFontSizeMultiplier={1.3}
        style={styles.time}
      >
        {oldStartText}
      </Text>
      <Icon icon={ArrowRight} color="onSurfaceVariant" size={14} />
      <Text variant="bodyStrong" color="primary" maxFontSizeMultiplier={1.3} style={styles.time}>
        {newStartText}
      </Text>
    </View>
  );
}

export function RunningLateSheet({ day, onClose }: DaySheetProps): ReactNode {
  const [shiftMinutes, setShiftMinutes] = useState(15);
  const [shiftRemainingOccurrences] = useShiftRemainingOccurrencesMutation();
  const reportChange = useUndoToast();
  const { shiftedBlocks, error } = planShift(day.blocks, useNow(), shiftMinutes);
  const countText = formatCount(shiftedBlocks.length, 'block');

  const submitShift = useSubmitOnce(async () => {
    onClose();
    await reportChange(
      shiftRemainingOccurrences(shiftMinutes),
      () => `Moved ${countText} ${shiftMinutes} min later.`,
    );
    return true;
  });

  return (
    <Sheet title="Running late" onClose={onClose}>
      <Text color="onSurfaceVariant">It happens. Move what’s left, for today only.</Text>
      <SegmentedControl
        label="Delay"
        options={SHIFT_OPTIONS}
        value={shiftMinutes}
        onChange={setShiftMinutes}
      />
      <ScrollView tabIndex={0}>
        <ListSection>
          {shiftedBlocks.map((block) => (
            <PreviewRow key={block.id} block={block} shiftMinutes={shiftMinutes} />
          ))}
        </ListSection>
      </ScrollView>
      {error && <FieldError message={getErrorMessage(error)} />}
      <Button
        label={`Move ${countText}`}
        disabled={error !== null || shiftedBlocks.length === 0}
        onPress={submitShift}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8, minHeight: MIN_TOUCH_SIZE },
  name: { flex: 1 },
  time: { fontVariant: ['tabular-nums'] },
});
