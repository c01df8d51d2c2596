import { memo, type ReactNode } from 'react';
import { SegmentedControl } from '../../components/SegmentedControl';
import type { LeaveKind } from '../../domain/day/DayEntry';
import { hasWorkValues, setLeaveKind } from '../../domain/day/editDay';
import { useDialogs } from '../../hooks/useDialogs';
import { useLocalization } from '../../hooks/useLocalization';
import { useDayEdit, useEditValue, useOpenDay } from './useDayEdit';

const LEAVE_KINDS: LeaveKind[] = ['none', 'leave', 'recovery'];

export const LeaveKindControl = memo(function LeaveKindControl(): ReactNode {
  const { t } = useLocalization();
  const { confirmAction } = useDialogs();
  const { isReadOnly } = useOpenDay();
  const { getEdit, overwriteDay } = useDayEdit();
  const currentKind = useEditValue(({ day }) => day.leaveKind);

  async function handleChange(leaveKind: LeaveKind): Promise<void> {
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
  }

  return (
    <SegmentedControl
      label={t('day.kindLabel')}
      options={LEAVE_KINDS.map((value) => ({ value, label: t(`common.leaveKind.${value}`) }))}
      value={currentKind}
      isDisabled={isReadOnly}
      onChange={handleChange}
    />
  );
});
