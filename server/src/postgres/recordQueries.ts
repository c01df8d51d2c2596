import type { Pool, PoolClient } from 'pg';
import { MAX_PAGE_PAYLOAD_BYTES, MAX_PAGE_RECORD_COUNT } from '../../../src/api/syncProtocol';
import {
  ROW_OVERHEAD_BYTES,
  type ChangedRecord,
  type RecordPage,
  type StoredRecord,
} from '../SyncStore';
import type { Account } from './accountQueries';

// The subquery on `records` reads the statement's snapshot, and so sees the replaced payload.
const UPSERT_RECORDS = `
  WITH written AS (
    INSERT INTO records (account_id, id, updated_at, changed_at, payload)
    SELECT $1, id, updated_at, $2::bigint + position, payload
    FROM unnest($3::text[], $4::bigint[], $5::text[])
      WITH ORDINALITY AS pushed (id, updated_at, payload, position)
    ON CONFLICT (account_id, id) DO UPDATE
      SET updated_at = excluded.updated_at,
        changed_at = excluded.changed_at,
        payload = excluded.payload
      WHERE excluded.updated_at > records.updated_at
    RETURNING id, changed_at, octet_length(payload) AS payload_bytes
  )
  SELECT max(changed_at) AS "lastChangedAt",
    sum(payload_bytes + ${ROW_OVERHEAD_BYTES} - coalesce((
      SELECT octet_length(payload) + ${ROW_OVERHEAD_BYTES}
      FROM records WHERE account_id = $1 AND id = written.id
    ), 0)) AS "addedBytes"
  FROM written
  HAVING count(*) > 0`;

// The first record is always returned, so that a cursor can pass a record of any size.
const SELECT_PAGE = `
  SELECT id, updated_at AS "updatedAt", changed_at AS "changedAt", payload
  FROM (
    SELECT *, sum(octet_length(payload))
      OVER (ORDER BY changed_at ROWS UNBOUNDED PRECEDING) AS running_bytes
    FROM records
    WHERE account_id = $1 AND changed_at > $2
    ORDER BY changed_at
    LIMIT ${MAX_PAGE_RECORD_COUNT}
  ) AS candidates
  WHERE running_bytes <= greatest(${MAX_PAGE_PAYLOAD_BYTES}, octet_length(payload))
  ORDER BY changed_at`;

interface UpsertResult {
  addedBytes: number;
  lastChangedAt: number;
}

export async function upsertRecords(
  client: PoolClient,
  account: Account,
  records: StoredRecord[],
): Promise<UpsertResult> {
  const { rows } = await client.query<UpsertResult>(UPSERT_RECORDS, [
    account.id,
    Math.max(Date.now(), account.lastChangedAt),
    records.map((record) => record.id),
    records.map((record) => record.updatedAt),
    records.map((record) => record.payload),
  ]);
  return rows[0] ?? { addedBytes: 0, lastChangedAt: account.lastChangedAt };
}

export async function selectRecordPage(
  pool: Pool,
  account: Account,
  since: number,
): Promise<RecordPage> {
  const { rows: records } = await pool.query<ChangedRecord>(SELECT_PAGE, [account.id, since]);
  const lastRecord = records.at(-1);
  return {
    accountId: account.publicId,
    records,
    hasNextPage: lastRecord !== undefined && lastRecord.changedAt < account.lastChangedAt,
  };
}
