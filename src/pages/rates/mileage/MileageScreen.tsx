import Flag from 'iconsax-react-nativejs/dist/cjs/Flag';
import { useState, type ReactNode } from 'react';
import { Button } from '../../../components/Button';
import { ListCard } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { LoadingState } from '../../../components/LoadingState';
import { BackHeader } from '../../../components/screen/BackHeader';
import { Screen } from '../../../components/screen/Screen';
import { getYear } from '../../../domain/calendar/IsoMonth';
import type { MileageYear } from '../../../domain/mileage/MileageYear';
import { clampMonth, getYearRange } from '../../../domain/rates/MonthRange';
import { listTierProgress } from '../../../domain/rates/listTierProgress';
import { useCurrentMonth } from '../../../hooks/useCurrentMonth';
import { useLocalization } from '../../../hooks/useLocalization';
import { useRatePeriod } from '../../../hooks/useRatePeriod';
import type { ScreenProps } from '../../../navigation/RootParamList';
import { getQueryData } from '../../../redux/getQueryData';
import { useYearSummaryQuery } from '../../../redux/queries/reportQueries';
import { TierList } from './TierList';
import { YearCounterCard } from './YearCounterCard';

export function MileageScreen({ navigation }: ScreenProps<'Mileage'>): ReactNode {
  const { t, formatDistance, formatMonth } = useLocalization();
  const currentMonth = useCurrentMonth();
  const [year, setYear] = useState(getYear(currentMonth));
  const summary = getQueryData(useYearSummaryQuery(year));
  const { startMonth, currency, mileageTiers } = useRatePeriod(
    clampMonth(currentMonth, getYearRange(year)),
  );
  const isCurrentPeriod = useRatePeriod(currentMonth).startMonth === startMonth;
  const tiers = listTierProgress(mileageTiers, summary?.counterKm ?? 0);

  function describeStart(mileageYear: MileageYear): string {
    const startsInJanuary = mileageYear.startMonth === getYearRange(mileageYear.year).startMonth;
    if (startsInJanuary && mileageYear.startingKm === 0) {
      return t('rates.start.prompt');
    }
    return t('rates.start.summary', {
      distance: formatDistance(mileageYear.startingKm),
      month: formatMonth(mileageYear.startMonth, 'withYear'),
    });
  }

  return (
    <Screen
      header={<BackHeader title={t('rates.mileage.title')} />}
      footer={
        <Button
          label={t(tiers.length > 0 ? 'rates.mileage.editRates' : 'rates.mileage.setRates')}
          variant="primary"
          onPress={() =>
            navigation.navigate('MileageTiers', isCurrentPeriod ? undefined : { startMonth })
          }
        />
      }
    >
      {summary ? (
        <>
          <YearCounterCard
            year={year}
            counterKm={summary.counterKm}
            tiers={tiers}
            currency={currency}
            onChangeYear={setYear}
          />
          <ListCard>
            <ListRow
              icon={Flag}
              tone="success"
              title={t('rates.start.title')}
              subtitle={describeStart(summary.mileageYear)}
              onPress={() => navigation.navigate('MileageYear', { year })}
            />
          </ListCard>
          <TierList tiers={tiers} currency={currency} />
        </>
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}
