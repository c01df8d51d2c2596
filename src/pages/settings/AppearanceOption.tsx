import TickCircle from 'iconsax-react-nativejs/dist/cjs/TickCircle';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Rect } from 'react-native-svg';
import { AppText } from '../../components/AppText';
import { Column } from '../../components/Stack';
import { Touchable } from '../../components/Touchable';
import type { Appearance } from '../../domain/preferences/Preferences';
import { useLocalization } from '../../hooks/useLocalization';
import { RADIUS } from '../../theme/metrics';
import { PALETTES, type Palette } from '../../theme/palettes';
import { useTheme } from '../../theme/useTheme';

interface AppearanceOptionProps {
  appearance: Appearance;
  isSelected: boolean;
  onPress: () => void;
}

const THUMBNAIL_WIDTH = 90;
const THUMBNAIL_HEIGHT = 150;

/** Each palette draws one vertical slice of the thumbnail. */
const THUMBNAIL_PALETTES: Record<Appearance, Palette[]> = {
  system: [PALETTES.light, PALETTES.dark],
  light: [PALETTES.light],
  dark: [PALETTES.dark],
};

function ThumbnailSlice({ colors, viewBox }: { colors: Palette; viewBox: string }): ReactNode {
  return (
    <View style={styles.slice}>
      <Svg
        width="100%"
        height="100%"
        viewBox={viewBox}
        preserveAspectRatio="none"
        style={StyleSheet.absoluteFill}
      >
        <Rect width={THUMBNAIL_WIDTH} height={THUMBNAIL_HEIGHT} fill={colors.background} />
        <Rect x={8} y={14} width={30} height={7} rx={3.5} fill={colors.text} />
        <Rect x={8} y={29} width={74} height={46} rx={9} fill={colors.card} />
        <Circle cx={45} cy={52} r={13} fill="none" stroke={colors.brand} strokeWidth={5} />
        <Rect x={8} y={80} width={74} height={34} rx={9} fill={colors.card} />
        <Rect x={16} y={89} width={58} height={5} rx={2.5} fill={colors.outline} />
        <Rect x={16} y={100} width={40} height={5} rx={2.5} fill={colors.divider} />
        <Rect x={8} y={127} width={74} height={14} rx={7} fill={colors.inverseSurface} />
      </Svg>
    </View>
  );
}

export function AppearanceOption({
  appearance,
  isSelected,
  onPress,
}: AppearanceOptionProps): ReactNode {
  const { t } = useLocalization();
  const { colors } = useTheme();
  const palettes = THUMBNAIL_PALETTES[appearance];
  const sliceWidth = THUMBNAIL_WIDTH / palettes.length;
  const borderColor = isSelected ? colors.brand : colors.divider;

  return (
    <Touchable role="radio" aria-checked={isSelected} onPress={onPress} style={styles.option}>
      <View style={[styles.thumbnail, { borderColor }]}>
        {palettes.map((palette, index) => (
          <ThumbnailSlice
            key={index}
            colors={palette}
            viewBox={`${index * sliceWidth} 0 ${sliceWidth} ${THUMBNAIL_HEIGHT}`}
          />
        ))}
      </View>
      <Column gap={4} align="center">
        <AppText variant="label" tone={isSelected ? 'primary' : undefined}>
          {t(`settings.appearance.${appearance}`)}
        </AppText>
        {isSelected && <TickCircle size={17} color={colors.brand} variant="Bold" />}
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: { flex: 1, gap: 10 },
  thumbnail: {
    flexDirection: 'row',
    aspectRatio: THUMBNAIL_WIDTH / THUMBNAIL_HEIGHT,
    overflow: 'hidden',
    borderWidth: 2.5,
    borderRadius: RADIUS.button,
  },
  slice: { flex: 1 },
});
