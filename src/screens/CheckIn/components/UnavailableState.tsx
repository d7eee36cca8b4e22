import { router } from 'expo-router';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import Coffee from 'lucide-react-native/icons/coffee';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { formatDate, formatTime } from '@/lib/date/format';
import { formatCheckInDeadline } from '@/lib/schedule/formatCheckInDeadline';
import { hasStarted } from '@/lib/schedule/status';
import type { ScheduledBlock } from '@/lib/schedule/types';
import { useNow, useSetting, useToday } from '@/store/hooks';

const TIMETABLE_ACTION = { label: 'See timetable', onPress: () => router.dismissTo('/') };

function replaceWithCheckInDetail(checkInId: string): void {
  router.replace({ pathname: '/check-in-detail/[checkInId]', params: { checkInId } });
}

/** Says why `block` accepts no check-in. It is null when deleted or unknown. */
export function UnavailableState({ block }: { block: ScheduledBlock | null }): ReactNode {
  const now = useNow();
  const today = useToday();
  const clockFormat = useSetting('clockFormat');

  if (!block) {
    return (
      <EmptyState
        icon={CalendarX}
        title="This block has gone"
        message="It is no longer on your timetable, so there is nothing to check in to."
        action={TIMETABLE_ACTION}
      />
    );
  }

  const { checkInId, taskName } = block;
  const dateSuffix = block.date === today ? '' : ` on ${formatDate(block.date, 'long')}`;

  if (block.kind === 'break') {
    return (
      <EmptyState
        icon={Coffee}
        title="This one is a break"
        message="Breaks need no check-in. Enjoy it."
        action={TIMETABLE_ACTION}
      />
    );
  }
  if (checkInId !== null) {
    return (
      <EmptyState
        icon={CircleCheck}
        title="Already checked in"
        message={`“${taskName}” is done${dateSuffix}.`}
        action={{ label: 'See check-in', onPress: () => replaceWithCheckInDetail(checkInId) }}
      />
    );
  }
  if (!hasStarted(block, now)) {
    return (
      <EmptyState
        icon={Hourglass}
        title={`Opens at ${formatTime(block.startMin, clockFormat)}`}
        message={`You can check in here as soon as “${taskName}” starts${dateSuffix}.`}
        action={{ ...TIMETABLE_ACTION, variant: 'secondary' }}
      />
    );
  }
  return (
    <EmptyState
      icon={Clock}
      title="Check-in has closed"
      message={`“${taskName}”${dateSuffix} was open until ${formatCheckInDeadline(block, clockFormat)}. There is always the next block.`}
      action={TIMETABLE_ACTION}
    />
  );
}
