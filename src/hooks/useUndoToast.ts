import { undoDayChanges } from '../services/days/undoDayChanges';
import type { DayChange } from '../services/days/updateDays';
import { useLocalization } from './useLocalization';
import { useService } from './useService';
import { useToast } from './useToast';

/** Returns `showUndoToast`, which confirms `changes` and offers to revert them. */
export function useUndoToast(): (message: string, changes: DayChange[]) => void {
  const { t } = useLocalization();
  const showToast = useToast();
  const undoChanges = useService(undoDayChanges);

  return (message, changes) => {
    showToast({
      kind: 'success',
      message,
      action: { label: t('common.actions.undo'), onPress: () => undoChanges(changes) },
    });
  };
}
