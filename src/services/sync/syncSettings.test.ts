import { createDayEntryFixture } from '../../../test/support/fixtures';
import { createSyncDevice } from '../../../test/support/sync/createSyncDevice';
import { startPairedDevices, syncInOrder } from '../../../test/support/sync/pairDevices';
import { startTestSyncServer } from '../../../test/support/sync/startTestSyncServer';
import { joinSync } from './joinSync';
import { deleteSyncKey } from './syncKeyStorage';
import {
  changeServerUrl,
  disableSync,
  enableSync,
  loadPairingDetails,
  loadSyncSettings,
  restartSyncWithNewKey,
} from './syncSettings';

const RELEASE_BUILD = {
  appVersion: '1.0.0',
  defaultSyncServerUrl: 'https://sync.example.com',
  isDevelopmentBuild: false,
};

let server, phone, tablet;

beforeEach(async () => {
  ({ server, phone, tablet } = await startPairedDevices());
});

afterEach(() => server.close());

it('is off by default, with the address of the build', async () => {
  const device = await createSyncDevice({ buildConfiguration: RELEASE_BUILD });

  expect(await loadSyncSettings(device)).toEqual({
    isEnabled: false,
    serverUrl: 'https://sync.example.com',
    lastSyncAt: null,
    canEraseServerCopy: false,
  });
});

it('does not turn on without an address', async () => {
  await expect(enableSync(await createSyncDevice())).rejects.toThrow(
    'sync.serverUrlErrors.required',
  );
});

it('does not turn on without HTTPS on a release build', async () => {
  const device = await createSyncDevice({ buildConfiguration: RELEASE_BUILD });

  await expect(enableSync(device, server.url)).rejects.toThrow(
    'sync.serverUrlErrors.httpsRequired',
  );
});

it('pushes the edits made while it was off', async () => {
  await disableSync(phone);
  await phone.saveRecord('dayEntry', createDayEntryFixture());

  await enableSync(phone);
  await syncInOrder(phone, tablet);

  expect(await tablet.findRecord('dayEntry', '2027-03-18')).toBeDefined();
});

it('uploads no file twice when it is turned on again', async () => {
  await phone.saveReceiptWithFile();
  await phone.syncOnce();
  await disableSync(phone);

  await enableSync(phone);
  await phone.syncOnce();

  expect(server.listRequests('PUT')).toHaveLength(1);
});

describe('with another, empty server', () => {
  let otherServer;

  beforeEach(async () => {
    otherServer = await startTestSyncServer();
  });

  afterEach(() => otherServer.close());

  it('uploads every record and file after the address changes', async () => {
    await phone.saveReceiptWithFile();
    await phone.syncOnce();

    await changeServerUrl(phone, otherServer.url);
    await changeServerUrl(tablet, otherServer.url);
    await syncInOrder(phone, tablet);

    expect(tablet.readFile('receipts/receipt-1.jpg')).toBe('photo');
  });
});

describe('with a key that outlived the database', () => {
  let reinstalledPhone;

  beforeEach(async () => {
    await phone.saveRecord('dayEntry', createDayEntryFixture());
    await phone.syncOnce();
    reinstalledPhone = await createSyncDevice({ secureStorage: phone.adapters.secureStorage });
  });

  it('stays off', async () => {
    expect(await reinstalledPhone.syncOnce()).toEqual({ state: 'off' });
  });

  it('recovers the data when it is turned on', async () => {
    await enableSync(reinstalledPhone, server.url);
    await reinstalledPhone.syncOnce();

    expect(await reinstalledPhone.findRecord('dayEntry', '2027-03-18')).toBeDefined();
  });
});

describe('with a database that was restored without its key', () => {
  beforeEach(() => deleteSyncKey(phone));

  it('pauses', async () => {
    expect(await phone.syncOnce()).toEqual({ state: 'paused', reason: 'keyMissing' });
  });

  it.each([
    ['the recovery code', async () => joinSync(phone, await loadPairingDetails(tablet))],
    ['a new key', () => restartSyncWithNewKey(phone)],
  ])('resumes with %s', async (_title, provideKey) => {
    await provideKey();

    expect((await phone.syncOnce()).state).toBe('upToDate');
  });
});

it('keeps the key when secure storage cannot be read', async () => {
  jest.spyOn(phone.adapters.secureStorage, 'getItem').mockRejectedValueOnce(new Error('locked'));

  await expect(enableSync(phone)).rejects.toThrow('locked');

  expect(await loadPairingDetails(phone)).toEqual(await loadPairingDetails(tablet));
});
