import { Formik } from 'formik';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Dialog } from '../../components/overlay/Dialog';
import { useLocalization } from '../../hooks/useLocalization';
import { ServerAddressField } from './ServerAddressField';
import { usePairingSchema } from './usePairingSchema';

interface ServerAddressDialogProps {
  initialUrl: string;
  onSubmit: (serverUrl: string) => Promise<void>;
  onClose: () => void;
}

export function ServerAddressDialog({
  initialUrl,
  onSubmit,
  onClose,
}: ServerAddressDialogProps): ReactNode {
  const { t } = useLocalization();
  const schema = usePairingSchema().pick(['serverUrl']);
  return (
    <Dialog
      title={t('syncScreens.serverTitle')}
      message={t('syncScreens.serverMessage')}
      onClose={onClose}
    >
      <Formik
        initialValues={{ serverUrl: initialUrl }}
        validationSchema={schema}
        onSubmit={({ serverUrl }) => onSubmit(serverUrl)}
      >
        {({ submitForm }) => (
          <>
            <ServerAddressField autoFocus />
            <ButtonRow>
              <Button label={t('common.actions.cancel')} onPress={onClose} />
              <Button label={t('common.actions.save')} variant="primary" onPress={submitForm} />
            </ButtonRow>
          </>
        )}
      </Formik>
    </Dialog>
  );
}
