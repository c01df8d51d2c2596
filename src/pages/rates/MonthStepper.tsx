import ArrowLeft2 from 'iconsax-react-nativejs/dist/cjs/ArrowLeft2';
import ArrowRight2 from 'iconsax-react-nativejs/dist/cjs/ArrowRight2';
import type { ReactNode } from 'react';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { LiveRegion } from '../../components/LiveRegion';
import { Row } from '../../components/Stack';
import { shiftMonth, type IsoMonth } from '../../domain/calendar/IsoMonth';
import type { MonthRange } from '../../domain/rates/MonthRange';
import { useLocalization } from '../../hooks/useLocalization';
import { capitalizeFirstLetter } from '../../i18n/capitalizeFirstLetter';

interface MonthStepperProps {
  month: IsoMonth;
  /** Limits the months that can be chosen. */
  range?: MonthRange;
  onChange: (month: IsoMonth) => void;
}

export function MonthStepper({ month, range, onChange }: MonthStepperProps): ReactNode {
  const { t, formatMonth } = useLocalization();
  return (
    <Row>
      <IconButton
        icon={ArrowLeft2}
        label={t('common.actions.previousMonth')}
        isDisabled={month === range?.startMonth}
        onPress={() => onChange(shiftMonth(month, -1))}
      />
      <LiveRegion isFlexible>
        <AppText variant="button" align="center">
          {capitalizeFirstLetter(formatMonth(month, 'withYear'))}
        </AppText>
      </LiveRegion>
      <IconButton
        icon={ArrowRight2}
        label={t('common.actions.nextMonth')}
        isDisabled={month === range?.endMonth}
        onPress={() => onChange(shiftMonth(month, 1))}
      />
    </Row>
  );
}
