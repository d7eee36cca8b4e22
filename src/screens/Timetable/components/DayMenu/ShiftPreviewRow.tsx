import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { TaskDot } from '@/components/TaskDot';
import { Text } from '@/components/Text';
import { formatTime } from '@/lib/date/format';
import { MINUTES_PER_DAY } from '@/lib/date/localTime';
import type { ScheduledBlock } from '@/lib/schedule/types';
import { useSetting } from '@/store/hooks';
import { MIN_TOUCH_SIZE, useTheme } from '@/theme';

interface ShiftPreviewRowProps {
  block: ScheduledBlock;
  newStartMin: number;
}

export function ShiftPreviewRow({ block, newStartMin }: ShiftPreviewRowProps): ReactNode {
  const { colors } = useTheme();
  const clockFormat = useSetting('clockFormat');
  const oldStartText = formatTime(block.startMin, clockFormat);
  const newStartText = formatTime(newStartMin % MINUTES_PER_DAY, clockFormat);

  return (
    <View
      accessible
      role="group"
      aria-label={`${block.taskName}, from ${oldStartText} to ${newStartText}`}
      style={styles.row}
    >
      <TaskDot color={block.kind === 'task' ? block.color : colors.outline} size={10} />
      <Text variant="bodyMedium" numberOfLines={1} maxFontSizeMultiplier={1.3} style={styles.name}>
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

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8, minHeight: MIN_TOUCH_SIZE },
  name: { flex: 1 },
  time: { fontVariant: ['tabular-nums'] },
});
