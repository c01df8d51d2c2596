import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { estimateTextWidth } from '../../theme/estimateTextWidth';
import { COMPACT_MAX_FONT_SCALE } from '../../theme/typography';
import { AppText } from '../AppText';
import { Column, Row } from '../Stack';

export interface HeaderProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  /** The controls at the trailing edge. */
  children?: ReactNode;
}

/** The gutters and the back button. */
const FIXED_WIDTH = 80;
const CONTROLS_WIDTH = 100;

export function Header({ title, subtitle, leading, children }: HeaderProps): ReactNode {
  const { width } = useSafeAreaFrame();
  const variant = leading ? 'pushedTitle' : 'title';
  const isFitting =
    estimateTextWidth(title, variant) + FIXED_WIDTH + (children ? CONTROLS_WIDTH : 0) <= width;
  // A second line would break a single word.
  const isSingleWord = !title.includes(' ');
  return (
    <Row style={styles.header}>
      {leading}
      <Column gap={0} isFlexible>
        <AppText
          role="heading"
          variant={isFitting ? variant : 'section'}
          numberOfLines={isSingleWord ? 1 : 2}
          adjustsFontSizeToFit={isSingleWord}
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        >
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText
            variant="caption"
            tone="neutral"
            numberOfLines={2}
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          >
            {subtitle}
          </AppText>
        )}
      </Column>
      {Boolean(children) && <Row gap={6}>{children}</Row>}
    </Row>
  );
}

const styles = StyleSheet.create({ header: { minHeight: 66, paddingTop: 4, paddingBottom: 12 } });
