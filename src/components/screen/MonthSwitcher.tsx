import ArrowLeft2 from 'iconsax-react-nativejs/dist/cjs/ArrowLeft2';
import ArrowRight2 from 'iconsax-react-nativejs/dist/cjs/ArrowRight2';
import type { ReactNode } from 'react';
import { shiftMonth } from '../../domain/calendar/IsoMonth';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useLocalization } from '../../hooks/useLocalization';
import { selectSelectedMonth, setSelectedMonth } from '../../redux/slices/calendarSlice';
import { IconButton } from '../IconButton';

/** The header buttons that change the month shared by Month, Receipts and Preview. */
export function MonthSwitcher(): ReactNode {
  const { t } = useLocalization();
  const dispatch = useAppDispatch();
  const month = useAppSelector(selectSelectedMonth);

  function changeMonth(monthCount: number): void {
    dispatch(setSelectedMonth(shiftMonth(month, monthCount)));
  }

  return (
    <>
      <IconButton
        icon={ArrowLeft2}
        label={t('common.actions.previousMonth')}
        onPress={() => changeMonth(-1)}
      />
      <IconButton
        icon={ArrowRight2}
        label={t('common.actions.nextMonth')}
        onPress={() => changeMonth(1)}
      />
    </>
  );
}
