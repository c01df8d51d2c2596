import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import { Client } from 'pg';
import { describeError } from '../../../server/src/describeError';

const DEBIAN_SOCKET_DIRECTORY = '/var/run/postgresql';
const CONNECTION_TIMEOUT_MS = 10_000;

export interface TemporaryDatabase {
  url: string;
  /** Also disconnects the remaining clients. */
  dropDatabase(): Promise<void>;
}

/** Debian accepts the OS user only over its Unix socket; Homebrew also does over TCP. */
function getLocalServerUrl(): string {
  const url = `postgres://${encodeURIComponent(userInfo().username)}@localhost:5432/postgres`;
  const hasDebianSocket = existsSync(`${DEBIAN_SOCKET_DIRECTORY}/.s.PGSQL.5432`);
  return hasDebianSocket ? `${url}?host=${DEBIAN_SOCKET_DIRECTORY}` : url;
}

/** `URL` rejects the socket form `postgres://user@/name?host=…`, which pg accepts. */
function replaceDatabaseName(databaseUrl: string, name: string): string {
  return databaseUrl.replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${name}`);
}

export async function executeSql(databaseUrl: string, sql: string): Promise<unknown[]> {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect();
  try {
    return (await client.query(sql)).rows;
  } finally {
    await client.end();
  }
}

/** Creates an empty database on the server at `DATABASE_URL`, by default the local one. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const serverUrl = process.env.DATABASE_URL || getLocalServerUrl();
  const name = `mensio_test_${randomBytes(8).toString('hex')}`;
  try {
    await executeSql(serverUrl, `CREATE DATABASE ${name}`);
  } catch (cause) {
    const error = new Error(
      `Cannot create a test database (${describeError(cause)}): start PostgreSQL, or set DATABASE_URL to a role that may create databases.`,
    );
    error.stack = error.message;
    throw error;
  }
  return {
    url: replaceDatabaseName(serverUrl, name),
    async dropDatabase() {
      await executeSql(serverUrl, `DROP DATABASE IF EXISTS ${name} WITH (FORCE)`);
    },
  };
}
