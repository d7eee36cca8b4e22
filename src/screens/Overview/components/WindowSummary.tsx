import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import { formatDuration } from '@/lib/date/format';
import {
  formatCompletionRate,
  formatTotalHours,
  getDailyAverageMinutes,
} from '@/lib/statistics/figures';
import type { WindowStatistics } from '@/lib/statistics/types';
import { formatCount, formatNumber } from '@/lib/text';
import { useToday } from '@/store/hooks';

import { EmptyWindow } from './EmptyWindow';
import { FigureCard } from './FigureCard';
import { HourChart } from './HourChart';
import { TopStreaks } from './TopStreaks';

/** Everything between the window selector and the mosaic's first tile. */
export function WindowSummary({ statistics }: { statistics: WindowStatistics }): ReactNode {
  const { doneCount, missedCount } = statistics;
  const blockCount = doneCount + missedCount;
  const averageMinutes = getDailyAverageMinutes(statistics, useToday());

  return (
    <>
      <View style={styles.figures}>
        <FigureCard
          label="Completion"
          value={formatCompletionRate(statistics)}
          caption={
            blockCount === 0
              ? 'No blocks due'
              : `${formatNumber(doneCount)} of ${formatCount(blockCount, 'block')}`
          }
        />
        <FigureCard
          label="Total hours"
          value={formatTotalHours(statistics.totalMinutes)}
          caption={`${formatDuration(averageMinutes)} a day`}
        />
      </View>
      {doneCount === 0 ? (
        <EmptyWindow hasHistory={statistics.firstCheckInDate !== null} />
      ) : (
        <>
          <HourChart minutesByHour={statistics.minutesByHour} />
          <TopStreaks streaks={statistics.topStreaks} />
          <Text role="heading" variant="label" color="onSurfaceVariant" style={styles.mosaicTitle}>
            {formatCount(doneCount, 'check-in')}
          </Text>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
  mosaicTitle: { marginTop: 4 },
});
