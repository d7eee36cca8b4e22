import { type ReactNode, useState } from 'react';

import { Dialog } from '@/components/Dialog';
import { getErrorMessage } from '@/lib/errors/getErrorMessage';
import type { ProgressListener } from '@/services/Archiver';

import { Notice } from './Notice';
import { ProgressDialog } from './ProgressDialog';

interface OperationTitles {
  running: string;
  failed: string;
}

type MutationResult<Data> = { data: Data; error?: undefined } | { data?: undefined; error: object };

interface OperationDialog {
  /** The progress of the running operation, then its failure until that is dismissed. */
  dialog: ReactNode;
  runOperation: <Data>(
    titles: OperationTitles,
    startMutation: (onProgress: ProgressListener) => Promise<MutationResult<Data>>,
  ) => Promise<MutationResult<Data>>;
}

type OperationState =
  | { status: 'idle' }
  | { status: 'running'; title: string }
  | { status: 'failed'; title: string; message: string };

/** Runs a long mutation behind a modal dialog, so that no other write can start meanwhile. */
export function useOperationDialog(): OperationDialog {
  const [state, setState] = useState<OperationState>({ status: 'idle' });
  // Whole percentages limit an operation that reports each file to 100 renders.
  const [percentage, setPercentage] = useState<number | null>(null);

  async function runOperation<Data>(
    titles: OperationTitles,
    startMutation: (onProgress: ProgressListener) => Promise<MutationResult<Data>>,
  ): Promise<MutationResult<Data>> {
    setPercentage(null);
    setState({ status: 'running', title: titles.running });
    const result = await startMutation((progress) => setPercentage(Math.floor(progress * 100)));
    setState(
      result.error
        ? { status: 'failed', title: titles.failed, message: getErrorMessage(result.error) }
        : { status: 'idle' },
    );
    return result;
  }

  function renderDialog(): ReactNode {
    if (state.status === 'idle') return null;
    if (state.status === 'running')
      return <ProgressDialog title={state.title} percentage={percentage} />;
    return (
      <Dialog
        title={state.title}
        message={state.message}
        dismissLabel="Close"
        onDismiss={() => setState({ status: 'idle' })}
      >
        <Notice tone="success" message="Your data on this phone is unchanged." />
      </Dialog>
    );
  }

  return { dialog: renderDialog(), runOperation };
}
