import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { IsoDate } from '../../domain/calendar/IsoDate';
import { getMonth, type IsoMonth } from '../../domain/calendar/IsoMonth';

interface CalendarState {
  today: IsoDate;
  /** The month that Month, Receipts and Preview show; `null` follows `today`. */
  selectedMonth: IsoMonth | null;
}

// createAppStore sets today before anything reads it.
const initialState: CalendarState = { today: '', selectedMonth: null };

export const calendarSlice = createSlice({
  name: 'calendar',
  initialState,
  reducers: {
    setToday(state, action: PayloadAction<IsoDate>) {
      state.today = action.payload;
    },
    setSelectedMonth(state, action: PayloadAction<IsoMonth | null>) {
      state.selectedMonth = action.payload;
    },
  },
  selectors: {
    selectToday: (state) => state.today,
    selectSelectedMonth: (state) => state.selectedMonth ?? getMonth(state.today),
  },
});

export const { setToday, setSelectedMonth } = calendarSlice.actions;
export const { selectToday, selectSelectedMonth } = calendarSlice.selectors;
