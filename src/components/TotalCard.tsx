import { useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, Ellipse, RadialGradient, Stop } from 'react-native-svg';
import { createStylesHook } from '../theme/createStylesHook';
import { RADIUS, SPACING } from '../theme/metrics';
import { COMPACT_MAX_FONT_SCALE } from '../theme/typography';
import { useTheme } from '../theme/useTheme';
import { AppText } from './AppText';
import { Column, Row } from './Stack';

interface TotalLine {
  label: string;
  detail?: string;
  value: string;
}

interface TotalCardProps {
  title: string;
  /** One formatted amount for each currency. */
  totals: string[];
  lines: TotalLine[];
}

/** White text keeps a contrast of 4.5:1 on this colour. */
const GRADIENT_COLOR = '#BD5405';
const DETAIL_OPACITY = 0.86;
/** A longer total uses a smaller variant, so that it fits a 360-point screen. */
const MAX_DISPLAY_TOTAL_LENGTH = 13;

function CornerGradient(): ReactNode {
  const gradientId = useId();
  return (
    <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        <RadialGradient id={gradientId}>
          <Stop offset={0} stopColor={GRADIENT_COLOR} stopOpacity={1} />
          <Stop offset={0.5} stopColor={GRADIENT_COLOR} stopOpacity={0.4} />
          <Stop offset={1} stopColor={GRADIENT_COLOR} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Ellipse cx="100%" cy="0%" rx="75%" ry="115%" fill={`url(#${gradientId})`} />
    </Svg>
  );
}

/** The dark card that shows a total and the lines behind it. */
export function TotalCard({ title, totals, lines }: TotalCardProps): ReactNode {
  const { inverseText } = useTheme().colors;
  const styles = useStyles();
  const hasLongTotal = totals.some((total) => total.length > MAX_DISPLAY_TOTAL_LENGTH);
  return (
    <View style={styles.card}>
      <CornerGradient />
      <View style={styles.content}>
        <Column accessible aria-label={[title, ...totals].join(', ')} gap={2} style={styles.total}>
          <AppText variant="caption" color={inverseText} style={styles.detail}>
            {title}
          </AppText>
          {totals.map((total) => (
            <AppText
              key={total}
              variant={hasLongTotal ? 'title' : 'display'}
              color={inverseText}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            >
              {total}
            </AppText>
          ))}
        </Column>
        {lines.map(({ label, detail, value }) => (
          <Row
            key={label}
            accessible
            aria-label={[label, detail, value].filter(Boolean).join(', ')}
            style={styles.line}
          >
            <Row gap={0} align="baseline" isFlexible isWrapping>
              <AppText variant="bodyStrong" color={inverseText} style={styles.lineLabel}>
                {label}
              </AppText>
              {detail !== undefined && (
                <AppText variant="caption" color={inverseText} style={styles.detail}>
                  {detail}
                </AppText>
              )}
            </Row>
            <AppText variant="bodyStrong" color={inverseText} isTabular>
              {value}
            </AppText>
          </Row>
        ))}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { overflow: 'hidden', borderRadius: RADIUS.card, backgroundColor: colors.inverseSurface },
  content: { paddingHorizontal: 18, paddingTop: 16, paddingBottom: 8 },
  total: { paddingBottom: 8 },
  line: { paddingVertical: 7, borderTopWidth: 1, borderTopColor: colors.inverseHighlight },
  lineLabel: { marginRight: SPACING.gap },
  detail: { opacity: DETAIL_OPACITY },
}));
