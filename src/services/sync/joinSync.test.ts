import { createFakeLocaleProvider } from '../../../test/support/adapters/createFakeLocaleProvider';
import { createDayEntryFixture, createRatePeriodFixture } from '../../../test/support/fixtures';
import { seedRecords } from '../../../test/support/seedRecords';
import { createSyncDevice } from '../../../test/support/sync/createSyncDevice';
import { pairDevices, syncInOrder } from '../../../test/support/sync/pairDevices';
import {
  dropConnection,
  startTestSyncServer,
} from '../../../test/support/sync/startTestSyncServer';
import { formatRecoveryCode } from '../../domain/sync/recoveryCode';
import { saveDefaultRecord } from '../../infrastructure/database/writeRecords';
import { joinSync } from './joinSync';
import { loadPairingDetails, loadSyncSettings } from './syncSettings';

const UNUSED_CODE = formatRecoveryCode(new Uint8Array(32));

let server, oldPhone, newPhone;

function createDeviceInRegion(currencyCode) {
  const localeProvider = createFakeLocaleProvider();
  localeProvider.setDeviceLocale({ currencyCode });
  return createSyncDevice({ localeProvider });
}

async function syncAndReadPeriods() {
  await syncInOrder(newPhone, oldPhone, newPhone);
  return Promise.all(
    [oldPhone, newPhone].map((phone) => phone.findRecord('ratePeriod', '0000-01')),
  );
}

beforeEach(async () => {
  server = await startTestSyncServer();
  oldPhone = await createDeviceInRegion('CHF');
  newPhone = await createDeviceInRegion('USD');
});

afterEach(() => server.close());

describe('the first rate period', () => {
  const FRANCS_ON_BOTH = [{ currency: 'CHF' }, { currency: 'CHF' }];

  it('keeps the first phone’s rates when a new phone joins', async () => {
    const period = createRatePeriodFixture({ currency: 'CHF', dailyAllowance: 1850, pctBooks: 50 });
    await oldPhone.saveRecord('ratePeriod', period);

    await pairDevices(server.url, oldPhone, newPhone);

    expect(await syncAndReadPeriods()).toEqual([period, period]);
  });

  it('keeps the first phone’s default currency when a new phone joins', async () => {
    await pairDevices(server.url, oldPhone, newPhone);

    expect(await syncAndReadPeriods()).toMatchObject(FRANCS_ON_BOTH);
  });

  it('keeps the first phone’s default currency when both phones have days', async () => {
    await pairDevices(server.url, oldPhone);
    await oldPhone.saveRecord('dayEntry', createDayEntryFixture());
    await oldPhone.syncOnce();
    await newPhone.saveRecord('dayEntry', createDayEntryFixture({ date: '2027-03-19' }));

    await joinSync(newPhone, await loadPairingDetails(oldPhone));

    expect(await syncAndReadPeriods()).toMatchObject(FRANCS_ON_BOTH);
  });

  it('keeps the first phone’s default currency when its first sync was interrupted', async () => {
    server.interceptors.beforeResponse = (request, reply) =>
      request.method === 'POST' && dropConnection(request, reply);
    await pairDevices(server.url, oldPhone);
    server.interceptors.beforeResponse = undefined;

    await joinSync(newPhone, await loadPairingDetails(oldPhone));

    expect(await syncAndReadPeriods()).toMatchObject(FRANCS_ON_BOTH);
  });

  it('discards a default currency that the new phone stores after joining', async () => {
    await pairDevices(server.url, oldPhone, newPhone);

    await newPhone.database.write((transaction) =>
      saveDefaultRecord(transaction, 'ratePeriod', createRatePeriodFixture({ currency: 'USD' })),
    );

    expect(await syncAndReadPeriods()).toMatchObject(FRANCS_ON_BOTH);
  });

  it('keeps the default currency of a phone with days that joins a new phone', async () => {
    await oldPhone.saveRecord('dayEntry', createDayEntryFixture());

    await pairDevices(server.url, newPhone, oldPhone);

    expect(await syncAndReadPeriods()).toMatchObject(FRANCS_ON_BOTH);
  });
});

describe('an allowance set on the joining phone', () => {
  const ACCOUNT_PERIOD = createRatePeriodFixture({ currency: 'CHF', pctBooks: 50 });
  const JOINING_PERIOD = createRatePeriodFixture({ currency: 'USD', dailyAllowance: 1500 });

  beforeEach(() => {
    newPhone.adapters.clock.advanceTime(60_000);
    return newPhone.saveRecord('ratePeriod', JOINING_PERIOD);
  });

  it.each([
    ['loses to edited rates without a day', [], ACCOUNT_PERIOD],
    ['loses to edited rates with a day this month', ['2027-03-18'], ACCOUNT_PERIOD],
    ['wins as the later edit with a day last month', ['2027-02-18'], JOINING_PERIOD],
  ])('%s', async (_description, dates, expected) => {
    await oldPhone.saveRecord('ratePeriod', ACCOUNT_PERIOD);
    await seedRecords(newPhone, { dayEntry: dates.map((date) => createDayEntryFixture({ date })) });

    await pairDevices(server.url, oldPhone, newPhone);

    expect(await syncAndReadPeriods()).toEqual([expected, expected]);
  });

  it('loses to a default that the first phone’s days depend on', async () => {
    await oldPhone.saveRecord('dayEntry', createDayEntryFixture());

    await pairDevices(server.url, oldPhone, newPhone);

    expect(await syncAndReadPeriods()).toMatchObject([{ currency: 'CHF' }, { currency: 'CHF' }]);
  });

  it('wins over an unused default', async () => {
    await pairDevices(server.url, oldPhone, newPhone);

    expect(await syncAndReadPeriods()).toEqual([JOINING_PERIOD, JOINING_PERIOD]);
  });
});

it('brings along the data that the phone had synced to another account', async () => {
  await newPhone.saveReceiptWithFile();
  await pairDevices(server.url, newPhone);
  const { fileStorage } = newPhone.adapters;
  await fileStorage.deleteFile(fileStorage.getDocumentUri('receipts/receipt-1.jpg'));

  await pairDevices(server.url, oldPhone, newPhone);
  await oldPhone.syncOnce();

  expect(oldPhone.readFile('receipts/receipt-1.jpg')).toBe('photo');
});

it('rejects a valid code that the server does not know, and stays off', async () => {
  await expect(
    joinSync(newPhone, { serverUrl: server.url, recoveryCode: UNUSED_CODE }),
  ).rejects.toThrow('sync.recoveryCodeErrors.unknown');

  expect((await loadSyncSettings(newPhone)).isEnabled).toBe(false);
});

it('rejects a typo without a request', async () => {
  await expect(
    joinSync(newPhone, { serverUrl: server.url, recoveryCode: UNUSED_CODE.replace('0', '8') }),
  ).rejects.toThrow('sync.recoveryCodeErrors.typo');

  expect(server.requests).toHaveLength(0);
});

it('keeps the current key when the server fails', async () => {
  await pairDevices(server.url, newPhone);
  const expectedDetails = await loadPairingDetails(newPhone);
  server.setFault('error');

  await expect(
    joinSync(newPhone, { serverUrl: server.url, recoveryCode: UNUSED_CODE }),
  ).rejects.toThrow('sync.reasons.serverError');

  expect(await loadPairingDetails(newPhone)).toEqual(expectedDetails);
});
