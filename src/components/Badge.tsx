import type { Icon } from 'iconsax-react-nativejs';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS } from '../theme/metrics';
import type { Tone } from '../theme/palettes';
import { COMPACT_MAX_FONT_SCALE } from '../theme/typography';
import { useTheme } from '../theme/useTheme';
import { AppText } from './AppText';
import { Row } from './Stack';

interface BadgeProps {
  label: string;
  tone: Tone;
  icon?: Icon;
}

export function Badge({ label, tone, icon: BadgeIcon }: BadgeProps): ReactNode {
  const { foreground, background } = useTheme().colors.tones[tone];
  return (
    <Row
      gap={5}
      style={[styles.badge, BadgeIcon && styles.iconBadge, { backgroundColor: background }]}
    >
      {BadgeIcon && <BadgeIcon size={14} color={foreground} variant="Bold" />}
      <AppText variant="captionStrong" tone={tone} maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: { maxWidth: '100%', paddingHorizontal: 9, paddingVertical: 3, borderRadius: RADIUS.round },
  iconBadge: { paddingHorizontal: 11, paddingVertical: 6 },
});
