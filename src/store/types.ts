import type { Store, ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';

import type { Settings } from '@/lib/settings';
import type { Services } from '@/services';

import type { api } from './api';
import type { blockerSlice } from './slices/blocker';
import type { environmentSlice } from './slices/environment';
import type { timetableSlice } from './slices/timetable';

export interface RootState {
  api: ReturnType<typeof api.reducer>;
  blocker: ReturnType<typeof blockerSlice.reducer>;
  environment: ReturnType<typeof environmentSlice.reducer>;
  settings: Settings;
  timetable: ReturnType<typeof timetableSlice.reducer>;
}

export type AppDispatch = ThunkDispatch<RootState, Services, UnknownAction>;
export type AppThunk<Result> = ThunkAction<Result, RootState, Services, UnknownAction>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };
