import Calendar from 'iconsax-react-nativejs/dist/cjs/Calendar';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import type { IsoMonth } from '../../domain/calendar/IsoMonth';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useLocalization } from '../../hooks/useLocalization';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { setSelectedMonth } from '../../redux/slices/calendarSlice';

export function EmptyReportActions({ month }: { month: IsoMonth }): ReactNode {
  const { t } = useLocalization();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();

  function openTab(screen: 'Month' | 'Receipts'): void {
    dispatch(setSelectedMonth(month));
    navigation.popTo('Tabs', { screen });
  }

  return (
    <>
      <Button label={t('preview.empty.addReceipt')} onPress={() => openTab('Receipts')} />
      <Button
        variant="primary"
        icon={Calendar}
        label={t('preview.empty.fillInDays')}
        onPress={() => openTab('Month')}
      />
    </>
  );
}
