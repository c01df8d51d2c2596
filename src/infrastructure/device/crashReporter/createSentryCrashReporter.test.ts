import * as Sentry from '@sentry/react-native';
import { createSentryCrashReporter } from './createSentryCrashReporter';

const DSN = 'https://publickey@localhost/1';
const MERCHANT = 'Librairie du Parc';
const AMOUNT = '1234.56';
const FILE_PATH = '/data/files/receipts/invoice-42.jpg';
const USER_DATA_PATTERN = /Librairie|1234\.56|invoice-42/;

// Without its native layer, the SDK's transport sends each envelope through the global fetch.
const fetchMock = jest.fn();
globalThis.fetch = fetchMock;
// The SDK passes uncaught errors on to the previous handler, which throws under Jest.
ErrorUtils.setGlobalHandler(() => undefined);

async function readSentEnvelopes() {
  await Sentry.flush();
  return fetchMock.mock.calls.map(([, request]) => request.body);
}

/** An envelope is three JSON lines: its header, the item's header and the event. */
async function readSentEvent() {
  const [envelope] = await readSentEnvelopes();
  return JSON.parse(envelope.split('\n')[2]);
}

beforeEach(() => {
  fetchMock.mockReset().mockResolvedValue({ status: 200, headers: new Map() });
});

afterEach(() => Sentry.close());

it.each([
  ['a message', new Error(`Cannot save ${MERCHANT}, ${AMOUNT}, ${FILE_PATH}`)],
  [
    'message lines that parse as stack frames',
    new Error(
      `Failed query\nparams: ${MERCHANT},${AMOUNT},${FILE_PATH}\n at ${MERCHANT} (${FILE_PATH}:1:2)`,
    ),
  ],
  ['a cause', new Error('Failed', { cause: new Error(`${MERCHANT} ${AMOUNT} ${FILE_PATH}`) })],
  ['error properties', Object.assign(new Error(), { name: MERCHANT, AMOUNT, FILE_PATH })],
  ['a thrown object', { [MERCHANT]: AMOUNT, message: FILE_PATH }],
  ['a thrown string', `${MERCHANT} ${AMOUNT} ${FILE_PATH}`],
])('sends one event without the merchant, amount and file path in %s', async (_, error) => {
  createSentryCrashReporter(DSN).captureError(error);

  expect(await readSentEnvelopes()).toEqual([expect.not.stringMatching(USER_DATA_PATTERN)]);
});

it('sends an uncaught error without its message', async () => {
  createSentryCrashReporter(DSN);

  await ErrorUtils.getGlobalHandler()(new Error(`${MERCHANT} ${AMOUNT} ${FILE_PATH}`), true);

  expect(await readSentEnvelopes()).toEqual([expect.not.stringMatching(USER_DATA_PATTERN)]);
});

it('sends the error class and the positions of its stack frames', async () => {
  const error = new RangeError('Failed');
  error.stack = 'RangeError: Failed\n    at saveDay (address at index.android.bundle:1:5230)';

  createSentryCrashReporter(DSN).captureError(error);

  expect((await readSentEvent()).exception.values).toMatchObject([
    { type: 'RangeError', stacktrace: { frames: [{ lineno: 1, colno: 5230 }] } },
  ]);
});

it('links the stack frames to the debug id that Metro injects into the bundle', async () => {
  const error = new Error('Failed');
  error.stack = 'Error: Failed\n    at saveDay (address at index.android.bundle:1:77)';
  globalThis._sentryDebugIds = { [error.stack]: 'debug-id-1' };

  createSentryCrashReporter(DSN).captureError(error);

  const event = await readSentEvent();
  const [frame] = event.exception.values[0].stacktrace.frames;
  expect(event.debug_meta.images).toEqual([
    { type: 'sourcemap', code_file: frame.filename, debug_id: 'debug-id-1' },
  ]);
});

it('sends no user, breadcrumbs, tags or extra data', async () => {
  const crashReporter = createSentryCrashReporter(DSN);
  Sentry.setUser({ id: 'installation-1' });
  Sentry.setTag('merchant', MERCHANT);
  Sentry.setExtra('amount', AMOUNT);
  Sentry.addBreadcrumb({ message: FILE_PATH });

  crashReporter.captureError(new TypeError('Failed'));

  expect(Object.keys(await readSentEvent()).sort()).toEqual([
    'contexts',
    'debug_meta',
    'environment',
    'event_id',
    'exception',
    'level',
    'platform',
    'release',
    'sdk',
    'timestamp',
  ]);
});

it('tells Sentry not to store the IP address', async () => {
  createSentryCrashReporter(DSN).captureError(new Error('Failed'));

  expect((await readSentEvent()).sdk.settings).toEqual({ infer_ip: 'never' });
});

it('does not resend an event that failed to reach Sentry', async () => {
  const crashReporter = createSentryCrashReporter(DSN);
  fetchMock.mockRejectedValueOnce(new TypeError('Network request failed'));
  crashReporter.captureError(new RangeError('First'));
  await Sentry.flush();
  fetchMock.mockClear();

  crashReporter.captureError(new SyntaxError('Second'));

  expect(await readSentEnvelopes()).toEqual([expect.stringContaining('SyntaxError')]);
});

it('sends nothing without a DSN', async () => {
  createSentryCrashReporter('').captureError(new Error('Failed'));

  expect(await readSentEnvelopes()).toEqual([]);
});
