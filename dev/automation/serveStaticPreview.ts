import fastifyStatic from '@fastify/static';
import Fastify from 'fastify';
import { startDeviceServices } from '../deviceServices/startDeviceServices';
import { getStaticPreviewPorts, LOOPBACK_HOST } from '../ports';
import { startDevelopmentSyncServer } from '../sync/startDevelopmentSyncServer';
import { STATIC_PREVIEW_DIRECTORY } from './buildStaticPreview';

interface StaticPreview {
  url: string;
  close(): Promise<void>;
}

/**
 * Serves the output of `buildStaticPreview` with the device services and a sync server, which
 * keeps its data in memory unless `databaseUrl` is given.
 */
export async function serveStaticPreview(databaseUrl?: string): Promise<StaticPreview> {
  const ports = getStaticPreviewPorts();
  const fileServer = Fastify({ forceCloseConnections: true });
  fileServer.register(fastifyStatic, { root: STATIC_PREVIEW_DIRECTORY });
  const url = await fileServer.listen({ port: ports.preview, host: LOOPBACK_HOST });
  const deviceServices = await startDeviceServices(ports);
  const syncServer = await startDevelopmentSyncServer({
    port: ports.sync,
    host: LOOPBACK_HOST,
    databaseUrl,
  });
  return {
    url,
    async close() {
      await Promise.all([fileServer.close(), deviceServices.close(), syncServer.close()]);
    },
  };
}
