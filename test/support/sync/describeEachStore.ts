import type { FastifyInstance } from 'fastify';
import { createMemoryStore } from '../../../dev/sync/createMemoryStore';
import { createServer } from '../../../server/src/createServer';
import { openPostgresStore } from '../../../server/src/postgres/openPostgresStore';
import { createProtocolClient } from './createProtocolClient';
import { createTemporaryDatabase, type TemporaryDatabase } from './createTemporaryDatabase';

type DefineTests = (createClient: () => ReturnType<typeof createProtocolClient>) => void;

/** Runs the same contract tests on both stores. Each `createClient` call is another account. */
export function describeEachStore(defineTests: DefineTests, quotaBytes?: number) {
  describe.each(['memory', 'PostgreSQL'])('on the %s store', (storeName) => {
    let database: TemporaryDatabase | undefined;
    let server: FastifyInstance;

    beforeAll(async () => {
      database = storeName === 'PostgreSQL' ? await createTemporaryDatabase() : undefined;
      server = createServer(
        database
          ? await openPostgresStore(database.url, quotaBytes)
          : createMemoryStore(quotaBytes),
      );
      await server.listen({ host: '127.0.0.1', port: 0 });
    });

    afterAll(async () => {
      await server?.close();
      await database?.dropDatabase();
    });

    defineTests(() => createProtocolClient(server.listeningOrigin));
  });
}
