import isEqual from 'lodash/isEqual';

import { reconcileBlocker } from '@/commands/reconcileBlocker';
import { isWatcherNeeded } from '@/lib/blocking/status';
import type { BlockerSchedule, BlockerStatus } from '@/lib/blocking/types';
import type { Services } from '@/services';

import { refreshApp } from '../refreshApp';
import { setBlockerStatus } from '../slices/blocker';
import type { AppStore } from '../types';
import { type CoalescingRunner, createCoalescingRunner } from './createCoalescingRunner';

interface BlockerRunner extends CoalescingRunner {
  /** Makes the next run send the schedule even if it has not changed. */
  invalidateSchedule(): void;
}

/** Each run reconciles the blocker, stores its status and starts the watcher if one is needed. */
export function createBlockerRunner(services: Services, store: AppStore): BlockerRunner {
  const { blocker, clock, logger } = services;
  const runner = createCoalescingRunner(runReconciliation, handleError);
  let appliedSchedule: BlockerSchedule | null = null;
  // A separate flag, because a run in progress assigns `appliedSchedule` when it finishes.
  let isScheduleInvalidated = false;

  function invalidateSchedule(): void {
    isScheduleInvalidated = true;
  }

  function updateStatus(status: BlockerStatus): void {
    if (!isEqual(status, store.getState().blocker.status)) store.dispatch(setBlockerStatus(status));
  }

  async function runWatcherTick(): Promise<boolean> {
    await store.dispatch(refreshApp());
    await runner.waitForRuns();
    return isWatcherNeeded(store.getState().blocker.status, clock.getNow());
  }

  async function runReconciliation(): Promise<void> {
    if (isScheduleInvalidated) appliedSchedule = null;
    isScheduleInvalidated = false;

    const { settings } = store.getState();
    const { schedule, status } = await reconcileBlocker(services, settings, appliedSchedule);
    appliedSchedule = schedule;
    updateStatus(status);

    if (isWatcherNeeded(status, clock.getNow())) {
      // Locking does not depend on the watcher, so its failure does not fail the run.
      blocker
        .startWatcher(runWatcherTick)
        .catch((error: unknown) => logger.logError('startWatcher', error));
    }
  }

  function handleError(error: unknown): void {
    logger.logError('reconcileBlocker', error);
    invalidateSchedule();
    updateStatus({ state: 'failed' });
  }

  return { ...runner, invalidateSchedule };
}
