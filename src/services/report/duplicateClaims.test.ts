import { createReportContext, saveReceiptsWithFiles } from '../../../test/support/reportContext';
import { archiveMonth } from '../archives/archiveMonth';
import { reopenMonth } from '../archives/reopenMonth';
import { exportMonth } from '../export/exportMonth';
import { loadYearSummary } from './loadYearSummary';

let context;

beforeEach(async () => {
  context = await createReportContext();
  await archiveMonth(context, '2027-03');
});

/** Stores what sync delivers from a device that had not received the archive. */
function receiveMovedReceipt(month) {
  return saveReceiptsWithFiles(context, [{ month }]);
}

it.each([
  ['export', '2027-04', exportMonth],
  ['export', '2026-12', exportMonth],
  ['archive', '2027-04', archiveMonth],
])('refuses to %s %s with a receipt that March archived', async (_action, month, writeZip) => {
  await receiveMovedReceipt(month);

  await expect(writeZip(context, month)).rejects.toMatchObject({
    messageKey: 'preview.blocked.duplicateClaim',
    values: { receiptId: 'receipt-1', month: 'March 2027' },
  });
});

it('still exports the month that archived the receipt', async () => {
  await receiveMovedReceipt('2027-04');

  expect(await exportMonth(context, '2027-03')).toContain('Mensio_2027-03');
});

it('claims the receipt once after the archived month is reopened', async () => {
  await receiveMovedReceipt('2027-04');

  await reopenMonth(context, '2027-03');
  await archiveMonth(context, '2027-04');

  const { months } = await loadYearSummary(context, 2027);
  expect(months.slice(2, 4)).toMatchObject([{ grandTotal: 22_700 }, { grandTotal: 2000 }]);
});
