import { SECTION_GAP } from './pageLayout';

/** Stacks blocks of known height on pages, with `SECTION_GAP` between two blocks. */
export interface Paginator {
  contentWidth: number;
  /** Returns the height of the tallest block that still fits on the current page. */
  getRemainingHeight(): number;
  /** Adds the block to the current page, or to a new one when it does not fit. */
  addBlock(html: string, height: number): void;
  /** Does nothing while the current page is empty. */
  startPage(): void;
  /** Returns the HTML of each page's content. */
  listPages(): string[];
}

export function createPaginator(contentWidth: number, contentHeight: number): Paginator {
  const finishedPages: string[] = [];
  let currentPage = '';
  let remainingHeight = contentHeight;

  function startPage(): void {
    if (currentPage !== '') {
      finishedPages.push(currentPage);
      currentPage = '';
      remainingHeight = contentHeight;
    }
  }

  return {
    contentWidth,
    getRemainingHeight: () => remainingHeight,
    addBlock(html, height) {
      if (height > remainingHeight) {
        startPage();
      }
      currentPage += `<section style="height:${height}pt">${html}</section>`;
      remainingHeight -= height + SECTION_GAP;
    },
    startPage,
    listPages: () => [...finishedPages, currentPage].filter((page) => page !== ''),
  };
}
