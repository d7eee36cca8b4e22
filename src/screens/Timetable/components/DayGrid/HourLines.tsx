import range from 'lodash/range';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/Text';
import { formatTime } from '@/lib/date/format';
import { getMinuteOfDay, MINUTES_PER_DAY, MINUTES_PER_HOUR } from '@/lib/date/localTime';
import { useNow, useSetting } from '@/store/hooks';
import { createStyleHook } from '@/theme';

import { LABEL_COLUMN_WIDTH, MINUTE_HEIGHT } from '../../geometry';

const HOUR_MINUTES = range(0, MINUTES_PER_DAY + 1, MINUTES_PER_HOUR);
const ROW_HEIGHT = 24;
/** Within this distance, the now-line's label would overlap an hour's. */
const NOW_LABEL_REACH_MINUTES = 13;

function HourRow({ minute, isLabelHidden }: { minute: number; isLabelHidden: boolean }): ReactNode {
  const styles = useStyles();
  const label = formatTime(minute, useSetting('clockFormat')).replace(':00 ', ' ');

  return (
    <View style={[styles.row, { top: minute * MINUTE_HEIGHT - ROW_HEIGHT / 2 }]}>
      <Text
        variant="small"
        color="onSurfaceVariant"
        isCentered
        maxFontSizeMultiplier={1.3}
        style={[styles.label, isLabelHidden && styles.hidden]}
      >
        {label}
      </Text>
      <View style={styles.line} />
    </View>
  );
}

export function HourLines({ isToday }: { isToday: boolean }): ReactNode {
  const styles = useStyles();
  const nowMin = getMinuteOfDay(useNow());

  return (
    <View aria-hidden style={styles.grid}>
      {HOUR_MINUTES.map((minute) => (
        <HourRow
          key={minute}
          minute={minute}
          isLabelHidden={isToday && Math.abs(minute - nowMin) < NOW_LABEL_REACH_MINUTES}
        />
      ))}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  grid: { height: MINUTES_PER_DAY * MINUTE_HEIGHT, pointerEvents: 'none' },
  row: {
    position: 'absolute',
    left: 0,
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    height: ROW_HEIGHT,
  },
  label: { width: LABEL_COLUMN_WIDTH - 4 },
  hidden: { opacity: 0 },
  line: { flex: 1, height: 1, backgroundColor: colors.outlineVariant },
}));
