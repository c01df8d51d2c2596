import type { ReactNode } from 'react';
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

/** Wider names and values leave no room for a bar between them on a 360-point screen. */
const MAX_INLINE_TEXT_WIDTH = 185;

function estimateColumnWidth(texts: string[]): number {
  return Math.max(...texts.map((text) => estimateTextWidth(text, 'body')));
}

/** Draws each category's share of `total`, beside its name or below it. */
export function CategoryBars({ categories, total, formatValue }: CategoryBarsProps): ReactNode {
  const nameWidth = estimateColumnWidth(categories.map(({ name }) => name));
  const valueWidth = estimateColumnWidth(categories.map(({ value }) => formatValue(value)));
  const isInline = nameWidth + valueWidth <= MAX_INLINE_TEXT_WIDTH;
  return (
    <Column gap={11}>
      {categories.map(({ categoryId, name, color, value }) => {
        const bar = <ProgressBar fraction={total > 0 ? value / total : 0} color={color} />;
        return (
          <Column key={categoryId} accessible gap={5}>
            <Row>
              <Column isFlexible={!isInline} style={isInline && { minWidth: nameWidth }}>
                <AppText numberOfLines={2}>{name}</AppText>
              </Column>
              {isInline && <Column isFlexible>{bar}</Column>}
              <AppText
                variant="bodyStrong"
                align="right"
                isTabular
                style={{ minWidth: valueWidth }}
              >
                {formatValue(value)}
              </AppText>
            </Row>
            {!isInline && bar}
          </Column>
        );
      })}
    </Column>
  );
}
