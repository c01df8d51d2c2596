import type { TextStyleName } from './pageLayout';

export interface TableColumn {
  /** The table has no header row when no column has a header. */
  header?: string;
  /** A rotated header is one line that reads upwards, and does not widen its column. */
  isHeaderRotated?: boolean;
  /** Also the CSS class of the column's cells. */
  kind: 'text' | 'secondary' | 'identifier' | 'number';
  /**
   * The column's share of the width that fixed columns leave. A column without a weight is fixed:
   * it is as wide as its widest cell, and never wraps.
   */
  weight?: number;
  minWidth?: number;
}

export interface TableRow {
  cells: string[];
  /** Also the CSS class of the row. A `note` has two cells; the second spans the other columns. */
  kind?: 'header' | 'shaded' | 'note' | 'total';
}

export interface Table {
  title: string;
  /** A short remark beside the title, such as the meaning of a mark. */
  caption?: string;
  textStyle: TextStyleName;
  columns: TableColumn[];
  rows: TableRow[];
}
