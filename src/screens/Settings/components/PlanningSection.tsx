import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import Tags from 'lucide-react-native/icons/tags';
import type { ReactNode } from 'react';

import { ButtonRow } from '@/components/ListRow';
import { ListSection } from '@/components/ListSection';
import { useListTasksQuery } from '@/store/endpoints/tasks';

import { ChallengeTargetsRow } from './ChallengeTargetsRow';
import { SettingOptionRow } from './SettingOptionRow';

const REMINDER_LEAD_OPTIONS = [
  { value: 0, label: 'At start' },
  { value: 5, label: '5 min before' },
  { value: 10, label: '10 min before' },
] as const;

export function PlanningSection(): ReactNode {
  const { data: tasks } = useListTasksQuery('task');

  return (
    <ListSection title="Planning">
      <SettingOptionRow
        settingKey="reminderLeadMin"
        icon={Bell}
        label="Reminder"
        options={REMINDER_LEAD_OPTIONS}
      />
      <ButtonRow
        icon={Tags}
        label="Tasks"
        value={tasks?.length.toString()}
        onPress={() => router.navigate('/tasks')}
      />
      <ChallengeTargetsRow />
    </ListSection>
  );
}
