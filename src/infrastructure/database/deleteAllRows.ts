import type { Transaction } from './Database';
import { RECORD_TYPES } from './recordTables';
import * as schema from './schema';

/** Empties every table. Unlike `deleteRecord`, it leaves no row for sync to push as a deletion. */
export async function deleteAllRows(transaction: Transaction): Promise<void> {
  for (const table of Object.values(schema)) {
    await transaction.orm.delete(table);
  }
  RECORD_TYPES.forEach((type) => transaction.changedTopics.add(type));
  transaction.changedTopics.add('deviceSetting').add('file');
}
