import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { DEFAULT_PHOTO_DIRECTORY } from '@/lib/checkIns/photoFiles';

/** Values that many components read synchronously. `startApp` sets both before the first screen. */
export const environmentSlice = createSlice({
  name: 'environment',
  initialState: { nowMs: 0, photoDirectory: DEFAULT_PHOTO_DIRECTORY },
  reducers: {
    setNowMs(state, action: PayloadAction<number>) {
      state.nowMs = action.payload;
    },
    setPhotoDirectory(state, action: PayloadAction<string>) {
      state.photoDirectory = action.payload;
    },
  },
});

export const { setNowMs, setPhotoDirectory } = environmentSlice.actions;
