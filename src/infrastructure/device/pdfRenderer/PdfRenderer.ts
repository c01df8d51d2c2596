/** In PostScript points: A4 is 595 × 842. */
export interface PageSize {
  width: number;
  height: number;
}

export interface PdfRenderer {
  /** Renders `html` without page margins and returns the URI of a temporary PDF file. */
  renderPdf(html: string, pageSize: PageSize): Promise<string>;
}
