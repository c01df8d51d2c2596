import { createTestContext } from '../../../../test/support/createTestContext';
import {
  createCategoryFixture,
  createDayEntryFixture,
  createReceiptFixture,
} from '../../../../test/support/fixtures';
import {
  createReportContext,
  exportAndUnzip,
  REPORT_MONTH,
  saveReceiptsWithFiles,
} from '../../../../test/support/reportContext';
import { seedRecords } from '../../../../test/support/seedRecords';
import { loadLocalization } from '../../preferences/preferences';
import { loadMonthlyReport } from '../../report/loadMonthlyReport';
import { buildReportHtml } from './buildReportHtml';
import { getPageSize } from './pageLayout';

let context;

beforeEach(async () => {
  context = await createReportContext();
});

async function renderHtml() {
  const report = await loadMonthlyReport(context, REPORT_MONTH);
  return buildReportHtml(report, await loadLocalization(context), getPageSize('GB'));
}

/** Returns the text of each page, with `|` between elements. */
async function renderPages() {
  const html = await renderHtml();
  return html
    .match(/<article.*?<\/article>/gs)
    .map((page) => page.replace(/(<[^>]*>)+/g, '|').replaceAll('\u00A0', ' '));
}

it.each([
  [1, '|Name|Zoé Martin|Organisation|Lire Ensemble|'],
  [1, '|Daily allowance|2 days × €18.50|€37.00|Mileage|400 km|€190.00|Receipts|1 receipt|€20.00|'],
  [1, '|Total to claim|€247.00|'],
  [1, '|Yearly total at 5,200 km|5,200 km × €0.35 + €1,250.00|€3,070.00|'],
  [1, '|Teaching|15 h|Admin|0.5 h|Total|15.5 h|'],
  [1, '|2|Checked|2|Draft|27|Empty|1|Leave day|1|Recovery day|'],
  [1, '|Claimed by|Date and signature|Approved by|Date and signature|'],
  [2, '|Mon 01|Course day|Campus|School visit|7.5|0.5|8|275.5|€18.50|Tue 02*|'],
  [2, '|Total|15|0.5|15.5|400|€37.00|'],
  [3, '|01|02/03/2027|Librairie du Parc|Books|€40.00|€20.00|Total|€40.00|€20.00|'],
  [3, '|Zoé Martin · Activity and expense report · March 2027|Page 3 of 3|'],
])('prints on page %i: %s', async (pageNumber, expected) => {
  expect((await renderPages())[pageNumber - 1]).toContain(expected);
});

it.each([
  ['FR', { width: 595, height: 842 }],
  ['US', { width: 612, height: 792 }],
  ['CA', { width: 612, height: 792 }],
])('uses the paper size of the region %s', async (regionCode, expected) => {
  context.adapters.localeProvider.setDeviceLocale({ regionCode });

  await exportAndUnzip(context);

  expect(context.adapters.pdfRenderer.documents[0].pageSize).toEqual(expected);
});

it('prints a month without any data on two pages', async () => {
  context = await createTestContext();

  expect(await renderPages()).toHaveLength(2);
});

it('escapes markup in every text that the user typed', async () => {
  const text = '<b>&';
  await seedRecords(context, {
    reportDetails: [{ id: 'default', name: text, organisation: text, vehicle: text }],
    category: [createCategoryFixture({ name: text })],
    dayEntry: [createDayEntryFixture({ note: text })],
  });
  await saveReceiptsWithFiles(context, [{ merchant: text }]);

  const html = await renderHtml();

  expect(html).toContain('&lt;b&gt;&amp;');
  expect(html).not.toContain('<b>');
});

it('prints no invoice total when invoices differ in currency', async () => {
  await saveReceiptsWithFiles(context, [{ id: 'abroad', invoiceCurrency: 'GBP', order: 1 }]);

  expect((await renderPages())[2]).toContain('|£40.00|€20.00|Total|€40.00|Expenses by category|');
});

it('marks an expense without a file', async () => {
  await saveReceiptsWithFiles(context, [{ imagePath: null }]);

  expect((await renderPages())[2]).toMatch(/\* No document attached.*\|01\*\|/s);
});

it('lists the hours of a day in one column when twelve categories do not fit', async () => {
  const ids = [...'ABCDEFGHIJKL'];
  const categories = ids.map((id) => createCategoryFixture({ id, name: `Subject${id}` }));
  const hours = ids.map((categoryId) => ({ categoryId, hours: 1.25 }));
  await seedRecords(context, {
    category: categories,
    dayEntry: [createDayEntryFixture({ hours })],
  });

  expect((await renderPages())[1].match(/Subject[A-L] 1\.25 h/g)).toHaveLength(12);
});

it('continues a note that is taller than a page without losing a line', async () => {
  await seedRecords(context, { dayEntry: [createDayEntryFixture({ note: '§\n'.repeat(1000) })] });

  const lineCounts = (await renderPages()).map((page) => page.split('§').length - 1);

  expect(lineCounts.reduce((total, lineCount) => total + lineCount)).toBe(1000);
  expect(Math.max(...lineCounts)).toBe(79);
});

it('prints each of 500 receipts once, under a header on every page', async () => {
  const receipts = Array.from({ length: 500 }, (_, index) =>
    createReceiptFixture({ id: `receipt-${index + 1}` }),
  );
  await seedRecords(context, { receipt: receipts });

  const pages = await renderPages();

  const numbers = pages
    .filter((page) => page.startsWith('|Receipts|No.|Date|Merchant|'))
    .flatMap((page) => page.match(/\d{3}(?=\|02\/03\/2027)/g));
  expect(numbers.map(Number)).toEqual(receipts.map((_, index) => index + 1));
});
