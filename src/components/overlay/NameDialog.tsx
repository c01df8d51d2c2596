import { Formik } from 'formik';
import type { ReactNode } from 'react';
import { object } from 'yup';
import type { NamePromptOptions } from '../../hooks/useDialogs';
import { useLocalization } from '../../hooks/useLocalization';
import { FormTextField } from '../form/FormTextField';
import { createNameSchema } from '../form/inputSchemas';
import { Dialog } from './Dialog';
import { DialogActions } from './DialogActions';

interface NameDialogProps extends NamePromptOptions {
  onClose: () => void;
}

export function NameDialog({
  title,
  message,
  label,
  placeholder,
  takenNames,
  onSubmit,
  onClose,
}: NameDialogProps): ReactNode {
  const localization = useLocalization();
  const { t } = localization;

  async function handleSubmit({ name }: { name: string }): Promise<void> {
    if (await onSubmit(name.trim())) {
      onClose();
    }
  }

  return (
    <Dialog title={title} message={message} onClose={onClose}>
      <Formik
        initialValues={{ name: '' }}
        validationSchema={object({ name: createNameSchema(localization, takenNames) })}
        onSubmit={handleSubmit}
      >
        {({ submitForm }) => (
          <>
            <FormTextField
              name="name"
              label={label}
              placeholder={placeholder}
              autoFocus
              onSubmitEditing={submitForm}
            />
            <DialogActions
              submitLabel={t('common.actions.add')}
              onSubmit={submitForm}
              onCancel={onClose}
            />
          </>
        )}
      </Formik>
    </Dialog>
  );
}
