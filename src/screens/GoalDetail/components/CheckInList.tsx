import { router } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CheckInRow } from '@/components/CheckInRow';
import { EmptyState } from '@/components/EmptyState';
import { QueryFallback } from '@/components/QueryFallback';
import { RecyclingList } from '@/components/RecyclingList';
import { useBottomInset } from '@/components/Screen';
import { Text } from '@/components/Text';
import type { GoalDetail } from '@/lib/goals/types';
import { formatCount } from '@/lib/text';
import { useListCheckInsInfiniteQuery } from '@/store/endpoints/checkInPages';
import { GUTTER } from '@/theme';

const PLAN_ACTION = { label: 'Plan a block', onPress: () => router.navigate('/block-editor') };

/** Every check-in of `goal`, newest first. `children` scroll with the list, above it. */
export function CheckInList({
  goal,
  children,
}: PropsWithChildren<{ goal: GoalDetail }>): ReactNode {
  const checkInsQuery = useListCheckInsInfiniteQuery({ taskId: goal.taskId });
  const { data, hasNextPage, isError, fetchNextPage } = checkInsQuery;
  const paddingBottom = useBottomInset();

  return (
    <RecyclingList
      data={data?.pages.flat()}
      renderItem={({ item }) => (
        <View style={styles.row}>
          <CheckInRow checkIn={item} />
        </View>
      )}
      onEndReached={hasNextPage ? () => void fetchNextPage() : undefined}
      onEndReachedThreshold={2}
      ListHeaderComponent={
        <View style={styles.header}>
          {children}
          {goal.checkInCount > 0 ? (
            <Text role="heading" variant="label" color="onSurfaceVariant" style={styles.heading}>
              {formatCount(goal.checkInCount, 'check-in')}
            </Text>
          ) : (
            <EmptyState
              icon={Camera}
              title="No check-ins yet"
              message="Check in when a block of this task starts. Your photos and reflections gather here."
              action={goal.nextOccurrence ? undefined : PLAN_ACTION}
            />
          )}
        </View>
      }
      ListFooterComponent={!data || isError ? <QueryFallback query={checkInsQuery} /> : null}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingBottom }}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: 12, paddingHorizontal: GUTTER, paddingTop: 8 },
  heading: { marginTop: 8 },
  row: { paddingHorizontal: GUTTER, paddingTop: 12 },
});
