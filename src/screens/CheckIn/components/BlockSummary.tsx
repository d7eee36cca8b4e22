import Flame from 'lucide-react-native/icons/flame';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { TaskDot } from '@/components/TaskDot';
import { Text } from '@/components/Text';
import { formatRelativeDate, formatTimeRange } from '@/lib/date/format';
import { formatCheckInDeadline } from '@/lib/schedule/formatCheckInDeadline';
import { getCheckInWindowState } from '@/lib/schedule/status';
import type { ScheduledBlock } from '@/lib/schedule/types';
import { useGetStreakLengthQuery } from '@/store/endpoints/streaks';
import { useNow, useSetting, useToday } from '@/store/hooks';
import { RADIUS } from '@/theme';

function StreakPill({ taskId }: { taskId: string }): ReactNode {
  const { data: streakLength } = useGetStreakLengthQuery({ taskId, date: useToday() });
  if (streakLength === undefined) return null;

  return (
    <Card accessible role="img" aria-label={`${streakLength} day streak`} style={styles.pill}>
      <Icon icon={Flame} color={streakLength > 0 ? 'nowLine' : 'onSurfaceVariant'} size={16} />
      <Text variant="bodyStrong">{streakLength}</Text>
    </Card>
  );
}

export function BlockSummary({ block }: { block: ScheduledBlock }): ReactNode {
  const today = useToday();
  const clockFormat = useSetting('clockFormat');
  const isClosed = getCheckInWindowState(block, useNow()) === 'closed';
  const datePrefix = block.date === today ? '' : `${formatRelativeDate(block.date, today)}, `;

  return (
    <View style={styles.row}>
      <TaskDot color={block.color} />
      <View style={styles.text}>
        <Text variant="bodyStrong">{block.taskName}</Text>
        <View style={styles.details}>
          <Text variant="caption" color="onSurfaceVariant">
            {`${datePrefix}${formatTimeRange(block, clockFormat)} ·`}
          </Text>
          <Text variant="caption" color={isClosed ? 'error' : 'onSurfaceVariant'}>
            {`${isClosed ? 'closed at' : 'open until'} ${formatCheckInDeadline(block, clockFormat)}`}
          </Text>
        </View>
      </View>
      <StreakPill taskId={block.taskId} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  text: { flex: 1 },
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 4 },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: 7,
    borderRadius: RADIUS.pill,
  },
});
