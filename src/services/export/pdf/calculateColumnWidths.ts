import { sumNumbers } from '../../../domain/sumNumbers';
import type { Table, TableRow } from './Table';
import { CELL_PADDING, TEXT_STYLES, type TextStyle } from './pageLayout';
import { estimateTextWidth } from './wrapText';

export function getRowTextStyle(table: Table, kind: TableRow['kind']): TextStyle {
  const textStyle = TEXT_STYLES[kind === 'header' ? 'compact' : table.textStyle];
  return kind === 'header' || kind === 'total' ? { ...textStyle, isBold: true } : textStyle;
}

/** Returns the width at which no cell wraps. A header may wrap between its words. */
function calculateNaturalWidth(table: Table, columnIndex: number): number {
  const { header = '', isHeaderRotated, minWidth = 0 } = table.columns[columnIndex] ?? {};
  const headerWords = isHeaderRotated ? [] : header.split(' ');
  const textWidths = [
    ...headerWords.map((word) => estimateTextWidth(word, getRowTextStyle(table, 'header'))),
    ...table.rows
      .filter((row) => row.kind !== 'note')
      .map(({ cells, kind }) =>
        estimateTextWidth(cells[columnIndex] ?? '', getRowTextStyle(table, kind)),
      ),
  ];
  return Math.max(minWidth, Math.max(0, ...textWidths) + 2 * CELL_PADDING);
}

/** Returns the width that the columns without a weight need together. */
export function calculateFixedWidth(table: Table): number {
  return sumNumbers(
    table.columns.map(({ weight }, index) => (weight ? 0 : calculateNaturalWidth(table, index))),
  );
}

/**
 * Returns widths that add up to `tableWidth`. A weighted column that needs less than its share
 * leaves the rest to those that would wrap.
 */
export function calculateColumnWidths(table: Table, tableWidth: number): number[] {
  const columns = table.columns.map(({ weight = 0 }, index) => ({
    weight,
    width: calculateNaturalWidth(table, index),
  }));
  const fixedColumns = columns.filter((column) => column.weight === 0);
  const weightedColumns = columns
    .filter((column) => column.weight > 0)
    .sort((first, second) => first.width / first.weight - second.width / second.weight);
  const totalWeight = sumNumbers(columns.map((column) => column.weight));

  let remainingWidth = tableWidth - sumNumbers(fixedColumns.map((column) => column.width));
  const widthPerWeight = remainingWidth / totalWeight;
  if (weightedColumns.every(({ width, weight }) => width <= weight * widthPerWeight)) {
    return columns.map(({ width, weight }) => Math.max(width, weight * widthPerWeight));
  }
  let remainingWeight = totalWeight;
  for (const column of weightedColumns) {
    column.width = Math.min(column.width, (remainingWidth * column.weight) / remainingWeight);
    remainingWidth -= column.width;
    remainingWeight -= column.weight;
  }
  return columns.map(({ width, weight }) => width + (remainingWidth * weight) / totalWeight);
}
