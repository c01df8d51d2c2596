import Car from 'iconsax-react-nativejs/dist/cjs/Car';
import Clock from 'iconsax-react-nativejs/dist/cjs/Clock';
import Magicpen from 'iconsax-react-nativejs/dist/cjs/Magicpen';
import Personalcard from 'iconsax-react-nativejs/dist/cjs/Personalcard';
import Wallet2 from 'iconsax-react-nativejs/dist/cjs/Wallet2';
import type { ReactNode } from 'react';
import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { getYear } from '../../domain/calendar/IsoMonth';
import { useAppSelector } from '../../hooks/useAppStore';
import { useCurrentMonth } from '../../hooks/useCurrentMonth';
import { useIsTabHidden } from '../../hooks/useIsTabHidden';
import { useLocalization } from '../../hooks/useLocalization';
import { useRatePeriod } from '../../hooks/useRatePeriod';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { getQueryData } from '../../redux/getQueryData';
import { useCorrectionRulesQuery } from '../../redux/queries/receiptQueries';
import { useYearSummaryQuery } from '../../redux/queries/reportQueries';
import { selectSettings } from '../../redux/selectors';

export function ReimbursementSection(): ReactNode {
  const { t, formatAmount, formatDistance, formatNumber } = useLocalization();
  const navigation = useAppNavigation();
  const currentMonth = useCurrentMonth();
  const { ratePeriods, reportDetails } = useAppSelector(selectSettings);
  const { dailyAllowance, currency } = useRatePeriod(currentMonth);
  const yearSummary = getQueryData(
    useYearSummaryQuery(getYear(currentMonth), { skip: useIsTabHidden() }),
  );
  const correctionRules = getQueryData(useCorrectionRulesQuery());

  return (
    <Section title={t('settings.home.reimbursement')}>
      <ListCard>
        <ListRow
          icon={Wallet2}
          tone="success"
          title={t('rates.reimbursement.title')}
          value={formatAmount(dailyAllowance, currency)}
          onPress={() => navigation.navigate('Reimbursement')}
        />
        <ListRow
          icon={Car}
          tone="success"
          title={t('rates.mileage.title')}
          value={yearSummary && formatDistance(yearSummary.counterKm)}
          onPress={() => navigation.navigate('Mileage')}
        />
        <ListRow
          icon={Clock}
          tone="success"
          title={t('rates.periods.title')}
          value={formatNumber(ratePeriods.length)}
          onPress={() => navigation.navigate('RatePeriods')}
        />
        <ListRow
          icon={Personalcard}
          tone="success"
          title={t('settings.reportDetails.title')}
          subtitle={reportDetails.name || t('settings.notSet')}
          onPress={() => navigation.navigate('ReportDetails')}
        />
        <ListRow
          icon={Magicpen}
          tone="success"
          title={t('settings.home.correctionRules')}
          value={correctionRules && formatNumber(correctionRules.length)}
          onPress={() => navigation.navigate('CorrectionRules')}
        />
      </ListCard>
    </Section>
  );
}
