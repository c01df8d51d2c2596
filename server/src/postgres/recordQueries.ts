import type { Pool, PoolClient } from 'pg';
import { MAX_PAGE_PAYLOAD_BYTES, MAX_PAGE_RECORD_COUNT } from '../../../src/api/syncProtocol';
import { type ChangedRecord, type RecordPage, type StoredRecord } from '../SyncStore';
import { planRecordWrite, type StoredVersion } from '../planRecordWrite';
import type { Account } from './accountQueries';

// Lists travel as comma-separated text, because pg escapes each element of an array parameter and
// PostgreSQL parses it again. No valid id, time or payload contains a comma.

// LIMIT keeps the subquery an index lookup instead of a join with all of the account's records.
const SELECT_VERSIONS = `
  SELECT stored.*
  FROM unnest(string_to_array($2, ',')) AS pushed (id), LATERAL (
    SELECT id, updated_at AS "updatedAt", octet_length(payload) AS "payloadBytes"
    FROM records WHERE account_id = $1 AND id = pushed.id LIMIT 1
  ) AS stored`;

const INSERT_NEW_RECORDS = 'SELECT insert_new_records($1, $2, $3, $4, $5) AS "isInserted"';

const UPSERT_RECORDS = `
  INSERT INTO records SELECT * FROM build_record_rows($1, $2, $3, $4, $5)
  ON CONFLICT (account_id, id) DO UPDATE SET (updated_at, changed_at, payload) =
    (excluded.updated_at, excluded.changed_at, excluded.payload)`;

// The first record is always returned, so that a cursor can pass a record of any size.
// `changed_at > 0` selects the partial index records_by_change_time.
const SELECT_PAGE = `
  SELECT id, updated_at AS "updatedAt", changed_at AS "changedAt", payload
  FROM (
    SELECT *, sum(octet_length(payload))
      OVER (ORDER BY changed_at ROWS UNBOUNDED PRECEDING) AS running_bytes
    FROM records
    WHERE account_id = $1 AND changed_at > $2 AND changed_at > 0
    ORDER BY changed_at
    LIMIT ${MAX_PAGE_RECORD_COUNT}
  ) AS candidates
  WHERE running_bytes <= greatest(${MAX_PAGE_PAYLOAD_BYTES}, octet_length(payload))
  ORDER BY changed_at`;

interface UpsertResult {
  addedBytes: number;
  lastChangedAt: number;
}

function joinField(records: StoredRecord[], field: keyof StoredRecord): string {
  return records.map((record) => record[field]).join(',');
}

async function selectVersions(
  client: PoolClient,
  account: Account,
  records: StoredRecord[],
): Promise<Map<string, StoredVersion>> {
  const { rows } = await client.query<StoredVersion & { id: string }>(SELECT_VERSIONS, [
    account.id,
    joinField(records, 'id'),
  ]);
  return new Map(rows.map((row) => [row.id, row]));
}

/** The caller holds the account's row lock, so no other write falls between the statements. */
export async function upsertRecords(
  client: PoolClient,
  account: Account,
  records: StoredRecord[],
): Promise<UpsertResult> {
  const baseTime = Math.max(Date.now(), account.lastChangedAt);

  function listParameters(batch: StoredRecord[]): unknown[] {
    const fields = ['id', 'updatedAt', 'payload'] as const;
    return [account.id, baseTime, ...fields.map((field) => joinField(batch, field))];
  }

  // Full pages come from a first sync, whose records are all new and need no version lookup.
  const insertion = await client.query<{ isInserted: boolean }>({
    name: 'insert-new-records',
    text: INSERT_NEW_RECORDS,
    values: listParameters(records),
  });
  const isInserted = insertion.rows[0]?.isInserted;
  const versionsById = isInserted ? undefined : await selectVersions(client, account, records);
  const { acceptedRecords, addedBytes } = planRecordWrite(records, (id) => versionsById?.get(id));
  if (acceptedRecords.length === 0) {
    return { addedBytes, lastChangedAt: account.lastChangedAt };
  }
  if (!isInserted) {
    await client.query(UPSERT_RECORDS, listParameters(acceptedRecords));
  }
  return { addedBytes, lastChangedAt: baseTime + acceptedRecords.length };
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
