import { createSlice, current, type PayloadAction } from '@reduxjs/toolkit';
import type { IsoDate } from '../../domain/calendar/IsoDate';
import type { DayEdit } from '../../domain/day/DayEdit';
import { hasSameContent } from '../../domain/day/editDay';
import { rebaseDay } from '../../domain/day/rebaseDay';

const initialState: Record<IsoDate, DayEdit> = {};

/** Keeps edits outside the editor, so that they survive a failed write or a failed render. */
export const dayEditsSlice = createSlice({
  name: 'dayEdits',
  initialState,
  reducers: {
    setDayEdit(state, { payload: edit }: PayloadAction<DayEdit>) {
      state[edit.day.date] = edit;
    },
    /** Removes `edit`, unless the user changed the day again while it was being saved. */
    removeDayEdit(state, { payload: edit }: PayloadAction<DayEdit>) {
      const currentEdit = state[edit.day.date];
      if (currentEdit && hasSameContent(rebaseDay(current(currentEdit), edit.baseDay), edit.day)) {
        delete state[edit.day.date];
      }
    },
    clearDayEdits: () => initialState,
  },
  selectors: {
    selectDayEdit: (state, date: IsoDate) => state[date],
  },
});

export const { setDayEdit, removeDayEdit, clearDayEdits } = dayEditsSlice.actions;
export const { selectDayEdit } = dayEditsSlice.selectors;
