import { useState, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { CurrencyListScreen } from '../../components/pickers/CurrencyListScreen';
import { BackHeader } from '../../components/screen/BackHeader';
import { useDialogs } from '../../hooks/useDialogs';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import { useLocalization } from '../../hooks/useLocalization';
import { useToast } from '../../hooks/useToast';
import type { ScreenProps } from '../../navigation/RootParamList';
import { useRateEditor } from './useRateEditor';

export function ClaimCurrencyScreen({
  route,
  navigation,
}: ScreenProps<'ClaimCurrency'>): ReactNode {
  const { t } = useLocalization();
  const { confirmAction } = useDialogs();
  const showToast = useToast();
  const { period, subtitle, rangeDialog, saveRates } = useRateEditor(route.params);
  const [currency, setCurrency] = useState(period.currency);
  const isChanged = currency !== period.currency;
  const allowRemoval = useDiscardConfirmation(isChanged);

  function offerRateCheck(): Promise<boolean> {
    return confirmAction({
      title: t('rates.currency.checkTitle'),
      message: t('rates.currency.checkMessage', { previousCurrency: period.currency, currency }),
      confirmLabel: t('rates.currency.checkAction'),
      cancelLabel: t('rates.currency.checkLater'),
    });
  }

  async function handleSave(): Promise<void> {
    if (!(await saveRates({ currency }))) {
      return;
    }
    showToast({ kind: 'success', message: t('settings.form.saved') });
    allowRemoval();
    const hasAmounts = period.dailyAllowance > 0 || period.mileageTiers.length > 0;
    if (isChanged && hasAmounts && (await offerRateCheck())) {
      navigation.popTo('RatePeriods');
    } else {
      navigation.goBack();
    }
  }

  return (
    <>
      <CurrencyListScreen
        header={<BackHeader title={t('rates.currency.title')} subtitle={subtitle} />}
        footer={<Button label={t('common.actions.save')} variant="primary" onPress={handleSave} />}
        value={currency}
        onChange={setCurrency}
      />
      {rangeDialog}
    </>
  );
}
