import { Formik } from 'formik';
import type { ReactNode } from 'react';
import { Dialog } from '../../components/overlay/Dialog';
import { DialogActions } from '../../components/overlay/DialogActions';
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
    <Dialog title={t('sync.serverTitle')} message={t('sync.serverMessage')} onClose={onClose}>
      <Formik
        initialValues={{ serverUrl: initialUrl }}
        validationSchema={schema}
        onSubmit={({ serverUrl }) => onSubmit(serverUrl)}
      >
        {({ submitForm }) => (
          <>
            <ServerAddressField autoFocus />
            <DialogActions
              submitLabel={t('common.actions.save')}
              onSubmit={submitForm}
              onCancel={onClose}
            />
          </>
        )}
      </Formik>
    </Dialog>
  );
}
