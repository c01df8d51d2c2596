import { useState, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { FieldError } from '../../components/form/FieldError';
import { Dialog } from '../../components/overlay/Dialog';
import { shiftMonth } from '../../domain/calendar/IsoMonth';
import { useAppSelector } from '../../hooks/useAppStore';
import { useLocalization } from '../../hooks/useLocalization';
import { useService } from '../../hooks/useService';
import { selectSettings } from '../../redux/selectors';
import { addRatePeriod } from '../../services/rates/editRatePeriods';
import { MonthStepper } from './MonthStepper';
import { useCurrentMonth } from './useCurrentMonth';

export function AddPeriodDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useLocalization();
  const addPeriod = useService(addRatePeriod);
  const [existingPeriods] = useState(useAppSelector(selectSettings).ratePeriods);
  const [startMonth, setStartMonth] = useState(shiftMonth(useCurrentMonth(), 1));
  const isTaken = existingPeriods.some((period) => period.startMonth === startMonth);

  async function handleAdd(): Promise<void> {
    if ((await addPeriod(startMonth)).isSuccess) {
      onClose();
    }
  }

  return (
    <Dialog
      title={t('rates.periods.addTitle')}
      message={t('rates.periods.addMessage')}
      onClose={onClose}
    >
      <MonthStepper month={startMonth} onChange={setStartMonth} />
      <FieldError message={isTaken ? t('rates.periods.monthTaken') : undefined} />
      <ButtonRow>
        <Button label={t('common.actions.cancel')} onPress={onClose} />
        <Button
          label={t('common.actions.add')}
          variant="primary"
          isDisabled={isTaken}
          onPress={handleAdd}
        />
      </ButtonRow>
    </Dialog>
  );
}
