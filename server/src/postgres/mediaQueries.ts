import type { Pool, PoolClient } from 'pg';
import { ROW_OVERHEAD_BYTES } from '../SyncStore';
import type { Account } from './accountQueries';

/** Returns the bytes that the media counts against the quota, or 0 when it does not exist. */
export async function selectMediaUsage(
  client: Pool | PoolClient,
  account: Account,
  mediaId: string,
): Promise<number> {
  const { rows } = await client.query<{ byteCount: number }>(
    'SELECT octet_length(content) AS "byteCount" FROM media WHERE account_id = $1 AND id = $2',
    [account.id, mediaId],
  );
  return rows[0] ? rows[0].byteCount + ROW_OVERHEAD_BYTES : 0;
}

export async function selectMedia(
  pool: Pool,
  account: Account,
  mediaId: string,
): Promise<Buffer | undefined> {
  const { rows } = await pool.query<{ content: Buffer }>(
    'SELECT content FROM media WHERE account_id = $1 AND id = $2',
    [account.id, mediaId],
  );
  return rows[0]?.content;
}

export async function upsertMedia(
  client: PoolClient,
  account: Account,
  mediaId: string,
  content: Buffer,
): Promise<{ addedBytes: number }> {
  const replacedBytes = await selectMediaUsage(client, account, mediaId);
  await client.query(
    `INSERT INTO media (account_id, id, content) VALUES ($1, $2, $3)
      ON CONFLICT (account_id, id) DO UPDATE SET content = excluded.content`,
    [account.id, mediaId, content],
  );
  return { addedBytes: content.length + ROW_OVERHEAD_BYTES - replacedBytes };
}

export async function deleteMedia(
  client: PoolClient,
  account: Account,
  mediaId: string,
): Promise<{ addedBytes: number }> {
  const deletedBytes = await selectMediaUsage(client, account, mediaId);
  await client.query('DELETE FROM media WHERE account_id = $1 AND id = $2', [account.id, mediaId]);
  return { addedBytes: -deletedBytes };
}
