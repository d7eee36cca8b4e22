import type { ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { QueryFallback } from '@/components/QueryFallback';
import { useCardContentWidth } from '@/components/useCardContentWidth';
import { findPendingDate } from '@/lib/goals/status';
import type { GoalDetail } from '@/lib/goals/types';
import { useListStreakDaysInfiniteQuery } from '@/store/endpoints/streaks';
import { useToday } from '@/store/hooks';
import { GUTTER } from '@/theme';

import { BEAD_GAP, BEAD_PITCH, type ChainDay, ChainSegment } from './ChainSegment';

/** The goal's whole chain. The list is inverted, so it opens at today and loads earlier pages. */
export function HistoryChain({ goal }: { goal: GoalDetail }): ReactNode {
  const today = useToday();
  const visibleBeadCount = Math.floor((useCardContentWidth() + BEAD_GAP) / BEAD_PITCH);
  const daysQuery = useListStreakDaysInfiniteQuery({ taskId: goal.taskId, date: today });
  const { data, hasNextPage, isError, fetchNextPage } = daysQuery;
  if (isError) return <QueryFallback query={daysQuery} />;

  const pendingDate = findPendingDate(goal, today);
  const segments = (data?.pages ?? []).flatMap((page, index): ChainDay[][] => {
    const days = [...page].reverse();
    if (index > 0) return days.length > 0 ? [days] : [];
    return [pendingDate ? [...days, { date: pendingDate, state: 'pending' }] : days];
  });

  return (
    <FlatList
      horizontal
      inverted
      tabIndex={0}
      data={segments}
      renderItem={({ item, index }) => (
        <ChainSegment
          days={item}
          previousDay={segments[index + 1]?.at(-1)}
          minBeadCount={index === 0 ? visibleBeadCount : 0}
          color={goal.color}
        />
      )}
      initialNumToRender={1}
      windowSize={9}
      onEndReached={hasNextPage ? () => void fetchNextPage() : undefined}
      onEndReachedThreshold={1}
      showsHorizontalScrollIndicator={false}
      style={styles.list}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  // The height is reserved, so the card does not grow when the first page arrives.
  list: { height: 58, marginHorizontal: -GUTTER },
  content: { flexGrow: 1, justifyContent: 'flex-end', paddingHorizontal: GUTTER - BEAD_GAP / 2 },
});
