import { createAction } from '@reduxjs/toolkit';

import { api } from './api';
import { scheduleApi } from './endpoints/schedule';
import { setNowMs } from './slices/environment';
import type { AppThunk } from './types';

export const appResumed = createAction('app/resumed');

/** Advances stored data to the clock. The next tick retries a failure. */
export function refreshStoredData(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const refresh = dispatch(scheduleApi.endpoints.refreshSchedule.initiate(undefined));
    await refresh;
    refresh.reset();
  };
}

/** Advances stored data, and then the displayed time, to the clock. */
export function refreshApp(): AppThunk<Promise<void>> {
  return async (dispatch, _, { clock }) => {
    await dispatch(refreshStoredData());
    dispatch(setNowMs(clock.getNow().getTime()));
  };
}

/** Also reads the time zone and OS permissions again, since they change in the background. */
export function resumeApp(): AppThunk<Promise<void>> {
  return async (dispatch, _, { logger, timeZoneMonitor }) => {
    await timeZoneMonitor
      .reloadIfChanged()
      .catch((error: unknown) => logger.logError('reloadIfChanged', error));
    dispatch(api.util.invalidateTags(['Permission']));
    await dispatch(refreshApp());
    dispatch(appResumed());
  };
}
