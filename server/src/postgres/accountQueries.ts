import type { Pool, PoolClient } from 'pg';
import { AccountErasedError } from '../errors';
import { callSqlFunction } from './callSqlFunction';

export interface Account {
  id: number;
  publicId: string;
  lastChangedAt: number;
  isErased: boolean;
}

const ACCOUNT_COLUMNS = `id, public_id AS "publicId", last_changed_at AS "lastChangedAt",
  is_erased AS "isErased"`;

export async function findAccount(pool: Pool, tokenHash: string): Promise<Account | undefined> {
  const { rows } = await pool.query<Account>({
    name: 'find-account',
    text: `SELECT ${ACCOUNT_COLUMNS} FROM accounts WHERE token_hash = $1`,
    values: [tokenHash],
  });
  if (rows[0]?.isErased) {
    throw new AccountErasedError();
  }
  return rows[0];
}

function lockAccount(client: PoolClient, tokenHash: string): Promise<Account> {
  return callSqlFunction(client, {
    text: `SELECT ${ACCOUNT_COLUMNS} FROM lock_account($1)`,
    values: [tokenHash],
  });
}

/** Runs `operation` in a transaction that holds the account's row lock. */
export async function runWithAccountLock<Result>(
  pool: Pool,
  tokenHash: string,
  operation: (client: PoolClient, account: Account) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  try {
    await client.query('BEGIN');
    const result = await operation(client, await lockAccount(client, tokenHash));
    await client.query('COMMIT');
    return result;
  } catch (error) {
    // ROLLBACK fails only on a lost connection, which the pool discards on release.
    await client.query('ROLLBACK').catch(() => undefined);
    throw error;
  } finally {
    client.release();
  }
}

export async function addAccountUsage(
  client: PoolClient,
  account: Account,
  { addedBytes, quotaBytes }: { addedBytes: number; quotaBytes: number },
): Promise<void> {
  await callSqlFunction(client, {
    text: 'SELECT add_account_usage($1, $2, $3)',
    values: [account.id, addedBytes, quotaBytes],
  });
}

export async function eraseAccount(client: PoolClient, { id }: Account): Promise<void> {
  await client.query('DELETE FROM records WHERE account_id = $1', [id]);
  await client.query('DELETE FROM media WHERE account_id = $1', [id]);
  await client.query(
    'UPDATE accounts SET is_erased = true, used_bytes = 0, last_changed_at = 0 WHERE id = $1',
    [id],
  );
}
