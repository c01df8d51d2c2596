import type { RecordsByType, RecordType } from '../../src/domain/records/RecordType';
import { listRecords } from '../../src/infrastructure/database/readRecords';
import { RECORD_TYPES } from '../../src/infrastructure/database/recordTables';
import { saveRecord } from '../../src/infrastructure/database/writeRecords';
import type { ServiceContext } from '../../src/services/ServiceContext';

export type SeedRecords = { [Type in RecordType]?: RecordsByType[Type][] };

export function seedRecords({ database }: ServiceContext, records: SeedRecords) {
  return database.write(async (transaction) => {
    for (const type of RECORD_TYPES) {
      for (const record of records[type] ?? []) {
        await saveRecord(transaction, type, record);
      }
    }
  });
}

export function listStoredRecords<Type extends RecordType>(
  { database }: ServiceContext,
  type: Type,
) {
  return database.read((session) => listRecords(session, type));
}
