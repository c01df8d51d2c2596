import { createDayEntryFixture, createReceiptFixture } from '../../../test/support/fixtures';
import { createSyncDevice } from '../../../test/support/sync/createSyncDevice';
import { startPairedDevices, syncInOrder } from '../../../test/support/sync/pairDevices';
import { dropConnection } from '../../../test/support/sync/startTestSyncServer';
import { disableSync } from './syncSettings';

let server, phone, tablet;

beforeEach(async () => {
  ({ server, phone, tablet } = await startPairedDevices());
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
});

afterEach(async () => {
  await phone.syncScheduler.stop();
  jest.useRealTimers();
  await server.close();
});

function waitForState(state) {
  const { addStatusListener, getStatus } = phone.syncScheduler;
  return new Promise((resolve) =>
    addStatusListener(() => getStatus().state === state && resolve()),
  );
}

async function startScheduler({ syncScheduler } = phone) {
  syncScheduler.start();
  await syncScheduler.requestSync();
}

/** Resolves when a request arrives, to which the server then never responds. */
function stallNextRequest() {
  return new Promise((resolve) => {
    server.interceptors.beforeHandler = (_request, reply) => {
      server.interceptors.beforeHandler = undefined;
      reply.hijack();
      resolve();
    };
  });
}

function saveDay(device = phone) {
  return device.saveRecord('dayEntry', createDayEntryFixture());
}

it('syncs at launch and reports the time', async () => {
  phone.adapters.clock.setTime(1_805_364_000_000);

  phone.syncScheduler.start();
  await waitForState('upToDate');

  expect(phone.syncScheduler.getStatus().lastSyncAt).toBe(1_805_364_000_000);
});

it('syncs on return to the foreground', async () => {
  await startScheduler();
  await saveDay(tablet);
  await tablet.syncOnce();

  phone.adapters.lifecycle.emitEvent('foreground');
  await waitForState('upToDate');

  expect(await phone.findRecord('dayEntry', '2027-03-18')).toBeDefined();
});

it.each([
  ['two seconds after it', () => jest.advanceTimersByTime(2_000)],
  ['when the app goes to the background', () => phone.adapters.lifecycle.emitEvent('background')],
])('pushes a local change %s', async (_title, triggerSync) => {
  await startScheduler();
  await saveDay();

  triggerSync();
  await waitForState('upToDate');
  await tablet.syncOnce();

  expect(await tablet.findRecord('dayEntry', '2027-03-18')).toBeDefined();
});

it('merges the requests made during a run into one further run', async () => {
  const states = [];
  const { addStatusListener, getStatus, requestSync, start } = phone.syncScheduler;
  addStatusListener(() => states.push(getStatus().state));
  start();
  await waitForState('syncing');

  await Promise.all([requestSync(), requestSync(), requestSync()]);

  expect(states).toEqual(['syncing', 'upToDate', 'syncing', 'upToDate']);
});

it('saves an edit while a request is in progress', async () => {
  phone.syncScheduler.start();
  await stallNextRequest();

  await saveDay();

  expect(await phone.findRecord('dayEntry', '2027-03-18')).toBeDefined();
});

it('cancels a request in progress when sync is turned off', async () => {
  phone.syncScheduler.start();
  await stallNextRequest();

  await disableSync(phone);

  expect(phone.syncScheduler.getStatus()).toEqual({ state: 'off' });
});

it('returns the same status object while the status is unchanged', async () => {
  const device = await createSyncDevice();
  const status = device.syncScheduler.getStatus();

  expect(await device.syncOnce()).toBe(status);
});

describe('with files to download', () => {
  beforeEach(async () => {
    await tablet.saveReceiptWithFile(createReceiptFixture({ id: 'a' }));
    await tablet.saveReceiptWithFile(createReceiptFixture({ id: 'b' }));
    await tablet.syncOnce();
    server.requests.length = 0;
  });

  it('reports their progress', async () => {
    const { addStatusListener, getStatus } = phone.syncScheduler;
    const progressUpdates = [];
    addStatusListener(() => progressUpdates.push(getStatus().progress));

    await phone.syncOnce();

    expect(progressUpdates.filter(Boolean)).toEqual([
      { step: 'download', completedCount: 0, totalCount: 2 },
      { step: 'download', completedCount: 1, totalCount: 2 },
    ]);
  });

  it('pushes an edit between two of them', async () => {
    server.interceptors.beforeHandler = async ({ url }) => {
      if (url.startsWith('/media')) {
        server.interceptors.beforeHandler = undefined;
        await saveDay();
        void phone.syncScheduler.requestSync();
      }
    };

    phone.syncScheduler.start();
    await waitForState('upToDate');

    const transfers = server.requests.filter(({ url }) => !url.startsWith('/sync?'));
    expect(transfers.map(({ method }) => method)).toEqual(['GET', 'POST', 'GET']);
  });

  it('pauses when the storage is full', async () => {
    jest.spyOn(phone.adapters.fileStorage, 'moveFile').mockRejectedValue(new Error('ENOSPC'));

    expect(await phone.syncOnce()).toEqual({ state: 'paused', reason: 'storageFull' });
  });
});

it.each([
  ['was never turned on', createDeviceWithDefaultServer],
  ['is turned off', () => disableSync(phone).then(() => phone)],
])('makes no request when sync %s', async (_title, createDevice) => {
  const device = await createDevice();

  await startScheduler(device);
  await saveDay(device);
  jest.advanceTimersByTime(60_000);
  device.adapters.lifecycle.emitEvent('background');
  device.adapters.lifecycle.emitEvent('foreground');
  await device.syncOnce();

  expect(server.requests).toHaveLength(0);
});

function createDeviceWithDefaultServer() {
  const { buildConfiguration } = phone.adapters;
  return createSyncDevice({
    buildConfiguration: { ...buildConfiguration, defaultSyncServerUrl: server.url },
  });
}

function respondWith(statusCode, body = {}) {
  return (_request, reply) => reply.code(statusCode).send(body);
}

describe.each([
  ['a timeout', 'timeout', () => jest.advanceTimersByTime(15_000)],
  ['a network error', 'network', dropConnection],
  ['401', 'refused', respondWith(401)],
  ['404', 'invalidResponse', respondWith(404)],
  ['413', 'requestTooLarge', respondWith(413)],
  ['429', 'rateLimited', respondWith(429)],
  ['500', 'serverError', respondWith(500)],
  ['503', 'serverError', respondWith(503)],
  ['507', 'quotaExceeded', respondWith(507)],
  ['a web page in response to a pull', 'invalidResponse', respondWith(200, '<html>')],
  [
    'a web page in response to a push',
    'invalidResponse',
    (request, reply) => request.method === 'POST' && reply.send('<html>'),
  ],
])('after %s', (_title, reason, interceptor) => {
  let status;

  beforeEach(async () => {
    await saveDay();
    server.interceptors.beforeHandler = interceptor;
    status = await phone.syncOnce();
    server.interceptors.beforeHandler = undefined;
  });

  it(`pauses with the reason ${reason}`, () => {
    expect(status).toEqual({ state: 'paused', reason });
  });

  it('keeps the local edit for the next run', async () => {
    await syncInOrder(phone, tablet);

    expect(await tablet.findRecord('dayEntry', '2027-03-18')).toEqual(createDayEntryFixture());
  });
});
