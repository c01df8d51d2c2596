import type { ReactNode } from 'react';
import type { LeaveKind } from '../../domain/day/DayEntry';
import { useLocalization } from '../../hooks/useLocalization';
import { SegmentedControl } from '../SegmentedControl';

interface LeaveKindPickerProps {
  value: LeaveKind;
  onChange: (leaveKind: LeaveKind) => void;
  isDisabled?: boolean;
}

const LEAVE_KINDS: LeaveKind[] = ['none', 'leave', 'recovery'];

export function LeaveKindPicker(props: LeaveKindPickerProps): ReactNode {
  const { t } = useLocalization();
  const options = LEAVE_KINDS.map((value) => ({ value, label: t(`common.leaveKind.${value}`) }));
  return <SegmentedControl {...props} label={t('day.kindLabel')} options={options} />;
}
