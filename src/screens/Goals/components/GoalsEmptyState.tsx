import { router, useIsFocused } from 'expo-router';
import Pin from 'lucide-react-native/icons/pin';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { Glow } from '@/components/Glow';
import { QueryFallback } from '@/components/QueryFallback';
import { type BeadState, StreakChain } from '@/components/StreakChain';
import { TASK_COLORS } from '@/lib/tasks/colors';
import { useListTasksQuery } from '@/store/endpoints/tasks';
import { useTheme } from '@/theme';

const ILLUSTRATION_STATES: BeadState[] = ['done', 'done', 'mended', 'done', 'pending'];

export function GoalsEmptyState({ onChooseTask }: { onChooseTask: () => void }): ReactNode {
  const { colors } = useTheme();
  const tasksQuery = useListTasksQuery('task', { skip: !useIsFocused() });
  if (!tasksQuery.data) return <QueryFallback query={tasksQuery} />;

  const content =
    tasksQuery.data.length > 0
      ? {
          message: 'Each day you show up adds a bead. Miss one, and the next mends it in gold.',
          action: { label: 'Choose a task', icon: Pin, onPress: onChooseTask },
        }
      : {
          message:
            'Goals grow from your timetable. Plan a block first, then pin its task here to follow the streak.',
          action: {
            label: 'Plan a block',
            icon: Plus,
            onPress: () => router.navigate('/block-editor'),
          },
        };

  return (
    <EmptyState
      title="Pin a task as a goal"
      illustration={
        <View style={styles.illustration}>
          <Glow color={colors.gold} size={190} opacity={0.4} />
          <StreakChain
            states={ILLUSTRATION_STATES}
            color={TASK_COLORS[0].hex}
            beadSize={44}
            gap={10}
          />
        </View>
      }
      {...content}
    />
  );
}

const styles = StyleSheet.create({ illustration: { paddingVertical: 28 } });
