import type { MonthlyReport } from '../../../domain/report/MonthlyReport';
import { sumNumbers } from '../../../domain/sumNumbers';
import type { Localization } from '../../../i18n/createLocalization';
import { formatReceiptNumber } from '../exportFileNames';
import type { Table, TableRow } from './Table';
import { AMOUNT_COLUMN_WIDTH } from './pageLayout';

const NO_FILE_MARK = '*';
const DATE_COLUMN_WIDTH = 70;

function buildTotalRow(report: MonthlyReport, { t, formatAmount }: Localization): TableRow {
  const { receipts, currency, expenses, warnings } = report;
  // Invoices in different currencies have no sum.
  const invoiceTotal =
    warnings.foreignInvoiceReceiptIds.length === 0
      ? formatAmount(sumNumbers(receipts.map((receipt) => receipt.invoiceAmount ?? 0)), currency)
      : '';
  const claimedTotal = formatAmount(expenses.amount, currency);
  return { kind: 'total', cells: [t('export.pdf.total'), '', '', '', invoiceTotal, claimedTotal] };
}

export function buildReceiptTable(report: MonthlyReport, localization: Localization): Table {
  const { t, formatAmount, formatDate } = localization;
  const receiptRows = report.receipts.map((receipt) => ({
    cells: [
      formatReceiptNumber(receipt, report) + (receipt.imagePath ? '' : NO_FILE_MARK),
      receipt.date ? formatDate(receipt.date, 'numeric') : '',
      receipt.merchant,
      receipt.categoryName ?? t('export.unknownCategory'),
      formatAmount(receipt.invoiceAmount ?? 0, receipt.invoiceCurrency),
      formatAmount(receipt.claimedAmount ?? 0, report.currency),
    ],
  }));
  const hasReceiptsWithoutFile = report.warnings.receiptIdsWithoutFile.length > 0;
  return {
    title: t('export.pdf.receipts'),
    caption: hasReceiptsWithoutFile ? `${NO_FILE_MARK} ${t('export.pdf.withoutFile')}` : '',
    textStyle: 'regular',
    columns: [
      { header: t('export.columns.number'), kind: 'identifier' },
      { header: t('export.columns.date'), kind: 'identifier', minWidth: DATE_COLUMN_WIDTH },
      { header: t('export.columns.merchant'), kind: 'text', weight: 2 },
      { header: t('export.columns.category'), kind: 'text', weight: 1 },
      { header: t('export.columns.invoiceAmount'), kind: 'number', minWidth: AMOUNT_COLUMN_WIDTH },
      { header: t('export.columns.amount'), kind: 'number', minWidth: AMOUNT_COLUMN_WIDTH },
    ],
    rows: [...receiptRows, buildTotalRow(report, localization)],
  };
}
