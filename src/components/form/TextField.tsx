import { useRef, useState, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { BaseInput, type BaseInputProps, type InputHandle } from './BaseInput';
import { FieldError } from './FieldError';
import { FieldFrame, type FieldProps } from './FieldFrame';

export type TextFieldProps = FieldProps & Omit<BaseInputProps, 'ref' | 'onFocus'>;

export function TextField({
  label,
  error,
  accessory,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const inputRef = useRef<InputHandle>(null);
  const [isFocused, setIsFocused] = useState(false);

  function handleBlur(): void {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <View>
      <Pressable accessible={false} tabIndex={-1} onPress={() => inputRef.current?.focus()}>
        <FieldFrame
          label={label}
          error={error}
          accessory={accessory}
          isFocused={isFocused && !inputProps.readOnly}
        >
          <BaseInput
            ref={inputRef}
            aria-label={label}
            {...inputProps}
            onFocus={() => setIsFocused(true)}
            onBlur={handleBlur}
          />
        </FieldFrame>
      </Pressable>
      <FieldError message={error} />
    </View>
  );
}
