import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { LocalDate } from '@/lib/date/localDate';

interface TimetableState {
  /** Null follows today across midnight. */
  selectedDate: LocalDate | null;
  selectedOccurrenceId: string | null;
  /** Each new object makes the grid scroll `minute` into view once. */
  revealRequest: { minute: number } | null;
}

const initialState: TimetableState = {
  selectedDate: null,
  selectedOccurrenceId: null,
  revealRequest: null,
};

export const timetableSlice = createSlice({
  name: 'timetable',
  initialState,
  reducers: {
    setSelectedDate: (_, action: PayloadAction<LocalDate | null>) => ({
      ...initialState,
      selectedDate: action.payload,
    }),
    revealMinute(state, action: PayloadAction<number>) {
      state.revealRequest = { minute: action.payload };
      state.selectedOccurrenceId = null;
    },
    setSelectedOccurrenceId(state, action: PayloadAction<string | null>) {
      state.selectedOccurrenceId = action.payload;
    },
  },
});

export const { revealMinute, setSelectedDate, setSelectedOccurrenceId } = timetableSlice.actions;
