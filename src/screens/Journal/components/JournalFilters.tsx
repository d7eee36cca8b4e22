import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipRow } from '@/components/Chip';
import { Icon } from '@/components/Icon';
import { TextField } from '@/components/TextField';
import type { CheckInFilter } from '@/lib/checkIns/sql';
import { useListTasksQuery } from '@/store/endpoints/tasks';
import { GUTTER } from '@/theme';

interface JournalFiltersProps {
  filter: CheckInFilter;
  onChange: (filter: CheckInFilter) => void;
}

export function JournalFilters({ filter, onChange }: JournalFiltersProps): ReactNode {
  const { data: tasks = [] } = useListTasksQuery('task');

  return (
    <View style={styles.container}>
      <TextField
        label="Search reflections and tasks"
        placeholder="Search reflections and tasks"
        leading={<Icon icon={Search} color="onSurfaceVariant" />}
        value={filter.searchText ?? ''}
        onChangeText={(searchText) => onChange({ ...filter, searchText })}
        autoCapitalize="none"
        autoCorrect={false}
        clearButtonMode="always"
        enterKeyHint="search"
      />
      <View role="radiogroup" aria-label="Task">
        <ChipRow>
          <Chip
            label="All tasks"
            isSelected={filter.taskId === undefined}
            onPress={() => onChange({ ...filter, taskId: undefined })}
          />
          {tasks.map((task) => (
            <Chip
              key={task.id}
              label={task.name}
              dotColor={task.color}
              isSelected={filter.taskId === task.id}
              onPress={() => onChange({ ...filter, taskId: task.id })}
            />
          ))}
        </ChipRow>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 8, paddingHorizontal: GUTTER, paddingVertical: 6 },
});
