import Coffee from 'iconsax-react-nativejs/dist/cjs/Coffee';
import type { ReactNode } from 'react';
import { ListCard } from '../../components/Card';
import { SwitchRow } from '../../components/SwitchRow';
import { getMonth } from '../../domain/calendar/IsoMonth';
import { editDay } from '../../domain/day/editDay';
import { useLocalization } from '../../hooks/useLocalization';
import { useRatePeriod } from '../../hooks/useRatePeriod';
import { DistanceRow } from './DistanceRow';
import { PlaceChips } from './PlaceChips';
import { useDayEdit, useEditValue, useOpenDay } from './useDayEdit';

export function TravelCard(): ReactNode {
  const { t, formatAmount } = useLocalization();
  const { storedDay, isReadOnly } = useOpenDay();
  const { updateDay } = useDayEdit();
  const { dailyAllowance, currency } = useRatePeriod(getMonth(storedDay.date));
  const hasAllowance = useEditValue(({ day }) => day.allowance);
  return (
    <ListCard>
      {(!isReadOnly || storedDay.placeId !== null) && <PlaceChips />}
      <DistanceRow />
      <SwitchRow
        icon={Coffee}
        title={t('day.allowance')}
        subtitle={dailyAllowance > 0 ? formatAmount(dailyAllowance, currency) : undefined}
        isOn={hasAllowance}
        isDisabled={isReadOnly}
        onChange={(allowance) => updateDay((day) => editDay(day, { allowance }))}
      />
    </ListCard>
  );
}
