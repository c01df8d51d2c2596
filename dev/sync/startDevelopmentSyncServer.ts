import cors from '@fastify/cors';
import type { FastifyInstance } from 'fastify';
import { createServer } from '../../server/src/createServer';
import { openPostgresStore } from '../../server/src/postgres/openPostgresStore';
import type { SyncFault } from './SyncFault';
import { createMemoryStore } from './createMemoryStore';
import { registerFaultSwitch } from './registerFaultSwitch';

const PREFLIGHT_CACHE_SECONDS = 600;

interface DevelopmentSyncServerOptions {
  /** 0 selects a free port. */
  port: number;
  host: string;
  /** Without it, data stays in memory until the server closes. */
  databaseUrl?: string;
  /** Runs before the server listens, so that a test can add hooks. */
  configureServer?: (server: FastifyInstance) => void;
}

interface DevelopmentSyncServer {
  url: string;
  setFault(fault: SyncFault): void;
  close(): Promise<void>;
}

/** Starts the production routes, with CORS for the browser preview and a fault switch. */
export async function startDevelopmentSyncServer({
  port,
  host,
  databaseUrl,
  configureServer,
}: DevelopmentSyncServerOptions): Promise<DevelopmentSyncServer> {
  const store = databaseUrl ? await openPostgresStore(databaseUrl) : createMemoryStore();
  const server = createServer(store, { forceCloseConnections: true });
  server.register(cors, {
    methods: ['GET', 'HEAD', 'POST', 'PUT', 'DELETE'],
    maxAge: PREFLIGHT_CACHE_SECONDS,
  });
  const setFault = registerFaultSwitch(server);
  configureServer?.(server);
  try {
    const url = await server.listen({ port, host });
    return { url, setFault, close: () => server.close() };
  } catch (error) {
    await server.close();
    throw error;
  }
}
