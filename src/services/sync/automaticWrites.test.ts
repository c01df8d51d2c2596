import { createTextFragments } from '../../../test/support/adapters/createFakeRecognizer';
import {
  createDayEntryFixture,
  createDayTypeFixture,
  createReceiptFixture,
} from '../../../test/support/fixtures';
import { BOOKSHOP_LINES, CONFIRMED_FIELDS } from '../../../test/support/receiptFixtures';
import { startPairedDevices, syncInOrder } from '../../../test/support/sync/pairDevices';
import { confirmReceipt } from '../receipts/confirmReceipt';
import { recognizeReceipt } from '../receipts/recognizeReceipt';
import { retryRecognition } from '../receipts/retryRecognition';
import { fillScheduledDays } from '../schedule/fillScheduledDays';

const RECEIPT = createReceiptFixture({ status: 'needsReview', claimCurrency: null, merchant: '' });

let server, phone, tablet;

beforeEach(async () => {
  ({ server, phone, tablet } = await startPairedDevices());
});

afterEach(() => server.close());

async function runOneMinuteApart(steps) {
  for (const runStep of steps) {
    [phone, tablet].forEach((device) => device.adapters.clock.advanceTime(60_000));
    await runStep();
  }
}

async function syncAndReadRecords(type, key) {
  await syncInOrder(tablet, phone, tablet);
  return Promise.all([phone, tablet].map((device) => device.findRecord(type, key)));
}

describe('recognition', () => {
  const retryOnPhone = () => retryRecognition(phone, RECEIPT.id);
  const recognizeOnPhone = () => recognizeReceipt(phone, RECEIPT, new AbortController().signal);
  const confirmOnTablet = () => confirmReceipt(tablet, RECEIPT.id, CONFIRMED_FIELDS);

  beforeEach(async () => {
    const fragments = createTextFragments(BOOKSHOP_LINES);
    jest.spyOn(phone.adapters.recognizer, 'readImageText').mockResolvedValue(fragments);
    await phone.saveReceiptWithFile(RECEIPT);
    await syncInOrder(phone, tablet);
  });

  it.each([
    ['before', [confirmOnTablet, retryOnPhone, recognizeOnPhone]],
    ['after', [retryOnPhone, confirmOnTablet, recognizeOnPhone]],
  ])('loses to a confirmation made on another device %s the retry', async (_order, steps) => {
    await runOneMinuteApart(steps);

    const expected = { status: 'confirmed', claimedAmount: 3500 };
    expect(await syncAndReadRecords('receipt', RECEIPT.id)).toMatchObject([expected, expected]);
  });

  it('reaches a device that has not edited the receipt', async () => {
    await runOneMinuteApart([retryOnPhone, recognizeOnPhone]);

    const expected = { merchant: 'Librairie du Parc' };
    expect(await syncAndReadRecords('receipt', RECEIPT.id)).toMatchObject([expected, expected]);
  });
});

it('keeps a day entered on another device before the month was filled', async () => {
  const day = createDayEntryFixture({ km: 42 });
  await phone.saveRecord('dayType', createDayTypeFixture());
  await phone.saveRecord('weeklySchedule', {
    id: 'default',
    templates: Array(7).fill({ kind: 'dayType', id: 'course-day' }),
  });
  await tablet.saveRecord('dayEntry', day);
  phone.adapters.clock.advanceTime(60_000);

  const changes = await fillScheduledDays(phone, [day.date]);

  expect(changes).toHaveLength(1);
  expect(await syncAndReadRecords('dayEntry', day.date)).toEqual([day, day]);
});
