import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipRow } from '@/components/Chip';
import { SearchField } from '@/components/SearchField';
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
      <SearchField
        label="Search reflections and tasks"
        value={filter.searchText ?? ''}
        onChangeText={(searchText) => onChange({ ...filter, searchText })}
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
