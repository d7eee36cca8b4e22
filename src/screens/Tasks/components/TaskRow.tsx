import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Flag from 'lucide-react-native/icons/flag';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { formatTaskDetails, type TaskSummary } from '@/lib/tasks/taskSummaries';
import { RADIUS } from '@/theme';

export function TaskRow({ task }: { task: TaskSummary }): ReactNode {
  const details = formatTaskDetails(task);

  return (
    <Touchable
      aria-label={`${task.name}, ${details}`}
      onPress={() => router.navigate({ pathname: '/task/[taskId]', params: { taskId: task.id } })}
      style={styles.row}
    >
      <Card style={styles.card}>
        <View style={[styles.swatch, { backgroundColor: task.color }]}>
          <Icon icon={task.isGoal ? Flag : Tag} color="onTaskColor" size={18} />
        </View>
        <View style={styles.text}>
          <Text variant="bodyStrong">{task.name}</Text>
          <Text variant="caption" color="onSurfaceVariant">
            {details}
          </Text>
        </View>
        <Icon icon={ChevronRight} color="onSurfaceVariant" size={18} />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { marginBottom: 8 },
  card: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: 12 },
  swatch: { padding: 12, borderRadius: RADIUS.block },
  text: { flex: 1 },
});
