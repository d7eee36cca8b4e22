import type { PropsWithChildren, ReactNode } from 'react';

import { Chip, ChipRow } from '@/components/Chip';
import { ColorPicker } from '@/components/ColorPicker';
import { TaskDot } from '@/components/TaskDot';
import { TextField } from '@/components/TextField';
import { getLeastUsedColor } from '@/lib/tasks/colors';
import { DEFAULT_BREAK_NAME, filterTasksByName, TASK_NAME_MAX_LENGTH } from '@/lib/tasks/names';
import { toCaseFoldedKey } from '@/lib/text';
import { useListTasksQuery } from '@/store/endpoints/tasks';

import type { FieldGroupProps } from '../types';

const MAX_SUGGESTION_COUNT = 8;

type TaskFieldsProps = PropsWithChildren<FieldGroupProps & { isNewBlock: boolean }>;

/** The name with its suggestions, then `children`, then the task's colour. */
export function TaskFields({
  input,
  invalidFields,
  onChange,
  isNewBlock,
  children,
}: TaskFieldsProps): ReactNode {
  const { currentData: tasks = [] } = useListTasksQuery(input.kind);
  const isTask = input.kind === 'task';
  const nameKey = toCaseFoldedKey(input.taskName);
  const namedTask = tasks.find((task) => task.nameKey === nameKey);
  const color = input.color ?? namedTask?.color ?? getLeastUsedColor(tasks);
  const suggestions = filterTasksByName(tasks, input.taskName)
    .filter((task) => task !== namedTask)
    .slice(0, MAX_SUGGESTION_COUNT);
  const nameError =
    nameKey === ''
      ? 'Give this block a name.'
      : `Keep the name to ${TASK_NAME_MAX_LENGTH} characters.`;

  return (
    <>
      <TextField
        label={isTask ? 'Task name' : 'Break name'}
        placeholder={isTask ? 'Task name' : DEFAULT_BREAK_NAME}
        value={input.taskName}
        onChangeText={(taskName) => onChange({ taskName })}
        autoFocus={isNewBlock}
        returnKeyType="done"
        lengthLimit={TASK_NAME_MAX_LENGTH}
        leading={isTask && <TaskDot color={color} size={14} />}
        errorMessage={invalidFields.includes('taskName') ? nameError : undefined}
      />
      {suggestions.length > 0 && (
        <ChipRow>
          {suggestions.map((task) => (
            <Chip
              key={task.id}
              label={task.name}
              dotColor={isTask ? task.color : undefined}
              onPress={() => onChange({ taskName: task.name, color: null })}
            />
          ))}
        </ChipRow>
      )}
      {children}
      {isTask && (
        <ColorPicker
          value={color}
          onChange={(selectedColor) => onChange({ color: selectedColor })}
        />
      )}
    </>
  );
}
