import path from 'node:path';
import { runner as runMigrations } from 'node-pg-migrate';
import { Pool, TypeOverrides, types } from 'pg';

const CONNECTION_TIMEOUT_MS = 10_000;
const MIGRATIONS_DIRECTORY = path.join(__dirname, '../../migrations');

function ignoreEvent(): void {}

async function applyMigrations(pool: Pool): Promise<void> {
  const client = await pool.connect();
  try {
    await runMigrations({
      dbClient: client,
      dir: MIGRATIONS_DIRECTORY,
      direction: 'up',
      migrationsTable: 'migrations',
      singleTransaction: true,
      // Several processes can start at once.
      advisoryLockMode: 'wait',
      log: ignoreEvent,
    });
  } finally {
    client.release();
  }
}

/** Connects to PostgreSQL and applies the pending migrations. */
export async function openPool(databaseUrl: string): Promise<Pool> {
  // Ids, times and byte counts all stay below Number.MAX_SAFE_INTEGER.
  const typeParsers = new TypeOverrides();
  typeParsers.setTypeParser(types.builtins.INT8, Number);
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    types: typeParsers,
  });
  // Without listeners a lost connection ends the process. Its queries reject with the same
  // error, and the pool replaces it.
  pool.on('error', ignoreEvent);
  pool.on('connect', (client) => client.on('error', ignoreEvent));

  try {
    await applyMigrations(pool);
  } catch (error) {
    await pool.end();
    throw error;
  }
  return pool;
}
