import { test as baseTest, expect, type BrowserContext, type Page } from '@playwright/test';
import { setReferenceTime } from '../../../dev/automation/simulatedPhone';

interface Fixtures {
  /** Set through `test.use` by tests that provoke a console error, such as a failed request. */
  allowedConsoleMessage: RegExp | null;
  /** The errors and warnings of every phone. Any that is not allowed fails the test. */
  consoleProblems: string[];
  /** The page of another phone, which has its own storage. */
  secondPage: Page;
}

async function preparePhone(context: BrowserContext, consoleProblems: string[]): Promise<void> {
  context.on('console', (message) => {
    if (['error', 'warning'].includes(message.type())) {
      consoleProblems.push(message.text());
    }
  });
  context.on('weberror', (webError) => consoleProblems.push(String(webError.error())));
  await setReferenceTime(context);
}

export const test = baseTest.extend<Fixtures>({
  allowedConsoleMessage: [null, { option: true }],

  async consoleProblems({ allowedConsoleMessage }, provideFixture) {
    const problems: string[] = [];
    await provideFixture(problems);
    const unexpectedProblems = problems.filter((problem) => !allowedConsoleMessage?.test(problem));
    expect(unexpectedProblems, 'console errors and warnings').toEqual([]);
  },

  async context({ context, consoleProblems }, provideFixture) {
    await preparePhone(context, consoleProblems);
    await provideFixture(context);
  },

  async secondPage({ browser, consoleProblems }, provideFixture) {
    const context = await browser.newContext();
    await preparePhone(context, consoleProblems);
    await provideFixture(await context.newPage());
    await context.close();
  },
});

export { expect };
