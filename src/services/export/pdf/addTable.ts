import type { Table } from './Table';
import { splitRow, sumRowHeights, wrapHeaderRow, wrapRow, type WrappedRow } from './WrappedRow';
import { calculateColumnWidths } from './calculateColumnWidths';
import type { Paginator } from './createPaginator';
import { SECTION_TITLE_HEIGHT } from './pageLayout';
import { renderTable } from './renderTable';

/** A row is split across pages only when at least this many of its lines fit on the first. */
const MIN_SPLIT_LINE_COUNT = 8;
/** A table starts on a new page when fewer than this many of its rows fit on the current one. */
const MIN_LEADING_ROW_COUNT = 3;

/** Returns the rows that fit `height`, and the remaining ones. */
function splitRowsAtHeight(rows: WrappedRow[], height: number): [WrappedRow[], WrappedRow[]] {
  let remainingHeight = height;
  for (const [index, row] of rows.entries()) {
    // A total never stands alone on a page.
    const nextRow = rows[index + 1];
    const attachedRows = nextRow?.kind === 'total' ? [row, nextRow] : [row];
    if (sumRowHeights(attachedRows) <= remainingHeight) {
      remainingHeight -= sumRowHeights([row]);
      continue;
    }
    const { lineHeight, rowPadding } = row.textStyle;
    const fittingLineCount = Math.floor((remainingHeight - rowPadding) / lineHeight);
    const lineCount = Math.min(fittingLineCount, row.lineCount - 1);
    if (lineCount < MIN_SPLIT_LINE_COUNT) {
      return [rows.slice(0, index), rows.slice(index)];
    }
    const [firstPart, continuation] = splitRow(row, lineCount);
    return [
      [...rows.slice(0, index), firstPart],
      [continuation, ...rows.slice(index + 1)],
    ];
  }
  return [rows, []];
}

/** Adds `table` on as many pages as it needs, with its title and its header on each. */
export function addTable(paginator: Paginator, table: Table): void {
  const widths = calculateColumnWidths(table, paginator.contentWidth);
  const hasHeader = table.columns.some((column) => column.header);
  const headerRows = hasHeader ? [wrapHeaderRow(table, widths)] : [];
  const headingHeight = SECTION_TITLE_HEIGHT + sumRowHeights(headerRows);

  let rows = table.rows.map((row) => wrapRow(table, row, widths));
  const leadingHeight = headingHeight + sumRowHeights(rows.slice(0, MIN_LEADING_ROW_COUNT));
  if (leadingHeight > paginator.getRemainingHeight()) {
    paginator.startPage();
  }
  while (rows.length > 0) {
    const bodyHeight = paginator.getRemainingHeight() - headingHeight;
    const [pageRows, remainingRows] = splitRowsAtHeight(rows, bodyHeight);
    if (pageRows.length === 0) {
      throw new RangeError(`bodyHeight must fit one table row, received ${bodyHeight}`);
    }
    const html = renderTable(table, widths, [...headerRows, ...pageRows]);
    paginator.addBlock(html, headingHeight + sumRowHeights(pageRows));
    rows = remainingRows;
    if (rows.length > 0) {
      paginator.startPage();
    }
  }
}
