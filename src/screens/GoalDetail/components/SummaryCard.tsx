import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { GoalStatusText } from '@/components/GoalStatusText';
import { openCheckIn } from '@/components/navigation';
import { Text } from '@/components/Text';
import { useCardContentWidth } from '@/components/useCardContentWidth';
import { formatDuration } from '@/lib/date/format';
import { MINUTES_PER_HOUR } from '@/lib/date/localTime';
import { getGoalStatus } from '@/lib/goals/status';
import type { GoalDetail } from '@/lib/goals/types';
import { canCheckIn } from '@/lib/schedule/status';
import { formatNumber } from '@/lib/text';
import { useNow, useSetting } from '@/store/hooks';
import type { ColorToken } from '@/theme/palettes';

import { HistoryChain } from './HistoryChain';

/** Below this width, at the default font size, the figures form two rows. */
const SINGLE_ROW_MIN_WIDTH = 280;

/** Returns "45 min", "1.5 h" or "104 h": the precision falls as the figure gets wider. */
function formatTotalDuration(totalMinutes: number): string {
  const hours = totalMinutes / MINUTES_PER_HOUR;
  if (hours < 1) return formatDuration(totalMinutes);
  return `${formatNumber(hours, hours < 100 ? 1 : 0)} h`;
}

interface FigureProps {
  label: string;
  value: number | string;
  color?: ColorToken;
}

function Figure({ label, value, color }: FigureProps): ReactNode {
  const valueText = typeof value === 'number' ? formatNumber(value) : value;
  const isHalfWidth =
    useCardContentWidth() / useWindowDimensions().fontScale < SINGLE_ROW_MIN_WIDTH;

  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${valueText}`}
      style={[styles.figure, isHalfWidth && styles.halfWidthFigure]}
    >
      <Text variant="figure" color={color}>
        {valueText}
      </Text>
      <Text variant="caption" color="onSurfaceVariant">
        {label}
      </Text>
    </View>
  );
}

export function SummaryCard({ goal }: { goal: GoalDetail }): ReactNode {
  const now = useNow();
  const status = getGoalStatus(goal, now, useSetting('clockFormat'));
  const openOccurrence = [goal.lastMissedOccurrence, goal.nextOccurrence].find(
    (occurrence) => occurrence && canCheckIn(occurrence, now),
  );

  return (
    <Card style={styles.card}>
      <View style={styles.figures}>
        <Figure label="Day streak" value={goal.streakLength} />
        <Figure label="Mended" value={goal.mendedDayCount} color="legendary" />
        <Figure label="Best" value={goal.bestStreakLength} />
        <Figure label="Total" value={formatTotalDuration(goal.totalMinutes)} />
      </View>
      <HistoryChain goal={goal} />
      <Divider bold />
      <View style={styles.statusRow}>
        <GoalStatusText status={status} />
        {openOccurrence && (
          <Button isCompact label="Check in" onPress={() => openCheckIn(openOccurrence.id)} />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12, paddingBottom: 12 },
  statusRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 8,
  },
  figures: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8, rowGap: 14 },
  figure: { flexGrow: 1 },
  halfWidthFigure: { flexBasis: '40%' },
});
