import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { GoalStatusText } from '@/components/GoalStatusText';
import { StreakCard } from '@/components/StreakCard';
import { Touchable } from '@/components/Touchable';
import { findPendingDate, getGoalStatus } from '@/lib/goals/status';
import type { Goal } from '@/lib/goals/types';
import { useNow, useSetting, useToday } from '@/store/hooks';

export function GoalListItem({ goal }: { goal: Goal }): ReactNode {
  const { taskId, taskName, color, streakLength } = goal;
  const status = getGoalStatus(goal, useNow(), useSetting('clockFormat'));
  const pendingDate = findPendingDate(goal, useToday());
  const states = goal.recentDays.map((day) => day.state);

  return (
    <Touchable
      aria-label={`${taskName}, ${streakLength} day streak. ${status.text}`}
      onPress={() => router.navigate({ pathname: '/goal/[taskId]', params: { taskId } })}
    >
      <StreakCard
        taskName={taskName}
        color={color}
        streakLength={streakLength}
        states={pendingDate ? [...states, 'pending'] : states}
      >
        <GoalStatusText status={status} />
      </StreakCard>
    </Touchable>
  );
}
