import { api } from './api';
import type { AppThunk } from './createRuntime';
import { scheduleApi } from './endpoints/schedule';
import { setNowMs } from './slices/environment';

/** Advances stored data and the displayed time to the clock. The next tick retries a failure. */
export function refreshApp(): AppThunk<Promise<void>> {
  return async (dispatch, _, { clock }) => {
    const refresh = dispatch(scheduleApi.endpoints.refreshSchedule.initiate(undefined));
    await refresh;
    refresh.reset();
    dispatch(setNowMs(clock.getNow().getTime()));
  };
}

/** Also reads OS permissions again, since they change while the app is in the background. */
export function resumeApp(): AppThunk<Promise<void>> {
  return (dispatch) => {
    dispatch(api.util.invalidateTags(['Permission']));
    return dispatch(refreshApp());
  };
}
