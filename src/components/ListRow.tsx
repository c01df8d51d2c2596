import type { Icon } from 'iconsax-react-nativejs';
import ArrowRight2 from 'iconsax-react-nativejs/dist/cjs/ArrowRight2';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Tone } from '../theme/palettes';
import { useTheme } from '../theme/useTheme';
import { AppText } from './AppText';
import { IconTile } from './IconTile';
import { Column, Row } from './Stack';
import { Touchable } from './Touchable';

export interface RowLabelProps {
  title: string;
  subtitle?: string;
  icon?: Icon;
  /** The tone of `icon`. `danger` also colours the title. */
  tone?: Tone;
  /** Replaces `icon`, for example with a `ColorDot`. */
  leading?: ReactNode;
}

interface ListRowProps extends RowLabelProps {
  value?: string;
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  leading,
  value,
  trailing,
  onPress,
}: ListRowProps): ReactNode {
  const { colors } = useTheme();
  const content = (
    <Row gap={12} style={[styles.row, Boolean(subtitle) && styles.tallRow]}>
      {icon ? <IconTile icon={icon} tone={tone} /> : leading}
      <Column gap={1} isFlexible>
        <AppText variant="bodyStrong" tone={tone === 'danger' ? tone : undefined}>
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="caption" tone="neutral">
            {subtitle}
          </AppText>
        )}
      </Column>
      {Boolean(value) && (
        <AppText
          variant="caption"
          tone="neutral"
          align="right"
          numberOfLines={2}
          style={styles.value}
        >
          {value}
        </AppText>
      )}
      {trailing ?? (onPress && <ArrowRight2 size={16} color={colors.secondaryText} />)}
    </Row>
  );
  return onPress ? <Touchable onPress={onPress}>{content}</Touchable> : content;
}

const styles = StyleSheet.create({
  row: { minHeight: 52, paddingVertical: 8 },
  tallRow: { paddingVertical: 10 },
  value: { maxWidth: '36%' },
});
