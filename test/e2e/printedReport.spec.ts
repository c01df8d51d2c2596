import { listMonthDates } from '../../src/domain/calendar/IsoMonth';
import { LANGUAGES } from '../../src/domain/preferences/Language';
import { updatePreferences } from '../../src/services/preferences/preferences';
import { createCategoryFixture, createDayEntryFixture } from '../support/fixtures';
import {
  createReportContext,
  exportAndUnzip,
  REPORT_MONTH,
  saveReceiptsWithFiles,
} from '../support/reportContext';
import { seedRecords } from '../support/seedRecords';
import { expect, test } from './support/test';

const CATEGORY_IDS = [...'ABCDEFGHIJKLMN'];

function createLongText(length) {
  return ''.padEnd(length, 'Visite à Saint-Étienne, Щоденник, WWWWWWWWWWWWWWWWWWWWWWWWWWWWWW ');
}

/** Returns the HTML of a month whose names, notes and amounts are at their limits. */
async function buildLongReportHtml(language) {
  const context = await createReportContext();
  const name = createLongText(120);
  const categories = CATEGORY_IDS.map((id) => createCategoryFixture({ id, name }));
  const days = listMonthDates(REPORT_MONTH).map((date, index) =>
    createDayEntryFixture({
      date,
      hours: [{ categoryId: CATEGORY_IDS[index % CATEGORY_IDS.length], hours: 23.75 }],
      km: 4999.99,
      note: createLongText(index % 10 === 0 ? 2000 : 50),
    }),
  );
  const receipts = CATEGORY_IDS.map((id) => ({
    id,
    merchant: createLongText(300),
    invoiceAmount: 999_999_999,
    claimedAmount: 999_999_999,
  }));
  await updatePreferences(context, { language });
  await seedRecords(context, {
    reportDetails: [{ id: 'default', name, organisation: name, vehicle: name }],
    category: categories,
    dayEntry: days,
  });
  await saveReceiptsWithFiles(context, receipts);
  return (await exportAndUnzip(context)).html;
}

function listOverflowingText(elements) {
  return elements
    .filter((element) => {
      const footer = element.closest('.page').querySelector('footer');
      return (
        element.scrollWidth > element.clientWidth ||
        element.getBoundingClientRect().bottom > footer.getBoundingClientRect().top
      );
    })
    .map((element) => element.textContent);
}

for (const language of LANGUAGES) {
  test(`the printed report keeps all text inside its cell and page: ${language}`, async ({
    page,
  }) => {
    await page.setContent(await buildLongReportHtml(language));

    const blocks = page.locator('section, section p, td');

    await expect(blocks.first()).toBeVisible();
    expect(await blocks.evaluateAll(listOverflowingText)).toEqual([]);
  });
}

test('the printed report has as many sheets as its footer says', async ({ page }) => {
  await page.setContent(await buildLongReportHtml('en'));

  const pdf = await page.pdf({ preferCSSPageSize: true });

  const sheetCount = pdf.toString('latin1').match(/\/Type \/Page\b/g).length;
  await expect(page.locator('footer').first()).toHaveText(new RegExp(`Page 1 of ${sheetCount}$`));
});
