import { createServer } from './createServer';
import { describeError } from './describeError';
import { openPostgresStore } from './postgres/openPostgresStore';
import { readConfiguration } from './readConfiguration';

async function startServer(): Promise<void> {
  const { databaseUrl, host, port, accountQuotaBytes, rateLimitPerMinute, logLevel } =
    readConfiguration(process.env);
  const store = await openPostgresStore(databaseUrl, accountQuotaBytes);
  const server = createServer(store, { rateLimitPerMinute, logger: { level: logLevel } });

  for (const signal of ['SIGINT', 'SIGTERM']) {
    // The process exits by itself once requests in progress have finished and the pool has closed.
    process.on(signal, () => void server.close());
  }
  await server.listen({ host, port });
}

startServer().catch((error: unknown) => {
  console.error(`Cannot start the sync server: ${describeError(error)}`);
  process.exit(1);
});
