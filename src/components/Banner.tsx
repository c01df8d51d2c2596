import type { Icon } from 'iconsax-react-nativejs';
import ArrowRight2 from 'iconsax-react-nativejs/dist/cjs/ArrowRight2';
import InfoCircle from 'iconsax-react-nativejs/dist/cjs/InfoCircle';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS, SIZE } from '../theme/metrics';
import type { Tone } from '../theme/palettes';
import { useTheme } from '../theme/useTheme';
import { AppText } from './AppText';
import { Column, Row } from './Stack';
import { Touchable } from './Touchable';

interface BannerProps {
  title: string;
  message?: string;
  tone?: Tone;
  icon?: Icon;
  /** Makes the whole banner a button. */
  onPress?: () => void;
  /** Names what `onPress` does, in place of the chevron. */
  actionLabel?: string;
}

export function Banner({
  title,
  message,
  tone = 'warning',
  icon: BannerIcon = InfoCircle,
  onPress,
  actionLabel,
}: BannerProps): ReactNode {
  const { foreground, background } = useTheme().colors.tones[tone];
  const content = (
    <Row
      align={message || actionLabel ? 'flex-start' : 'center'}
      style={[styles.banner, { backgroundColor: background }]}
    >
      <BannerIcon size={19} color={foreground} />
      <Column gap={3} isFlexible>
        <AppText variant="label" tone={tone}>
          {title}
        </AppText>
        {message !== undefined && (
          <AppText variant="caption" tone={tone}>
            {message}
          </AppText>
        )}
        {actionLabel !== undefined && (
          <AppText variant="label" tone={tone} style={styles.actionLabel}>
            {actionLabel}
          </AppText>
        )}
      </Column>
      {onPress && actionLabel === undefined && <ArrowRight2 size={16} color={foreground} />}
    </Row>
  );
  return onPress ? <Touchable onPress={onPress}>{content}</Touchable> : content;
}

const styles = StyleSheet.create({
  banner: {
    minHeight: SIZE.touchTarget,
    paddingHorizontal: 14,
    paddingVertical: 12,
    borderRadius: RADIUS.button,
  },
  actionLabel: { marginTop: 3, textDecorationLine: 'underline' },
});
