import { FormikProvider, useFormik } from 'formik';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Section } from '../../components/Section';
import { FormTextField } from '../../components/form/FormTextField';
import { BackHeader } from '../../components/screen/BackHeader';
import { Screen } from '../../components/screen/Screen';
import type { PairingDetails } from '../../domain/sync/pairingPayload';
import { useAppSelector } from '../../hooks/useAppStore';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import { useLocalization } from '../../hooks/useLocalization';
import { useService } from '../../hooks/useService';
import { useToast } from '../../hooks/useToast';
import type { ScreenProps } from '../../navigation/RootParamList';
import { getQueryData } from '../../redux/getQueryData';
import { useSyncSettingsQuery } from '../../redux/queries/syncQueries';
import { selectPreferences } from '../../redux/selectors';
import { updatePreferences } from '../../services/preferences/preferences';
import { joinSync } from '../../services/sync/joinSync';
import { PairingScanner } from './PairingScanner';
import { ServerAddressField } from './ServerAddressField';
import { usePairingSchema } from './usePairingSchema';

export function JoinSyncScreen({ navigation }: ScreenProps<'JoinSync'>): ReactNode {
  const { t } = useLocalization();
  const showToast = useToast();
  const joinAccount = useService(joinSync);
  const savePreferences = useService(updatePreferences);
  const isOnboarded = useAppSelector((state) => selectPreferences(state).isOnboarded);
  const form = useFormik<PairingDetails>({
    initialValues: {
      serverUrl: getQueryData(useSyncSettingsQuery())?.serverUrl ?? '',
      recoveryCode: '',
    },
    enableReinitialize: true,
    validationSchema: usePairingSchema(),
    onSubmit: handleJoin,
  });
  const allowRemoval = useDiscardConfirmation(form.dirty);

  async function handleJoin(details: PairingDetails): Promise<void> {
    if (!(await joinAccount(details)).isSuccess) {
      return;
    }
    allowRemoval();
    showToast({ kind: 'success', message: t('sync.join.done') });
    if (isOnboarded) {
      navigation.goBack();
    } else {
      await savePreferences({ isOnboarded: true });
    }
  }

  async function handleScan(details: PairingDetails): Promise<void> {
    await form.setValues(details);
    // submitForm would still validate the previous values.
    form.setSubmitting(true);
    await handleJoin(details);
    form.setSubmitting(false);
  }

  return (
    <FormikProvider value={form}>
      <Screen
        header={<BackHeader title={t('onboarding.returning.join')} />}
        footer={
          <Button
            label={t('sync.join.action')}
            variant="primary"
            hasSpinner
            isDisabled={form.isSubmitting}
            onPress={form.submitForm}
          />
        }
      >
        <PairingScanner onScan={handleScan} />
        <Section
          title={t('sync.join.typeCode')}
          footnote={isOnboarded ? t('sync.join.mergeNote') : undefined}
        >
          <Card>
            <ServerAddressField />
            <FormTextField
              name="recoveryCode"
              label={t('sync.recoveryCode')}
              multiline
              numberOfLines={3}
              enterKeyHint="done"
              submitBehavior="blurAndSubmit"
              autoCapitalize="characters"
              autoCorrect={false}
              spellCheck={false}
            />
          </Card>
        </Section>
      </Screen>
    </FormikProvider>
  );
}
