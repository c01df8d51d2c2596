import { createTestContext } from '../../../test/support/createTestContext';
import { createPlaceFixture, RECORD_FIXTURES } from '../../../test/support/fixtures';
import {
  deleteStoredRecord,
  findStoredRecord,
  listStoredRecords,
  seedRecords,
} from '../../../test/support/seedRecords';
import { findVersionedRecord } from './readRecords';
import { getRecordKey, RECORD_TYPES } from './recordTables';
import { mergeRecord, saveDefaultRecord } from './writeRecords';

const WRITE_TIME = 5_000;

async function createContextWithPlace() {
  const context = await createTestContext();
  context.adapters.clock.setTime(WRITE_TIME);
  await seedRecords(context, { place: [createPlaceFixture({ name: 'Local' })] });
  return context;
}

function readPlace({ database }) {
  return database.read((session) => findVersionedRecord(session, 'place', 'campus'));
}

it.each(RECORD_TYPES)('reads back a %s record unchanged', async (type) => {
  const context = await createTestContext();
  const expected = RECORD_FIXTURES[type];
  await seedRecords(context, { [type]: [expected] });

  const actual = await findStoredRecord(context, type, getRecordKey(type, expected));

  expect(actual).toEqual(expected);
});

it('increases updatedAt when the clock has moved backwards', async () => {
  const context = await createContextWithPlace();
  context.adapters.clock.setTime(1_000);

  await seedRecords(context, { place: [createPlaceFixture({ name: 'Renamed' })] });

  expect((await readPlace(context)).updatedAt).toBe(5_001);
});

it('keeps updatedAt when the saved data is unchanged', async () => {
  const context = await createContextWithPlace();
  context.adapters.clock.setTime(9_000);

  await seedRecords(context, { place: [createPlaceFixture({ name: 'Local' })] });

  expect((await readPlace(context)).updatedAt).toBe(5_000);
});

it('omits a deleted record from lists', async () => {
  const context = await createContextWithPlace();

  await deleteStoredRecord(context, 'place', 'campus');

  expect(await listStoredRecords(context, 'place')).toEqual([]);
});

it.each([
  [WRITE_TIME - 1, 'Local'],
  [WRITE_TIME, 'Remote'],
  [WRITE_TIME + 1, 'Remote'],
])('merges a record with updatedAt %d to the name %s', async (updatedAt, expectedName) => {
  const context = await createContextWithPlace();
  const record = {
    type: 'place',
    key: 'campus',
    data: createPlaceFixture({ name: 'Remote' }),
    updatedAt,
    deletedAt: null,
  };

  await context.database.write((transaction) =>
    mergeRecord(transaction, record, { isDirty: false }),
  );

  expect((await readPlace(context)).data.name).toBe(expectedName);
});

it("never replaces a user's record with a default", async () => {
  const context = await createContextWithPlace();

  await context.database.write((transaction) =>
    saveDefaultRecord(transaction, 'place', createPlaceFixture({ name: 'Default' })),
  );

  expect((await readPlace(context)).data.name).toBe('Local');
});
