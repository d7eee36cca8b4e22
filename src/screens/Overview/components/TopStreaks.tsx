import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import type { TopStreak } from '@/lib/statistics/types';
import { formatCount } from '@/lib/text';
import { RADIUS } from '@/theme';

const BAR_HEIGHT = 8;
const DIGIT_WIDTH = 11;
const NAME_WIDTH_PERCENTAGE = 44;

/** `streaks` are in descending order of length. */
export function TopStreaks({ streaks }: { streaks: TopStreak[] }): ReactNode {
  const { fontScale } = useWindowDimensions();
  // Large text widens the name until the bar wraps below it.
  const namePercentage = Math.min(100, NAME_WIDTH_PERCENTAGE * fontScale);
  const maxLength = streaks[0]?.streakLength ?? 1;
  // One width for every count gives the bars a common scale.
  const countWidth = String(maxLength).length * DIGIT_WIDTH * fontScale;

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Text role="heading" variant="label" color="onSurfaceVariant">
          Top streaks
        </Text>
        <Text aria-hidden variant="small" color="onSurfaceVariant">
          Days
        </Text>
      </View>
      {streaks.map(({ taskId, taskName, color, streakLength }) => (
        <View
          key={taskId}
          accessible
          role="img"
          aria-label={`${taskName}, longest streak ${formatCount(streakLength, 'day')}`}
          style={styles.row}
        >
          <Text style={[styles.name, { width: `${namePercentage}%` }]}>{taskName}</Text>
          <View style={styles.measure}>
            <View style={styles.track}>
              <View
                style={[
                  styles.bar,
                  { width: `${(100 * streakLength) / maxLength}%`, backgroundColor: color },
                ]}
              />
            </View>
            <Text variant="bodyStrong" style={[styles.count, { minWidth: countWidth }]}>
              {streakLength}
            </Text>
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6, paddingVertical: 14 },
  header: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
  measure: { flexBasis: '40%', flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: 8 },
  name: { lineHeight: 20 },
  track: { flex: 1 },
  bar: { minWidth: BAR_HEIGHT, height: BAR_HEIGHT, borderRadius: RADIUS.pill },
  count: { textAlign: 'right' },
});
