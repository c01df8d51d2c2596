import type { DayEdit } from '../../domain/day/DayEdit';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useLocalization } from '../../hooks/useLocalization';
import { useService } from '../../hooks/useService';
import { useToast } from '../../hooks/useToast';
import { removeDayEdit } from '../../redux/slices/dayEditsSlice';
import { saveDayEntry } from '../../services/days/saveDayEntry';
import { findEditError } from './dayEdit';

/**
 * Returns `saveEdit`, which resolves with whether the day was saved. An invalid edit or a failed
 * write shows a message and keeps the edit.
 */
export function useSaveDayEdit(): (edit: DayEdit, status: 'draft' | 'checked') => Promise<boolean> {
  const localization = useLocalization();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const saveDay = useService(saveDayEntry);

  return async (edit, status) => {
    const reason = findEditError(edit, localization);
    if (reason) {
      const date = localization.formatDate(edit.day.date, 'short');
      const message = localization.t('day.notSavedReason', { date, reason });
      showToast({ kind: 'error', message });
      return false;
    }
    const { isSuccess } = await saveDay(edit, status);
    if (isSuccess) {
      dispatch(removeDayEdit(edit));
    }
    return isSuccess;
  };
}
