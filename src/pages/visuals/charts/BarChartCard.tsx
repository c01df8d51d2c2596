import type { Icon } from 'iconsax-react-nativejs';
import type { ReactNode } from 'react';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { AppText } from '../../../components/AppText';
import { Divider } from '../../../components/Divider';
import { Row } from '../../../components/Stack';
import { estimateTextWidth } from '../../../theme/estimateTextWidth';
import { SIZE, SPACING } from '../../../theme/metrics';
import { Bars } from './Bars';
import { ChartCard, type ChartProps } from './ChartCard';
import type { BarEntry } from './ChartEntry';
import { ChartLegend } from './ChartLegend';
import { EmptyChartCard } from './EmptyChartCard';

interface BarChartCardProps extends ChartProps<BarEntry> {
  emptyIcon: Icon;
  /** Replaces the chart when every value is 0. */
  emptyMessage: string;
  /** `false` when the screen lists the values elsewhere. */
  hasLegend?: boolean;
}

/** Labels each bar when the labels fit. Otherwise a legend gives the names and values. */
export function BarChartCard({
  emptyIcon,
  emptyMessage,
  hasLegend = true,
  ...chartProps
}: BarChartCardProps): ReactNode {
  const { title, total, entries } = chartProps;
  // Measuring the card would take a second render, and move the cards below it.
  const contentWidth = Math.min(useSafeAreaFrame().width, SIZE.maxContentWidth);
  const width = contentWidth - 2 * (SPACING.gutter + SPACING.cardPadding);
  if (entries.every(({ value }) => value === 0)) {
    return <EmptyChartCard title={title} icon={emptyIcon} message={emptyMessage} />;
  }
  const fitsColumn = (text: string): boolean =>
    estimateTextWidth(text, 'small') <= width / entries.length;
  // An axis label can wrap between two words.
  const isNumbered = entries.some(({ axisLabel }) => {
    const words = axisLabel.split(' ');
    return !fitsColumn(axisLabel) && !(words.length === 2 && words.every(fitsColumn));
  });
  const hasTopLabels = entries.every(({ topLabel }) => fitsColumn(topLabel));

  return (
    <ChartCard {...chartProps}>
      <Row align="flex-start">
        <AppText variant="button" isFlexible>
          {title}
        </AppText>
        <AppText variant="button">{total}</AppText>
      </Row>
      <Bars entries={entries} width={width} isNumbered={isNumbered} hasTopLabels={hasTopLabels} />
      {hasLegend && (isNumbered || !hasTopLabels) && (
        <>
          <Divider />
          <ChartLegend entries={entries} isNumbered={isNumbered} />
        </>
      )}
    </ChartCard>
  );
}
