import { useLocalSearchParams } from 'expo-router';
import Tags from 'lucide-react-native/icons/tags';
import { type ReactNode, useState } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { navigateBack } from '@/components/navigation';
import { QueryFallback } from '@/components/QueryFallback';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import type { TaskSummary } from '@/lib/tasks/taskSummaries';
import { useListTaskSummariesQuery } from '@/store/endpoints/tasks';

import { TaskForm } from './components/TaskForm';

function TaskEditorContent({ task }: { task?: TaskSummary }): ReactNode {
  // The form of a task deleted here stays on screen during the exit transition.
  const [initialTask] = useState(task);

  if (initialTask) return <TaskForm task={task ?? initialTask} />;
  return (
    <EmptyState
      icon={Tags}
      title="This task has gone"
      message="It has been deleted, along with its blocks and check-ins."
      action={{ label: 'Go back', onPress: navigateBack }}
    />
  );
}

export function TaskEditorScreen(): ReactNode {
  const { taskId } = useLocalSearchParams<{ taskId: string }>();
  const query = useListTaskSummariesQuery(undefined);

  return (
    <Screen>
      <StackHeader title="Edit task" />
      {query.data ? (
        <TaskEditorContent key={taskId} task={query.data.find(({ id }) => id === taskId)} />
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
}
