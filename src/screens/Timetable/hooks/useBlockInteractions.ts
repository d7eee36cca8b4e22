import type { AccessibilityActionEvent } from 'react-native';

import { openBlockEditor, openCheckInDetail } from '@/components/navigation';
import { useToast } from '@/components/Toast';
import type { TouchableProps } from '@/components/Touchable';
import { formatSpokenTimeRange } from '@/lib/date/format';
import { getScheduleErrorMessage } from '@/lib/errors/scheduleErrors';
import { SLOT_MINUTES } from '@/lib/schedule/blockInput';
import { getDraggedRange } from '@/lib/schedule/dragRange';
import type { ScheduledBlock } from '@/lib/schedule/types';
import { useAppDispatch, useSetting, useToday } from '@/store/hooks';
import { setSelectedOccurrenceId } from '@/store/slices/timetable';

import type { MoveBlock } from './useMoveBlock';

const EDIT_ACTION = { name: 'edit', label: 'Edit' };

/** The screen-reader equivalents of dragging by one slot. */
const DRAG_ACTIONS = [
  { name: 'moveEarlier', label: 'Move 15 minutes earlier', mode: 'move', slotCount: -1 },
  { name: 'moveLater', label: 'Move 15 minutes later', mode: 'move', slotCount: 1 },
  { name: 'shorten', label: 'Make 15 minutes shorter', mode: 'resizeEnd', slotCount: -1 },
  { name: 'lengthen', label: 'Make 15 minutes longer', mode: 'resizeEnd', slotCount: 1 },
] as const;

/** Returns a block's accessible name and its press and screen-reader handlers. */
export function useBlockInteractions(block: ScheduledBlock, moveBlock: MoveBlock): TouchableProps {
  const dispatch = useAppDispatch();
  const toast = useToast();
  const clockFormat = useSetting('clockFormat');
  const isPast = block.date < useToday();
  const timeText = formatSpokenTimeRange(block, clockFormat);
  const statusText = block.kind === 'break' ? 'break' : block.status;
  const label = `${block.taskName}, ${timeText}, ${statusText}${block.isRecurring ? ', repeats' : ''}`;

  function openBlock(): void {
    if (block.checkInId) openCheckInDetail(block.checkInId);
    else dispatch(setSelectedOccurrenceId(block.id));
  }

  function handleAction({ nativeEvent }: AccessibilityActionEvent): void {
    const action = DRAG_ACTIONS.find(({ name }) => name === nativeEvent.actionName);
    if (action)
      void moveBlock(block, getDraggedRange(action.mode, block, action.slotCount * SLOT_MINUTES));
    else openBlockEditor(block.id);
  }

  if (isPast) {
    const message = getScheduleErrorMessage({ code: 'past_date' });
    return {
      'aria-label': label,
      onPress: openBlock,
      onLongPress: () => toast.showMessage(message),
    };
  }
  return {
    'aria-label': label,
    onPress: openBlock,
    onLongPress: () => openBlockEditor(block.id),
    accessibilityActions: block.status === 'done' ? [EDIT_ACTION] : [EDIT_ACTION, ...DRAG_ACTIONS],
    onAccessibilityAction: handleAction,
  };
}
