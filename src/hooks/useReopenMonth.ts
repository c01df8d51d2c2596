import type { IsoMonth } from '../domain/calendar/IsoMonth';
import { capitalizeFirstLetter } from '../i18n/capitalizeFirstLetter';
import { reopenMonth } from '../services/archives/reopenMonth';
import { loadDependentMonths } from '../services/report/duplicateClaims';
import { useDialogs } from './useDialogs';
import { useLocalization } from './useLocalization';
import { useService } from './useService';
import { useToast } from './useToast';

/** Returns a function that asks for confirmation and then reopens `month`. */
export function useReopenMonth(month: IsoMonth): () => Promise<void> {
  const { t, formatMonth } = useLocalization();
  const { confirmAction } = useDialogs();
  const showToast = useToast();
  const runReopen = useService(reopenMonth);
  const findDependentMonths = useService(loadDependentMonths);

  return async () => {
    const dependentMonths = await findDependentMonths(month);
    if (!dependentMonths.isSuccess) {
      return;
    }
    const warnings = dependentMonths.value.map((dependentMonth) =>
      t('archives.reopen.movedReceipts', { month: formatMonth(dependentMonth, 'withYear') }),
    );
    const monthName = formatMonth(month, 'withYear');
    const isConfirmed = await confirmAction({
      title: t('archives.reopen.title', { month: monthName }),
      message: [t('archives.reopen.message'), ...warnings].join('\n\n'),
      confirmLabel: t('archives.reopen.confirm'),
    });
    if (isConfirmed && (await runReopen(month)).isSuccess) {
      const message = capitalizeFirstLetter(t('archives.reopen.done', { month: monthName }));
      showToast({ kind: 'success', message });
    }
  };
}
