import type { ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector, type NativeGesture } from 'react-native-gesture-handler';

import { useToast } from '@/components/Toast';
import { getScheduleErrorMessage } from '@/lib/errors/scheduleErrors';

import { getBlockFrame } from '../../geometry';
import { BlockContent, type BlockProps } from '.';
import { createSelectionPan, useSelectionStyles } from './selection';

/** The selected block of an earlier date. A drag says why it cannot move. */
export function PastBlock({
  scrollGesture,
  ...props
}: BlockProps & { scrollGesture: NativeGesture }): ReactNode {
  const styles = useSelectionStyles();
  const toast = useToast();
  const pan = createSelectionPan(scrollGesture)
    .runOnJS(true)
    .onStart(() => toast.showMessage(getScheduleErrorMessage({ code: 'past_date' })));

  return (
    <GestureDetector gesture={pan}>
      <View collapsable={false} style={[styles.frame, getBlockFrame(props.block)]}>
        <BlockContent {...props} />
        <View style={[styles.border, { borderColor: props.block.color }]} />
      </View>
    </GestureDetector>
  );
}
