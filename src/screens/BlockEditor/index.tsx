import { useFocusEffect } from 'expo-router';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import type { PropsWithChildren, ReactNode } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { navigateBack } from '@/components/navigation';
import { QueryFallback } from '@/components/QueryFallback';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import { useToast } from '@/components/Toast';
import { isValidTimeRange, NEW_BLOCK_DEFAULTS } from '@/lib/schedule/blockInput';
import { suggestTimeRange } from '@/lib/schedule/freeSlots';
import { getTimetableRange } from '@/lib/schedule/timetableRange';
import { useGetEditedBlockQuery, useGetScheduleQuery } from '@/store/endpoints/schedule';
import { useNow, useSetting, useToday } from '@/store/hooks';

import { BlockForm } from './components/BlockForm';
import { type EditorParameters, useEditorParameters } from './hooks/useEditorParameters';

function FallbackLayout({ children }: PropsWithChildren): ReactNode {
  return (
    <>
      <StackHeader exitButton="close" />
      {children}
    </>
  );
}

function NewBlockEditor({ parameters }: { parameters: EditorParameters }): ReactNode {
  const now = useNow();
  const today = useToday();
  const { taskName, startMin, endMin } = parameters;
  const blockApps = useSetting('blockerEnabled');
  const date = parameters.date > today ? parameters.date : today;
  const query = useGetScheduleQuery(getTimetableRange(date, useSetting('weekStart')));
  if (!query.data) {
    return (
      <FallbackLayout>
        <QueryFallback query={query} />
      </FallbackLayout>
    );
  }

  const blocks = query.data.blocks.filter((block) => block.date === date);
  const range = isValidTimeRange({ startMin, endMin })
    ? { startMin, endMin }
    : suggestTimeRange(blocks, date, now);
  return (
    <BlockForm initialInput={{ ...NEW_BLOCK_DEFAULTS, ...range, date, taskName, blockApps }} />
  );
}

function ExistingBlockEditor({ occurrenceId }: { occurrenceId: string }): ReactNode {
  const query = useGetEditedBlockQuery(occurrenceId);
  if (query.data) return <BlockForm initialInput={query.data.input} block={query.data.block} />;

  return (
    <FallbackLayout>
      {query.data === null ? (
        <EmptyState
          icon={CalendarX}
          title="This block has gone"
          message="It is no longer on your timetable."
          action={{ label: 'Go back', onPress: navigateBack }}
        />
      ) : (
        <QueryFallback query={query} />
      )}
    </FallbackLayout>
  );
}

export function BlockEditorScreen(): ReactNode {
  const parameters = useEditorParameters();
  // An earlier toast would cover the form's error message.
  useFocusEffect(useToast().dismissMessage);

  return (
    <Screen>
      {parameters.occurrenceId ? (
        <ExistingBlockEditor occurrenceId={parameters.occurrenceId} />
      ) : (
        <NewBlockEditor parameters={parameters} />
      )}
    </Screen>
  );
}
