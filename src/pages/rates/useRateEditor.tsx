import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { getPeriodRange, isMonthInRange, type MonthRange } from '../../domain/rates/MonthRange';
import { pickChangedRates, type RateChanges } from '../../domain/rates/RateChanges';
import type { RatePeriod } from '../../domain/rates/RatePeriod';
import { useAppSelector } from '../../hooks/useAppStore';
import { useCurrentMonth } from '../../hooks/useCurrentMonth';
import { useLocalization } from '../../hooks/useLocalization';
import { useRatePeriod } from '../../hooks/useRatePeriod';
import { useService } from '../../hooks/useService';
import type { RateEditorParams } from '../../navigation/SettingsParamList';
import { selectSettings } from '../../redux/selectors';
import { saveRateChanges } from '../../services/rates/editRatePeriods';
import { planRateChanges } from '../../services/rates/planRateChanges';
import { RateRangeDialog, type RateRangeDialogProps } from './RateRangeDialog';
import { describeMonthRange } from './describeMonthRange';

interface RateEditor {
  /** The rates when the screen opened. Only the fields that differ from them are saved. */
  period: RatePeriod;
  /** The months of the period that the route names. */
  subtitle: string | undefined;
  /** The screen renders it, so that `saveRates` can ask its question. */
  rangeDialog: ReactNode;
  /** Resolves with `false` when the user cancels or the write fails. */
  saveRates(rates: RateChanges): Promise<boolean>;
}

export function useRateEditor(params: RateEditorParams): RateEditor {
  const localization = useLocalization();
  const currentMonth = useCurrentMonth();
  const { ratePeriods } = useAppSelector(selectSettings);
  const [period] = useState(useRatePeriod(params?.startMonth ?? currentMonth));
  const [dialogProps, setDialogProps] = useState<RateRangeDialogProps | null>(null);
  const planChanges = useService(planRateChanges);
  const saveChanges = useService(saveRateChanges);
  const periodRange = params && getPeriodRange(ratePeriods, params.startMonth);

  async function chooseRange(changes: RateChanges): Promise<MonthRange | null> {
    if (periodRange && !isMonthInRange(currentMonth, periodRange)) {
      return periodRange;
    }
    const result = await planChanges(currentMonth, changes, periodRange);
    if (!result.isSuccess) {
      return null;
    }
    const plan = result.value;
    if (!plan.affectsEarlierEntries) {
      return plan.correctionRange;
    }
    Keyboard.dismiss();
    const range = await new Promise<MonthRange | null>((resolve) =>
      setDialogProps({ plan, onResult: resolve }),
    );
    setDialogProps(null);
    return range;
  }

  async function saveRates(rates: RateChanges): Promise<boolean> {
    const changes = pickChangedRates(period, rates);
    if (Object.keys(changes).length === 0) {
      return true;
    }
    const range = await chooseRange(changes);
    return range !== null && (await saveChanges(range, changes)).isSuccess;
  }

  return {
    period,
    subtitle: periodRange && describeMonthRange(periodRange, localization),
    rangeDialog: dialogProps && <RateRangeDialog {...dialogProps} />,
    saveRates,
  };
}
