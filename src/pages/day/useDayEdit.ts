import { createContext } from 'react';
import type { DayEdit } from '../../domain/day/DayEdit';
import type { DayEntry, DayStatus } from '../../domain/day/DayEntry';
import { hasSameContent } from '../../domain/day/editDay';
import { rebaseDay } from '../../domain/day/rebaseDay';
import { useAppSelector, useAppStore } from '../../hooks/useAppStore';
import { useRequiredContext } from '../../hooks/useRequiredContext';
import type { RootState } from '../../redux/createAppStore';
import { selectDayEdit, setDayEdit } from '../../redux/slices/dayEditsSlice';
import { createDayEdit } from './dayEdit';

interface OpenDay {
  storedDay: DayEntry;
  isReadOnly: boolean;
}

interface DayEditActions {
  getEdit(): DayEdit;
  updateEdit(applyChange: (edit: DayEdit) => DayEdit): void;
  /** Changes values other than the hours. */
  updateDay(applyChange: (day: DayEntry) => DayEntry): void;
  /** Changes any values, and drops the typed text that no longer applies. */
  overwriteDay(applyChange: (day: DayEntry) => DayEntry): void;
}

export const OpenDayContext = createContext<OpenDay | null>(null);

export function useOpenDay(): OpenDay {
  return useRequiredContext(OpenDayContext, 'OpenDayContext');
}

function selectCurrentEdit(state: RootState, { storedDay, isReadOnly }: OpenDay): DayEdit {
  const edit = isReadOnly ? undefined : selectDayEdit(state, storedDay.date);
  return edit
    ? { ...edit, baseDay: storedDay, day: rebaseDay(edit, storedDay) }
    : createDayEdit(storedDay);
}

export function getEditedStatus(storedDay: DayEntry, editedDay: DayEntry): DayStatus {
  return hasSameContent(storedDay, editedDay) ? storedDay.status : 'draft';
}

/** Subscribes to one value of the open day, so that an edit re-renders only what shows it. */
export function useEditValue<Value>(
  selectValue: (edit: DayEdit) => Value,
  isEqual?: (first: Value, second: Value) => boolean,
): Value {
  const openDay = useOpenDay();
  return useAppSelector((state) => selectValue(selectCurrentEdit(state, openDay)), isEqual);
}

/** The actions apply to the day of this render, even after an `await` during which it changes. */
export function useDayEdit(): DayEditActions {
  const store = useAppStore();
  const openDay = useOpenDay();

  function getEdit(): DayEdit {
    return selectCurrentEdit(store.getState(), openDay);
  }

  function updateEdit(applyChange: (edit: DayEdit) => DayEdit): void {
    const edit = applyChange(getEdit());
    const status = getEditedStatus(edit.baseDay, edit.day);
    store.dispatch(setDayEdit({ ...edit, day: { ...edit.day, status } }));
  }

  return {
    getEdit,
    updateEdit,
    updateDay: (applyChange) => updateEdit((edit) => ({ ...edit, day: applyChange(edit.day) })),
    overwriteDay: (applyChange) =>
      updateEdit((edit) => {
        const day = applyChange(edit.day);
        const keepsDistanceText = day.kmSource === 'typed' && day.km === edit.day.km;
        return {
          ...edit,
          day,
          hoursTexts: {},
          distanceText: keepsDistanceText ? edit.distanceText : null,
        };
      }),
  };
}
