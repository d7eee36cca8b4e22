import type { FlashListRef, ListRenderItemInfo } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { CheckInRow } from '@/components/CheckInRow';
import { EmptyState } from '@/components/EmptyState';
import { QueryFallback } from '@/components/QueryFallback';
import { RecyclingList } from '@/components/RecyclingList';
import { useBottomInset } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useKeyboardHeight } from '@/components/useKeyboardHeight';
import { getSearchExcerpt } from '@/lib/checkIns/searchExcerpt';
import type { CheckInFilter } from '@/lib/checkIns/sql';
import type { CheckInWithTask } from '@/lib/checkIns/types';
import { formatDate } from '@/lib/date/format';
import { getMonthStart } from '@/lib/date/localDate';
import { useListCheckInsInfiniteQuery } from '@/store/endpoints/checkInPages';
import { GUTTER } from '@/theme';

interface JournalListProps {
  filter: CheckInFilter;
  onClearFilter: () => void;
}

export function JournalList({ filter, onClearFilter }: JournalListProps): ReactNode {
  const paddingBottom = useBottomInset() + useKeyboardHeight();
  const listRef = useRef<FlashListRef<CheckInWithTask>>(null);
  const query = useListCheckInsInfiniteQuery(filter);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filter]);

  // `data` holds the previous filter's rows until the new ones arrive, so typing causes no flicker.
  if (query.isError || !query.data) return <QueryFallback query={query} />;
  const checkIns = query.data.pages.flat();

  function renderRow({ item, index }: ListRenderItemInfo<CheckInWithTask>): ReactElement {
    const previousDate = checkIns[index - 1]?.date;
    const startsMonth = !previousDate || getMonthStart(previousDate) !== getMonthStart(item.date);
    const reflection = getSearchExcerpt(item.reflection, filter.searchText ?? '');
    return (
      <View style={styles.row}>
        {startsMonth && (
          <Text role="heading" variant="label" color="onSurfaceVariant" style={styles.month}>
            {formatDate(item.date, 'monthAndYear')}
          </Text>
        )}
        <CheckInRow checkIn={{ ...item, reflection }} showsTaskName />
      </View>
    );
  }

  return (
    <RecyclingList
      ref={listRef}
      data={checkIns}
      renderItem={renderRow}
      ListEmptyComponent={
        <EmptyState
          icon={SearchX}
          title="No matching check-ins"
          message="Try fewer words or another task."
          action={{ label: 'Show all check-ins', variant: 'secondary', onPress: onClearFilter }}
        />
      }
      onEndReached={() => {
        if (query.hasNextPage) void query.fetchNextPage();
      }}
      // A new filter starts at its newest row, instead of following a row of the previous one.
      maintainVisibleContentPosition={{ disabled: true }}
      onScrollBeginDrag={() => Keyboard.dismiss()}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingHorizontal: GUTTER, paddingBottom }}
    />
  );
}

const styles = StyleSheet.create({
  row: { gap: 10, paddingBottom: 10 },
  month: { marginTop: 8 },
});
