import type { PageSize } from '../../../infrastructure/device/pdfRenderer/PdfRenderer';
import {
  CELL_PADDING,
  LABEL_HEIGHT,
  PAGE_MARGIN,
  SECTION_GAP,
  SECTION_TITLE_HEIGHT,
  TEXT_STYLES,
  type TextStyle,
} from './pageLayout';

const TEXT_COLOR = '#1C1917';
const SECONDARY_COLOR = '#665E57';
const DIVIDER_COLOR = '#E2DDD8';
const SHADE_COLOR = '#F6F4F2';
const ACCENT_COLOR = '#EA7600';
/** One CSS pixel. A browser rounds a thinner border up, which would make each row taller. */
const BORDER_WIDTH = 0.75;
/** A page exactly as tall as the paper can round up and cause a blank page after it. */
const PAGE_HEIGHT_TOLERANCE = 3;

function declareFont({ size, lineHeight }: TextStyle): string {
  return `font-size: ${size}pt; line-height: ${lineHeight}pt;`;
}

/** A row sets its own height, which includes the top border and the space below the text. */
function declareTextStyle([className, textStyle]: [string, TextStyle]): string {
  return `.${className} { ${declareFont(textStyle)} }
.${className} td { padding-top: ${textStyle.rowPadding / 2 - BORDER_WIDTH / 2}pt; }`;
}

export function buildStylesheet({ width, height }: PageSize): string {
  const { compact } = TEXT_STYLES;
  return `
@page { size: ${width}pt ${height}pt; margin: 0; }
* { box-sizing: border-box; margin: 0; }
body {
  color: ${TEXT_COLOR};
  font-family: 'Helvetica Neue', Roboto, Inter, Helvetica, Arial, sans-serif;
  white-space: pre;
  text-rendering: geometricPrecision;
  -webkit-text-size-adjust: none;
  -webkit-print-color-adjust: exact;
  print-color-adjust: exact;
}
.page {
  position: relative;
  width: ${width}pt;
  height: ${height - PAGE_HEIGHT_TOLERANCE}pt;
  padding: ${PAGE_MARGIN}pt ${PAGE_MARGIN}pt 0;
}
.page + .page { page-break-before: always; }
section + section { margin-top: ${SECTION_GAP}pt; }
footer {
  position: absolute;
  left: ${PAGE_MARGIN}pt;
  right: ${PAGE_MARGIN}pt;
  bottom: ${PAGE_MARGIN - compact.lineHeight - PAGE_HEIGHT_TOLERANCE}pt;
}
footer, .heading, .section-title {
  display: flex;
  justify-content: space-between;
  align-items: baseline;
  padding: 0 ${CELL_PADDING}pt;
}

${Object.entries(TEXT_STYLES).map(declareTextStyle).join('\n')}
.display { font-size: 22pt; line-height: 30pt; font-weight: 700; font-variant-numeric: normal; }
.figure { font-size: 14pt; line-height: 18pt; font-weight: 700; }
h2 { font-size: 11pt; line-height: 15pt; font-weight: 700; }
.bold, th, .total { font-weight: 600; }
.secondary, th { color: ${SECONDARY_COLOR}; }

.heading { height: 100%; border-bottom: ${2 * BORDER_WIDTH}pt solid ${ACCENT_COLOR}; }
.section-title { height: ${SECTION_TITLE_HEIGHT}pt; }
.label { height: ${LABEL_HEIGHT}pt; }
.columns { display: flex; }
.columns > div { flex: 1; min-width: 0; padding: 0 ${CELL_PADDING}pt; }
.day-counts { border-top: ${BORDER_WIDTH}pt solid ${TEXT_COLOR}; padding-top: 7.5pt; }
.day-counts > .leave { border-left: ${BORDER_WIDTH}pt solid ${DIVIDER_COLOR}; padding-left: 15pt; }
.signatures { height: 100%; padding-top: 9pt; }
.signatures > div { display: flex; flex-direction: column; justify-content: space-between; }
.signatures > div + div { margin-left: ${SECTION_GAP}pt; }
.signature-line { border-top: ${BORDER_WIDTH}pt solid ${SECONDARY_COLOR}; padding-top: 3pt; }

table { width: 100%; table-layout: fixed; border-spacing: 0; }
th, td {
  padding: 0 ${CELL_PADDING}pt;
  border-top: ${BORDER_WIDTH}pt solid ${DIVIDER_COLOR};
  text-align: left;
  vertical-align: top;
}
th { ${declareFont(compact)} padding-bottom: ${compact.rowPadding / 2}pt; vertical-align: bottom; }
.rotated {
  width: ${compact.lineHeight}pt;
  margin-left: auto;
  text-align: left;
  transform: rotate(-90deg);
}
tr:first-child > *, .total > td { border-top-color: ${TEXT_COLOR}; }
.note > td { border-top-color: transparent; }
.shaded, .total { background: ${SHADE_COLOR}; }
.number { text-align: right; }
.number, .identifier { font-variant-numeric: tabular-nums; }
`;
}
