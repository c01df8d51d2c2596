import escapeHtml from 'escape-html';
import type { MonthlyReport } from '../../../domain/report/MonthlyReport';
import { capitalizeFirstLetter } from '../../../i18n/capitalizeFirstLetter';
import type { Localization } from '../../../i18n/createLocalization';
import type { PageSize } from '../../../infrastructure/device/pdfRenderer/PdfRenderer';
import { buildStylesheet } from './buildStylesheet';
import { PAGE_MARGIN, TEXT_STYLES } from './pageLayout';
import { paginateReport } from './paginateReport';
import { renderElement, renderText } from './renderElement';
import { wrapText } from './wrapText';

const PAGE_NUMBER_WIDTH = 110;

/**
 * Returns the printed report as fixed-size pages, because the phones' print engines neither number
 * pages nor reliably repeat a table header. Every receipt of `report` must be confirmed.
 */
export function buildReportHtml(
  report: MonthlyReport,
  localization: Localization,
  pageSize: PageSize,
): string {
  const { t, formatMonth, language } = localization;
  const monthName = capitalizeFirstLetter(formatMonth(report.month, 'withYear'));
  const title = [report.details.name, t('export.pdf.title'), monthName].filter(Boolean).join(' · ');
  const contentWidth = pageSize.width - 2 * PAGE_MARGIN;
  const footerLines = wrapText(title, contentWidth - PAGE_NUMBER_WIDTH, TEXT_STYLES.compact);
  const footerHeight = footerLines.length * TEXT_STYLES.compact.lineHeight;
  const contentSize = {
    width: contentWidth,
    height: pageSize.height - 2 * PAGE_MARGIN - footerHeight,
  };

  const contents = paginateReport(report, localization, contentSize);
  const pages = contents.map((content, index) => {
    const pageNumber = t('export.pdf.pageNumber', { page: index + 1, total: contents.length });
    const footer = renderElement('footer', 'compact secondary', [
      renderText('p', '', footerLines),
      renderText('p', '', pageNumber),
    ]);
    return renderElement('article', 'page', [content, footer]);
  });
  const head = `<meta charset="utf-8"><title>${escapeHtml(title)}</title><style>${buildStylesheet(pageSize)}</style>`;
  return `<!DOCTYPE html><html lang="${language}"><head>${head}</head><body>${pages.join('')}</body></html>`;
}
