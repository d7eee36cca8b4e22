import { type ReactNode, useState } from 'react';

import { Button } from '@/components/Button';
import { FieldError } from '@/components/FieldError';
import { FormLayout } from '@/components/FormLayout';
import { TextField } from '@/components/TextField';
import type { CheckInDraft } from '@/lib/checkIns/draft';
import { isValidReflection, REFLECTION_MAX_LENGTH } from '@/lib/checkIns/reflection';
import type { ScheduledBlock } from '@/lib/schedule/types';
import { cleanText, countCodePoints, formatCount } from '@/lib/text';
import { useServices } from '@/store/hooks';

import type { UpdateDraft } from '../hooks/useDraft';
import { useSaveDraft } from '../hooks/useSaveDraft';
import { BlockSummary } from './BlockSummary';
import { MendHint } from './MendHint';
import { PhotoField } from './PhotoField';

interface CheckInFormProps {
  block?: ScheduledBlock | null;
  draft: CheckInDraft;
  onChange: UpdateDraft;
  onSaved: () => void;
}

interface SubmitOptions {
  isPhotoRequired: boolean;
}

export function CheckInForm({ block, draft, onChange, onSaved }: CheckInFormProps): ReactNode {
  const { haptics } = useServices();
  const { saveDraft, isSaving } = useSaveDraft(onSaved);
  const [lastSubmission, setLastSubmission] = useState<SubmitOptions | null>(null);
  const reflectionLength = countCodePoints(cleanText(draft.reflection));
  const excessLength = reflectionLength - REFLECTION_MAX_LENGTH;
  const isReflectionMissing = lastSubmission !== null && reflectionLength === 0;

  function submitForm(options: SubmitOptions): void {
    setLastSubmission(options);
    const isPhotoMissing = options.isPhotoRequired && draft.photoUri === null;
    if (isPhotoMissing || !isValidReflection(draft.reflection)) haptics.playFeedback('warning');
    else saveDraft(draft);
  }

  return (
    <FormLayout
      footer={
        <>
          {excessLength > 0 && (
            <FieldError message={`Remove ${formatCount(excessLength, 'character')} to save.`} />
          )}
          <Button
            label="Save check-in"
            disabled={excessLength > 0}
            isLoading={isSaving}
            onPress={() => submitForm({ isPhotoRequired: true })}
          />
        </>
      }
    >
      {block && <BlockSummary block={block} />}
      {block && <MendHint block={block} />}
      <PhotoField
        draft={draft}
        isLocked={isSaving}
        isMarkedRequired={lastSubmission?.isPhotoRequired ?? false}
        onChange={onChange}
        onSaveWithoutPhoto={() => submitForm({ isPhotoRequired: false })}
      />
      <TextField
        multiline
        label="Reflection"
        placeholder="What are you doing, and how is it going?"
        value={draft.reflection}
        readOnly={isSaving}
        lengthLimit={REFLECTION_MAX_LENGTH}
        errorMessage={isReflectionMissing ? 'Write a few words to check in.' : undefined}
        onChangeText={(reflection) => onChange({ reflection })}
      />
    </FormLayout>
  );
}
