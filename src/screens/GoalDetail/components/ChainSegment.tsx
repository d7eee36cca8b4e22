import countBy from 'lodash/countBy';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type BeadState, StreakChain } from '@/components/StreakChain';
import { padStates } from '@/components/StreakChain/chainPaths';
import { Text } from '@/components/Text';
import { formatDate, formatDateRange, isSameYear } from '@/lib/date/format';
import { getEnclosingRange, getMonthStart, type LocalDate } from '@/lib/date/localDate';
import { useToday } from '@/store/hooks';

const BEAD_SIZE = 34;
export const BEAD_GAP = 12;
export const BEAD_PITCH = BEAD_SIZE + BEAD_GAP;
/** A month label is wider than `BEAD_PITCH` by up to this much on each side. */
const LABEL_OVERFLOW = 10;

export interface ChainDay {
  date: LocalDate;
  state: BeadState;
}

interface ChainSegmentProps {
  /** Oldest first. */
  days: readonly ChainDay[];
  previousDay: ChainDay | undefined;
  minBeadCount: number;
  color: string;
}

/** Returns "Streak chain, 1 Feb – 4 Feb 2027: 3 done, 1 mended". */
function describeDays(days: readonly ChainDay[]): string {
  const range = getEnclosingRange(days.map((day) => day.date));
  if (!range) return 'Streak chain with no days yet';
  const counts = Object.entries(countBy(days, 'state')).map(
    ([state, count]) => `${count} ${state}`,
  );
  return `Streak chain, ${formatDateRange(range)}: ${counts.join(', ')}`;
}

/** Returns "1 Feb" or, in another year, "Feb ’26". */
function formatMonthLabel(date: LocalDate, today: LocalDate): string {
  if (isSameYear(date, today)) return formatDate(date, 'dayAndMonth');
  return `${formatDate(date, 'month')} ’${date.slice(2, 4)}`;
}

/** One page of the chain, with a date below each bead. */
export function ChainSegment({
  days,
  previousDay,
  minBeadCount,
  color,
}: ChainSegmentProps): ReactNode {
  const today = useToday();
  const states = days.map((day) => day.state);

  return (
    <View>
      <View style={styles.chain}>
        <StreakChain
          states={padStates(states, minBeadCount)}
          previousState={previousDay?.state ?? 'empty'}
          color={color}
          label={describeDays(days)}
          beadSize={BEAD_SIZE}
          gap={BEAD_GAP}
        />
      </View>
      <View aria-hidden style={styles.labels}>
        {days.map(({ date }, index) => {
          const previousDate = (days[index - 1] ?? previousDay)?.date;
          const isFirstInMonth = previousDate === undefined || previousDate < getMonthStart(date);
          return (
            <Text
              key={date}
              variant="small"
              color={isFirstInMonth || date === today ? 'onSurface' : 'onSurfaceVariant'}
              isCentered
              maxFontSizeMultiplier={1.2}
              style={styles.label}
            >
              {isFirstInMonth ? formatMonthLabel(date, today) : formatDate(date, 'day')}
            </Text>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The chain starts with a whole gap, so this offset centres each bead above its label.
  chain: { left: -BEAD_GAP / 2 },
  labels: { flexDirection: 'row', marginTop: 4 },
  label: { width: BEAD_PITCH + 2 * LABEL_OVERFLOW, marginHorizontal: -LABEL_OVERFLOW },
});
