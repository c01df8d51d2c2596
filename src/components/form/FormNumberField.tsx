import type { ReactNode } from 'react';
import { AppText } from '../AppText';
import { FormTextField } from './FormTextField';

interface FormNumberFieldProps {
  name: string;
  label: string;
  unit: string;
  placeholder?: string;
}

/** A Formik field with the decimal keypad and `unit` at its trailing edge. */
export function FormNumberField({ unit, ...fieldProps }: FormNumberFieldProps): ReactNode {
  return (
    <FormTextField {...fieldProps} isNumeric accessory={<AppText tone="neutral">{unit}</AppText>} />
  );
}
