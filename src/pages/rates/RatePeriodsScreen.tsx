import { useState, type ReactNode } from 'react';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { BackHeader } from '../../components/screen/BackHeader';
import { Screen } from '../../components/screen/Screen';
import { getPeriodRange } from '../../domain/rates/MonthRange';
import { useAppSelector } from '../../hooks/useAppStore';
import { useLocalization } from '../../hooks/useLocalization';
import { selectSettings } from '../../redux/selectors';
import { AddPeriodDialog } from './AddPeriodDialog';
import { RatePeriodCard } from './RatePeriodCard';

export function RatePeriodsScreen(): ReactNode {
  const { t } = useLocalization();
  const { ratePeriods } = useAppSelector(selectSettings);
  const [isAdding, setIsAdding] = useState(false);
  const newestFirst = [...ratePeriods].reverse();

  return (
    <Screen
      header={<BackHeader title={t('rates.periods.title')} />}
      footer={
        <Button
          label={t('rates.periods.add')}
          variant="primary"
          onPress={() => setIsAdding(true)}
        />
      }
    >
      {ratePeriods.length === 1 && (
        <Banner
          tone="leave"
          title={t('rates.periods.hintTitle')}
          message={t('rates.periods.hintMessage')}
        />
      )}
      {newestFirst.map((period) => (
        <RatePeriodCard
          key={period.startMonth}
          period={period}
          range={getPeriodRange(ratePeriods, period.startMonth)}
        />
      ))}
      {isAdding && <AddPeriodDialog onClose={() => setIsAdding(false)} />}
    </Screen>
  );
}
