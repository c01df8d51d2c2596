import type { Table } from './Table';
import { sumRowHeights, type WrappedRow } from './WrappedRow';
import { renderElement, renderText } from './renderElement';

function renderCells({ columns }: Table, { kind, cells }: WrappedRow): string[] {
  if (kind === 'note') {
    const [label = [], note = []] = cells;
    return [
      renderText('td', 'identifier secondary', label),
      `<td colspan="${columns.length - 1}">${renderText('p', '', note)}</td>`,
    ];
  }
  return columns.map((column, index) => {
    if (kind === 'header' && column.isHeaderRotated) {
      return renderElement('th', '', [renderText('div', 'rotated', column.header ?? '')]);
    }
    return renderText(kind === 'header' ? 'th' : 'td', column.kind, cells[index] ?? []);
  });
}

function renderRow(table: Table, row: WrappedRow): string {
  const attributes = `class="${row.kind ?? ''}" style="height:${sumRowHeights([row])}pt"`;
  return `<tr ${attributes}>${renderCells(table, row).join('')}</tr>`;
}

export function renderSectionTitle(title: string, caption = ''): string {
  return renderElement('div', 'section-title', [
    renderText('h2', '', title),
    renderText('p', 'compact secondary', caption),
  ]);
}

/** Returns the title of `table`, followed by `rows` in columns of `widths`. */
export function renderTable(table: Table, widths: number[], rows: WrappedRow[]): string {
  const children = [
    ...widths.map((width) => `<col style="width:${width.toFixed(2)}pt">`),
    ...rows.map((row) => renderRow(table, row)),
  ];
  const titleHtml = renderSectionTitle(table.title, table.caption);
  return titleHtml + renderElement('table', table.textStyle, children);
}
