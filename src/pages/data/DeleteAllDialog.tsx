import { Formik } from 'formik';
import type { ReactNode } from 'react';
import { object, string } from 'yup';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { SwitchRow } from '../../components/SwitchRow';
import { FormTextField } from '../../components/form/FormTextField';
import { Dialog } from '../../components/overlay/Dialog';
import { useLocalization } from '../../hooks/useLocalization';
import { isConfirmationWord } from '../../services/data/isConfirmationWord';

export interface DeletionDialogProps {
  isDeleting: boolean;
  onDelete: (erasesServerCopy: boolean) => Promise<void>;
  onClose: () => void;
}

export function DeleteAllDialog({
  canEraseServerCopy,
  isDeleting,
  onDelete,
  onClose,
}: DeletionDialogProps & { canEraseServerCopy: boolean }): ReactNode {
  const { t } = useLocalization();
  const word = t('backup.deleteAll.word');
  const confirmationSchema = string().test(
    'isConfirmationWord',
    t('backup.deleteAll.wordError', { word }),
    (text = '') => isConfirmationWord(text, word),
  );

  return (
    <Dialog
      title={t('backup.deleteAll.title')}
      message={t('backup.deleteAll.message')}
      onClose={onClose}
    >
      <Formik
        initialValues={{ confirmation: '', erasesServerCopy: false }}
        validationSchema={object({ confirmation: confirmationSchema })}
        onSubmit={({ erasesServerCopy }) => onDelete(erasesServerCopy)}
      >
        {({ values, setFieldValue, submitForm }) => (
          <>
            {canEraseServerCopy && (
              <SwitchRow
                title={t('backup.deleteAll.eraseServerCopy')}
                subtitle={t('backup.deleteAll.eraseServerCopyHint')}
                isOn={values.erasesServerCopy}
                isDisabled={isDeleting}
                onChange={(isOn) => setFieldValue('erasesServerCopy', isOn)}
              />
            )}
            <FormTextField
              name="confirmation"
              label={t('backup.deleteAll.wordLabel', { word })}
              autoCapitalize="characters"
              autoCorrect={false}
            />
            <ButtonRow>
              <Button
                label={t('common.actions.cancel')}
                isDisabled={isDeleting}
                onPress={onClose}
              />
              <Button
                label={t('backup.deleteAll.action')}
                variant="danger"
                hasSpinner
                onPress={submitForm}
              />
            </ButtonRow>
          </>
        )}
      </Formik>
    </Dialog>
  );
}
