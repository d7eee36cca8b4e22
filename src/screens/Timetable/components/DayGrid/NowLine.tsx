import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/Text';
import { formatTime } from '@/lib/date/format';
import { getMinuteOfDay } from '@/lib/date/localTime';
import { useNow, useSetting } from '@/store/hooks';
import { createStyleHook, RADIUS } from '@/theme';

import { MINUTE_HEIGHT } from '../../geometry';

const ROW_HEIGHT = 22;

export function NowLine(): ReactNode {
  const styles = useStyles();
  const minute = getMinuteOfDay(useNow());
  const timeText = formatTime(minute, useSetting('clockFormat'));

  return (
    <View style={[styles.row, { top: minute * MINUTE_HEIGHT - ROW_HEIGHT / 2 }]}>
      <View accessible role="img" aria-label={`Now, ${timeText}`} style={styles.pill}>
        <Text
          variant="captionStrong"
          color="surface"
          maxFontSizeMultiplier={1.1}
          style={styles.time}
        >
          {timeText}
        </Text>
      </View>
      <View style={styles.line} />
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  row: {
    position: 'absolute',
    left: 3,
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    pointerEvents: 'none',
  },
  pill: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 50,
    height: ROW_HEIGHT,
    paddingHorizontal: 4,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.nowLine,
  },
  time: { fontSize: 11.5 },
  line: { flex: 1, height: 2, backgroundColor: colors.nowLine },
}));
