import Eraser from 'iconsax-react-nativejs/dist/cjs/Eraser';
import TickCircle from 'iconsax-react-nativejs/dist/cjs/TickCircle';
import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { Button } from '../../components/Button';
import { useIsActionRowTight } from '../../components/screen/useIsActionRowTight';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useLocalization } from '../../hooks/useLocalization';
import { useService } from '../../hooks/useService';
import { useToast } from '../../hooks/useToast';
import { useUndoToast } from '../../hooks/useUndoToast';
import { removeDayEdit } from '../../redux/slices/dayEditsSlice';
import { applyActionToDays } from '../../services/days/applyActionToDays';
import { findEditError } from './dayEdit';
import { useDayEdit } from './useDayEdit';
import { useSaveDayEdit } from './useSaveDayEdit';

export function DayActions(): ReactNode {
  const localization = useLocalization();
  const { t } = localization;
  const dispatch = useAppDispatch();
  const { getEdit } = useDayEdit();
  const saveEdit = useSaveDayEdit();
  const applyAction = useService(applyActionToDays);
  const showToast = useToast();
  const showUndoToast = useUndoToast();
  const labels = {
    clear: t('day.clear'),
    save: t('common.actions.save'),
    check: t('day.markChecked'),
  };
  const isActionRowTight = useIsActionRowTight(Object.values(labels));

  async function saveDay(status: 'draft' | 'checked'): Promise<void> {
    Keyboard.dismiss();
    if (await saveEdit(getEdit(), status)) {
      showToast({ kind: 'success', message: t(`day.saved.${status}`) });
    }
  }

  async function clearDay(): Promise<void> {
    Keyboard.dismiss();
    const edit = getEdit();
    const result = await applyAction([edit.day.date], { kind: 'clear' });
    if (!result.isSuccess) {
      return;
    }
    dispatch(removeDayEdit(edit));
    // The second tap of a double tap must leave the first one's Undo in place.
    if (edit.day.status === 'empty') {
      return;
    }
    // Undo restores what was on screen, including valid edits that were not saved yet.
    const isEditValid = !findEditError(edit, localization);
    showUndoToast(
      t('day.cleared'),
      result.value.map((change) => (isEditValid ? { ...change, previous: edit.day } : change)),
    );
  }

  return (
    <>
      <Button
        label={labels.clear}
        icon={isActionRowTight ? Eraser : undefined}
        isIconOnly={isActionRowTight}
        onPress={clearDay}
      />
      <Button label={labels.save} onPress={() => saveDay('draft')} />
      <Button
        label={labels.check}
        icon={isActionRowTight ? undefined : TickCircle}
        variant="primary"
        onPress={() => saveDay('checked')}
      />
    </>
  );
}
