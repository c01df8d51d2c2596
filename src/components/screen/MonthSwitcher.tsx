import ArrowLeft2 from 'iconsax-react-nativejs/dist/cjs/ArrowLeft2';
import ArrowRight2 from 'iconsax-react-nativejs/dist/cjs/ArrowRight2';
import type { ReactNode } from 'react';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useLocalization } from '../../hooks/useLocalization';
import { shiftSelectedMonth } from '../../redux/slices/calendarSlice';
import { IconButton } from '../IconButton';

/** The header buttons that change the month shared by Month, Receipts and Preview. */
export function MonthSwitcher(): ReactNode {
  const { t } = useLocalization();
  const dispatch = useAppDispatch();
  return (
    <>
      <IconButton
        icon={ArrowLeft2}
        label={t('common.actions.previousMonth')}
        onPress={() => dispatch(shiftSelectedMonth(-1))}
      />
      <IconButton
        icon={ArrowRight2}
        label={t('common.actions.nextMonth')}
        onPress={() => dispatch(shiftSelectedMonth(1))}
      />
    </>
  );
}
