import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BarChart, type barDataItem } from 'react-native-gifted-charts';
import { useReducedMotion } from 'react-native-reanimated';
import { AppText } from '../../../components/AppText';
import { Row } from '../../../components/Stack';
import { TIMING } from '../../../theme/metrics';
import { COMPACT_MAX_FONT_SCALE } from '../../../theme/typography';
import { useTheme } from '../../../theme/useTheme';
import type { BarEntry } from './ChartEntry';

interface BarsProps {
  entries: BarEntry[];
  width: number;
  /** Replaces each `axisLabel` with the bar's number in the legend. */
  isNumbered: boolean;
  hasTopLabels: boolean;
}

const CHART_HEIGHT = 108;
/** Leaves room for the label above the highest bar. */
const MAX_BAR_HEIGHT = 88;
const MIN_BAR_HEIGHT = 3;
const MAX_BAR_WIDTH = 56;
const BAR_WIDTH_RATIO = 0.7;
/** BarChart animates each bar on the JavaScript thread, which drops frames with more bars. */
const MAX_ANIMATED_BAR_COUNT = 6;
const LABEL_PROPS = {
  variant: 'small',
  align: 'center',
  maxFontSizeMultiplier: COMPACT_MAX_FONT_SCALE,
} as const;

export function Bars({ entries, width, isNumbered, hasTopLabels }: BarsProps): ReactNode {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const columnWidth = width / entries.length;
  const barWidth = Math.min(columnWidth * BAR_WIDTH_RATIO, MAX_BAR_WIDTH);
  // BarChart applies initialSpacing twice, so each bar spans its column and barStyle insets it.
  const barStyle = { left: (columnWidth - barWidth) / 2, width: barWidth };
  const values = entries.map(({ value }) => value);
  const data = entries.map(({ value, color, topLabel }): barDataItem => ({
    value,
    frontColor: value > 0 ? color : colors.divider,
    topLabelComponent: () =>
      hasTopLabels && (
        <AppText {...LABEL_PROPS} tone={value > 0 ? undefined : 'neutral'}>
          {topLabel}
        </AppText>
      ),
  }));

  return (
    <View style={styles.bars}>
      {/* An animated BarChart keeps the heights that it had on mount, so new values remount it. */}
      <BarChart
        key={values.join()}
        data={data}
        width={width}
        height={CHART_HEIGHT}
        maxValue={(Math.max(...values) * CHART_HEIGHT) / MAX_BAR_HEIGHT}
        minHeight={MIN_BAR_HEIGHT}
        barWidth={columnWidth}
        barStyle={barStyle}
        barBorderRadius={Math.min(barWidth / 3, 9)}
        spacing={0}
        initialSpacing={0}
        endSpacing={0}
        topLabelContainerStyle={styles.topLabel}
        hideAxesAndRules
        yAxisLabelWidth={0}
        yAxisThickness={0}
        yAxisExtraHeight={0}
        xAxisThickness={0}
        xAxisLabelsHeight={0}
        disablePress
        disableScroll
        isAnimated={!isMotionReduced && entries.length <= MAX_ANIMATED_BAR_COUNT}
        animationDuration={TIMING.duration}
      />
      {/* The library's axis labels have a fixed height, which clips a second line or large text. */}
      <Row gap={0} align="flex-start">
        {entries.map(({ key, axisLabel }, index) => (
          <AppText key={key} {...LABEL_PROPS} tone="neutral" isFlexible>
            {isNumbered ? index + 1 : axisLabel}
          </AppText>
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  bars: { pointerEvents: 'none' },
  topLabel: { paddingBottom: 2 },
});
