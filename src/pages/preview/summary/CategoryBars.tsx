import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { ProgressBar } from '../../../components/ProgressBar';
import { Column, Row } from '../../../components/Stack';
import type { ReportCategory } from '../../../domain/report/MonthlyReport';
import { estimateTextWidth } from '../../../theme/estimateTextWidth';

interface CategoryBarsProps {
  categories: (ReportCategory & { value: number })[];
  total: number;
  formatValue: (value: number) => string;
}

/** Draws each category's share of `total`. */
export function CategoryBars({ categories, total, formatValue }: CategoryBarsProps): ReactNode {
  // Every value takes the width of the longest, so that the bars line up.
  const minWidth = Math.max(
    ...categories.map(({ value }) => estimateTextWidth(formatValue(value), 'label')),
  );
  return (
    <Column gap={11}>
      {categories.map(({ categoryId, name, color, value }) => (
        <Row key={categoryId} accessible>
          <AppText numberOfLines={2} isFlexible>
            {name}
          </AppText>
          <View style={styles.bar}>
            <ProgressBar fraction={total > 0 ? value / total : 0} color={color} />
          </View>
          <AppText variant="label" align="right" isTabular style={{ minWidth }}>
            {formatValue(value)}
          </AppText>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({ bar: { flex: 1.1 } });
