import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { openCheckIn } from '@/components/navigation';
import { addDays, toSingleDateRange } from '@/lib/date/localDate';
import { MINUTES_PER_DAY } from '@/lib/date/localTime';
import { formatCheckInDeadline } from '@/lib/schedule/formatCheckInDeadline';
import { canCheckIn, getCheckInWindowState } from '@/lib/schedule/status';
import { useGetScheduleQuery } from '@/store/endpoints/schedule';
import { useNow, useSetting, useToday } from '@/store/hooks';
import { GUTTER } from '@/theme';

/** After midnight, offers the earliest of yesterday's blocks whose check-in is still open. */
export function LateCheckInBanner(): ReactNode {
  const now = useNow();
  const clockFormat = useSetting('clockFormat');
  const yesterday = addDays(useToday(), -1);
  const wholeDay = { date: yesterday, startMin: 0, endMin: MINUTES_PER_DAY };
  const { currentData } = useGetScheduleQuery(toSingleDateRange(yesterday), {
    skip: getCheckInWindowState(wholeDay, now) === 'closed',
  });
  const block = currentData?.blocks.find((candidate) => canCheckIn(candidate, now));
  if (!block) return null;

  const deadlineText = formatCheckInDeadline(block, clockFormat);
  return (
    <Card style={styles.banner}>
      <ListRow label={block.taskName} description={`From yesterday · open until ${deadlineText}`}>
        <Button
          isCompact
          label="Check in"
          aria-label={`Check in to ${block.taskName}`}
          onPress={() => openCheckIn(block.id)}
        />
      </ListRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: GUTTER, marginTop: 8, paddingVertical: 4, paddingRight: 8 },
});
