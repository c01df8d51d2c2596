import type { BrowserContext, BrowserContextOptions, Page } from '@playwright/test';
import { DATA_SET_PARAMETER, type DataSet } from '../preview/PreviewApi';

export const PHONE_CONTEXT_OPTIONS = {
  viewport: { width: 390, height: 844 },
  locale: 'en-GB',
  timezoneId: 'Europe/Paris',
} satisfies BrowserContextOptions;

const REFERENCE_TIME = '2027-03-18T09:41:00+01:00';

/** Sets the clock of every page in `context` to Thursday 18 March 2027. Time keeps running. */
export async function setReferenceTime(context: BrowserContext): Promise<void> {
  await context.clock.setSystemTime(REFERENCE_TIME);
}

async function waitForFirstScreen(page: Page): Promise<void> {
  await page.locator('.phone-screen').getByText(/\S/).filter({ visible: true }).first().waitFor();
}

/** Starts the app on `dataSet`, replacing the page's data. The context needs a `baseURL`. */
export async function openApp(page: Page, dataSet: DataSet = 'empty'): Promise<void> {
  await page.goto(`/?${DATA_SET_PARAMETER}=${dataSet}`);
  await waitForFirstScreen(page);
}

/** Starts the app again on the data that it has stored. */
export async function restartApp(page: Page): Promise<void> {
  await page.reload();
  await waitForFirstScreen(page);
}
