import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { ColorDot } from '../../../components/ColorDot';
import { Column, Row } from '../../../components/Stack';
import type { ChartEntry } from './ChartEntry';

interface ChartLegendProps {
  entries: ChartEntry[];
  /** Numbers the rows from 1, like the bars whose names do not fit. */
  isNumbered?: boolean;
}

export function ChartLegend({ entries, isNumbered }: ChartLegendProps): ReactNode {
  return (
    <Column gap={4}>
      {entries.map(({ key, name, color, valueText }, index) => (
        <Row key={key} gap={8}>
          {isNumbered && (
            <AppText variant="caption" tone="neutral" align="right" isTabular style={styles.number}>
              {index + 1}
            </AppText>
          )}
          <ColorDot color={color} />
          <Column isFlexible>
            <AppText numberOfLines={2}>{name}</AppText>
          </Column>
          <AppText variant="bodyStrong" isTabular>
            {valueText}
          </AppText>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({ number: { minWidth: 18 } });
