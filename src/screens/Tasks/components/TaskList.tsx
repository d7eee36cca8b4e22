import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { RecyclingList } from '@/components/RecyclingList';
import { useBottomInset } from '@/components/Screen';
import { SearchField } from '@/components/SearchField';
import { filterTasksByName } from '@/lib/tasks/names';
import type { TaskSummary } from '@/lib/tasks/taskSummaries';
import { GUTTER } from '@/theme';

import { TaskRow } from './TaskRow';

/** A shorter list fits on one screen. */
const MIN_SEARCHABLE_TASK_COUNT = 9;

export function TaskList({ tasks }: { tasks: TaskSummary[] }): ReactNode {
  const paddingBottom = useBottomInset();
  const [searchText, setSearchText] = useState('');
  // A deletion can shorten the list while a search is still applied.
  const isSearchVisible = tasks.length >= MIN_SEARCHABLE_TASK_COUNT || searchText !== '';

  return (
    <>
      {isSearchVisible && (
        <View style={styles.search}>
          <SearchField label="Search tasks" value={searchText} onChangeText={setSearchText} />
        </View>
      )}
      <RecyclingList
        data={filterTasksByName(tasks, searchText)}
        renderItem={({ item }) => <TaskRow task={item} />}
        ListEmptyComponent={
          <EmptyState
            icon={SearchX}
            title="No task by that name"
            message="Check the spelling, or try part of the name."
            action={{
              label: 'Clear search',
              variant: 'secondary',
              onPress: () => setSearchText(''),
            }}
          />
        }
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: GUTTER, paddingTop: 8, paddingBottom }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: GUTTER, paddingTop: 8, paddingBottom: 4 },
});
