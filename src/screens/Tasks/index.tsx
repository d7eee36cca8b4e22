import { router } from 'expo-router';
import Tags from 'lucide-react-native/icons/tags';
import type { ReactNode } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { QueryFallback } from '@/components/QueryFallback';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import { useListTaskSummariesQuery } from '@/store/endpoints/tasks';

import { TaskList } from './components/TaskList';

function TasksContent(): ReactNode {
  const query = useListTaskSummariesQuery(undefined);

  if (!query.data) return <QueryFallback query={query} />;
  if (query.data.length > 0) return <TaskList tasks={query.data} />;
  return (
    <EmptyState
      icon={Tags}
      title="No tasks yet"
      message="Each name you give a block appears here, ready to rename, recolour or delete."
      action={{ label: 'Plan a block', onPress: () => router.navigate('/block-editor') }}
    />
  );
}

export function TasksScreen(): ReactNode {
  return (
    <Screen>
      <StackHeader title="Tasks" />
      <TasksContent />
    </Screen>
  );
}
