import isEqual from 'lodash/isEqual';
import Lock from 'lucide-react-native/icons/lock';
import { type ReactNode, useState } from 'react';

import { Button } from '@/components/Button';
import { FieldError } from '@/components/FieldError';
import { FormLayout } from '@/components/FormLayout';
import { ListSection } from '@/components/ListSection';
import { navigateBack } from '@/components/navigation';
import { SegmentedControl } from '@/components/SegmentedControl';
import { StackHeader } from '@/components/StackHeader';
import { SwitchRow } from '@/components/SwitchRow';
import { useDiscardGuard } from '@/components/useDiscardGuard';
import { getScheduleErrorMessage } from '@/lib/errors/scheduleErrors';
import { type BlockInput, getTaskName, listInvalidFields } from '@/lib/schedule/blockInput';
import { isOvernight, splitAtMidnight } from '@/lib/schedule/overnight';
import type { ScheduledBlock } from '@/lib/schedule/types';
import { useServices, useSetting, useToday } from '@/store/hooks';

import { useSaveFlow } from '../hooks/useSaveFlow';
import { DeleteButton } from './DeleteButton';
import { DoneBlockFields } from './DoneBlockFields';
import { FieldHint } from './FieldHint';
import { RecurrenceFields } from './RecurrenceFields';
import { SaveDialog } from './SaveDialog';
import { TaskFields } from './TaskFields';
import { TimeFields } from './TimeFields';

const KIND_OPTIONS = [
  { value: 'task', label: 'Task' },
  { value: 'break', label: 'Break' },
] as const;

interface BlockFormProps {
  initialInput: BlockInput;
  /** Omitted for a new block. */
  block?: ScheduledBlock;
}

export function BlockForm({ block, ...props }: BlockFormProps): ReactNode {
  const { blocker } = useServices();
  const isBlockerEnabled = useSetting('blockerEnabled');
  // The suggested times follow the clock; the form keeps those that it opened with.
  const [initialInput] = useState(props.initialInput);
  const [draft, setDraft] = useState(initialInput);
  // A new block moves to the new day at midnight; an existing one becomes read-only.
  const input = { ...draft, date: props.initialInput.date };
  const isPast = input.date < useToday();
  const [didAttemptSave, setDidAttemptSave] = useState(false);
  const { discardDialog, disableGuard } = useDiscardGuard(!isEqual(draft, initialInput));

  function closeEditor(): void {
    disableGuard();
    navigateBack();
  }
  const saveFlow = useSaveFlow(input, block, closeEditor);

  // An empty name is reported only after Save is pressed; any other error disables Save at once.
  const allInvalidFields = listInvalidFields(splitAtMidnight(input)[0]);
  const isNamePending = getTaskName(input) === '' && !didAttemptSave;
  const invalidFields = allInvalidFields.filter((field) => field !== 'taskName' || !isNamePending);

  function updateInput(changes: Partial<BlockInput>): void {
    setDraft((previous) => ({ ...previous, ...changes }));
  }

  function handleSave(): void {
    setDidAttemptSave(true);
    if (allInvalidFields.length > 0) return;
    // Colour belongs to the task, so both scopes are equal unless something else differs.
    const isScopeIrrelevant =
      !block?.overridden && isEqual({ ...draft, color: null }, initialInput);
    saveFlow.continueSave({
      scope: isScopeIrrelevant ? 'occurrence' : undefined,
      splitOvernight: isOvernight(initialInput),
    });
  }

  const isDone = block?.status === 'done';
  // The later days of a series and the second half of an overnight block stay editable.
  const areFieldsFixed = isDone && !block.isRecurring && !isOvernight(initialInput);
  const fieldProps = { input, invalidFields, onChange: updateInput };
  return (
    <>
      <StackHeader title={block ? 'Edit block' : 'New block'} exitButton="close">
        {block && <DeleteButton block={block} onDeleted={closeEditor} />}
      </StackHeader>
      <FormLayout
        footer={
          <>
            <FieldError
              message={
                isPast ? getScheduleErrorMessage({ code: 'past_date' }) : saveFlow.errorMessage
              }
            />
            <Button
              label="Save"
              disabled={isPast || invalidFields.length > 0}
              onPress={handleSave}
            />
          </>
        }
      >
        {isDone && (
          <FieldHint
            text={`You have checked in, so this block keeps its task and times.${block.isRecurring ? ' Later days can still change.' : ''}`}
          />
        )}
        {areFieldsFixed ? (
          <DoneBlockFields {...fieldProps} block={block} />
        ) : (
          <>
            <SegmentedControl
              label="Kind"
              options={KIND_OPTIONS}
              value={input.kind}
              onChange={(kind) => updateInput({ kind })}
            />
            <TaskFields {...fieldProps} isNewBlock={!block}>
              <TimeFields {...fieldProps} isDone={isDone} />
            </TaskFields>
          </>
        )}
        <RecurrenceFields {...fieldProps} />
        {input.kind === 'task' && blocker.isSupported() && (
          <ListSection>
            <SwitchRow
              icon={Lock}
              label="Block apps"
              description={
                input.blockApps && !isBlockerEnabled
                  ? 'Turn on the app blocker in Settings too'
                  : undefined
              }
              value={input.blockApps}
              onChange={(blockApps) => updateInput({ blockApps })}
            />
          </ListSection>
        )}
      </FormLayout>
      <SaveDialog saveFlow={saveFlow} input={input} initialInput={initialInput} isDone={isDone} />
      {discardDialog}
    </>
  );
}
