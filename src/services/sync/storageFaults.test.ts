import { createFakeAdapters } from '../../../test/support/adapters/createFakeAdapters';
import { createFaultInjector } from '../../../test/support/createFaultInjector';
import { createReceiptFixture } from '../../../test/support/fixtures';
import { listFileUris } from '../../../test/support/storageState';
import { createSyncDevice } from '../../../test/support/sync/createSyncDevice';
import { pairDevices, syncInOrder } from '../../../test/support/sync/pairDevices';
import { startTestSyncServer } from '../../../test/support/sync/startTestSyncServer';

let server, devices, failEachStep;

beforeEach(async () => {
  const adapters = createFakeAdapters();
  ({ failEachStep } = createFaultInjector(adapters));
  server = await startTestSyncServer();
  devices = { failing: await createSyncDevice(adapters), other: await createSyncDevice() };
  await pairDevices(server.url, devices.failing, devices.other);
});

afterEach(() => server.close());

async function syncOrThrow(device) {
  const status = await device.syncOnce();
  if (status.state !== 'upToDate') {
    throw new Error(`state must be upToDate, received ${JSON.stringify(status)}`);
  }
}

it.each([
  ['an upload', 'failing', 'other', 'readBytes'],
  ['a download', 'other', 'failing', 'moveFile'],
])(
  'completes %s on the next run when any storage step fails',
  async (_title, senderName, receiverName, expectedStep) => {
    let receiptCount = 0;
    let receipt;

    async function saveNextReceipt() {
      receiptCount += 1;
      receipt = createReceiptFixture({ id: `receipt-${receiptCount}` });
      await devices[senderName].saveReceiptWithFile(receipt);
      await devices.other.syncOnce();
    }

    async function checkNextRun() {
      await syncInOrder(devices.failing, devices.other);
      const receiver = devices[receiverName];
      expect(await receiver.findRecord('receipt', receipt.id)).toEqual(receipt);
      expect(receiver.readFile(receipt.imagePath)).toBe('photo');
      expect(listFileUris(receiver)).toHaveLength(receiptCount);
      await saveNextReceipt();
    }

    await saveNextReceipt();

    const failedSteps = await failEachStep(() => syncOrThrow(devices.failing), checkNextRun);

    expect(failedSteps).toEqual(expect.arrayContaining([expectedStep, 'listFileNames', 'COMMIT']));
  },
);
