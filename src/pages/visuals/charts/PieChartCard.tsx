import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PieChart } from 'react-native-gifted-charts';
import { AppText } from '../../../components/AppText';
import { Column, Row } from '../../../components/Stack';
import { estimateTextWidth } from '../../../theme/estimateTextWidth';
import { useTheme } from '../../../theme/useTheme';
import { ChartCard, type ChartProps } from './ChartCard';
import { ChartLegend } from './ChartLegend';

interface PieChartCardProps extends ChartProps {
  /** Shown below `total` in the centre. */
  unit: string;
}

const OUTER_RADIUS = 64;
const INNER_RADIUS = 44;
const SLICE_GAP = 3;
/** The legend stands beside the pie within these limits, and below it otherwise. */
const MAX_SIDE_ENTRY_COUNT = 5;
const MAX_SIDE_NAME_WIDTH = 110;

function Pie({ entries, total, unit }: PieChartCardProps): ReactNode {
  const { colors } = useTheme();
  const slices = entries.filter(({ value }) => value > 0);
  return (
    <View style={styles.pie}>
      <PieChart
        donut
        data={slices.map(({ value, color }) => ({ value, color }))}
        radius={OUTER_RADIUS}
        innerRadius={INNER_RADIUS}
        innerCircleColor={colors.card}
        strokeWidth={SLICE_GAP}
        strokeColor={colors.card}
        centerLabelComponent={() => (
          <Column gap={0} align="center">
            <AppText variant="figure" allowFontScaling={false}>
              {total}
            </AppText>
            <AppText variant="caption" tone="neutral" allowFontScaling={false}>
              {unit}
            </AppText>
          </Column>
        )}
      />
    </View>
  );
}

export function PieChartCard(props: PieChartCardProps): ReactNode {
  const { title, total, entries } = props;
  const hasSideLegend =
    entries.length <= MAX_SIDE_ENTRY_COUNT &&
    entries.every(({ name }) => estimateTextWidth(name, 'body') <= MAX_SIDE_NAME_WIDTH);
  const heading = <AppText variant="button">{title}</AppText>;
  return (
    <ChartCard title={title} total={total} entries={entries}>
      {hasSideLegend ? (
        <Row gap={14}>
          <Pie {...props} />
          <Column gap={6} isFlexible>
            {heading}
            <ChartLegend entries={entries} />
          </Column>
        </Row>
      ) : (
        <>
          {heading}
          <Pie {...props} />
          <ChartLegend entries={entries} />
        </>
      )}
    </ChartCard>
  );
}

const styles = StyleSheet.create({ pie: { alignSelf: 'center', pointerEvents: 'none' } });
