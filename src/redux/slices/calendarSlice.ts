import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { IsoDate } from '../../domain/calendar/IsoDate';
import { getMonth, shiftMonth, type IsoMonth } from '../../domain/calendar/IsoMonth';

interface CalendarState {
  today: IsoDate;
  /** The month that Month, Receipts and Preview show; `null` follows `today`. */
  selectedMonth: IsoMonth | null;
}

// createAppStore sets today before anything reads it.
const initialState: CalendarState = { today: '', selectedMonth: null };

function getSelectedMonth({ today, selectedMonth }: CalendarState): IsoMonth {
  return selectedMonth ?? getMonth(today);
}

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
    shiftSelectedMonth(state, { payload: monthCount }: PayloadAction<number>) {
      state.selectedMonth = shiftMonth(getSelectedMonth(state), monthCount);
    },
  },
  selectors: {
    selectToday: (state) => state.today,
    selectSelectedMonth: getSelectedMonth,
  },
});

export const { setToday, setSelectedMonth, shiftSelectedMonth } = calendarSlice.actions;
export const { selectToday, selectSelectedMonth } = calendarSlice.selectors;
