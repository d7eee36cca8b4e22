import { useLocalSearchParams } from 'expo-router';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import type { PropsWithChildren, ReactNode } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { navigateBack } from '@/components/navigateBack';
import { QueryFallback } from '@/components/QueryFallback';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import { getWeekRange, isValidDate } from '@/lib/date/localDate';
import { isValidTimeRange, NEW_BLOCK_DEFAULTS } from '@/lib/schedule/blockInput';
import { suggestTimeRange } from '@/lib/schedule/freeSlots';
import { useGetEditedBlockQuery, useGetScheduleQuery } from '@/store/endpoints/schedule';
import { useNow, useSetting, useToday } from '@/store/hooks';

import { BlockForm } from './components/BlockForm';

type RouteParameters = Partial<
  Record<'occurrenceId' | 'taskName' | 'date' | 'startMin' | 'endMin', string>
>;

function FallbackLayout({ children }: PropsWithChildren): ReactNode {
  return (
    <>
      <StackHeader exitButton="close" />
      {children}
    </>
  );
}

function NewBlockEditor({ parameters }: { parameters: RouteParameters }): ReactNode {
  const now = useNow();
  const today = useToday();
  const { taskName = '' } = parameters;
  const blockApps = useSetting('blockerEnabled');
  const date = parameters.date && isValidDate(parameters.date) ? parameters.date : today;
  const query = useGetScheduleQuery(getWeekRange(date, useSetting('weekStart')));
  if (!query.data) {
    return (
      <FallbackLayout>
        <QueryFallback query={query} />
      </FallbackLayout>
    );
  }

  const blocks = query.data.blocks.filter((block) => block.date === date);
  const requestedRange = {
    startMin: Number(parameters.startMin),
    endMin: Number(parameters.endMin),
  };
  const range = isValidTimeRange(requestedRange)
    ? requestedRange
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
  const parameters = useLocalSearchParams<RouteParameters>();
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
