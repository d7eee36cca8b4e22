export interface CoalescingRunner {
  /** Queues a run after the current one. Requests made before that run starts share it. */
  requestRun(): void;
  /** Resolves when the runs requested so far have finished. */
  waitForRuns(): Promise<void>;
  didLastRunFail(): boolean;
}

export function createCoalescingRunner(
  runOperation: () => Promise<void>,
  handleError: (error: unknown) => void,
): CoalescingRunner {
  let lastRun = Promise.resolve();
  let isQueued = false;
  let didFail = false;

  async function startRun(): Promise<void> {
    isQueued = false;
    try {
      await runOperation();
      didFail = false;
    } catch (error) {
      didFail = true;
      handleError(error);
    }
  }

  return {
    requestRun() {
      if (isQueued) return;
      isQueued = true;
      lastRun = lastRun.then(startRun);
    },
    waitForRuns: () => lastRun,
    didLastRunFail: () => didFail,
  };
}
