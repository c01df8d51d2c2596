import { sumNumbers } from '../../../domain/sumNumbers';
import type { Table, TableRow } from './Table';
import { getRowTextStyle } from './calculateColumnWidths';
import { CELL_PADDING, type TextStyle } from './pageLayout';
import { estimateTextWidth, wrapText } from './wrapText';

export interface WrappedRow {
  kind: TableRow['kind'];
  textStyle: TextStyle;
  /** The lines of each cell. */
  cells: string[][];
  lineCount: number;
}

export function wrapRow(table: Table, row: TableRow, widths: number[]): WrappedRow {
  const textStyle = getRowTextStyle(table, row.kind);
  const [firstWidth = 0, ...otherWidths] = widths;
  const cellWidths = row.kind === 'note' ? [firstWidth, sumNumbers(otherWidths)] : widths;
  const cells = cellWidths.map((width, index) =>
    wrapText(row.cells[index] ?? '', width - 2 * CELL_PADDING, textStyle),
  );
  const lineCount = Math.max(1, ...cells.map((lines) => lines.length));
  return { kind: row.kind, textStyle, cells, lineCount };
}

/** The row is at least as tall as its longest rotated header. */
export function wrapHeaderRow(table: Table, widths: number[]): WrappedRow {
  const cells = table.columns.map(({ header = '', isHeaderRotated }) =>
    isHeaderRotated ? '' : header,
  );
  const row = wrapRow(table, { kind: 'header', cells }, widths);
  const rotatedLineCounts = table.columns
    .filter((column) => column.isHeaderRotated)
    .map(({ header = '' }) => estimateTextWidth(header, row.textStyle) / row.textStyle.lineHeight);
  return { ...row, lineCount: Math.ceil(Math.max(row.lineCount, ...rotatedLineCounts)) };
}

export function sumRowHeights(rows: WrappedRow[]): number {
  return rows.reduce(
    (height, row) => height + row.lineCount * row.textStyle.lineHeight + row.textStyle.rowPadding,
    0,
  );
}

/** The continuation repeats a first cell of one line, which identifies the row. */
export function splitRow(row: WrappedRow, lineCount: number): [WrappedRow, WrappedRow] {
  const continuedCells = row.cells.map((lines, index) =>
    index === 0 && lines.length === 1 ? lines : lines.slice(lineCount),
  );
  return [
    { ...row, cells: row.cells.map((lines) => lines.slice(0, lineCount)), lineCount },
    { ...row, cells: continuedCells, lineCount: row.lineCount - lineCount },
  ];
}
