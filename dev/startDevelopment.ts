import { describeError } from '../server/src/describeError';
import { startDeviceServices } from './deviceServices/startDeviceServices';
import { getDevelopmentPorts, LOOPBACK_HOST, toLoopbackUrl } from './ports';
import { spawnExpo } from './spawnExpo';
import { startDevelopmentSyncServer } from './sync/startDevelopmentSyncServer';

async function startDevelopment(): Promise<void> {
  const ports = getDevelopmentPorts();
  const host = process.env.HOST || LOOPBACK_HOST;
  const isLoopback = [LOOPBACK_HOST, 'localhost'].includes(host);
  const databaseUrl = process.env.DATABASE_URL;
  const syncServerUrl = `http://${host}:${ports.sync}`;

  await startDeviceServices(ports);
  await startDevelopmentSyncServer({
    port: ports.sync,
    // The browser preview uses loopback even while a phone uses HOST.
    host: isLoopback ? LOOPBACK_HOST : '0.0.0.0',
    databaseUrl,
  });
  const metro = spawnExpo(
    [
      'start',
      '--dev-client',
      '--port',
      String(ports.preview),
      isLoopback ? '--localhost' : '--lan',
    ],
    { REACT_NATIVE_PACKAGER_HOSTNAME: host, SYNC_SERVER_URL: syncServerUrl },
  );

  // Metro is the only child process: the servers end with this one.
  metro.once('exit', (exitCode) => process.exit(exitCode ?? 0));
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.once(signal, () => metro.kill());
  }

  console.log(`
  Browser preview   ${toLoopbackUrl(ports.preview)}
  Metro for phones  http://${host}:${ports.preview}
  Device services   ${toLoopbackUrl(ports.deviceServices)}
  Sync server       ${syncServerUrl} (${databaseUrl ? 'PostgreSQL' : 'in memory'})
`);
}

startDevelopment().catch((error: unknown) => {
  console.error(describeError(error));
  process.exit(1);
});
