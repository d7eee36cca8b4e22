import Camera from 'lucide-react-native/icons/camera';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { openCheckIn } from '@/components/navigation';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { ScheduledBlock } from '@/lib/schedule/types';
import { MIN_TOUCH_SIZE, RADIUS, useTheme } from '@/theme';

import { CHECK_IN_BADGE_WIDTH } from '../../geometry';

const MAX_HEIGHT = 34;
const MAX_MARGIN = 10;

export function CheckInBadge({
  block,
  blockHeight,
}: {
  block: ScheduledBlock;
  blockHeight: number;
}): ReactNode {
  const { onTaskColor } = useTheme().colors;
  const [backgroundColor, color] =
    block.status === 'open' ? [onTaskColor, block.color] : [block.color, onTaskColor];
  const innerHeight = blockHeight - 2;
  const height = Math.min(MAX_HEIGHT, innerHeight);
  const margin = Math.min(MAX_MARGIN, (innerHeight - height) / 2);

  return (
    <Touchable
      aria-label={`Check in to ${block.taskName}`}
      hitSlop={(MIN_TOUCH_SIZE - height) / 2}
      onPress={() => openCheckIn(block.id)}
      style={[styles.badge, { margin, height, backgroundColor }]}
    >
      <Camera aria-hidden color={color} size={15} />
      <Text variant="captionStrong" maxFontSizeMultiplier={1.1} style={{ color }}>
        Check in
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    width: CHECK_IN_BADGE_WIDTH,
    borderRadius: RADIUS.pill,
  },
});
