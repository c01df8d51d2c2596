import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';
import { FieldError } from './FieldError';
import { FieldFrame, type FieldProps } from './FieldFrame';

interface PickerFieldProps extends FieldProps {
  /** The formatted value, or `null` to show `placeholder`. */
  text: string | null;
  placeholder?: string;
  isDisabled?: boolean;
  onPress: () => void;
}

/** A field whose value is chosen in a picker or a sheet. */
export function PickerField({
  text,
  placeholder = '',
  isDisabled,
  onPress,
  ...fieldProps
}: PickerFieldProps): ReactNode {
  return (
    <View>
      <Touchable
        aria-label={`${fieldProps.label}, ${text ?? placeholder}`}
        disabled={isDisabled}
        onPress={onPress}
      >
        <FieldFrame {...fieldProps}>
          {text === null ? (
            <AppText tone="neutral">{placeholder}</AppText>
          ) : (
            <AppText variant="bodyStrong">{text}</AppText>
          )}
        </FieldFrame>
      </Touchable>
      <FieldError message={fieldProps.error} />
    </View>
  );
}
