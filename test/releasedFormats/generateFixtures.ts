import fs from 'node:fs';
import path from 'node:path';
import { RECORD_TYPES } from '../../src/infrastructure/database/recordTables';
import { archiveMonth } from '../../src/services/archives/archiveMonth';
import { createBackup } from '../../src/services/backup/createBackup';
import { updatePreferences } from '../../src/services/preferences/preferences';
import { createFakeAdapters } from '../support/adapters/createFakeAdapters';
import { createTestContext, type TestContext } from '../support/createTestContext';
import { createDayEntryFixture } from '../support/fixtures';
import { saveReceiptsWithFiles } from '../support/reportContext';
import { deleteStoredRecord, seedRecordFixtures, seedRecords } from '../support/seedRecords';

const DATABASE_URI = 'file:///documents/SQLite/mensio.db';

async function saveFixtureData(context: TestContext) {
  await seedRecordFixtures(
    context,
    RECORD_TYPES.filter((type) => type !== 'monthArchive'),
  );
  await seedRecords(context, {
    dayEntry: [
      createDayEntryFixture({ km: 100, note: 'Visite à Lyon' }),
      createDayEntryFixture({ date: '2027-03-19' }),
    ],
  });
  await deleteStoredRecord(context, 'dayEntry', '2027-03-19');
  await saveReceiptsWithFiles(context, [{}]);
  await archiveMonth(context, '2027-03');
  await updatePreferences(context, { isOnboarded: true });
}

/** Writes a database and a backup in the current formats to the subdirectory `versionName`. */
async function generateFixtures(versionName = '') {
  if (!/^v\d+$/.test(versionName)) {
    throw new Error(`versionName must have the form "v1", received "${versionName}"`);
  }
  const adapters = createFakeAdapters();
  adapters.sqlite.openAppDatabase = () => adapters.sqlite.openDatabaseFile(DATABASE_URI);
  const context = await createTestContext(adapters);
  await saveFixtureData(context);
  const backup = await createBackup(context);
  await context.database.compactStorage();
  await context.database.close();

  const { files } = adapters.fileStorage;
  const outputDirectory = path.join(__dirname, versionName);
  fs.mkdirSync(outputDirectory, { recursive: true });
  fs.writeFileSync(path.join(outputDirectory, 'mensio.db'), files.get(DATABASE_URI));
  fs.writeFileSync(path.join(outputDirectory, 'backup.mensio'), files.get(backup.uri));
}

void generateFixtures(process.argv[2]);
