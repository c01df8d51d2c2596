import type { Icon } from 'iconsax-react-nativejs';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../theme/metrics';
import type { Tone } from '../theme/palettes';
import { useTheme } from '../theme/useTheme';

interface IconTileProps {
  icon: Icon;
  tone?: Tone;
  isLarge?: boolean;
}

export function IconTile({ icon: TileIcon, tone = 'primary', isLarge }: IconTileProps): ReactNode {
  const { foreground, background } = useTheme().colors.tones[tone];
  return (
    <View style={[styles.tile, isLarge && styles.largeTile, { backgroundColor: background }]}>
      <TileIcon size={isLarge ? 40 : 20} color={foreground} variant={isLarge ? 'Bulk' : 'Linear'} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.iconTile,
  },
  largeTile: { width: 84, height: 84, borderRadius: 28 },
});
