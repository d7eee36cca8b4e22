import { useUndoToast } from '@/components/useUndoToast';
import { formatTimeRange } from '@/lib/date/format';
import type { TimeRange } from '@/lib/date/localTime';
import type { ScheduledBlock } from '@/lib/schedule/types';
import { useMoveOccurrenceMutation } from '@/store/endpoints/schedule';
import { useServices, useSetting } from '@/store/hooks';

/** Resolves to true when the block's times changed. */
export type MoveBlock = (block: ScheduledBlock, range: TimeRange) => Promise<boolean>;

export function useMoveBlock(): MoveBlock {
  const [moveOccurrence] = useMoveOccurrenceMutation();
  const reportChange = useUndoToast();
  const clockFormat = useSetting('clockFormat');
  const { haptics } = useServices();

  return async (block, range) => {
    if (range.startMin === block.startMin && range.endMin === block.endMin) return false;
    const scopeText = block.isRecurring ? ', this day only' : '';
    const change = await reportChange(
      moveOccurrence({ occurrenceId: block.id, ...range }),
      () => `“${block.taskName}” is now ${formatTimeRange(range, clockFormat)}${scopeText}.`,
    );
    if (!change) haptics.playFeedback('warning');
    return change !== undefined;
  };
}
