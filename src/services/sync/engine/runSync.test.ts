import fc from 'fast-check';
import { createDayEntryFixture } from '../../../../test/support/fixtures';
import { createSyncDevice } from '../../../../test/support/sync/createSyncDevice';
import { pairDevices, syncInOrder } from '../../../../test/support/sync/pairDevices';
import {
  dropConnection,
  startTestSyncServer,
} from '../../../../test/support/sync/startTestSyncServer';
import { findVersionedRecord } from '../../../infrastructure/database/readRecords';

const DATES = ['2027-03-01', '2027-03-02', '2027-03-03'];
const HOUR_MS = 3_600_000;

const stepArbitrary = fc.record({
  deviceIndex: fc.integer({ min: 0, max: 2 }),
  date: fc.constantFrom(...DATES),
  // Multiples of the clock offset make equal timestamps on different devices common.
  elapsedMs: fc.constantFrom(0, 0, 1, HOUR_MS),
  action: fc.constantFrom(
    'edit',
    'delete',
    'sync',
    'syncOffline',
    'losePushResponse',
    'losePullResponse',
    'editDuringPush',
    'syncAnotherDeviceDuringPush',
  ),
});

let server;

beforeAll(async () => {
  server = await startTestSyncServer();
});

afterAll(() => server.close());

function readDay(device, date) {
  return device.database.read((session) => findVersionedRecord(session, 'dayEntry', date));
}

function interceptPush(interceptor) {
  return (request, reply) => request.method === 'POST' && interceptor(request, reply);
}

async function syncWithInterceptors(device, { beforeHandler, beforeResponse }) {
  Object.assign(server.interceptors, { beforeHandler, beforeResponse });
  await device.syncOnce();
  Object.assign(server.interceptors, { beforeHandler: undefined, beforeResponse: undefined });
}

/** Adds each version that the step writes to `writes`. */
async function runStep(devices, { deviceIndex, date, elapsedMs, action }, writes) {
  const device = devices[deviceIndex];
  const otherDevice = devices[(deviceIndex + 1) % devices.length];

  async function editDay(editor = device) {
    await editor.saveRecord('dayEntry', createDayEntryFixture({ date, note: `${writes.length}` }));
    writes.push(await readDay(editor, date));
  }

  async function editAndSync(interceptors) {
    await editDay();
    await syncWithInterceptors(device, interceptors);
  }

  async function editAndSyncOtherDevice() {
    await editDay(otherDevice);
    await syncWithInterceptors(otherDevice, {});
  }

  const actions = {
    edit: editDay,
    async delete() {
      await device.deleteRecord('dayEntry', date);
      writes.push(await readDay(device, date));
    },
    sync: () => device.syncOnce(),
    syncOffline: () => editAndSync({ beforeHandler: dropConnection }),
    losePushResponse: () => editAndSync({ beforeResponse: interceptPush(dropConnection) }),
    losePullResponse() {
      const pullRequestIndex = server.requests.length + 1;
      return syncWithInterceptors(device, {
        beforeResponse: (request, reply) =>
          request === server.requests[pullRequestIndex] && dropConnection(request, reply),
      });
    },
    editDuringPush: () => editAndSync({ beforeHandler: interceptPush(() => editDay()) }),
    syncAnotherDeviceDuringPush: () =>
      editAndSync({ beforeHandler: interceptPush(editAndSyncOtherDevice) }),
  };
  devices.forEach(({ adapters }) => adapters.clock.advanceTime(elapsedMs));
  await actions[action]();
}

async function assertConvergence(steps) {
  const devices = [await createSyncDevice(), await createSyncDevice(), await createSyncDevice()];
  devices.forEach(({ adapters }, index) => adapters.clock.advanceTime(index * HOUR_MS));
  await pairDevices(server.url, ...devices);
  const writes = [];
  for (const step of steps) {
    await runStep(devices, step, writes);
  }

  await syncInOrder(...devices, ...devices);

  for (const date of DATES) {
    const versions = writes.filter((write) => write?.key === date);
    const latestTime = Math.max(...versions.map((version) => version.updatedAt));
    const latestVersions = versions.filter((version) => version.updatedAt === latestTime);
    const [first, ...others] = await Promise.all(devices.map((device) => readDay(device, date)));
    expect(others).toEqual([first, first]);
    expect(versions.length > 0 ? latestVersions : [undefined]).toContainEqual(first);
  }
  expect(devices.flatMap(({ adapters }) => adapters.crashReporter.errors)).toEqual([]);
}

it.each([1, 2, 3, 4, 5])('converges three devices on the latest writes (seed %i)', async (seed) => {
  const stepsArbitrary = fc.array(stepArbitrary, { minLength: 1, maxLength: 16, size: 'max' });

  await fc.assert(fc.asyncProperty(stepsArbitrary, assertConvergence), { seed, numRuns: 6 });
});
