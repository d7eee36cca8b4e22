import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { LocalDate } from '@/lib/date/localDate';

interface TimetableState {
  /** Null follows today across midnight. */
  selectedDate: LocalDate | null;
  selectedOccurrenceId: string | null;
}

const initialState: TimetableState = { selectedDate: null, selectedOccurrenceId: null };

export const timetableSlice = createSlice({
  name: 'timetable',
  initialState,
  reducers: {
    setSelectedDate: (_, action: PayloadAction<LocalDate | null>) => ({
      selectedDate: action.payload,
      selectedOccurrenceId: null,
    }),
    setSelectedOccurrenceId(state, action: PayloadAction<string | null>) {
      state.selectedOccurrenceId = action.payload;
    },
  },
});

export const { setSelectedDate, setSelectedOccurrenceId } = timetableSlice.actions;
