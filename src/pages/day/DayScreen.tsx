import type { ReactNode } from 'react';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import { useLocalization } from '../../hooks/useLocalization';
import type { ScreenProps } from '../../navigation/RootParamList';
import { removeDayEdit, selectDayEdit } from '../../redux/slices/dayEditsSlice';
import { DayEditor } from './DayEditor';
import { findEditError } from './dayEdit';

/** The day editor as a pushed screen, opened from the calendar, a warning or a reminder. */
export function DayScreen({ navigation, route }: ScreenProps<'Day'>): ReactNode {
  const { date } = route.params;
  const localization = useLocalization();
  const dispatch = useAppDispatch();
  const invalidEdit = useAppSelector((state) => {
    const edit = selectDayEdit(state, date);
    return edit && findEditError(edit, localization) ? edit : undefined;
  });
  useDiscardConfirmation(
    invalidEdit !== undefined,
    () => invalidEdit && dispatch(removeDayEdit(invalidEdit)),
  );

  return (
    <DayEditor
      date={date}
      isPushed
      onChangeDate={(newDate) => navigation.setParams({ date: newDate })}
    />
  );
}
