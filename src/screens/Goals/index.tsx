import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { QueryFallback } from '@/components/QueryFallback';
import { Screen } from '@/components/Screen';
import { Sheet } from '@/components/Sheet';
import { useTabBarInset } from '@/components/TabBar';
import { TabHeader } from '@/components/TabHeader';
import { useListGoalsQuery } from '@/store/endpoints/goals';
import { useToday } from '@/store/hooks';
import { GUTTER } from '@/theme';

import { GoalListItem } from './components/GoalListItem';
import { GoalPicker } from './components/GoalPicker';
import { GoalsEmptyState } from './components/GoalsEmptyState';

export function GoalsScreen(): ReactNode {
  const goalsQuery = useListGoalsQuery(useToday());
  const paddingBottom = useTabBarInset();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <Screen>
      <TabHeader title="Goals">
        <IconButton icon={Plus} label="Add goal" onPress={() => setIsPickerOpen(true)} />
      </TabHeader>
      {goalsQuery.data ? (
        <FlatList
          data={goalsQuery.data}
          keyExtractor={(goal) => goal.taskId}
          renderItem={({ item }) => <GoalListItem goal={item} />}
          initialNumToRender={6}
          ListEmptyComponent={<GoalsEmptyState onChooseTask={() => setIsPickerOpen(true)} />}
          contentContainerStyle={[styles.list, { paddingBottom }]}
        />
      ) : (
        <QueryFallback query={goalsQuery} />
      )}
      {isPickerOpen && (
        <Sheet title="Pin a goal" onClose={() => setIsPickerOpen(false)}>
          <GoalPicker onClose={() => setIsPickerOpen(false)} />
        </Sheet>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, gap: 12, paddingHorizontal: GUTTER, paddingTop: 8 },
});
