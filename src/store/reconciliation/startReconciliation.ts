import type { ListenerMiddlewareInstance, UnknownAction } from '@reduxjs/toolkit';
import { isSameDay } from 'date-fns/isSameDay';

import { reconcileNotifications } from '@/commands/reconcileNotifications';
import type { Services } from '@/services';

import { api } from '../api';
import { scheduleApi } from '../endpoints/schedule';
import { appResumed } from '../refreshApp';
import { setNowMs } from '../slices/environment';
import type { AppStore, RootState } from '../types';
import { createBlockerRunner } from './createBlockerRunner';
import { createCoalescingRunner } from './createCoalescingRunner';

/** Matches every mutation, including those of endpoints that are injected later. */
const MUTATION_FULFILLED_TYPE = `${api.reducerPath}/executeMutation/fulfilled`;

/** Returns true if `action` can have changed the expected notifications or blocking intervals. */
function didInputsChange(
  action: UnknownAction,
  state: RootState,
  previousState: RootState,
): boolean {
  if (scheduleApi.endpoints.refreshSchedule.matchFulfilled(action)) {
    return action.payload.didChangeData;
  }
  if (setNowMs.match(action)) return !isSameDay(action.payload, previousState.environment.nowMs);
  return action.type === MUTATION_FULFILLED_TYPE || state.settings !== previousState.settings;
}

/**
 * Keeps the notifications and the blocker in step with `store`. Returns a function that waits for
 * the reconciliations requested so far.
 */
export function startReconciliation(
  services: Services,
  store: AppStore,
  listenerMiddleware: ListenerMiddlewareInstance<RootState>,
): () => Promise<void> {
  const blockerRunner = createBlockerRunner(services, store);
  const notificationRunner = createCoalescingRunner(
    () => reconcileNotifications(services, store.getState().settings),
    (error) => services.logger.logError('reconcileNotifications', error),
  );

  function requestBothRuns(): void {
    blockerRunner.requestRun();
    notificationRunner.requestRun();
  }

  listenerMiddleware.startListening({
    // `startApp` sets `nowMs` last, when Settings are rehydrated and the database is migrated.
    predicate: (action, state, previousState) =>
      state.environment.nowMs !== 0 && didInputsChange(action, state, previousState),
    effect: requestBothRuns,
  });

  listenerMiddleware.startListening({
    actionCreator: setNowMs,
    effect() {
      blockerRunner.requestRun();
      if (notificationRunner.didLastRunFail()) notificationRunner.requestRun();
    },
  });

  listenerMiddleware.startListening({
    actionCreator: appResumed,
    effect() {
      // The OS can drop its triggers in the background, for example when a permission is revoked.
      blockerRunner.invalidateSchedule();
      requestBothRuns();
    },
  });

  return async () => {
    await Promise.all([blockerRunner.waitForRuns(), notificationRunner.waitForRuns()]);
  };
}
