import type { Pool } from 'pg';
import { MAX_PAGE_RECORD_COUNT } from '../../../src/api/syncProtocol';
import {
  MAX_PAGE_DECODED_BYTES,
  ROW_OVERHEAD_BYTES,
  type ChangedRecord,
  type RecordPage,
  type StoredRecord,
} from '../SyncStore';
import type { Account } from './accountQueries';
import { callSqlFunction } from './callSqlFunction';

// The first record is always returned, so that a cursor can pass a record of any size.
// `changed_at > 0` selects the partial index records_by_change_time.
// Base64 is shorter than the hexadecimal text of a bytea, and faster to decode.
const SELECT_PAGE = `
  SELECT id, updated_at AS "updatedAt", changed_at AS "changedAt",
    encode(payload, 'base64') AS payload
  FROM (
    SELECT *, sum(octet_length(payload))
      OVER (ORDER BY changed_at ROWS UNBOUNDED PRECEDING) AS running_bytes
    FROM records
    WHERE account_id = $1 AND changed_at > $2 AND changed_at > 0
    ORDER BY changed_at
    LIMIT ${MAX_PAGE_RECORD_COUNT}
  ) AS candidates
  WHERE running_bytes <= greatest(${MAX_PAGE_DECODED_BYTES}, octet_length(payload))
  ORDER BY changed_at`;

type RecordRow = Omit<ChangedRecord, 'payload'> & { payload: string };

function formatIntegerArray(values: number[]): string {
  return `{${values.join(',')}}`;
}

/**
 * Returns the last four arguments of `save_records`. They are not arrays, whose elements pg would
 * escape one by one. No valid id contains a comma.
 */
function listRecordArguments(records: StoredRecord[]): unknown[] {
  const payloads = records.map(({ payload }) => payload);
  const payloadOffsets = [0];
  let byteCount = 0;
  for (const payload of payloads) {
    byteCount += payload.length;
    payloadOffsets.push(byteCount);
  }
  return [
    records.map(({ id }) => id).join(','),
    formatIntegerArray(records.map(({ updatedAt }) => updatedAt)),
    Buffer.concat(payloads),
    formatIntegerArray(payloadOffsets),
  ];
}

/** A push is one statement, which is also its transaction, so it takes one round trip. */
export function saveRecords(
  pool: Pool,
  tokenHash: string,
  records: StoredRecord[],
  quotaBytes: number,
): Promise<{ accountId: string }> {
  return callSqlFunction(pool, {
    name: 'save-records',
    text: 'SELECT save_records($1, $2, $3, $4, $5, $6, $7, $8) AS "accountId"',
    values: [
      tokenHash,
      Date.now(),
      quotaBytes,
      ROW_OVERHEAD_BYTES,
      ...listRecordArguments(records),
    ],
  });
}

export async function selectRecordPage(
  pool: Pool,
  account: Account,
  since: number,
): Promise<RecordPage> {
  const { rows } = await pool.query<RecordRow>(SELECT_PAGE, [account.id, since]);
  const records = rows.map((row) => ({ ...row, payload: Buffer.from(row.payload, 'base64') }));
  const lastRecord = records.at(-1);
  return {
    accountId: account.publicId,
    records,
    hasNextPage: lastRecord !== undefined && lastRecord.changedAt < account.lastChangedAt,
  };
}
