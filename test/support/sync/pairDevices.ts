import { joinSync } from '../../../src/services/sync/joinSync';
import { enableSync, loadPairingDetails } from '../../../src/services/sync/syncSettings';
import { createSyncDevice, type SyncDevice } from './createSyncDevice';
import { startTestSyncServer, type TestSyncServer } from './startTestSyncServer';

/** Turns sync on for the first device, joins the others to it, and syncs each once. */
export async function pairDevices(serverUrl: string, first: SyncDevice, ...others: SyncDevice[]) {
  await enableSync(first, serverUrl);
  await first.syncOnce();
  for (const device of others) {
    await joinSync(device, (await loadPairingDetails(first))!);
    await device.syncOnce();
  }
}

interface PairedDevices {
  server: TestSyncServer;
  phone: SyncDevice;
  tablet: SyncDevice;
}

/** The caller closes `server`, whose request list starts empty. */
export async function startPairedDevices(databaseUrl?: string): Promise<PairedDevices> {
  const server = await startTestSyncServer(databaseUrl);
  const phone = await createSyncDevice();
  const tablet = await createSyncDevice();
  await pairDevices(server.url, phone, tablet);
  server.requests.length = 0;
  return { server, phone, tablet };
}

export async function syncInOrder(...devices: SyncDevice[]) {
  for (const device of devices) {
    await device.syncOnce();
  }
}
