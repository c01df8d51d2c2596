import type { MonthlyReport } from '../../../domain/report/MonthlyReport';
import type { Localization } from '../../../i18n/createLocalization';
import { describeMileage } from '../../report/describeMileage';
import type { Table, TableColumn } from './Table';
import { AMOUNT_COLUMN_WIDTH } from './pageLayout';

/** More categories are set side by side, so that the signatures stay on the first page. */
const MAX_SINGLE_COLUMN_CATEGORY_COUNT = 5;

const NAME_AND_VALUE_COLUMNS: TableColumn[] = [{ kind: 'text', weight: 1 }, { kind: 'number' }];
const CALCULATION_COLUMNS: TableColumn[] = [
  { kind: 'text', weight: 2 },
  { kind: 'secondary', weight: 3 },
  { kind: 'number', minWidth: AMOUNT_COLUMN_WIDTH },
];

export function buildClaimTable(report: MonthlyReport, localization: Localization): Table {
  const { t, formatAmount, formatDistance } = localization;
  const { allowance, mileage, expenses, currency } = report;
  const allowanceFormula = t('export.pdf.allowanceFormula', {
    count: allowance.dayCount,
    amount: formatAmount(allowance.dailyAmount, currency),
  });
  const parts: [string, string, number][] = [
    [t('export.pdf.allowance'), allowanceFormula, allowance.amount],
    [t('export.pdf.mileage'), formatDistance(mileage.km), mileage.amount],
    [
      t('export.pdf.receipts'),
      t('export.pdf.receiptCount', { count: expenses.receiptCount }),
      expenses.amount,
    ],
  ];
  const grandTotal = formatAmount(report.grandTotal, currency);
  return {
    title: t('export.pdf.summary'),
    textStyle: 'regular',
    columns: CALCULATION_COLUMNS,
    rows: [
      ...parts.map(([label, detail, amount]) => ({
        cells: [label, detail, formatAmount(amount, currency)],
      })),
      { kind: 'total', cells: [t('export.pdf.grandTotal'), '', grandTotal] },
    ],
  };
}

export function buildMileageTable(report: MonthlyReport, localization: Localization): Table {
  return {
    title: localization.t('export.pdf.mileageCalculation'),
    textStyle: 'regular',
    columns: CALCULATION_COLUMNS,
    rows: describeMileage(report, localization).map(({ kind, label, detail, value }) => ({
      kind: kind === 'amount' ? 'total' : undefined,
      cells: [label, detail ?? '', value],
    })),
  };
}

export function buildHoursTable(report: MonthlyReport, { t, formatHours }: Localization): Table {
  const heading = { title: t('export.pdf.hoursByCategory'), textStyle: 'regular' } as const;
  const entries = report.hoursByCategory.map(({ name, hours }) => [name, formatHours(hours)]);
  const totalHours = formatHours(report.totalHours);
  if (entries.length <= MAX_SINGLE_COLUMN_CATEGORY_COUNT) {
    return {
      ...heading,
      columns: NAME_AND_VALUE_COLUMNS,
      rows: [
        ...entries.map((cells) => ({ cells })),
        { kind: 'total', cells: [t('export.pdf.total'), totalHours] },
      ],
    };
  }
  const rowCount = Math.ceil(entries.length / 2);
  return {
    ...heading,
    columns: [...NAME_AND_VALUE_COLUMNS, { kind: 'text', weight: 0.1 }, ...NAME_AND_VALUE_COLUMNS],
    rows: [
      ...entries.slice(0, rowCount).map((leftCells, index) => ({
        cells: [...leftCells, '', ...(entries[rowCount + index] ?? [])],
      })),
      { kind: 'total', cells: [t('export.pdf.total'), '', '', '', totalHours] },
    ],
  };
}

export function buildExpenseTable(report: MonthlyReport, { t, formatAmount }: Localization): Table {
  const { expensesByCategory, expenses, currency } = report;
  return {
    title: t('export.pdf.expensesByCategory'),
    textStyle: 'regular',
    columns: NAME_AND_VALUE_COLUMNS,
    rows: [
      ...expensesByCategory.map(({ name, amount }) => ({
        cells: [name, formatAmount(amount, currency)],
      })),
      { kind: 'total', cells: [t('export.pdf.total'), formatAmount(expenses.amount, currency)] },
    ],
  };
}
