import isEqual from 'lodash/isEqual';
import type { ReactNode } from 'react';

import type { ButtonProps } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { formatSpokenTimeRange, formatTime } from '@/lib/date/format';
import { type BlockInput, getRecurrenceRule, getTaskName } from '@/lib/schedule/blockInput';
import { splitAtMidnight } from '@/lib/schedule/overnight';
import { useSetting } from '@/store/hooks';

import type { SaveFlow } from '../hooks/useSaveFlow';

const FIELDS_FIXED_WHEN_DONE = ['taskName', 'kind', 'startMin', 'endMin'] as const;

interface SaveDialogProps {
  saveFlow: SaveFlow;
  input: BlockInput;
  initialInput: BlockInput;
  isDone: boolean;
}

/** Returns why "This day only" cannot apply to the edit, or undefined when it can. */
function findFutureOnlyReason({
  input,
  initialInput,
  isDone,
}: SaveDialogProps): string | undefined {
  if (!isEqual(getRecurrenceRule(input), getRecurrenceRule(initialInput))) {
    return 'A change to how a block repeats applies from this day on.';
  }
  const [firstPart] = splitAtMidnight(input);
  const [initialPart] = splitAtMidnight(initialInput);
  if (isDone && FIELDS_FIXED_WHEN_DONE.some((field) => firstPart[field] !== initialPart[field])) {
    return 'You have checked in to this one, so the change starts with the next.';
  }
  return undefined;
}

export function SaveDialog(props: SaveDialogProps): ReactNode {
  const clockFormat = useSetting('clockFormat');
  const { prompt, continueSave, dismissPrompt } = props.saveFlow;
  if (!prompt) return null;
  const { options } = prompt;

  switch (prompt.type) {
    case 'overnight':
      return (
        <Dialog
          title="Runs past midnight"
          message={`This is saved as two blocks: ${formatTime(props.input.startMin, clockFormat)} to midnight, then midnight to ${formatTime(props.input.endMin, clockFormat)} the next day. You edit and delete them together${props.input.kind === 'task' ? ', and check in to each' : ''}.`}
          actions={[
            {
              label: 'Save two blocks',
              onPress: () => continueSave({ ...options, splitOvernight: true }),
            },
          ]}
          onDismiss={dismissPrompt}
        />
      );
    case 'overlappingDates':
      return (
        <Dialog
          title="Some days are taken"
          message={prompt.message}
          actions={[
            {
              label: 'Skip those days',
              onPress: () => continueSave({ ...options, skipOverlappingDates: true }),
            },
          ]}
          onDismiss={dismissPrompt}
        />
      );
    case 'scope': {
      const futureOnlyReason = findFutureOnlyReason(props);
      const actions: ButtonProps[] = [
        {
          label: 'This day only',
          variant: 'secondary',
          onPress: () => continueSave({ ...options, scope: 'occurrence' }),
        },
        {
          label: 'This and future',
          variant: 'secondary',
          onPress: () => continueSave({ ...options, scope: 'future' }),
        },
      ];
      return (
        <Dialog
          title="Change a repeating block"
          message={`${futureOnlyReason ?? 'Earlier days stay as they were.'} “This and future” sets later days to ${getTaskName(props.input)}, ${formatSpokenTimeRange(props.input, clockFormat)}.`}
          actions={futureOnlyReason ? actions.slice(1) : actions}
          onDismiss={dismissPrompt}
        />
      );
    }
  }
}
