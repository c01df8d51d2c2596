import { useState, type ReactNode } from 'react';
import { Divider } from '../../components/Divider';
import { RadioRow } from '../../components/RadioRow';
import { Column } from '../../components/Stack';
import { Dialog } from '../../components/overlay/Dialog';
import { DialogActions } from '../../components/overlay/DialogActions';
import type { MonthRange } from '../../domain/rates/MonthRange';
import { useCurrentMonth } from '../../hooks/useCurrentMonth';
import { useLocalization } from '../../hooks/useLocalization';
import type { RateChangePlan } from '../../services/rates/planRateChanges';
import { MonthStepper } from './MonthStepper';
import { describeMonthRange } from './describeMonthRange';

export interface RateRangeDialogProps {
  plan: RateChangePlan;
  /** Called with the months to change, or with `null` when the user cancels. */
  onResult: (range: MonthRange | null) => void;
}

/** Asks whether a change corrects the current rates or applies from a chosen month. */
export function RateRangeDialog({ plan, onResult }: RateRangeDialogProps): ReactNode {
  const localization = useLocalization();
  const { t } = localization;
  const [isCorrection, setIsCorrection] = useState(plan.isInitialSetup);
  const [startMonth, setStartMonth] = useState(useCurrentMonth());
  const range = isCorrection ? plan.correctionRange : { ...plan.correctionRange, startMonth };

  return (
    <Dialog
      title={t('rates.change.title')}
      message={t('rates.change.message')}
      onClose={() => onResult(null)}
    >
      <Column gap={4}>
        <RadioRow
          title={t('rates.change.correct')}
          subtitle={describeMonthRange(plan.correctionRange, localization)}
          isSelected={isCorrection}
          onPress={() => setIsCorrection(true)}
        />
        <Divider />
        <RadioRow
          title={t('rates.change.fromMonth')}
          subtitle={t('rates.change.fromMonthHint')}
          isSelected={!isCorrection}
          onPress={() => setIsCorrection(false)}
        />
        {!isCorrection && (
          <MonthStepper month={startMonth} range={plan.startMonthRange} onChange={setStartMonth} />
        )}
      </Column>
      <DialogActions
        submitLabel={t('rates.change.apply')}
        onSubmit={() => onResult(range)}
        onCancel={() => onResult(null)}
      />
    </Dialog>
  );
}
