import type { Pool, PoolClient } from 'pg';
import { AccountErasedError, QuotaExceededError } from '../errors';

export interface Account {
  id: number;
  publicId: string;
  lastChangedAt: number;
  usedBytes: number;
  isErased: boolean;
}

const ACCOUNT_COLUMNS = `id, public_id AS "publicId", last_changed_at AS "lastChangedAt",
  used_bytes AS "usedBytes", is_erased AS "isErased"`;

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

/** Creates the account if necessary. The no-op update takes the row lock of an existing one. */
async function lockAccount(client: PoolClient, tokenHash: string): Promise<Account> {
  const { rows } = await client.query<Account>({
    name: 'lock-account',
    text: `INSERT INTO accounts (token_hash) VALUES ($1)
      ON CONFLICT (token_hash) DO UPDATE SET is_erased = false WHERE NOT accounts.is_erased
      RETURNING ${ACCOUNT_COLUMNS}`,
    values: [tokenHash],
  });
  if (!rows[0]) {
    throw new AccountErasedError();
  }
  return rows[0];
}

/**
 * Runs `operation` in a transaction that holds the account's row lock. Writes to one account
 * therefore commit in the order of their change times, whichever process handles them.
 */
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

/** Adds a write to the account's totals. A write that frees space is accepted even over quota. */
export async function updateAccountUsage(
  client: PoolClient,
  account: Account,
  write: { addedBytes: number; quotaBytes: number; lastChangedAt?: number },
): Promise<void> {
  const usedBytes = account.usedBytes + write.addedBytes;
  if (write.addedBytes > 0 && usedBytes > write.quotaBytes) {
    throw new QuotaExceededError(write.quotaBytes);
  }
  await client.query({
    name: 'update-account-usage',
    text: 'UPDATE accounts SET used_bytes = $2, last_changed_at = $3 WHERE id = $1',
    values: [account.id, usedBytes, write.lastChangedAt ?? account.lastChangedAt],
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
