import type { Page } from '@playwright/test';

const IDLE_DURATION_MS = 120;
const MAX_TOAST_DURATION_MS = 6_000;
/** Scrolling by less than this reveals only the bottom padding. */
const MIN_SCROLL_DISTANCE_PX = 24;

/** Waits until the document has not changed for `IDLE_DURATION_MS` and its images are decoded. */
function waitForStablePage(page: Page): Promise<void> {
  return page.evaluate(async (idleDurationMs) => {
    let hasChanged = true;
    const observer = new MutationObserver(() => (hasChanged = true));
    observer.observe(document.body, { subtree: true, childList: true, attributes: true });
    while (hasChanged) {
      hasChanged = false;
      await new Promise((resolve) => setTimeout(resolve, idleDurationMs));
    }
    observer.disconnect();
    const loadedImages = Array.from(document.images).filter((image) => image.complete);
    await Promise.allSettled(loadedImages.map((image) => image.decode()));
  }, IDLE_DURATION_MS);
}

/** Scrolls the topmost overflowing view and returns the distance in pixels. */
function scrollToEdge(page: Page, edge: 'top' | 'end'): Promise<number> {
  return page.evaluate((isEnd) => {
    const root = document.querySelector('[aria-modal=true]') ?? document.body;
    const view = Array.from(root.querySelectorAll('div:not([aria-hidden=true] *)')).findLast(
      (element) =>
        element.scrollHeight > element.clientHeight &&
        getComputedStyle(element).overflowY === 'auto',
    );
    if (!view) {
      return 0;
    }
    const previousOffset = view.scrollTop;
    view.scrollTop = isEnd ? view.scrollHeight : 0;
    return Math.abs(view.scrollTop - previousOffset);
  }, edge === 'end');
}

/** Saves `<basePath>.png`. */
export async function saveScreenshot(page: Page, basePath: string): Promise<void> {
  await waitForStablePage(page);
  await page.screenshot({ path: `${basePath}.png`, animations: 'disabled' });
}

/** Lets any toast expire, then saves `<basePath>.png` and, if it scrolls, `<basePath>-end.png`. */
export async function saveScrolledScreenshots(page: Page, basePath: string): Promise<void> {
  await page.clock.fastForward(MAX_TOAST_DURATION_MS);
  await scrollToEdge(page, 'top');
  await saveScreenshot(page, basePath);
  if ((await scrollToEdge(page, 'end')) >= MIN_SCROLL_DISTANCE_PX) {
    // A virtualised list grows while it measures the rows that come into view.
    do {
      await waitForStablePage(page);
    } while ((await scrollToEdge(page, 'end')) > 0);
    await saveScreenshot(page, `${basePath}-end`);
  }
  await scrollToEdge(page, 'top');
}
