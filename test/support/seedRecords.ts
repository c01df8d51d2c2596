import type { RecordsByType, RecordType } from '../../src/domain/records/RecordType';
import { findRecord, listRecords } from '../../src/infrastructure/database/readRecords';
import { RECORD_TYPES } from '../../src/infrastructure/database/recordTables';
import { deleteRecord, saveRecord } from '../../src/infrastructure/database/writeRecords';
import type { ServiceContext } from '../../src/services/ServiceContext';
import { RECORD_FIXTURES } from './fixtures';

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

/** Stores the entry of `RECORD_FIXTURES` for each of `types`. */
export function seedRecordFixtures(context: ServiceContext, types: RecordType[]) {
  return seedRecords(
    context,
    Object.fromEntries(types.map((type) => [type, [RECORD_FIXTURES[type]]])),
  );
}

export function deleteStoredRecord({ database }: ServiceContext, type: RecordType, key: string) {
  return database.write((transaction) => deleteRecord(transaction, type, key));
}

export function findStoredRecord<Type extends RecordType>(
  { database }: ServiceContext,
  type: Type,
  key: string,
) {
  return database.read((session) => findRecord(session, type, key));
}

export function listStoredRecords<Type extends RecordType>(
  { database }: ServiceContext,
  type: Type,
) {
  return database.read((session) => listRecords(session, type));
}
