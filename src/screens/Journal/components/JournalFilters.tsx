import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipRow } from '@/components/Chip';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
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
  const { searchText = '' } = filter;

  return (
    <View style={styles.container}>
      <View style={styles.searchRow}>
        <View style={styles.searchField}>
          <TextField
            label="Search reflections and tasks"
            placeholder="Search reflections and tasks"
            leading={<Icon icon={Search} color="onSurfaceVariant" />}
            value={searchText}
            onChangeText={(text) => onChange({ ...filter, searchText: text })}
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="search"
          />
        </View>
        {searchText !== '' && (
          <IconButton
            icon={X}
            label="Clear search"
            onPress={() => onChange({ ...filter, searchText: '' })}
          />
        )}
      </View>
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
  searchRow: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  searchField: { flex: 1 },
});
