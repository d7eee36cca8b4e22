import Trash2 from 'lucide-react-native/icons/trash-2';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { ColorPicker } from '@/components/ColorPicker';
import { FormLayout } from '@/components/FormLayout';
import { ButtonRow } from '@/components/ListRow';
import { ListSection } from '@/components/ListSection';
import { navigateBack } from '@/components/navigation';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';
import { useToast } from '@/components/Toast';
import { useDiscardGuard } from '@/components/useDiscardGuard';
import { useSubmitOnce } from '@/components/useSubmitOnce';
import { getErrorDetail } from '@/lib/errors/AppError';
import { getErrorMessage } from '@/lib/errors/getErrorMessage';
import { TASK_NAME_MAX_LENGTH } from '@/lib/tasks/names';
import { formatTaskDetails, type TaskSummary } from '@/lib/tasks/taskSummaries';
import { cleanText, countCodePoints } from '@/lib/text';
import { useUpdateTaskMutation } from '@/store/endpoints/tasks';
import { GUTTER, RADIUS } from '@/theme';

import { DeleteTaskDialog } from './DeleteTaskDialog';

function isNameError(error: unknown): boolean {
  const { code } = getErrorDetail(error);
  return code === 'duplicate_task_name' || code === 'invalid_task_name';
}

export function TaskForm({ task }: { task: TaskSummary }): ReactNode {
  const toast = useToast();
  const [updateTask] = useUpdateTaskMutation();
  const [nameText, setNameText] = useState(task.name);
  const [nameError, setNameError] = useState<string>();
  const [color, setColor] = useState(task.color);
  const [isDeleteDialogOpen, setIsDeleteDialogOpen] = useState(false);
  const name = cleanText(nameText);
  const { discardDialog, disableGuard } = useDiscardGuard(
    name !== task.name || color !== task.color,
  );

  function leaveScreen(): void {
    disableGuard();
    navigateBack();
  }

  function changeName(text: string): void {
    setNameText(text);
    setNameError(undefined);
  }

  const saveTask = useSubmitOnce(async () => {
    const { error } = await updateTask({ taskId: task.id, name, color });
    if (!error) leaveScreen();
    else if (isNameError(error)) setNameError(getErrorMessage(error));
    else toast.showError(error);
    return !error;
  });

  return (
    <FormLayout
      footer={
        <Button
          label="Save"
          disabled={countCodePoints(name) > TASK_NAME_MAX_LENGTH}
          onPress={saveTask}
        />
      }
    >
      <View style={[styles.preview, { backgroundColor: color }]}>
        <Text variant="figure" color="onTaskColor" numberOfLines={3}>
          {name || task.name}
        </Text>
        <Text variant="caption" color="onTaskColor">
          {formatTaskDetails(task)}
        </Text>
      </View>
      <Text aria-hidden variant="label" color="onSurfaceVariant" style={styles.section}>
        Task name
      </Text>
      <TextField
        label="Task name"
        enterKeyHint="done"
        value={nameText}
        lengthLimit={TASK_NAME_MAX_LENGTH}
        errorMessage={nameError}
        onChangeText={changeName}
      />
      <Text aria-hidden variant="label" color="onSurfaceVariant" style={styles.section}>
        Colour
      </Text>
      <ColorPicker value={color} onChange={setColor} />
      <Text variant="caption" color="onSurfaceVariant">
        The name and colour apply to every block and check-in of this task, past ones too.
      </Text>
      <View style={styles.section}>
        <ListSection>
          <ButtonRow
            isDestructive
            icon={Trash2}
            label="Delete task"
            onPress={() => setIsDeleteDialogOpen(true)}
          />
        </ListSection>
      </View>
      {isDeleteDialogOpen && (
        <DeleteTaskDialog
          task={task}
          onClose={() => setIsDeleteDialogOpen(false)}
          onDeleted={leaveScreen}
        />
      )}
      {discardDialog}
    </FormLayout>
  );
}

const styles = StyleSheet.create({
  preview: {
    justifyContent: 'flex-end',
    gap: 2,
    minHeight: 112,
    padding: GUTTER,
    borderRadius: RADIUS.card,
  },
  section: { marginTop: 8 },
});
