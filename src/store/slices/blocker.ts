import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { BlockerStatus } from '@/lib/blocking/types';

const initialState: { status: BlockerStatus } = { status: { state: 'disabled' } };

/** The outcome of the latest reconciliation, so screens show only a lock that was applied. */
export const blockerSlice = createSlice({
  name: 'blocker',
  initialState,
  reducers: {
    setBlockerStatus(state, action: PayloadAction<BlockerStatus>) {
      state.status = action.payload;
    },
  },
});

export const { setBlockerStatus } = blockerSlice.actions;
