import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { PhotoFan } from '@/components/PhotoFan';
import { QueryFallback } from '@/components/QueryFallback';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import type { CheckInFilter } from '@/lib/checkIns/sql';
import { useListCheckInsInfiniteQuery } from '@/store/endpoints/checkInPages';

import { JournalFilters } from './components/JournalFilters';
import { JournalList } from './components/JournalList';

const EMPTY_FILTER: CheckInFilter = {};

function JournalContent(): ReactNode {
  const [filter, setFilter] = useState(EMPTY_FILTER);
  // The first unfiltered page distinguishes an empty journal from a filter without matches.
  const unfilteredQuery = useListCheckInsInfiniteQuery(EMPTY_FILTER);
  const firstPage = unfilteredQuery.data?.pages[0];

  if (!firstPage) return <QueryFallback query={unfilteredQuery} />;
  if (firstPage.length === 0) {
    return (
      <ScrollView contentContainerStyle={styles.emptyContent}>
        <EmptyState
          illustration={<PhotoFan />}
          title="Your journal starts with a check-in"
          message="Check in when a block starts. Each photo and reflection is kept here to read again."
        />
      </ScrollView>
    );
  }
  return (
    <>
      <JournalFilters filter={filter} onChange={setFilter} />
      <JournalList filter={filter} onClearFilter={() => setFilter(EMPTY_FILTER)} />
    </>
  );
}

export function JournalScreen(): ReactNode {
  return (
    <Screen>
      <StackHeader title="Journal" />
      <JournalContent />
    </Screen>
  );
}

const styles = StyleSheet.create({ emptyContent: { flexGrow: 1 } });
