import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import type { IsoDate } from '../../domain/calendar/IsoDate';
import { useAppStore } from '../../hooks/useAppStore';
import { useLifecycleEvent } from '../../hooks/useLifecycleEvent';
import { useLocalization } from '../../hooks/useLocalization';
import { removeDayEdit, selectDayEdit } from '../../redux/slices/dayEditsSlice';
import { findEditError } from './dayEdit';
import { useSaveDayEdit } from './useSaveDayEdit';

/**
 * Saves the edits of `date` as a draft whenever the user leaves that day, its screen or the app.
 * Returns `savePendingEdit`, which resolves with `false` when an edit remains unsaved.
 */
export function useAutoSave(date: IsoDate): (date: IsoDate) => Promise<boolean> {
  const localization = useLocalization();
  const store = useAppStore();
  const navigation = useNavigation();
  const saveEdit = useSaveDayEdit();

  async function savePendingEdit(editedDate: IsoDate): Promise<boolean> {
    const edit = selectDayEdit(store.getState(), editedDate);
    if (!edit) {
      return true;
    }
    const isUnchanged = edit.day.status !== 'draft' && !findEditError(edit, localization);
    if (isUnchanged) {
      store.dispatch(removeDayEdit(edit));
      return true;
    }
    return saveEdit(edit, 'draft');
  }

  const handleLeave = useEffectEvent(savePendingEdit);
  useLifecycleEvent('background', () => savePendingEdit(date));
  useEffect(() => navigation.addListener('blur', () => handleLeave(date)), [navigation, date]);
  useEffect(() => () => void handleLeave(date), [date]);

  return savePendingEdit;
}
