import { useNavigation } from '@react-navigation/native';
import {
  FormikProvider,
  useFormik,
  type FormikConfig,
  type FormikProps,
  type FormikValues,
} from 'formik';
import Trash from 'iconsax-react-nativejs/dist/cjs/Trash';
import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';
import Toast from 'react-native-toast-message';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import { useLocalization } from '../../hooks/useLocalization';
import { useToast } from '../../hooks/useToast';
import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { BackHeader } from '../screen/BackHeader';
import { Screen } from '../screen/Screen';

interface FormScreenProps<Values> extends Pick<
  FormikConfig<Values>,
  'initialValues' | 'validationSchema' | 'validate'
> {
  title: string;
  subtitle?: string;
  /** Receives valid values. The screen closes when it resolves with `true`. */
  onSave: (values: Values) => Promise<boolean>;
  /** Adds a Delete button. The screen closes when it resolves with `true`. */
  onDelete?: () => Promise<boolean>;
  children: ReactNode | ((form: FormikProps<Values>) => ReactNode);
}

/** A pushed screen with one Formik form and a Save button. It asks before discarding input. */
export function FormScreen<Values extends FormikValues>({
  title,
  subtitle,
  onSave,
  onDelete,
  children,
  ...formConfig
}: FormScreenProps<Values>): ReactNode {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const showToast = useToast();
  const form = useFormik<Values>({ ...formConfig, onSubmit: (values) => onSave(values) });
  const allowRemoval = useDiscardConfirmation(form.dirty);

  function closeScreen(): void {
    allowRemoval();
    navigation.goBack();
  }

  async function handleSave(): Promise<void> {
    // The error toast of an earlier attempt would cover a dialog that onSave opens.
    Toast.hide();
    const errors = await form.validateForm();
    if (Object.keys(errors).length > 0) {
      // The invalid field can be scrolled out of view or covered by the keyboard.
      Keyboard.dismiss();
      showToast({ kind: 'error', message: t('settings.form.invalid') });
    }
    const isSaved = await form.submitForm();
    if (isSaved) {
      showToast({ kind: 'success', message: t('settings.form.saved') });
      closeScreen();
    }
  }

  async function handleDelete(): Promise<void> {
    if (await onDelete?.()) {
      closeScreen();
    }
  }

  return (
    <Screen
      header={
        <BackHeader title={title} subtitle={subtitle}>
          {onDelete && (
            <IconButton
              icon={Trash}
              tone="danger"
              label={t('common.actions.delete')}
              onPress={handleDelete}
            />
          )}
        </BackHeader>
      }
      footer={<Button label={t('common.actions.save')} variant="primary" onPress={handleSave} />}
    >
      <FormikProvider value={form}>
        {typeof children === 'function' ? children(form) : children}
      </FormikProvider>
    </Screen>
  );
}
