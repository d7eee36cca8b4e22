import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import type { BlockDrag } from '../../hooks/useBlockDrag';
import { useCreateGesture } from '../../hooks/useCreateGesture';
import type { TimetableDay } from '../../types';

/** Receives the touches that miss every block. */
export function GridBackground({ day, drag }: { day: TimetableDay; drag: BlockDrag }): ReactNode {
  return (
    <GestureDetector gesture={useCreateGesture(day, drag)} touchAction="pan-y">
      <View collapsable={false} style={StyleSheet.absoluteFill} />
    </GestureDetector>
  );
}
