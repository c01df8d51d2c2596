import Magicpen from 'iconsax-react-nativejs/dist/cjs/Magicpen';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useLocalization } from '../../hooks/useLocalization';
import { useTheme } from '../../theme/useTheme';

export function SuggestionMark(): ReactNode {
  const { t } = useLocalization();
  const { colors } = useTheme();
  return (
    <View accessible role="img" aria-label={t('receipts.review.suggested')}>
      <Magicpen size={16} color={colors.tones.primary.foreground} />
    </View>
  );
}
