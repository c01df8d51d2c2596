import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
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

/** A longer title uses the smaller variant, so that it fits a 360-point screen. */
const MAX_LARGE_TITLE_LENGTH = 15;

export function Header({ title, subtitle, leading, children }: HeaderProps): ReactNode {
  return (
    <Row style={styles.header}>
      {leading}
      <Column gap={0} isFlexible>
        <AppText
          role="heading"
          variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'section' : 'title'}
          numberOfLines={2}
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
