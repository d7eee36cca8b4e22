import { useIsFocused } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { QueryFallback } from '@/components/QueryFallback';
import { RecyclingList } from '@/components/RecyclingList';
import { Screen } from '@/components/Screen';
import { useTabBarInset } from '@/components/TabBar';
import { TabHeader } from '@/components/TabHeader';
import { getWindowRange, type StatisticsWindow } from '@/lib/statistics/window';
import { useListCheckInsInfiniteQuery } from '@/store/endpoints/checkInPages';
import { useGetWindowStatisticsQuery } from '@/store/endpoints/statistics';
import { useToday } from '@/store/hooks';
import { GUTTER } from '@/theme';

import { JournalButton } from './components/JournalButton';
import { MOSAIC_COLUMN_COUNT, MosaicTile, TILE_PADDING } from './components/MosaicTile';
import { WindowSelector } from './components/WindowSelector';
import { WindowSummary } from './components/WindowSummary';

const DEFAULT_DAY_COUNT = 30;

export function OverviewScreen(): ReactNode {
  const paddingBottom = useTabBarInset();
  const [statisticsWindow, setStatisticsWindow] = useState<StatisticsWindow>(DEFAULT_DAY_COUNT);
  const range = getWindowRange(statisticsWindow, useToday());

  const queryOptions = { skip: !useIsFocused() };
  const statisticsQuery = useGetWindowStatisticsQuery(range, queryOptions);
  const checkInsQuery = useListCheckInsInfiniteQuery({ range }, queryOptions);
  // After a failed read, `data` still holds the previous window.
  const failedQuery = [statisticsQuery, checkInsQuery].find((query) => query.isError);
  const statistics = failedQuery ? undefined : statisticsQuery.data;
  const checkIns = (statistics && checkInsQuery.data?.pages.flat()) ?? [];

  return (
    <Screen>
      <TabHeader title="Overview">
        <JournalButton />
      </TabHeader>
      <RecyclingList
        data={checkIns}
        numColumns={MOSAIC_COLUMN_COUNT}
        renderItem={({ item, index }) => (
          <MosaicTile checkIn={item} index={index} tileCount={statistics?.doneCount ?? 0} />
        )}
        ListHeaderComponent={
          <View style={styles.header}>
            <WindowSelector value={statisticsWindow} onChange={setStatisticsWindow} />
            {statistics ? (
              <WindowSummary statistics={statistics} />
            ) : (
              <QueryFallback query={failedQuery ?? statisticsQuery} />
            )}
          </View>
        }
        onEndReached={() => {
          if (checkInsQuery.hasNextPage) void checkInsQuery.fetchNextPage();
        }}
        // Following a tile to its index in another window would scroll the figures away.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: GUTTER - TILE_PADDING, paddingBottom }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: 12, paddingHorizontal: TILE_PADDING, paddingTop: 6, paddingBottom: 8 },
});
