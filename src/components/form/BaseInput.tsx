import type { ReactNode, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { useLocalization } from '../../hooks/useLocalization';
import { COMPACT_MAX_FONT_SCALE, TEXT_STYLES, type TextVariant } from '../../theme/typography';
import { useTheme } from '../../theme/useTheme';

export interface BaseInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  variant?: TextVariant;
  /** Opens the decimal keypad, with a Done key. */
  isNumeric?: boolean;
}

/** A themed text input without a frame. */
export function BaseInput({
  variant = 'bodyStrong',
  isNumeric,
  style,
  ...inputProps
}: BaseInputProps): ReactNode {
  const { t } = useLocalization();
  const { colors, colorScheme } = useTheme();
  // A lineHeight shifts the text of a single-line input off centre on iOS.
  const { fontFamily, fontSize } = TEXT_STYLES[variant];
  const numericProps: TextInputProps = {
    inputMode: 'decimal',
    selectTextOnFocus: true,
    inputAccessoryViewButtonLabel: t('common.actions.done'),
    maxFontSizeMultiplier: COMPACT_MAX_FONT_SCALE,
  };
  return (
    <TextInput
      enterKeyHint={inputProps.multiline ? 'enter' : 'done'}
      keyboardAppearance={colorScheme}
      placeholderTextColor={colors.secondaryText}
      cursorColor={colors.brand}
      {...(isNumeric && numericProps)}
      {...inputProps}
      style={[
        {
          minWidth: 0,
          padding: 0,
          fontFamily: inputProps.value ? fontFamily : TEXT_STYLES.body.fontFamily,
          fontSize,
          color: colors.text,
        },
        style,
      ]}
    />
  );
}
