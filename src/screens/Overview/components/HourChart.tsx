import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import {
  formatDuration,
  formatSpokenTimeRange,
  formatTime,
  formatTimeRange,
} from '@/lib/date/format';
import { MINUTES_PER_HOUR } from '@/lib/date/localTime';
import { useSetting } from '@/store/hooks';
import { createStyleHook, useTheme } from '@/theme';

const AXIS_HOURS = [0, 6, 12, 18];

// In view box units. The view box stretches horizontally to the card's width.
const CHART_HEIGHT = 72;
const COLUMN_WIDTH = 13.5;
const BAR_WIDTH = 10;
const BAR_RADIUS = 4;
const EMPTY_BAR_HEIGHT = 3;
const MIN_BAR_HEIGHT = 6;

/** Returns a rounded rectangle that stands on the baseline in the column of `hour`. */
function buildBarPath(hour: number, height: number): string {
  const radius = Math.min(BAR_RADIUS, height / 2);
  const left = hour * COLUMN_WIDTH + (COLUMN_WIDTH - BAR_WIDTH) / 2;
  const right = left + BAR_WIDTH;
  const top = CHART_HEIGHT - height;
  const arc = `A${radius} ${radius} 0 0 1`;
  return [
    `M${left} ${top + radius} ${arc} ${left + radius} ${top}`,
    `H${right - radius} ${arc} ${right} ${top + radius}`,
    `V${CHART_HEIGHT - radius} ${arc} ${right - radius} ${CHART_HEIGHT}`,
    `H${left + radius} ${arc} ${left} ${CHART_HEIGHT - radius}Z`,
  ].join('');
}

/** One bar for each hour of the day. At least one of `minutesByHour` must be positive. */
export function HourChart({ minutesByHour }: { minutesByHour: number[] }): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const clockFormat = useSetting('clockFormat');
  const peakMinutes = Math.max(...minutesByHour);
  const peakHour = minutesByHour.indexOf(peakMinutes);
  const startMin = peakHour * MINUTES_PER_HOUR;
  const endMin = startMin + MINUTES_PER_HOUR;
  const spokenPeakRange = formatSpokenTimeRange({ startMin, endMin }, clockFormat);

  const emptyBarPaths = minutesByHour.map((minutes, hour) =>
    minutes === 0 ? buildBarPath(hour, EMPTY_BAR_HEIGHT) : '',
  );
  const filledBarPaths = minutesByHour.map((minutes, hour) => {
    const height = Math.max(MIN_BAR_HEIGHT, (CHART_HEIGHT * minutes) / peakMinutes);
    return minutes === 0 ? '' : buildBarPath(hour, height);
  });

  return (
    <Card
      accessible
      role="img"
      aria-label={`Most productive from ${spokenPeakRange}, with ${formatDuration(peakMinutes)} checked in.`}
      style={styles.card}
    >
      <View style={styles.header}>
        <Text variant="label" color="onSurfaceVariant">
          Most productive
        </Text>
        <Text variant="captionStrong">{formatTimeRange({ startMin, endMin }, clockFormat)}</Text>
      </View>
      <Svg
        width="100%"
        height={CHART_HEIGHT}
        viewBox={`0 0 ${minutesByHour.length * COLUMN_WIDTH} ${CHART_HEIGHT}`}
        preserveAspectRatio="none"
      >
        <Path d={emptyBarPaths.join('')} fill={colors.surfaceVariant} />
        <Path d={filledBarPaths.join('')} fill={colors.primary} fillOpacity={0.45} />
        <Path d={buildBarPath(peakHour, CHART_HEIGHT)} fill={colors.primary} />
      </Svg>
      <View style={styles.axis}>
        {AXIS_HOURS.map((hour) => (
          <View key={hour} style={styles.axisSegment}>
            <Text variant="small" color="onSurfaceVariant" maxFontSizeMultiplier={1.4}>
              {formatTime(hour * MINUTES_PER_HOUR, clockFormat)}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  card: { gap: 6, paddingVertical: 14 },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
    marginBottom: 2,
  },
  axis: { flexDirection: 'row' },
  // The border is the tick that marks the start of the labelled hour.
  axisSegment: { flex: 1, paddingLeft: 3, borderLeftWidth: 1, borderColor: colors.outline },
}));
