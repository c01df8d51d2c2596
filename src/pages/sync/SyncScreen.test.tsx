import { screen } from '@testing-library/react-native';
import {
  enterText,
  openTab,
  pressButton,
  pressControl,
  renderApp,
  runAndSettle,
} from '../../../test/support/renderApp';
import { startTestSyncServer } from '../../../test/support/sync/startTestSyncServer';

let server;

beforeEach(async () => {
  server = await startTestSyncServer();
});

afterEach(() => server.close());

async function renderSyncScreen() {
  const context = await renderApp();
  await openTab('Settings');
  await pressButton(/^Sync/);
  return context;
}

async function turnSyncOn() {
  await pressControl('switch', 'Sync this phone');
  await enterText('Server address', server.url);
  await pressButton('Save');
}

it('asks for an address and syncs when the build names no server', async () => {
  await renderSyncScreen();

  await turnSyncOn();

  expect(await screen.findByText('Last synced on 18 Mar at 10:00')).toBeOnTheScreen();
});

it('shows "Sync paused" with the reason when the server fails', async () => {
  server.interceptors.beforeHandler = (_request, reply) => reply.code(500).send();
  await renderSyncScreen();

  await turnSyncOn();

  expect(await screen.findByRole('status', { name: 'Sync paused' })).toHaveTextContent(
    /The server has a problem/,
  );
});

describe('a restored database without its key', () => {
  beforeEach(async () => {
    const { adapters } = await renderSyncScreen();
    await turnSyncOn();
    await screen.findByText(/^Last synced/);
    await adapters.secureStorage.deleteItem('syncKey');
    await pressButton('Sync now');
    await screen.findByText(/no longer has its sync key/);
  });

  it('offers a new copy', () => {
    expect(screen.getByRole('button', { name: 'Start a new copy' })).toBeOnTheScreen();
  });

  it('leads to the recovery code field', async () => {
    await pressButton('Enter a recovery code');

    expect(await screen.findByLabelText('Recovery code')).toBeOnTheScreen();
  });

  it('does not offer to add a device', () => {
    expect(screen.queryByText('Add a device')).toBeNull();
  });
});

it('catches a typo in the recovery code', async () => {
  await renderSyncScreen();
  await pressButton(/^Join another device/);

  await enterText('Recovery code', 'ABCD '.repeat(14));
  await pressButton('Join');

  expect(screen.getByText(/contains a typo/)).toBeOnTheScreen();
});

it('rejects a QR code that is not a pairing code', async () => {
  const { adapters } = await renderSyncScreen();
  await pressButton(/^Join another device/);
  await pressButton('Scan the QR code');

  await runAndSettle(() => adapters.camera.showQrCode('WIFI:S:Office;;'));

  expect(screen.getByRole('alert')).toHaveTextContent('This is not a Mensio QR code.');
});
