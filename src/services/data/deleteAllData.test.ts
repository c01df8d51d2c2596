import { createFilledDevice } from '../../../test/support/backupFixtures';
import { createTestContext } from '../../../test/support/createTestContext';
import { RECEIPT_PATH } from '../../../test/support/fixtures';
import { readStorageState } from '../../../test/support/storageState';
import { createSyncDevice } from '../../../test/support/sync/createSyncDevice';
import { pairDevices, syncInOrder } from '../../../test/support/sync/pairDevices';
import {
  dropConnection,
  startTestSyncServer,
} from '../../../test/support/sync/startTestSyncServer';
import { createBackup } from '../backup/createBackup';
import { joinSync } from '../sync/joinSync';
import { loadPairingDetails } from '../sync/syncSettings';
import { deleteAllData } from './deleteAllData';

let server, phone, tablet;

function deletePhoneData({ erasesServerCopy = false, backgroundTasks = [] } = {}) {
  return deleteAllData({ ...phone, backgroundTasks }, { erasesServerCopy });
}

beforeEach(async () => {
  server = await startTestSyncServer();
  phone = await createFilledDevice();
  tablet = await createSyncDevice();
  await pairDevices(server.url, phone, tablet);
});

afterEach(() => server.close());

it('leaves only the rows of a new installation, and no file', async () => {
  await phone.writeFile('archives/february.zip', 'zip');
  await createBackup(phone);

  await deletePhoneData();

  const { tables } = await readStorageState((await createTestContext()).adapters);
  expect(await readStorageState(phone.adapters)).toEqual({ tables, fileUris: [] });
});

it('deletes the sync key', async () => {
  await deletePhoneData();

  expect(phone.adapters.secureStorage.items.size).toBe(0);
});

it('cancels the reminders', async () => {
  await phone.adapters.notifications.replaceSchedule([{ id: 'reminder' }], 'Reminders');

  await deletePhoneData();

  expect(phone.adapters.notifications.schedule).toEqual([]);
});

it('discards the queued watch commands', async () => {
  phone.adapters.watchBridge.queueCommand({ id: 'command', json: '{}' });

  await deletePhoneData();

  expect(await phone.adapters.watchBridge.getQueuedCommands()).toEqual([]);
});

it('deletes nothing on other devices, even after joining them again', async () => {
  await deletePhoneData();

  await joinSync(phone, await loadPairingDetails(tablet));
  await syncInOrder(phone, tablet);

  expect((await tablet.findRecord('receipt', 'receipt-1')).claimedAmount).toBe(2000);
});

it('erases the server copy on request', async () => {
  await deletePhoneData({ erasesServerCopy: true });

  expect(await tablet.syncOnce()).toEqual({ state: 'paused', reason: 'erased' });
});

it('keeps the data and the key when the server copy cannot be erased', async () => {
  server.interceptors.beforeHandler = dropConnection;
  const initialState = await readStorageState(phone.adapters);

  const { serverError } = await deletePhoneData({ erasesServerCopy: true });

  expect(serverError.messageKey).toBe('sync.reasons.network');
  expect(await readStorageState(phone.adapters)).toEqual(initialState);
  expect(phone.adapters.secureStorage.items.size).toBe(1);
});

it('commits while the background tasks are stopped', async () => {
  const events = [];
  const task = { start: () => events.push('start'), stop: async () => events.push('stop') };
  phone.database.addChangeListener(() => events.push('commit'));

  await deletePhoneData({ backgroundTasks: [task] });

  expect(events).toEqual(['stop', 'commit', 'start']);
});

describe('when the transaction fails', () => {
  beforeEach(() => {
    jest.spyOn(phone.database, 'write').mockRejectedValue(new Error('disk I/O error'));
  });

  it('keeps the files', async () => {
    await expect(deletePhoneData()).rejects.toThrow('disk I/O error');

    expect(phone.readFile(RECEIPT_PATH)).toBe('photo');
  });

  it('starts the background tasks again', async () => {
    const task = { start: jest.fn(), stop: jest.fn() };

    await expect(deletePhoneData({ backgroundTasks: [task] })).rejects.toThrow('disk I/O error');

    expect(task.start).toHaveBeenCalledTimes(1);
  });
});

it('still deletes the files when the key cannot be deleted', async () => {
  jest.spyOn(phone.adapters.secureStorage, 'deleteItem').mockRejectedValue(new Error('locked'));

  await expect(deletePhoneData()).rejects.toThrow('backup.errors.deletionIncomplete');

  expect(phone.adapters.fileStorage.files.size).toBe(0);
});
