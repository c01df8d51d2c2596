import type { PageSize } from '../../../infrastructure/device/pdfRenderer/PdfRenderer';

// Every length in this directory is in PostScript points.

const A4: PageSize = { width: 595, height: 842 };
const LETTER: PageSize = { width: 612, height: 792 };
const LETTER_REGION_CODES = ['US', 'CA'];

export const PAGE_MARGIN = 36;
export const SECTION_GAP = 22;
export const SECTION_TITLE_HEIGHT = 22;
export const CELL_PADDING = 4;
export const AMOUNT_COLUMN_WIDTH = 87;
export const LABEL_HEIGHT = 12;

export interface Font {
  size: number;
  isBold?: boolean;
}

export interface TextStyle extends Font {
  lineHeight: number;
  /** The space above and below the text of a table row, together. */
  rowPadding: number;
}

/** Each key is also a CSS class. Heights are whole CSS pixels (0.75 pt), which no browser rounds. */
export const TEXT_STYLES = {
  regular: { size: 9, lineHeight: 12, rowPadding: 9 },
  regularTight: { size: 9, lineHeight: 12, rowPadding: 4.5 },
  compact: { size: 7.5, lineHeight: 9, rowPadding: 9 },
  compactTight: { size: 7.5, lineHeight: 9, rowPadding: 4.5 },
  smallest: { size: 6.75, lineHeight: 8.25, rowPadding: 3 },
} satisfies Record<string, TextStyle>;

export type TextStyleName = keyof typeof TEXT_STYLES;

export function getPageSize(regionCode: string | null): PageSize {
  return LETTER_REGION_CODES.includes(regionCode ?? '') ? LETTER : A4;
}
