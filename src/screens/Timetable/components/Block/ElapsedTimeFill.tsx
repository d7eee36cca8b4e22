import type { ReactNode } from 'react';
import { View } from 'react-native';

import { getMinuteOfDay } from '@/lib/date/localTime';
import { useNow } from '@/store/hooks';
import { applyOpacity, createStyleHook, RADIUS } from '@/theme';

import { getBlockFrame } from '../../geometry';

/** Shades a running block down to the now-line, which would cross its text if drawn on top. */
export function ElapsedTimeFill({ startMin }: { startMin: number }): ReactNode {
  const styles = useStyles();
  const { height } = getBlockFrame({ startMin, endMin: getMinuteOfDay(useNow()) });

  return (
    <View style={styles.clip}>
      <View style={[styles.fill, { height: Math.max(0, height) }]} />
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  clip: { position: 'absolute', inset: -1, borderRadius: RADIUS.block, overflow: 'hidden' },
  fill: { backgroundColor: applyOpacity(colors.shadow, 0.16) },
}));
