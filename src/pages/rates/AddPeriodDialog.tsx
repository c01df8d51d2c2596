import { useState, type ReactNode } from 'react';
import { FieldError } from '../../components/form/FieldError';
import { Dialog } from '../../components/overlay/Dialog';
import { DialogActions } from '../../components/overlay/DialogActions';
import { shiftMonth } from '../../domain/calendar/IsoMonth';
import { useAppSelector } from '../../hooks/useAppStore';
import { useCurrentMonth } from '../../hooks/useCurrentMonth';
import { useLocalization } from '../../hooks/useLocalization';
import { useService } from '../../hooks/useService';
import { selectSettings } from '../../redux/selectors';
import { addRatePeriod } from '../../services/rates/editRatePeriods';
import { MonthStepper } from './MonthStepper';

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
      <DialogActions
        submitLabel={t('common.actions.add')}
        isSubmitDisabled={isTaken}
        onSubmit={handleAdd}
        onCancel={onClose}
      />
    </Dialog>
  );
}
