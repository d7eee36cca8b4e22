import range from 'lodash/range';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/Text';
import { type ClockFormat, formatTime } from '@/lib/date/format';
import { getMinuteOfDay, MINUTES_PER_DAY, MINUTES_PER_HOUR } from '@/lib/date/localTime';
import { useNow, useSetting } from '@/store/hooks';
import { createStyleHook } from '@/theme';

import { HOUR_HEIGHT, LABEL_COLUMN_WIDTH, MINUTE_HEIGHT } from '../../geometry';

const HOUR_MINUTES = range(0, MINUTES_PER_DAY + 1, MINUTES_PER_HOUR);
/** Within this distance, the now-line's label would overlap an hour's. */
const NOW_LABEL_REACH_MINUTES = 13;

/** Centres each child on its hour, whatever the child's height. */
const HOUR_COLUMN = {
  position: 'absolute',
  top: -HOUR_HEIGHT / 2,
  height: HOUR_MINUTES.length * HOUR_HEIGHT,
  justifyContent: 'space-around',
} as const;

interface HourLabelProps {
  minute: number;
  clockFormat: ClockFormat;
  isHidden: boolean;
}

const HourLabel = memo(function HourLabel({
  minute,
  clockFormat,
  isHidden,
}: HourLabelProps): ReactNode {
  const styles = useStyles();
  return (
    <Text
      variant="small"
      color="onSurfaceVariant"
      isCentered
      numberOfLines={1}
      maxFontSizeMultiplier={1.3}
      style={isHidden && styles.hidden}
    >
      {formatTime(minute, clockFormat).replace(':00 ', ' ')}
    </Text>
  );
});

export function HourLines({ isToday }: { isToday: boolean }): ReactNode {
  const styles = useStyles();
  const clockFormat = useSetting('clockFormat');
  const nowMin = getMinuteOfDay(useNow());
  const hiddenMinute = isToday
    ? HOUR_MINUTES.find((minute) => Math.abs(minute - nowMin) < NOW_LABEL_REACH_MINUTES)
    : undefined;

  return (
    <View aria-hidden style={styles.grid}>
      <View style={styles.labels}>
        {HOUR_MINUTES.map((minute) => (
          <HourLabel
            key={minute}
            minute={minute}
            clockFormat={clockFormat}
            isHidden={minute === hiddenMinute}
          />
        ))}
      </View>
      <View style={styles.lines}>
        {HOUR_MINUTES.map((minute) => (
          <View key={minute} style={styles.line} />
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  grid: { height: MINUTES_PER_DAY * MINUTE_HEIGHT, pointerEvents: 'none' },
  labels: { ...HOUR_COLUMN, width: LABEL_COLUMN_WIDTH - 4 },
  hidden: { opacity: 0 },
  lines: { ...HOUR_COLUMN, left: LABEL_COLUMN_WIDTH - 4, right: 0 },
  line: { height: 1, backgroundColor: colors.outlineVariant },
}));
