import { stallDatabase } from '../../dev/screenshots/deviceFaults';
import { openApp, restartApp } from './support/phoneActions';
import { enterText, getField, openTab, pressButton } from './support/screenActions';
import { expect, test } from './support/test';

async function completeOnboarding(page) {
  await openApp(page, 'empty');
  await pressButton(page, 'Continue');
  await pressButton(page, 'Continue');
  await enterText(page, 'First category', 'Teaching');
  await pressButton(page, 'Get started');
}

async function enterHours(page, teachingHours, adminHours) {
  await pressButton(page, 'Add a category');
  await enterText(page, 'Name', 'Admin');
  await pressButton(page, 'Add');
  await enterText(page, 'Hours for Teaching', teachingHours);
  await enterText(page, 'Hours for Admin', adminHours);
}

/** Returns a function that reads how many taps the page has received since this call. */
async function startTapCounter(page) {
  await page.evaluate(() => {
    window.tapCount = 0;
    window.addEventListener('pointerdown', () => window.tapCount++, true);
  });
  return () => page.evaluate(() => window.tapCount);
}

test('acceptance 1: a fresh install has empty days and no receipts', async ({ page }) => {
  await completeOnboarding(page);

  await openTab(page, 'Month');
  await expect(page.getByRole('button', { name: /March 2027, Empty$/ })).toHaveCount(31);
  await openTab(page, 'Receipts');
  await expect(page.getByText('No receipts this month')).toBeVisible();
});

test('acceptance 2: a saved day is a draft and counts in the calendar total', async ({ page }) => {
  await completeOnboarding(page);
  await enterHours(page, '7.5', '0.5');

  await pressButton(page, 'Save');
  await openTab(page, 'Month');

  await expect(page.getByRole('group', { name: /^Total, 8\sh$/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /18 March 2027, Draft, 8\sh/ })).toBeVisible();
});

test('acceptance 3: editing a checked day returns it to draft', async ({ page }) => {
  await completeOnboarding(page);
  await pressButton(page, 'Increase Teaching');
  await pressButton(page, 'Mark checked');
  await expect(page.getByRole('status')).toHaveText('Checked');

  await pressButton(page, 'Increase Teaching');

  await expect(page.getByRole('status')).toHaveText('Draft');
});

test('acceptance 4: more than 24 hours blocks Save', async ({ page }) => {
  await completeOnboarding(page);
  await enterHours(page, '20', '5');

  await pressButton(page, 'Save');

  await expect(page.getByRole('alert').last()).toHaveText('Not saved (18 Mar): Total exceeds 24 h');
  await openTab(page, 'Month');
  await expect(page.getByRole('group', { name: /^Total, 0\sh$/ })).toBeVisible();
});

test('a saved day survives a restart', async ({ page }) => {
  await completeOnboarding(page);
  await enterText(page, 'Hours for Teaching', '7:45');
  await pressButton(page, 'Save');
  await expect(page.getByRole('alert')).toHaveText('Day saved');

  await restartApp(page);

  await expect(getField(page, 'Hours for Teaching')).toHaveValue('7.75');
});

test('a swipe saves the day and opens the next one', async ({ page }) => {
  await completeOnboarding(page);
  await pressButton(page, 'Increase Teaching');
  const { y } = await page.getByRole('heading', { name: 'Hours' }).boundingBox();

  await page.mouse.move(280, y);
  await page.mouse.down();
  await page.mouse.move(60, y, { steps: 10 });
  await page.mouse.up();

  await expect(page.getByRole('heading', { name: 'Friday' })).toBeVisible();
  await expect(page.getByRole('button', { name: /18 March 2027, Draft/ })).toBeVisible();
});

test('holding a stepper button repeats the step', async ({ page }) => {
  await completeOnboarding(page);

  await page.getByRole('button', { name: 'Increase Teaching' }).hover();
  await page.mouse.down();

  await expect(getField(page, 'Hours for Teaching')).toHaveValue(/^[1-9]/);
});

test('a long press selects days for the multi-day sheet', async ({ page }) => {
  await openApp(page, 'sample');
  await openTab(page, 'Month');

  await page.getByRole('button', { name: /22 March/ }).hover();
  await page.mouse.down();
  await page.getByRole('heading', { name: '1 day selected' }).waitFor();
  await page.mouse.up();
  await page.getByRole('checkbox', { name: /23 March/ }).click();
  await pressButton(page, 'Apply to 2 days');

  await expect(page.getByRole('button', { name: /2[23] March 2027, Draft/ })).toHaveCount(2);
});

test('a day of the previous month takes no tap under the new title', async ({ page }) => {
  await openApp(page, 'onboarded');
  await openTab(page, 'Month');
  const dayCell = page.getByRole('button', { name: /10 March/ });
  await dayCell.waitFor();
  await stallDatabase(page);

  await pressButton(page, 'Next month');

  await expect(dayCell.click({ timeout: 3_000 })).rejects.toThrow('intercepts pointer events');
});

test('a usual day is logged and checked in two taps from launch', async ({ page }) => {
  await openApp(page, 'sample');
  await pressButton(page, 'Clear');
  await expect(page.getByRole('status')).toHaveText('Empty');
  await restartApp(page);
  const getTapCount = await startTapCounter(page);

  await page.getByRole('radio', { name: 'Course day' }).click();
  await pressButton(page, 'Mark checked');

  await expect(page.getByRole('button', { name: /18 March 2027, Checked, 8\sh/ })).toBeVisible();
  expect(await getTapCount()).toBe(2);
});

test('a month is filled and checked in four taps from the Month tab', async ({ page }) => {
  await openApp(page, 'sample');
  await openTab(page, 'Month');
  await pressButton(page, 'Next month');
  await page.getByRole('heading', { name: 'April' }).waitFor();
  const getTapCount = await startTapCounter(page);

  await pressButton(page, 'Fill month');
  await pressButton(page, 'Fill 22 days');
  await pressButton(page, '22 days to check');
  await pressButton(page, 'Mark all checked');

  await expect(page.getByRole('heading', { name: 'Every day is checked' })).toBeVisible();
  expect(await getTapCount()).toBe(4);
});
