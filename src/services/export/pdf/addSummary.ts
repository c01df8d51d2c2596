import type { MonthlyReport } from '../../../domain/report/MonthlyReport';
import { capitalizeFirstLetter } from '../../../i18n/capitalizeFirstLetter';
import type { Localization } from '../../../i18n/createLocalization';
import { addTable } from './addTable';
import type { Paginator } from './createPaginator';
import {
  CELL_PADDING,
  LABEL_HEIGHT,
  SECTION_TITLE_HEIGHT,
  TEXT_STYLES,
  type TextStyleName,
} from './pageLayout';
import { renderElement, renderText } from './renderElement';
import { renderSectionTitle } from './renderTable';
import { buildClaimTable, buildHoursTable, buildMileageTable } from './summaryTables';
import { wrapText } from './wrapText';

const HEADING_HEIGHT = 54;
const DAY_COUNTS_HEIGHT = SECTION_TITLE_HEIGHT + 36;
const SIGNATURES_HEIGHT = 72;

const DETAIL_FIELDS = ['name', 'organisation', 'vehicle'] as const;
const DAY_COUNT_KINDS = ['checked', 'draft', 'empty', 'leave', 'recovery'] as const;

function renderHeading(report: MonthlyReport, localization: Localization): string {
  const { t, formatAmount, formatMonth } = localization;
  return renderElement('header', 'heading', [
    renderElement('div', '', [
      renderText('p', 'regular secondary', t('export.pdf.title')),
      renderText('h1', 'display', capitalizeFirstLetter(formatMonth(report.month, 'withYear'))),
    ]),
    renderElement('div', 'number', [
      renderText('p', 'regular secondary', t('export.pdf.grandTotal')),
      renderText('p', 'display', formatAmount(report.grandTotal, report.currency)),
    ]),
  ]);
}

function addDetails(paginator: Paginator, { details }: MonthlyReport, { t }: Localization): void {
  const { regular } = TEXT_STYLES;
  const fields = DETAIL_FIELDS.filter((field) => details[field] !== '');
  if (fields.length === 0) {
    return;
  }
  const textWidth = paginator.contentWidth / fields.length - 2 * CELL_PADDING;
  const values = fields.map((field) => ({
    label: t(`export.pdf.details.${field}`),
    lines: wrapText(details[field], textWidth, { ...regular, isBold: true }),
  }));
  const columns = values.map(({ label, lines }) =>
    renderElement('div', '', [
      renderText('p', 'compact secondary label', label),
      renderText('p', 'regular bold', lines),
    ]),
  );
  const lineCount = Math.max(...values.map(({ lines }) => lines.length));
  paginator.addBlock(
    renderElement('div', 'columns', columns),
    LABEL_HEIGHT + lineCount * regular.lineHeight,
  );
}

function renderDayCounts({ dayCounts }: MonthlyReport, { t, formatNumber }: Localization): string {
  const columns = DAY_COUNT_KINDS.map((kind) =>
    renderElement('div', kind, [
      renderText('p', 'figure', formatNumber(dayCounts[kind])),
      renderText(
        'p',
        'compact secondary',
        t(`export.pdf.dayCounts.${kind}`, { count: dayCounts[kind] }),
      ),
    ]),
  );
  return (
    renderSectionTitle(t('export.pdf.days')) + renderElement('div', 'columns day-counts', columns)
  );
}

function renderSignatures({ t }: Localization): string {
  const boxes = [t('export.pdf.claimant'), t('export.pdf.approver')].map((role) =>
    renderElement('div', '', [
      renderText('p', 'regular bold', role),
      renderText('p', 'compact secondary signature-line', t('export.pdf.dateAndSignature')),
    ]),
  );
  return renderElement('div', 'columns signatures', boxes);
}

export function addSummary(
  paginator: Paginator,
  report: MonthlyReport,
  localization: Localization,
  textStyle: TextStyleName,
): void {
  paginator.addBlock(renderHeading(report, localization), HEADING_HEIGHT);
  addDetails(paginator, report, localization);
  for (const buildTable of [buildClaimTable, buildMileageTable, buildHoursTable]) {
    addTable(paginator, { ...buildTable(report, localization), textStyle });
  }
  paginator.addBlock(renderDayCounts(report, localization), DAY_COUNTS_HEIGHT);
  paginator.addBlock(renderSignatures(localization), SIGNATURES_HEIGHT);
}
