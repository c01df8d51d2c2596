import { FIRST_PERIOD_START_MONTH } from '../../../domain/rates/RatePeriod';
import type { Transaction } from '../../../infrastructure/database/Database';
import { findVersionedRecord } from '../../../infrastructure/database/readRecords';
import {
  countEntries,
  USED_DEFAULT_PERIOD_TIME,
} from '../../../infrastructure/database/repositories/rateRepository';
import { markRecordsAndFilesDirty } from '../../../infrastructure/database/repositories/syncRepository';
import { DEFAULT_RECORD_TIME, mergeRecord } from '../../../infrastructure/database/writeRecords';
import { loadSyncState, updateSyncState } from '../syncState';
import type { SyncConnection } from './openSyncConnection';
import { encryptRecord } from './recordEncryption';

/**
 * Makes a default rate period that days or receipts depend on 1 ms later than an unused one.
 * Otherwise a phone with years of data would take the currency of a new phone that it joins.
 */
async function promoteUsedDefaultPeriod(transaction: Transaction): Promise<void> {
  const period = await findVersionedRecord(transaction, 'ratePeriod', FIRST_PERIOD_START_MONTH);
  if (period?.updatedAt !== DEFAULT_RECORD_TIME) {
    return;
  }
  if ((await countEntries(transaction)) > 0) {
    const promotedPeriod = { ...period, updatedAt: USED_DEFAULT_PERIOD_TIME };
    await mergeRecord(transaction, promotedPeriod, { isDirty: true });
  }
}

/** The request carries the first rate period, so that no joining phone's default can precede it. */
async function createAccount(connection: SyncConnection): Promise<string> {
  const period = await connection.database.read((session) =>
    findVersionedRecord(session, 'ratePeriod', FIRST_PERIOD_START_MONTH),
  );
  const records = period ? [await encryptRecord(connection, period)] : [];
  return (await connection.client.pushRecords(records)).accountId;
}

/** Creates the account if the server lacks it, and resets the sync state if `accountId` changed. */
export async function prepareAccount(connection: SyncConnection): Promise<void> {
  const { client, database } = connection;
  await database.write(promoteUsedDefaultPeriod);
  const accountId = (await client.fetchAccountId()) ?? (await createAccount(connection));
  if (accountId === (await loadSyncState(connection)).accountId) {
    return;
  }
  await database.write(async (transaction) => {
    await markRecordsAndFilesDirty(transaction);
    await updateSyncState(transaction, { accountId, cursor: null });
  });
}
