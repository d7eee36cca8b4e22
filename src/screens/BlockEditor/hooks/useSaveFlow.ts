import isEqual from 'lodash/isEqual';
import { useState } from 'react';

import { useSubmitOnce } from '@/components/useSubmitOnce';
import { getErrorDetail } from '@/lib/errors/AppError';
import { getErrorMessage } from '@/lib/errors/getErrorMessage';
import type { BlockInput } from '@/lib/schedule/blockInput';
import { isOvernight } from '@/lib/schedule/overnight';
import type { EditScope, ScheduledBlock } from '@/lib/schedule/types';
import { useSaveBlockMutation } from '@/store/endpoints/schedule';

import { useSaveConfirmation } from './useSaveConfirmation';

/** The answers to the prompts so far. */
interface SaveOptions {
  splitOvernight?: boolean;
  scope?: EditScope;
  skipOverlappingDates?: boolean;
}

type SavePrompt = { options: SaveOptions } & (
  { type: 'overnight' | 'scope' } | { type: 'overlappingDates'; message: string }
);

export interface SaveFlow {
  prompt: SavePrompt | null;
  /** Why the current input was refused. */
  errorMessage?: string;
  /** Shows the next prompt that `options` leaves unanswered, or saves. */
  continueSave: (options: SaveOptions) => void;
  dismissPrompt: () => void;
}

export function useSaveFlow(
  input: BlockInput,
  block: ScheduledBlock | undefined,
  onSaved: () => void,
): SaveFlow {
  const [saveBlock] = useSaveBlockMutation();
  const confirmSave = useSaveConfirmation();
  const [prompt, setPrompt] = useState<SavePrompt | null>(null);
  const [refusal, setRefusal] = useState<{ input: BlockInput; message: string }>();

  const submitBlock = useSubmitOnce(async (options: SaveOptions) => {
    const { scope = 'occurrence', ...flags } = options;
    const result = await saveBlock({
      input,
      target: block && { occurrenceId: block.id, scope },
      ...flags,
    });
    if (result.data) {
      confirmSave(input, result.data);
      onSaved();
      return true;
    }

    const message = getErrorMessage(result.error);
    if (getErrorDetail(result.error).code === 'series_overlaps_blocks') {
      setPrompt({ type: 'overlappingDates', options, message });
    } else {
      setRefusal({ input, message });
    }
    return false;
  });

  function continueSave(options: SaveOptions): void {
    if (isOvernight(input) && !options.splitOvernight) {
      setPrompt({ type: 'overnight', options });
    } else if (block?.isRecurring && !options.scope) {
      setPrompt({ type: 'scope', options });
    } else {
      setPrompt(null);
      submitBlock(options);
    }
  }

  return {
    prompt,
    errorMessage: refusal && isEqual(refusal.input, input) ? refusal.message : undefined,
    continueSave,
    dismissPrompt: () => setPrompt(null),
  };
}
