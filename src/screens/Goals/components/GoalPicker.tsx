import { router } from 'expo-router';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Pin from 'lucide-react-native/icons/pin';
import { type ReactNode, useState } from 'react';
import { FlatList, ScrollView, StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';

import { EmptyState } from '@/components/EmptyState';
import { Icon } from '@/components/Icon';
import { QueryFallback } from '@/components/QueryFallback';
import { SearchField } from '@/components/SearchField';
import { TaskDot } from '@/components/TaskDot';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { usePinGoal } from '@/components/usePinGoal';
import { useSubmitOnce } from '@/components/useSubmitOnce';
import { filterTasksByName } from '@/lib/tasks/names';
import { useListTasksQuery } from '@/store/endpoints/tasks';

const NO_TASKS_CONTENT = {
  icon: CalendarPlus,
  title: 'No tasks yet',
  message: 'Plan a block, and its task will be here to pin.',
};
const ALL_PINNED_CONTENT = {
  icon: CheckCheck,
  title: 'Every task is pinned',
  message: 'Plan a block with a new name to start another goal.',
};

export function GoalPicker({ onClose }: { onClose: () => void }): ReactNode {
  const tasksQuery = useListTasksQuery('task');
  const pinGoal = usePinGoal();
  const [searchText, setSearchText] = useState('');

  const pinTask = useSubmitOnce(async (taskId: string) => {
    const didSucceed = await pinGoal(taskId);
    if (didSucceed) onClose();
    return didSucceed;
  });

  function openBlockEditor(): void {
    onClose();
    router.navigate('/block-editor');
  }

  if (!tasksQuery.data) return <QueryFallback query={tasksQuery} />;

  const unpinnedTasks = tasksQuery.data.filter((task) => !task.isGoal);
  if (unpinnedTasks.length === 0) {
    return (
      <ScrollView alwaysBounceVertical={false}>
        <EmptyState
          {...(tasksQuery.data.length === 0 ? NO_TASKS_CONTENT : ALL_PINNED_CONTENT)}
          action={{ label: 'Plan a block', onPress: openBlockEditor }}
        />
      </ScrollView>
    );
  }

  return (
    <>
      <SearchField label="Search tasks" value={searchText} onChangeText={setSearchText} />
      <FlatList
        data={filterTasksByName(unpinnedTasks, searchText)}
        renderItem={({ item: task }) => (
          <Touchable
            aria-label={`Pin ${task.name}`}
            onPress={() => pinTask(task.id)}
            style={styles.row}
          >
            <TaskDot color={task.color} size={16} />
            <Text variant="bodyMedium" style={styles.taskName}>
              {task.name}
            </Text>
            <Icon icon={Pin} color="primary" size={18} />
          </Touchable>
        )}
        ItemSeparatorComponent={() => <Divider bold />}
        ListEmptyComponent={
          <EmptyState
            title="No task matches"
            message="Try fewer letters. Tasks that are already goals aren’t listed."
          />
        }
        keyboardShouldPersistTaps="handled"
        style={styles.list}
      />
    </>
  );
}

const styles = StyleSheet.create({
  // A fixed height keeps the search field still while the results change.
  list: { flexGrow: 0, height: 300 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: 54, padding: 8 },
  taskName: { flex: 1 },
});
