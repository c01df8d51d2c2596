import { useImperativeHandle, useRef, useState, type ReactNode, type Ref } from 'react';
import { Pressable, StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { useLocalization } from '../../hooks/useLocalization';
import { COMPACT_MAX_FONT_SCALE, TEXT_STYLES, type TextVariant } from '../../theme/typography';
import { useTheme } from '../../theme/useTheme';

export interface InputHandle {
  focus(): void;
}

export interface BaseInputProps extends Omit<TextInputProps, 'onFocus' | 'onBlur'> {
  ref?: Ref<InputHandle>;
  variant?: TextVariant;
  /** Opens the decimal keypad with a Done key, and selects the text on focus. */
  isNumeric?: boolean;
  onFocus?: () => void;
  onBlur?: () => void;
}

/** A themed text input without a frame. */
export function BaseInput({
  ref,
  variant = 'bodyStrong',
  isNumeric,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: BaseInputProps): ReactNode {
  const { t } = useLocalization();
  const { colors, colorScheme } = useTheme();
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const focusInput = (): void => inputRef.current?.focus();
  useImperativeHandle(ref, () => ({ focus: focusInput }));

  // The variant's lineHeight is left out: it shifts the text of an input off centre on iOS.
  const { fontSize } = TEXT_STYLES[variant];
  const { fontFamily } = TEXT_STYLES[inputProps.value ? variant : 'body'];
  const numericProps: TextInputProps = {
    inputMode: 'decimal',
    selectTextOnFocus: true,
    inputAccessoryViewButtonLabel: t('common.actions.done'),
    maxFontSizeMultiplier: COMPACT_MAX_FONT_SCALE,
  };

  // The first tap on a number goes through focus(): iOS applies selectTextOnFocus only there, and
  // on Android a drag that starts on a centred input would not scroll the screen.
  const wrapperStyle = [
    { width: StyleSheet.flatten(style)?.width },
    isNumeric && !isFocused && styles.capturesTouches,
  ];
  return (
    <Pressable accessible={false} tabIndex={-1} onPress={focusInput} style={wrapperStyle}>
      <TextInput
        ref={inputRef}
        enterKeyHint={inputProps.multiline ? 'enter' : 'done'}
        keyboardAppearance={colorScheme}
        placeholderTextColor={colors.secondaryText}
        cursorColor={colors.brand}
        {...(isNumeric && numericProps)}
        {...inputProps}
        onFocus={() => {
          setIsFocused(true);
          onFocus?.();
        }}
        onBlur={() => {
          setIsFocused(false);
          onBlur?.();
        }}
        style={[styles.input, { fontFamily, fontSize, color: colors.text }, style]}
      />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  input: { minWidth: 0, padding: 0 },
  capturesTouches: { pointerEvents: 'box-only' },
});
