import type { Icon } from 'iconsax-react-nativejs';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SIZE } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface TextButtonProps {
  label: string;
  icon?: Icon;
  onPress: () => void;
}

/** A secondary action inside a card, drawn as accent-coloured text. */
export function TextButton({ label, icon: ButtonIcon, onPress }: TextButtonProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable onPress={onPress} style={styles.button}>
      {ButtonIcon && <ButtonIcon size={18} color={colors.tones.primary.foreground} />}
      <AppText variant="label" tone="primary">
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZE.touchTarget,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
});
