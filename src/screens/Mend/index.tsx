import { useLocalSearchParams } from 'expo-router';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { navigateBack } from '@/components/navigation';
import { QueryFallback } from '@/components/QueryFallback';
import { Screen, useBottomInset } from '@/components/Screen';
import { useGetTaskStreakQuery } from '@/store/endpoints/streaks';
import { useToday } from '@/store/hooks';
import { GUTTER } from '@/theme';

import { MendContent } from './components/MendContent';

export function MendScreen(): ReactNode {
  const { taskId = '', mendedDate } = useLocalSearchParams<{
    taskId?: string;
    mendedDate?: string;
  }>();
  const streakQuery = useGetTaskStreakQuery({ taskId, date: useToday() });
  const marginBottom = useBottomInset();

  function renderContent(): ReactNode {
    const streak = streakQuery.data;
    if (streak === undefined) return <QueryFallback query={streakQuery} />;

    const day = streak?.recentDays.find(({ date }) => date === mendedDate);
    if (streak && day?.state === 'mended')
      return <MendContent streak={streak} mendedDate={day.date} />;
    return (
      <EmptyState
        icon={Sparkles}
        title="Nothing to mend here"
        message="When you miss a day, your next check-in mends it in gold."
      />
    );
  }

  return (
    <Screen>
      {renderContent()}
      <Button
        label="Continue"
        onPress={navigateBack}
        style={{ marginHorizontal: GUTTER, marginTop: 8, marginBottom }}
      />
    </Screen>
  );
}
