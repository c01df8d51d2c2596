import {
  createDayEntryFixture,
  createReceiptFixture,
  RECORD_FIXTURES,
} from '../../../test/support/fixtures';
import { seedRecords } from '../../../test/support/seedRecords';
import { createWatchTestContext, queueWatchCommand } from '../../../test/support/watchFixtures';
import { updatePreferences } from '../preferences/preferences';
import { createWatchLink } from './createWatchLink';

let context;
let watchBridge;
let watchLink;

/** The fake adapters do no I/O, so an update finishes within one turn of the event loop. */
function waitForUpdates() {
  return jest.advanceTimersByTimeAsync(0);
}

async function startWatchLink() {
  watchLink.start();
  await waitForUpdates();
}

async function readSentState() {
  await waitForUpdates();
  return JSON.parse(watchBridge.stateJson);
}

beforeEach(async () => {
  context = await createWatchTestContext();
  watchBridge = context.adapters.watchBridge;
  watchLink = createWatchLink(context);
  jest.useFakeTimers();
});

afterEach(async () => {
  await watchLink.stop();
  jest.useRealTimers();
});

it('sends the state at start', async () => {
  await startWatchLink();

  expect((await readSentState()).days[0]).toMatchObject({ date: '2027-03-18', status: 'empty' });
});

it('applies a command that was queued before start', async () => {
  queueWatchCommand(context);

  await startWatchLink();

  expect((await readSentState()).days[0].status).toBe('draft');
});

it('reports the id of a command that arrives after start', async () => {
  await startWatchLink();

  queueWatchCommand(context, { id: 'command-7' });

  expect((await readSentState()).lastCommandId).toBe('command-7');
});

it('reports the id of a discarded command', async () => {
  await startWatchLink();

  queueWatchCommand(context, { id: 'command-7', date: 'invalid' });

  expect((await readSentState()).lastCommandId).toBe('command-7');
});

it('sends the state after a day is saved', async () => {
  await startWatchLink();

  await seedRecords(context, { dayEntry: [createDayEntryFixture({ status: 'checked' })] });

  expect((await readSentState()).days[0].status).toBe('checked');
});

it.each([
  ['dayType', { name: 'Renamed' }],
  ['place', { name: 'Renamed' }],
  ['shortcut', { label: 'Renamed' }],
])('sends the state after a %s is renamed', async (type, changes) => {
  await startWatchLink();

  await seedRecords(context, { [type]: [{ ...RECORD_FIXTURES[type], ...changes }] });

  expect(JSON.stringify(await readSentState())).toContain('Renamed');
});

it('sends the state after the language changes', async () => {
  await startWatchLink();

  await updatePreferences(context, { language: 'fr' });

  expect((await readSentState()).labels.cancelAction).toBe('Annuler');
});

it('sends the state when the app enters the foreground', async () => {
  await startWatchLink();
  context.adapters.clock.setTime('2027-04-02T08:00');

  context.adapters.lifecycle.emitEvent('foreground');

  expect((await readSentState()).days[0].date).toBe('2027-04-02');
});

it('sends the state within a minute of midnight', async () => {
  await startWatchLink();
  context.adapters.clock.setTime('2027-03-19T00:00');

  jest.advanceTimersByTime(60_000);

  expect((await readSentState()).days[0].date).toBe('2027-03-19');
});

it('sends nothing after a receipt is saved', async () => {
  await startWatchLink();
  await watchBridge.clearData();

  await seedRecords(context, { receipt: [createReceiptFixture()] });

  expect(await readSentState()).toBeNull();
});

it('completes a write while the state is still being sent', async () => {
  await startWatchLink();
  let finishSending;
  const sending = new Promise((resolve) => (finishSending = resolve));
  jest.spyOn(watchBridge, 'sendState').mockReturnValue(sending);

  await expect(
    seedRecords(context, { dayEntry: [createDayEntryFixture()] }),
  ).resolves.toBeUndefined();

  finishSending();
});

it('sends the state again after a failure to send it', async () => {
  jest.spyOn(watchBridge, 'sendState').mockRejectedValueOnce(new Error('WCSession is inactive'));
  await startWatchLink();

  context.adapters.lifecycle.emitEvent('foreground');

  expect((await readSentState()).days[0].date).toBe('2027-03-18');
});

it('does not loop when every acknowledgement fails', async () => {
  const acknowledgeCommand = jest.spyOn(watchBridge, 'acknowledgeCommand');
  acknowledgeCommand.mockRejectedValue(new Error('ENOSPC'));
  queueWatchCommand(context);

  await startWatchLink();

  expect(acknowledgeCommand).toHaveBeenCalledTimes(2);
});

it('finishes the running update before stop resolves', async () => {
  await startWatchLink();
  queueWatchCommand(context);

  await watchLink.stop();

  expect(await watchBridge.getQueuedCommands()).toEqual([]);
});

it('leaves a command queued after stop', async () => {
  await startWatchLink();
  await watchLink.stop();

  queueWatchCommand(context);
  await waitForUpdates();

  expect(await watchBridge.getQueuedCommands()).toHaveLength(1);
});

it('applies commands again after a restart', async () => {
  await startWatchLink();
  await watchLink.stop();
  await startWatchLink();

  queueWatchCommand(context);

  expect((await readSentState()).days[0].status).toBe('draft');
});
