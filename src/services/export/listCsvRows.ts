import type { Cents } from '../../domain/money/Cents';
import type { MonthlyReport, ReportDay } from '../../domain/report/MonthlyReport';
import { listDayHours } from '../../domain/report/listDayHours';
import type { Localization } from '../../i18n/createLocalization';
import { describeMileage } from '../report/describeMileage';
import { getReceiptEntryName } from './exportFileNames';

export interface CsvRow {
  type: 'day' | 'hours' | 'allowance' | 'mileage' | 'mileageAdjustment' | 'receipt';
  date?: string | null;
  number?: number;
  description?: string | null;
  category?: string | null;
  dayType?: string | null;
  place?: string | null;
  status?: string;
  hours?: number;
  distance?: number;
  invoiceAmount?: Cents | null;
  invoiceCurrency?: string;
  amount?: Cents | null;
  currency?: string;
  file?: string | null;
}

function listDayRows(day: ReportDay, report: MonthlyReport, { t }: Localization): CsvRow[] {
  const { date } = day;
  const rows: CsvRow[] = [
    {
      type: 'day',
      date,
      description: day.note,
      category: t(`export.leaveKind.${day.leaveKind}`),
      dayType: day.dayTypeName,
      place: day.placeName,
      status: t(`common.dayStatus.${day.status}`),
      distance: day.km,
    },
  ];
  for (const { name, hours } of listDayHours(day, report)) {
    rows.push({ type: 'hours', date, category: name, hours });
  }
  if (day.allowance) {
    const { allowance, currency } = report;
    rows.push({ type: 'allowance', date, amount: allowance.dailyAmount, currency });
  }
  return rows;
}

function listMileageRows(report: MonthlyReport, localization: Localization): CsvRow[] {
  const { mileage, currency } = report;
  const date = report.days.at(-1)?.date;
  const lines = describeMileage(report, localization);
  const rows: CsvRow[] = [];
  if (mileage.km > 0) {
    const description = lines[0]?.detail;
    rows.push({ type: 'mileage', date, description, amount: mileage.baseAmount, currency });
  }
  if (mileage.adjustment !== 0) {
    const description = lines.find((line) => line.kind === 'adjustment')?.detail;
    const amount = mileage.adjustment;
    rows.push({ type: 'mileageAdjustment', date, description, amount, currency });
  }
  return rows;
}

/** No row is a total, so the hours, distance and amount columns each sum to the report's figure. */
export function listCsvRows(report: MonthlyReport, localization: Localization): CsvRow[] {
  const dayRows = report.days
    .filter((day) => day.status !== 'empty')
    .flatMap((day) => listDayRows(day, report, localization));
  const receiptRows = report.receipts.map((receipt): CsvRow => ({
    type: 'receipt',
    date: receipt.date,
    number: receipt.number,
    description: receipt.merchant,
    category: receipt.categoryName,
    invoiceAmount: receipt.invoiceAmount,
    invoiceCurrency: receipt.invoiceCurrency,
    amount: receipt.claimedAmount,
    currency: report.currency,
    file: receipt.imagePath && getReceiptEntryName(receipt, report),
  }));
  return [...dayRows, ...listMileageRows(report, localization), ...receiptRows];
}
