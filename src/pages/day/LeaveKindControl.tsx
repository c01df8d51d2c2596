import { memo, type ReactNode } from 'react';
import useLatestCallback from 'use-latest-callback';
import { LeaveKindPicker } from '../../components/day/LeaveKindPicker';
import type { LeaveKind } from '../../domain/day/DayEntry';
import { hasWorkValues, setLeaveKind } from '../../domain/day/editDay';
import { useDialogs } from '../../hooks/useDialogs';
import { useLocalization } from '../../hooks/useLocalization';
import { useDayEdit, useEditValue, useOpenDay } from './useDayEdit';

export const LeaveKindControl = memo(function LeaveKindControl(): ReactNode {
  const { t } = useLocalization();
  const { confirmAction } = useDialogs();
  const { isReadOnly } = useOpenDay();
  const { getEdit, overwriteDay } = useDayEdit();
  const currentKind = useEditValue(({ day }) => day.leaveKind);

  const handleChange = useLatestCallback(async (leaveKind: LeaveKind): Promise<void> => {
    if (leaveKind === currentKind) {
      return;
    }
    const isConfirmed =
      leaveKind === 'none' ||
      !hasWorkValues(getEdit().day) ||
      (await confirmAction({
        title: t(`day.switchKind.${leaveKind}`),
        message: t('day.switchKind.message'),
        confirmLabel: t('day.switchKind.confirm'),
      }));
    if (isConfirmed) {
      overwriteDay((day) => setLeaveKind(day, leaveKind));
    }
  });

  return <LeaveKindPicker value={currentKind} isDisabled={isReadOnly} onChange={handleChange} />;
});
