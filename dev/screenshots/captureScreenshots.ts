import { rm } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import { join, resolve } from 'node:path';
import type { Browser } from '@playwright/test';
import { Semaphore } from 'async-mutex';
import { buildStaticPreview } from '../automation/buildStaticPreview';
import { serveStaticPreview } from '../automation/serveStaticPreview';
import { launchChromium } from '../launchChromium';
import { createAppDriver } from './createAppDriver';
import { openDevicePage } from './openDevicePage';
import { parseOptions, type ScreenshotOptions } from './parseOptions';
import { SCENARIOS, type Scenario } from './scenarios';

const SCREENSHOTS_DIRECTORY = resolve(__dirname, '../../build/screenshots');
const MAX_CONCURRENCY = 4;

function getOutputDirectory({ language, theme, size, textScale }: ScreenshotOptions): string {
  const suffix = textScale === 1 ? '' : `-text${Math.round(textScale * 100)}`;
  return join(SCREENSHOTS_DIRECTORY, `${language}-${theme}-${size}${suffix}`);
}

/** Reports a failure through the exit code, so that the other scenarios continue. */
async function runScenario(
  browser: Browser,
  [name, captureScenario]: [string, Scenario],
  options: ScreenshotOptions,
): Promise<void> {
  const pathPrefix = join(getOutputDirectory(options), name);
  const page = await openDevicePage(browser, options);
  try {
    await captureScenario(createAppDriver(page, options.language, pathPrefix));
    console.log(`Captured ${name}`);
  } catch (error) {
    process.exitCode = 1;
    console.error(`Scenario ${name} failed:`, error instanceof Error ? error.stack : error);
    await page.screenshot({ path: `${pathPrefix}-FAILED.png` }).catch(console.error);
  } finally {
    await page.context().close();
  }
}

async function captureScreenshots(args: string[]): Promise<void> {
  const options = parseOptions(args);
  const { scenarioName } = options;
  const scenarios = Object.entries(SCENARIOS).filter(
    ([name]) => scenarioName === undefined || name === scenarioName,
  );
  if (!options.skipsBuild) {
    await buildStaticPreview();
  }
  if (scenarioName === undefined) {
    await rm(getOutputDirectory(options), { recursive: true, force: true });
  }

  const preview = await serveStaticPreview();
  const browser = await launchChromium();
  const semaphore = new Semaphore(Math.min(availableParallelism(), MAX_CONCURRENCY));
  await Promise.all(
    scenarios.map((scenario) =>
      semaphore.runExclusive(() => runScenario(browser, scenario, options)),
    ),
  );
  await Promise.all([browser.close(), preview.close()]);
  console.log(`Screenshots are in ${getOutputDirectory(options)}`);
}

captureScreenshots(process.argv.slice(2)).catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
