import fs from 'node:fs';
import path from 'node:path';
import { createFakeAdapters } from '../../../test/support/adapters/createFakeAdapters';
import { decodeDocumentContent } from '../../../test/support/adapters/fakeDocuments';
import { storePickedBackup } from '../../../test/support/backupFixtures';
import { createTestContext } from '../../../test/support/createTestContext';
import { listStoredRecords, seedRecords } from '../../../test/support/seedRecords';
import { loadMonthlyReport } from '../report/loadMonthlyReport';
import { restoreBackup } from './restoreBackup';

const FIXTURE_DIRECTORY = path.join(__dirname, '../../../test/releasedFormats');

function readFixture(relativePath) {
  return new Uint8Array(fs.readFileSync(path.join(FIXTURE_DIRECTORY, relativePath)));
}

function openReleasedDatabase(relativePath) {
  const adapters = createFakeAdapters();
  adapters.fileStorage.files.set(relativePath, readFixture(relativePath));
  adapters.sqlite.openAppDatabase = () => adapters.sqlite.openDatabaseFile(relativePath);
  return createTestContext(adapters);
}

async function restoreReleasedBackup(relativePath) {
  const context = await createTestContext();
  await restoreBackup(context, storePickedBackup(context, readFixture(relativePath)));
  return context;
}

describe.each([
  ['v1/mensio.db', openReleasedDatabase],
  ['v1/backup.mensio', restoreReleasedBackup],
])('%s', (relativePath, openFixture) => {
  let context;

  beforeAll(async () => {
    context = await openFixture(relativePath);
  });

  it.each([
    ['category', { id: 'teaching', name: 'Teaching', kind: 'hours' }],
    ['place', { name: 'Campus', defaultKm: 42 }],
    ['dayType', { name: 'Course day', hours: [{ categoryId: 'teaching', hours: 8 }] }],
    ['shortcut', { label: 'Lyon trip', km: 124 }],
    [
      'weeklySchedule',
      { templates: expect.arrayContaining([{ kind: 'dayType', id: 'course-day' }]) },
    ],
    ['ratePeriod', { mileageTiers: [{ toKm: null, ratePerKm: 0.636, fixedAmount: 0 }] }],
    ['mileageYear', { year: 2027, startingKm: 4800.5 }],
    ['reportDetails', { name: "Zoé O'Neil" }],
    ['correctionRule', { merchantFixed: 'Librairie du Parc', categoryId: 'books' }],
    ['dayEntry', { date: '2027-03-18', km: 100, note: 'Visite à Lyon' }],
    ['receipt', { invoiceAmount: 4000, claimedAmount: 2000, status: 'confirmed' }],
    ['monthArchive', { month: '2027-03', state: 'archived', grandTotal: 8360 }],
  ])('holds its %s', async (type, expectedFields) => {
    expect(await listStoredRecords(context, type)).toContainEqual(
      expect.objectContaining(expectedFields),
    );
  });

  it('keeps its deleted day deleted', async () => {
    expect(await listStoredRecords(context, 'dayEntry')).toHaveLength(1);
  });

  it('gives the report of its archived month', async () => {
    expect((await loadMonthlyReport(context, '2027-03')).grandTotal).toBe(8360);
  });

  it('does not count its archived receipt in a second month', async () => {
    const editedContext = await openFixture(relativePath);
    const [receipt] = await listStoredRecords(editedContext, 'receipt');

    await seedRecords(editedContext, { receipt: [{ ...receipt, month: '2027-04' }] });

    expect((await loadMonthlyReport(editedContext, '2027-04')).grandTotal).toBe(0);
  });
});

it('restores the receipt file of v1/backup.mensio', async () => {
  const { adapters } = await restoreReleasedBackup('v1/backup.mensio');

  const bytes = await adapters.fileStorage.readBytes('file:///documents/receipts/receipt-1.jpg');

  expect(decodeDocumentContent(bytes)).toEqual({ lines: ['receipt-1'] });
});
