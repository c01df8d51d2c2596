import type { MonthlyReport } from '../../../domain/report/MonthlyReport';
import type { Localization } from '../../../i18n/createLocalization';
import type { PageSize } from '../../../infrastructure/device/pdfRenderer/PdfRenderer';
import { addSummary } from './addSummary';
import { addTable } from './addTable';
import { buildDayTable } from './buildDayTable';
import { buildReceiptTable } from './buildReceiptTable';
import { createPaginator, type Paginator } from './createPaginator';
import type { TextStyleName } from './pageLayout';
import { buildExpenseTable } from './summaryTables';

/** Uses the first of `textStyles` that fits one page. When none does, the first one applies. */
function paginatePart(
  contentSize: PageSize,
  textStyles: TextStyleName[],
  addContent: (paginator: Paginator, textStyle: TextStyleName) => void,
): string[] {
  let preferredPages: string[] | undefined;
  for (const textStyle of textStyles) {
    const paginator = createPaginator(contentSize.width, contentSize.height);
    addContent(paginator, textStyle);
    const pages = paginator.listPages();
    // No tighter style reduces three pages to one.
    if (pages.length !== 2) {
      return pages;
    }
    preferredPages ??= pages;
  }
  return preferredPages ?? [];
}

/** Returns the content of each page. The summary, the days and the receipts each start a page. */
export function paginateReport(
  report: MonthlyReport,
  localization: Localization,
  contentSize: PageSize,
): string[] {
  const dayTable = buildDayTable(report, localization, contentSize.width);
  return [
    ...paginatePart(contentSize, ['regular', 'regularTight'], (paginator, textStyle) =>
      addSummary(paginator, report, localization, textStyle),
    ),
    ...paginatePart(contentSize, ['compact', 'compactTight', 'smallest'], (paginator, textStyle) =>
      addTable(paginator, { ...dayTable, textStyle }),
    ),
    ...paginatePart(contentSize, ['regular', 'regularTight'], (paginator, textStyle) => {
      if (report.receipts.length > 0) {
        addTable(paginator, { ...buildReceiptTable(report, localization), textStyle });
        addTable(paginator, { ...buildExpenseTable(report, localization), textStyle });
      }
    }),
  ];
}
