import { useLocalSearchParams } from 'expo-router';
import FlagOff from 'lucide-react-native/icons/flag-off';
import type { ReactNode } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { navigateBack } from '@/components/navigation';
import { QueryFallback } from '@/components/QueryFallback';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import { useGetGoalDetailQuery } from '@/store/endpoints/goals';
import { useToday } from '@/store/hooks';

import { CheckInList } from './components/CheckInList';
import { HeatmapCard } from './components/HeatmapCard';
import { PinButton } from './components/PinButton';
import { SummaryCard } from './components/SummaryCard';

export function GoalDetailScreen(): ReactNode {
  const { taskId } = useLocalSearchParams<{ taskId: string }>();
  const goalQuery = useGetGoalDetailQuery({ taskId, date: useToday() });
  const goal = goalQuery.data;

  return (
    <Screen>
      <StackHeader title={goal?.taskName}>{goal && <PinButton goal={goal} />}</StackHeader>
      {goal === undefined && <QueryFallback query={goalQuery} />}
      {goal === null && (
        <EmptyState
          icon={FlagOff}
          title="This task was deleted"
          message="Its streak and check-ins went with it."
          action={{ label: 'Go back', onPress: navigateBack }}
        />
      )}
      {goal && (
        <CheckInList goal={goal}>
          <SummaryCard goal={goal} />
          <HeatmapCard days={goal.heatmapDays} color={goal.color} />
        </CheckInList>
      )}
    </Screen>
  );
}
