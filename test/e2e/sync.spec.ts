import { openApp, setCameraImage } from './support/phoneActions';
import { getField, openTab, pressButton } from './support/screenActions';
import { expect, test } from './support/test';

// The app asks the server for each file before uploading it, and Chromium logs every 404.
test.use({ allowedConsoleMessage: /status of 404/ });

async function syncNow(page) {
  await openTab(page, 'Settings');
  await pressButton(page, /^Sync/);
  await Promise.all([page.waitForResponse(/\/sync/), pressButton(page, 'Sync now')]);
  await expect(page.getByRole('status')).toContainText('Up to date');
  await pressButton(page, 'Back');
}

async function archiveFebruary(page) {
  await openTab(page, 'Preview');
  await pressButton(page, 'Previous month');
  await page.getByText('February 2027').waitFor();
  await pressButton(page, 'Archive month');
  await pressButton(page, 'Not now');
  await pressButton(page, 'Next month');
}

async function pairNewPhone(firstPhone, newPhone) {
  await openTab(firstPhone, 'Settings');
  await pressButton(firstPhone, /^Sync/);
  await firstPhone.getByRole('switch', { name: 'Sync this phone' }).click();
  await expect(firstPhone.getByRole('status')).toContainText('Up to date');
  await pressButton(firstPhone, /^Add a device/);
  const buffer = await firstPhone.getByRole('img', { name: 'QR code' }).screenshot();
  await pressButton(firstPhone, 'Back');
  await pressButton(firstPhone, 'Back');

  await openApp(newPhone, 'empty');
  await setCameraImage(newPhone, { mimeType: 'image/png', buffer });
  await pressButton(newPhone, 'I already use Mensio');
  await pressButton(newPhone, /^Join another device/);
  await pressButton(newPhone, 'Scan the QR code');
  await syncNow(newPhone);
}

test('two paired phones hold the same data', async ({ page, secondPage }) => {
  test.slow();
  await openApp(page, 'sample');
  await archiveFebruary(page);

  await pairNewPhone(page, secondPage);

  await test.step('a day arrives', async () => {
    await openTab(secondPage, 'Today');
    await expect(getField(secondPage, 'Hours for Teaching')).toHaveValue('5.5');
  });
  await test.step('a receipt arrives with its image', async () => {
    await openTab(secondPage, 'Receipts');
    await pressButton(secondPage, /^Gare Centrale/);
    await expect(secondPage.getByRole('button', { name: 'Enlarge photo' })).toBeVisible();
  });
  await test.step('a deletion reaches the first phone', async () => {
    await pressButton(secondPage, /^Delete/);
    await secondPage.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
    await syncNow(secondPage);
    await syncNow(page);
    await openTab(page, 'Receipts');
    await expect(page.getByRole('button', { name: /^Bureau Plus/ })).toBeVisible();
    await expect(page.getByRole('button', { name: /^Gare Centrale/ })).toHaveCount(0);
  });
  await test.step('an archive arrives', async () => {
    await openTab(secondPage, 'Month');
    await pressButton(secondPage, 'Previous month');
    await expect(secondPage.getByRole('button', { name: /February.* is archived/ })).toBeVisible();
  });
  await test.step("the first phone's rates are intact", async () => {
    await openTab(page, 'Settings');
    await expect(page.getByRole('button', { name: /^Allowance and rates/ })).toContainText(
      '€18.50',
    );
  });
});
