import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatNumber } from '@/lib/text';

import { Card } from './Card';
import { type BeadState, StreakChain } from './StreakChain';
import { padStates } from './StreakChain/chainPaths';
import { Text } from './Text';
import { useCardContentWidth } from './useCardContentWidth';

const BEAD_SIZE = 27;
const MIN_GAP = 5;

interface StreakCardProps {
  taskName: string;
  color: string;
  streakLength: number;
  /** Oldest first. The card draws as many of the latest as fit. */
  states: readonly BeadState[];
}

/** A full-width card with a task's streak and recent chain; `children` go below its name. */
export function StreakCard({
  taskName,
  color,
  streakLength,
  states,
  children,
}: PropsWithChildren<StreakCardProps>): ReactNode {
  const width = useCardContentWidth();
  const beadCount = Math.floor((width + MIN_GAP) / (BEAD_SIZE + MIN_GAP));

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <View style={styles.title}>
          <Text variant="titleSmall">{taskName}</Text>
          {children}
        </View>
        <View style={styles.figure}>
          <Text variant="figureLarge">{formatNumber(streakLength)}</Text>
          <Text variant="caption" color="onSurfaceVariant" maxFontSizeMultiplier={1.4}>
            day streak
          </Text>
        </View>
      </View>
      <StreakChain
        states={padStates(states.slice(-beadCount), beadCount)}
        color={color}
        beadSize={BEAD_SIZE}
        gap={(width - beadCount * BEAD_SIZE) / (beadCount - 1)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 14, paddingBottom: 18 },
  header: { flexDirection: 'row', gap: 12 },
  title: { flex: 1, justifyContent: 'center', gap: 2 },
  figure: { alignItems: 'flex-end' },
});
