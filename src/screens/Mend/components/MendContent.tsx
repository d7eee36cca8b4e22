import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { StreakCard } from '@/components/StreakCard';
import type { BeadState } from '@/components/StreakChain';
import { Text } from '@/components/Text';
import type { LocalDate } from '@/lib/date/localDate';
import { formatDayName } from '@/lib/goals/status';
import type { StreakDay, TaskStreak } from '@/lib/streaks/types';
import { formatCount } from '@/lib/text';
import { useToday } from '@/store/hooks';
import { GUTTER } from '@/theme';

import { useMendTimeline } from '../hooks/useMendTimeline';
import { MendScene } from './MendScene';

/** Room for the toast that confirms the check-in. */
const TOAST_CLEARANCE = 72;

interface MendContentProps {
  streak: TaskStreak;
  mendedDate: LocalDate;
}

function getStateBeforeMend({ date, state }: StreakDay, mendedDate: LocalDate): BeadState {
  if (date < mendedDate) return state;
  return date === mendedDate ? 'missed' : 'pending';
}

export function MendContent({ streak, mendedDate }: MendContentProps): ReactNode {
  const { taskName, color, streakLength, recentDays } = streak;
  const title = `${formatDayName(mendedDate, useToday())} is mended`;
  const timeline = useMendTimeline(`${title} in gold. ${taskName}, ${streakLength} day streak.`);
  const { finish } = timeline;
  const finishStyle = useAnimatedStyle(() => ({ opacity: finish.get() }));

  const addedDayCount = recentDays.filter((day) => day.date >= mendedDate).length;
  const caption = (
    <Text variant="captionStrong" color="legendary">
      {`+${formatCount(addedDayCount, 'day')}`}
    </Text>
  );

  return (
    <ScrollView tabIndex={0} alwaysBounceVertical={false} contentContainerStyle={styles.content}>
      <MendScene
        color={color}
        hasPreviousBead={recentDays.length > addedDayCount}
        timeline={timeline}
      />
      <View style={styles.text}>
        <Text role="heading" variant="titleLarge" isCentered>
          {title}
        </Text>
        <Text color="onSurfaceVariant" isCentered>
          {'You came back, so that day counts.\nThe gold is yours to keep.'}
        </Text>
      </View>
      <View>
        <View aria-hidden style={StyleSheet.absoluteFill}>
          <StreakCard
            taskName={taskName}
            color={color}
            streakLength={Math.max(0, streakLength - addedDayCount)}
            states={recentDays.map((day) => getStateBeforeMend(day, mendedDate))}
          >
            {caption}
          </StreakCard>
        </View>
        <Animated.View
          accessible
          role="group"
          aria-label={`${taskName}, ${streakLength} day streak`}
          needsOffscreenAlphaCompositing
          style={finishStyle}
        >
          <StreakCard
            taskName={taskName}
            color={color}
            streakLength={streakLength}
            states={recentDays.map((day) => day.state)}
          >
            {caption}
          </StreakCard>
        </Animated.View>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: 20,
    padding: GUTTER,
    paddingBottom: TOAST_CLEARANCE,
  },
  text: { alignSelf: 'center', gap: 6, maxWidth: 340 },
});
