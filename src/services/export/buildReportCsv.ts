import Papa from 'papaparse';
import type { MonthlyReport } from '../../domain/report/MonthlyReport';
import type { Localization } from '../../i18n/createLocalization';
import { formatDecimalAmount } from './exportFileNames';
import { listCsvRows, type CsvRow } from './listCsvRows';

const BYTE_ORDER_MARK = '\uFEFF';
const LINE_BREAK = '\r\n';
const FORMULA_START = /^\s*[=+\-@]/;

const COLUMNS: (keyof CsvRow)[] = [
  'type',
  'date',
  'number',
  'description',
  'category',
  'dayType',
  'place',
  'status',
  'hours',
  'distance',
  'invoiceAmount',
  'invoiceCurrency',
  'amount',
  'currency',
  'file',
];
const AMOUNT_COLUMNS: (keyof CsvRow)[] = ['invoiceAmount', 'amount'];
/** Always quoted, so that a spreadsheet that expects the other delimiter cannot split them. */
const USER_TEXT_COLUMNS: (keyof CsvRow)[] = ['description', 'category', 'dayType', 'place'];

/** Papa Parse's `escapeFormulae` is not used: it would also escape the amount `-27,90`. */
function formatCell(row: CsvRow, column: keyof CsvRow, decimalSeparator: string): string {
  const value = row[column] ?? '';
  if (typeof value === 'string') {
    return FORMULA_START.test(value) ? `'${value}` : value;
  }
  const decimal = AMOUNT_COLUMNS.includes(column) ? formatDecimalAmount(value) : String(value);
  return decimal.replace('.', decimalSeparator);
}

/** Returns the text of report.csv. Every receipt of `report` must be confirmed. */
export function buildReportCsv(report: MonthlyReport, localization: Localization): string {
  const { t, formatPlainNumber } = localization;
  const decimalSeparator = formatPlainNumber(0.5).includes(',') ? ',' : '.';
  const header = COLUMNS.map((column) => t(`export.columns.${column}`));
  const rows = listCsvRows(report, localization).map((row) =>
    COLUMNS.map((column) =>
      column === 'type'
        ? t(`export.rowTypes.${row.type}`)
        : formatCell(row, column, decimalSeparator),
    ),
  );
  const table = Papa.unparse([header, ...rows], {
    delimiter: decimalSeparator === ',' ? ';' : ',',
    newline: LINE_BREAK,
    quotes: COLUMNS.map((column) => USER_TEXT_COLUMNS.includes(column)),
  });
  return BYTE_ORDER_MARK + table + LINE_BREAK;
}
