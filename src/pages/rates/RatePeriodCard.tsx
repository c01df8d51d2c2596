import Car from 'iconsax-react-nativejs/dist/cjs/Car';
import Coin from 'iconsax-react-nativejs/dist/cjs/Coin';
import Trash from 'iconsax-react-nativejs/dist/cjs/Trash';
import Wallet2 from 'iconsax-react-nativejs/dist/cjs/Wallet2';
import type { ReactNode } from 'react';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { DividedList } from '../../components/DividedList';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { Row } from '../../components/Stack';
import { isMonthInRange, type MonthRange } from '../../domain/rates/MonthRange';
import { FIRST_PERIOD_START_MONTH, type RatePeriod } from '../../domain/rates/RatePeriod';
import { useCatalog } from '../../hooks/useCatalog';
import { useCurrentMonth } from '../../hooks/useCurrentMonth';
import { useDialogs } from '../../hooks/useDialogs';
import { useLocalization } from '../../hooks/useLocalization';
import { useService } from '../../hooks/useService';
import { describePercentages } from '../../i18n/describePercentages';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { deleteRatePeriod } from '../../services/rates/editRatePeriods';
import { describeMonthRange } from './describeMonthRange';

interface RatePeriodCardProps {
  period: RatePeriod;
  range: MonthRange;
}

export function RatePeriodCard({ period, range }: RatePeriodCardProps): ReactNode {
  const localization = useLocalization();
  const { t, formatAmount, formatRate } = localization;
  const navigation = useAppNavigation();
  const { confirmAction } = useDialogs();
  const deletePeriod = useService(deleteRatePeriod);
  const isCurrent = isMonthInRange(useCurrentMonth(), range);
  const { startMonth, currency } = period;
  const title = describeMonthRange(range, localization);
  const percentages = describePercentages(period, useCatalog().categories, localization);
  const mileageRates = period.mileageTiers.map((tier) => formatRate(tier.ratePerKm, currency));

  async function handleDelete(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('rates.periods.deleteTitle'),
      message: t('rates.periods.deleteMessage'),
      confirmLabel: t('common.actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await deletePeriod(startMonth);
    }
  }

  return (
    <Card role="group" aria-label={title}>
      <Row>
        <Row gap={6} isFlexible isWrapping>
          <AppText role="heading" variant="section">
            {title}
          </AppText>
          {isCurrent && <Badge label={t('rates.periods.current')} tone="success" />}
        </Row>
        {startMonth !== FIRST_PERIOD_START_MONTH && (
          <IconButton
            icon={Trash}
            tone="danger"
            label={t('rates.periods.delete', { range: title })}
            onPress={handleDelete}
          />
        )}
      </Row>
      <DividedList>
        <ListRow
          icon={Wallet2}
          tone="success"
          title={t('rates.reimbursement.title')}
          subtitle={[formatAmount(period.dailyAllowance, currency), ...percentages].join(' · ')}
          onPress={() => navigation.navigate('Reimbursement', { startMonth })}
        />
        <ListRow
          icon={Car}
          tone="success"
          title={t('rates.tiers.title')}
          subtitle={mileageRates.join(' · ') || t('settings.notSet')}
          onPress={() => navigation.navigate('MileageTiers', { startMonth })}
        />
        <ListRow
          icon={Coin}
          tone="success"
          title={t('rates.currency.title')}
          subtitle={currency}
          onPress={() => navigation.navigate('ClaimCurrency', { startMonth })}
        />
      </DividedList>
    </Card>
  );
}
