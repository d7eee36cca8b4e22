import CircleCheck from 'lucide-react-native/icons/circle-check';
import Pointer from 'lucide-react-native/icons/pointer';
import Repeat from 'lucide-react-native/icons/repeat';
import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

import { Card } from '@/components/Card';
import { Glow } from '@/components/Glow';
import { Icon } from '@/components/Icon';
import { formatTime, formatTimeRange } from '@/lib/date/format';
import { MINUTES_PER_HOUR } from '@/lib/date/localTime';
import { TASK_COLORS } from '@/lib/tasks/colors';
import { useSetting } from '@/store/hooks';
import { applyOpacity, createStyleHook, RADIUS, useTheme } from '@/theme';

import { IconBadge } from './IconBadge';
import { IllustrationText } from './IllustrationText';

const [, BLUE, RUST, PLUM] = TASK_COLORS;
const HOURS = [7, 8, 9, 10, 11];
const HOUR_HEIGHT = 50;
/** The offset of the first hour's line. */
const GRID_TOP = 24;

const PLANNED_BLOCKS = [
  { name: 'Morning run', color: RUST.hex, icon: CircleCheck, top: GRID_TOP },
  { name: 'Spanish', color: PLUM.hex, icon: Repeat, top: GRID_TOP + 4 * HOUR_HEIGHT },
];
const DRAGGED_RANGE = { startMin: 510, endMin: 630 };
const DRAG_DELAY_MS = 400;
const DRAG_DURATION_MS = 900;

/** A morning on the timetable, in which a pointer drags out one block. */
export function TimetableIllustration(): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const clockFormat = useSetting('clockFormat');
  const draggedHeight = useSharedValue(HOUR_HEIGHT + 8);
  const dragStyle = useAnimatedStyle(() => ({ height: draggedHeight.get() }));

  useEffect(() => {
    const drag = withTiming(2 * HOUR_HEIGHT, { duration: DRAG_DURATION_MS });
    draggedHeight.set(withDelay(DRAG_DELAY_MS, drag));
  }, [draggedHeight]);

  return (
    <>
      <Glow color={colors.primaryEnd} size={380} opacity={0.4} />
      <Card style={styles.grid}>
        {HOURS.map((hour) => (
          <View key={hour} style={styles.hour}>
            <IllustrationText color="onSurfaceVariant" style={styles.hourLabel}>
              {formatTime(hour * MINUTES_PER_HOUR, clockFormat)}
            </IllustrationText>
            <View style={styles.hourLine} />
          </View>
        ))}
        {PLANNED_BLOCKS.map(({ name, color, icon, top }) => (
          <View
            key={name}
            style={[
              styles.plannedBlock,
              {
                top,
                borderColor: applyOpacity(color, 0.3),
                backgroundColor: applyOpacity(color, 0.2),
              },
            ]}
          >
            <IllustrationText variant="captionStrong">{name}</IllustrationText>
            <Icon icon={icon} size={16} />
          </View>
        ))}
        <Animated.View style={[styles.draggedBlock, dragStyle]}>
          <IllustrationText variant="bodyStrong" color="onTaskColor">
            Deep work
          </IllustrationText>
          <IllustrationText color="onTaskColor">
            {formatTimeRange(DRAGGED_RANGE, clockFormat)}
          </IllustrationText>
          <IconBadge icon={Pointer} style={styles.pointer} />
        </Animated.View>
      </Card>
    </>
  );
}

const useStyles = createStyleHook(({ colors, shadows }) => ({
  grid: {
    width: 264,
    height: 290,
    marginRight: 8,
    paddingTop: GRID_TOP - 8,
    borderRadius: RADIUS.sheet,
    boxShadow: shadows.floating,
    transform: [{ rotate: '-3deg' }],
  },
  hour: { flexDirection: 'row', height: HOUR_HEIGHT },
  hourLabel: { minWidth: 46 },
  hourLine: { flex: 1, height: 1, marginTop: 8, backgroundColor: colors.outlineVariant },
  plannedBlock: {
    position: 'absolute',
    left: 62,
    right: 16,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    height: HOUR_HEIGHT - 5,
    marginTop: 3,
    paddingHorizontal: 12,
    borderWidth: 1,
    borderRadius: RADIUS.block,
  },
  draggedBlock: {
    position: 'absolute',
    top: GRID_TOP + 1.5 * HOUR_HEIGHT,
    left: 72,
    right: -24,
    paddingHorizontal: 14,
    paddingTop: 11,
    borderRadius: RADIUS.field,
    backgroundColor: BLUE.hex,
    boxShadow: `0px 10px 22px ${applyOpacity(BLUE.hex, 0.4)}`,
    transform: [{ rotate: '3deg' }],
  },
  pointer: { right: 16, bottom: -22 },
}));
