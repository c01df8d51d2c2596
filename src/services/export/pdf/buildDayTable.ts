import { getDayOfMonth, getWeekday, isWeekend } from '../../../domain/calendar/IsoDate';
import { getCategoryHours } from '../../../domain/day/editDay';
import type { MonthlyReport, ReportDay } from '../../../domain/report/MonthlyReport';
import { listDayHours } from '../../../domain/report/listDayHours';
import type { Localization } from '../../../i18n/createLocalization';
import type { Table, TableColumn, TableRow } from './Table';
import { calculateFixedWidth } from './calculateColumnWidths';

const UNCHECKED_MARK = '*';
const NO_BREAK_SPACE = '\u00A0';
/** What the day type, the place and the note need together to stay legible. */
const MIN_TEXT_COLUMNS_WIDTH = 200;
/** A longer name would make the header of a narrow column too tall. */
const MAX_HEADER_LENGTH = 30;
const MIN_CATEGORY_COLUMN_WIDTH = 28;
/** A longer note gets a full-width row under its day. */
const MAX_COLUMN_NOTE_LENGTH = 60;

interface DayColumn extends TableColumn {
  formatCell(day: ReportDay): string;
  total?: string;
}

function formatDayType({ dayTypeName, leaveKind }: ReportDay, { t }: Localization): string {
  const leaveName = leaveKind === 'none' ? null : t(`export.leaveKind.${leaveKind}`);
  return [...new Set([leaveName, dayTypeName])].filter(Boolean).join('\n');
}

function listTextColumns(localization: Localization): DayColumn[] {
  const { t, formatWeekday } = localization;
  return [
    {
      header: t('export.columns.date'),
      kind: 'identifier',
      formatCell: ({ date, status }) => {
        const dayNumber = String(getDayOfMonth(date)).padStart(2, '0');
        const mark = status === 'draft' ? UNCHECKED_MARK : '';
        return `${formatWeekday(getWeekday(date), 'short')} ${dayNumber}${mark}`;
      },
      total: t('export.pdf.total'),
    },
    {
      header: t('export.columns.dayType'),
      kind: 'text',
      weight: 3,
      formatCell: (day) => formatDayType(day, localization),
    },
    {
      header: t('export.columns.place'),
      kind: 'text',
      weight: 3,
      formatCell: (day) => day.placeName ?? '',
    },
    { header: t('export.columns.note'), kind: 'text', weight: 4, formatCell: (day) => day.note },
  ];
}

function listTotalColumns(report: MonthlyReport, localization: Localization): DayColumn[] {
  const { t, formatAmount, formatNumber } = localization;
  const { allowance, currency } = report;
  return [
    {
      header: t('export.columns.hours'),
      kind: 'number',
      formatCell: (day) => (day.totalHours > 0 ? formatNumber(day.totalHours) : ''),
      total: formatNumber(report.totalHours),
    },
    {
      header: t('common.units.kmSymbol'),
      kind: 'number',
      formatCell: (day) => (day.km > 0 ? formatNumber(day.km) : ''),
      total: formatNumber(report.mileage.km),
    },
    {
      header: t('export.columns.allowance'),
      kind: 'number',
      formatCell: (day) => (day.allowance ? formatAmount(allowance.dailyAmount, currency) : ''),
      total: formatAmount(allowance.amount, currency),
    },
  ];
}

function listCategoryColumns(
  report: MonthlyReport,
  { formatNumber }: Localization,
  isHeaderRotated: boolean,
): DayColumn[] {
  return report.hoursByCategory.map((category) => ({
    header: category.name,
    isHeaderRotated,
    minWidth: MIN_CATEGORY_COLUMN_WIDTH,
    kind: 'number',
    formatCell: (day) => {
      const hours = getCategoryHours(day.hours, category.categoryId);
      return hours > 0 ? formatNumber(hours) : '';
    },
    total: formatNumber(category.hours),
  }));
}

function createCategoryListColumn(
  report: MonthlyReport,
  { t, formatHours }: Localization,
): DayColumn {
  return {
    header: t('export.pdf.hoursByCategory'),
    kind: 'text',
    weight: 5,
    formatCell: (day) =>
      listDayHours(day, report)
        .map(({ name, hours }) => name + NO_BREAK_SPACE + formatHours(hours))
        .join('; '),
  };
}

function listDayRows(day: ReportDay, columns: DayColumn[]): TableRow[] {
  const isNoteLong = day.note.length > MAX_COLUMN_NOTE_LENGTH;
  const cells = columns.map((column) => column.formatCell(isNoteLong ? { ...day, note: '' } : day));
  const row: TableRow = { kind: isWeekend(day.date) ? 'shaded' : undefined, cells };
  return isNoteLong ? [row, { kind: 'note', cells: [cells[0] ?? '', day.note] }] : [row];
}

function assembleTable(
  report: MonthlyReport,
  localization: Localization,
  hoursColumns: DayColumn[],
): Table {
  const { t } = localization;
  const columns = [
    ...listTextColumns(localization),
    ...hoursColumns,
    ...listTotalColumns(report, localization),
  ];
  const dayRows = report.days.flatMap((day) => listDayRows(day, columns));
  const hasUncheckedDays = report.dayCounts.draft > 0;
  return {
    title: t('export.pdf.dailyActivity'),
    caption: hasUncheckedDays ? `${UNCHECKED_MARK} ${t('export.pdf.uncheckedDay')}` : '',
    textStyle: 'compact',
    columns,
    rows: [...dayRows, { kind: 'total', cells: columns.map((column) => column.total ?? '') }],
  };
}

/**
 * Gives each category a column, with a rotated header where that is needed to fit `tableWidth`.
 * More categories than fit are listed in one column.
 */
export function buildDayTable(
  report: MonthlyReport,
  localization: Localization,
  tableWidth: number,
): Table {
  if (report.hoursByCategory.every((category) => category.name.length <= MAX_HEADER_LENGTH)) {
    for (const isHeaderRotated of [false, true]) {
      const columns = listCategoryColumns(report, localization, isHeaderRotated);
      const table = assembleTable(report, localization, columns);
      if (tableWidth - calculateFixedWidth(table) >= MIN_TEXT_COLUMNS_WIDTH) {
        return table;
      }
    }
  }
  return assembleTable(report, localization, [createCategoryListColumn(report, localization)]);
}
