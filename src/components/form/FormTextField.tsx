import { useField, useFormikContext } from 'formik';
import type { ReactNode } from 'react';
import { TextField, type TextFieldProps } from './TextField';

/** A `TextField` bound to the Formik field `name`. */
export function FormTextField({
  name,
  ...fieldProps
}: TextFieldProps & { name: string }): ReactNode {
  const { submitCount } = useFormikContext();
  const [{ value }, { touched, error }, { setValue, setTouched }] = useField<string>(name);
  // Leaving a field empty is not an error until the user submits.
  const showsError = submitCount > 0 || (touched && value !== '');
  return (
    <TextField
      value={value}
      error={showsError ? error : undefined}
      onChangeText={(text) => setValue(text)}
      onBlur={() => setTouched(true)}
      {...fieldProps}
    />
  );
}
