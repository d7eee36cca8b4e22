import {
  type ComposedGesture,
  Gesture,
  type PanGesture,
  PointerType,
} from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';

import { openNewBlock } from '@/components/navigation';
import { useToast } from '@/components/Toast';
import type { TimeRange } from '@/lib/date/localTime';
import { getScheduleErrorMessage, type ScheduleErrorDetail } from '@/lib/errors/scheduleErrors';
import { doRangesOverlap } from '@/lib/schedule/overlap';
import { useAppDispatch, useServices } from '@/store/hooks';
import { setSelectedOccurrenceId } from '@/store/slices/timetable';

import { DRAG_THRESHOLD } from '../geometry';
import type { TimetableDay } from '../types';
import type { BlockDrag } from './useBlockDrag';

const LONG_PRESS_DURATION_MS = 350;

/** A finger must hold still first, so that a swipe scrolls the grid. */
function createTouchPan(): PanGesture {
  return Gesture.Pan()
    .activateAfterLongPress(LONG_PRESS_DURATION_MS)
    .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD]);
}

function createMousePan(): PanGesture {
  return Gesture.Pan()
    .minDistance(DRAG_THRESHOLD)
    .onTouchesDown((event, stateManager) => {
      'worklet';
      if (event.pointerType !== PointerType.MOUSE) stateManager.fail();
    });
}

/** Returns the gestures of the grid's background: a drag creates a block and a tap deselects. */
export function useCreateGesture(day: TimetableDay, drag: BlockDrag): ComposedGesture {
  const dispatch = useAppDispatch();
  const { haptics } = useServices();
  const toast = useToast();

  function showRefusal(detail: ScheduleErrorDetail): void {
    haptics.playFeedback('warning');
    toast.showMessage(getScheduleErrorMessage(detail));
  }

  function handleDrop(range: TimeRange): void {
    drag.range.set(null);
    const overlappedBlock = day.blocks.find((block) => doRangesOverlap(block, range));
    if (overlappedBlock) showRefusal({ code: 'block_overlap', taskName: overlappedBlock.taskName });
    else openNewBlock(day.date, range);
  }

  function configurePan(pan: PanGesture): PanGesture {
    if (!day.isPast && !day.isDayOff)
      return drag.attachToPan(pan, { mode: 'create', onDrop: handleDrop });
    const detail: ScheduleErrorDetail = { code: day.isPast ? 'past_date' : 'day_off' };
    return pan.onStart(() => {
      'worklet';
      scheduleOnRN(showRefusal, detail);
    });
  }

  const tap = Gesture.Tap()
    .maxDistance(DRAG_THRESHOLD)
    .runOnJS(true)
    .onStart(() => dispatch(setSelectedOccurrenceId(null)));
  return Gesture.Race(configurePan(createTouchPan()), configurePan(createMousePan()), tap);
}
