import { openApp, setCameraImage } from './support/phoneActions';
import { expect, test } from './support/test';

function clickButton(page, name) {
  return page.getByRole('button', { name, exact: true }).click();
}

function openTab(page, name) {
  return page.getByRole('tab', { name }).click();
}

async function syncNow(page) {
  await openTab(page, 'Settings');
  await clickButton(page, /^Sync/);
  await Promise.all([page.waitForResponse(/\/sync/), clickButton(page, 'Sync now')]);
  await expect(page.getByRole('status')).toContainText('Up to date');
  await clickButton(page, 'Back');
}

async function archiveFebruary(page) {
  await openTab(page, 'Preview');
  await clickButton(page, 'Previous month');
  await page.getByText('February 2027').waitFor();
  await clickButton(page, 'Archive month');
  await clickButton(page, 'Not now');
  await clickButton(page, 'Next month');
}

async function pairNewPhone(firstPhone, newPhone) {
  await openTab(firstPhone, 'Settings');
  await clickButton(firstPhone, /^Sync/);
  await firstPhone.getByRole('switch', { name: 'Sync this phone' }).click();
  await expect(firstPhone.getByRole('status')).toContainText('Up to date');
  await clickButton(firstPhone, /^Add a device/);
  const buffer = await firstPhone.getByRole('img', { name: 'QR code' }).screenshot();
  await clickButton(firstPhone, 'Back');
  await clickButton(firstPhone, 'Back');

  await openApp(newPhone, 'empty');
  await setCameraImage(newPhone, { mimeType: 'image/png', buffer });
  await clickButton(newPhone, 'I already use Mensio');
  await clickButton(newPhone, /^Join another device/);
  await clickButton(newPhone, 'Scan the QR code');
  await syncNow(newPhone);
}

test('two paired phones hold the same data', async ({ page, secondPage }) => {
  await openApp(page, 'sample');
  await archiveFebruary(page);

  await pairNewPhone(page, secondPage);

  await test.step('a day arrives', async () => {
    await openTab(secondPage, 'Today');
    await expect(secondPage.getByRole('textbox', { name: 'Hours for Teaching' })).toHaveValue(
      '5.5',
    );
  });
  await test.step('a receipt arrives with its image', async () => {
    await openTab(secondPage, 'Receipts');
    await clickButton(secondPage, /^Gare Centrale/);
    await expect(secondPage.getByRole('button', { name: 'Enlarge photo' })).toBeVisible();
  });
  await test.step('a deletion reaches the first phone', async () => {
    await clickButton(secondPage, /^Delete/);
    await secondPage.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
    await syncNow(secondPage);
    await syncNow(page);
    await openTab(page, 'Receipts');
    await expect(page.getByRole('button', { name: /^Bureau Plus/ })).toBeVisible();
    await expect(page.getByRole('button', { name: /^Gare Centrale/ })).toHaveCount(0);
  });
  await test.step('an archive arrives', async () => {
    await openTab(secondPage, 'Month');
    await clickButton(secondPage, 'Previous month');
    await expect(secondPage.getByRole('button', { name: /February.* is archived/ })).toBeVisible();
  });
  await test.step("the first phone's rates are intact", async () => {
    await openTab(page, 'Settings');
    await expect(page.getByRole('button', { name: /^Allowance and rates/ })).toContainText(
      '€18.50',
    );
  });
});
