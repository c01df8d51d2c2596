import type { Page } from '@playwright/test';
import { openApp } from './support/phoneActions';
import { enterText, openTab, pressButton } from './support/screenActions';
import { expect, test } from './support/test';

function findVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true }).first();
}

async function createDayTypes(page: Page, names: string[]) {
  await pressButton(page, /^Day types/);
  for (const name of names) {
    await pressButton(page, 'New day type');
    await enterText(page, 'Name', name);
    await pressButton(page, 'Save');
  }
}

test.beforeEach(async ({ page }) => {
  await openApp(page, 'onboarded');
  await openTab(page, 'Settings');
});

test('acceptance 7: the month claims total(5200) − total(4800)', async ({ page }) => {
  await pressButton(page, /^Mileage/);
  await pressButton(page, 'Set rates');
  await pressButton(page, 'Add a tier');
  const firstTier = page.getByRole('group', { name: 'Tier 1' });
  await enterText(firstTier, 'Yearly distance up to', '5000');
  await enterText(firstTier, 'Rate per km', '0.6');
  const secondTier = page.getByRole('group', { name: 'Tier 2' });
  await enterText(secondTier, 'Rate per km', '0,35');
  await enterText(secondTier, 'Fixed amount', '1250');
  await pressButton(page, 'Save');
  await pressButton(page, /^Starting values/);
  await enterText(page, 'Distance already driven', '4800');
  await pressButton(page, 'Save');
  await expect(page.getByText('4,800 km before March 2027')).toBeVisible();
  await pressButton(page, 'Back');

  await openTab(page, 'Today');
  await enterText(page, 'Distance', '400');
  await pressButton(page, 'Save');
  await openTab(page, 'Preview');

  await expect(page.getByText(/^Total to claim\s*€190\.00$/)).toBeVisible();
  await expect(findVisibleText(page, '€3,070.00')).toBeVisible();
  await expect(findVisibleText(page, '−€2,880.00')).toBeVisible();
});

test('acceptance 8: German shows day.month dates and a decimal comma', async ({ page }) => {
  await pressButton(page, /^Allowance and rates/);
  await enterText(page, 'Daily allowance', '1234.50');
  await pressButton(page, 'Save');

  await pressButton(page, /^Language and currency/);
  await page.getByRole('radio', { name: 'Deutsch' }).click();
  await pressButton(page, 'Zurück');
  await openTab(page, 'Heute');

  await expect(findVisibleText(page, '18.03.2027')).toBeVisible();
  await expect(page.getByRole('switch')).toContainText('1.234,50 €');
});

test('acceptance 11: Today offers a renamed and moved day type first', async ({ page }) => {
  await createDayTypes(page, ['Course day', 'Office day']);

  await pressButton(page, 'Office day');
  await enterText(page, 'Name', 'Remote day');
  await pressButton(page, 'Save');
  await pressButton(page, 'Reorder');
  await pressButton(page, 'Move Remote day up');
  await pressButton(page, 'Done');
  await pressButton(page, 'Back');
  await openTab(page, 'Today');

  const picker = page.getByRole('group', { name: 'Day types and shortcuts' });
  await expect(picker.getByRole('radio')).toHaveText(['Remote day', 'Course day']);
});

test('dragging a handle reorders the list', async ({ page }) => {
  await createDayTypes(page, ['Course day', 'Office day']);
  await pressButton(page, 'Reorder');
  const firstRow = page.getByRole('group', { name: 'Course day' });
  const secondRow = page.getByRole('group', { name: 'Office day' });
  await firstRow.locator('svg').first().hover();
  const { x, y, height } = (await firstRow.boundingBox())!;

  // The list ignores a press until it has measured its rows. An active row grows.
  await expect(async () => {
    await page.mouse.up();
    await page.mouse.down();
    await expect
      .poll(async () => (await firstRow.boundingBox())?.height, { timeout: 1000 })
      .toBeGreaterThan(height);
  }).toPass();
  await page.mouse.move(x + 30, y + 2 * height, { steps: 8 });
  await expect.poll(async () => (await secondRow.boundingBox())?.y).toBeLessThan(y + height);
  await page.mouse.up();
  await pressButton(page, 'Done');

  await expect(page.getByRole('button', { name: / day$/ })).toHaveText([
    'Office day',
    'Course day',
  ]);
});
