import { eq, sql } from 'drizzle-orm';
import {
  createDayEntryFixture,
  createDayTypeFixture,
  createMonthArchiveFixture,
  createShortcutFixture,
} from '../../../test/support/fixtures';
import {
  deleteStoredRecord,
  findStoredRecord,
  seedRecords,
} from '../../../test/support/seedRecords';
import {
  createWatchTestContext,
  queueWatchCommand,
  TAP_TIME,
} from '../../../test/support/watchFixtures';
import { findVersionedRecord, listRecords } from '../../infrastructure/database/readRecords';
import { dayEntries } from '../../infrastructure/database/schema';
import { processWatchCommands } from './processWatchCommands';

const HOLIDAY = createDayTypeFixture({ id: 'holiday', hours: [], leaveKind: 'leave' });

let context;

function readDay(date = '2027-03-18') {
  return findStoredRecord(context, 'dayEntry', date);
}

function setDatabaseReadOnly(isReadOnly) {
  return context.database.read(({ orm }) => orm.run(sql.raw(`PRAGMA query_only = ${isReadOnly}`)));
}

beforeEach(async () => {
  context = await createWatchTestContext();
});

it.each([
  [{ kind: 'dayType', id: 'course-day' }, 42],
  [{ kind: 'shortcut', id: 'lyon-trip' }, 124],
])('applies %j as a draft', async (template, expectedKm) => {
  queueWatchCommand(context, { template });

  await processWatchCommands(context);

  expect(await readDay()).toMatchObject({
    status: 'draft',
    hours: [{ categoryId: 'teaching', hours: 8 }],
    km: expectedKm,
  });
});

it('applies a late command to the date of the tap, at the time of the tap', async () => {
  queueWatchCommand(context);
  context.adapters.clock.setTime('2027-03-21T08:00');

  await processWatchCommands(context);

  const record = await context.database.read((session) =>
    findVersionedRecord(session, 'dayEntry', '2027-03-18'),
  );
  expect(record.updatedAt).toBe(TAP_TIME);
});

it('marks the day for sync', async () => {
  queueWatchCommand(context);

  await processWatchCommands(context);

  const dirtyDays = await context.database.read((session) =>
    listRecords(session, 'dayEntry', { where: eq(dayEntries.isDirty, true) }),
  );
  expect(dirtyDays).toMatchObject([{ date: '2027-03-18' }]);
});

it('applies commands in tap order, whatever their arrival order', async () => {
  await seedRecords(context, {
    shortcut: [createShortcutFixture({ id: 'detour', dayTypeId: null, km: 9 })],
  });
  queueWatchCommand(context, {
    id: 'second',
    tapTime: TAP_TIME + 1,
    template: { kind: 'shortcut', id: 'detour' },
  });
  queueWatchCommand(context, { id: 'first' });

  await processWatchCommands(context);

  expect(await readDay()).toMatchObject({ dayTypeId: 'course-day', km: 9 });
});

it('applies a second late tap that arrives after the first was applied', async () => {
  await seedRecords(context, { dayType: [HOLIDAY] });
  queueWatchCommand(context, { id: 'first' });
  await processWatchCommands(context);
  queueWatchCommand(context, {
    id: 'second',
    tapTime: TAP_TIME + 1,
    template: { kind: 'dayType', id: 'holiday' },
  });

  await processWatchCommands(context);

  expect((await readDay()).leaveKind).toBe('leave');
});

it('does not apply a command that is delivered again', async () => {
  queueWatchCommand(context, { id: 'first' });
  queueWatchCommand(context, { id: 'second', date: '2027-03-19', tapTime: TAP_TIME + 1 });
  await processWatchCommands(context);
  await seedRecords(context, { dayType: [{ ...HOLIDAY, id: 'course-day' }] });
  queueWatchCommand(context, { id: 'first' });

  await processWatchCommands(context);

  expect((await readDay()).leaveKind).toBe('none');
});

it('replaces a day that was edited before the tap', async () => {
  context.adapters.clock.setTime(TAP_TIME - 1);
  await seedRecords(context, { dayEntry: [createDayEntryFixture({ status: 'checked' })] });
  queueWatchCommand(context);

  await processWatchCommands(context);

  expect(await readDay()).toMatchObject({ status: 'draft', dayTypeId: 'course-day' });
});

it('keeps a day that was edited after the tap', async () => {
  await seedRecords(context, { dayEntry: [createDayEntryFixture()] });
  queueWatchCommand(context);

  await processWatchCommands(context);

  expect((await readDay()).hours).toEqual([{ categoryId: 'teaching', hours: 7.5 }]);
});

it('keeps a day empty that was cleared after the tap', async () => {
  context.adapters.clock.setTime(TAP_TIME - 1);
  await seedRecords(context, { dayEntry: [createDayEntryFixture()] });
  context.adapters.clock.setTime(TAP_TIME + 1);
  await deleteStoredRecord(context, 'dayEntry', '2027-03-18');
  queueWatchCommand(context);

  await processWatchCommands(context);

  expect(await readDay()).toBeUndefined();
});

it('discards a command for an archived month', async () => {
  await seedRecords(context, { monthArchive: [createMonthArchiveFixture()] });
  queueWatchCommand(context);

  await processWatchCommands(context);

  expect(await readDay()).toBeUndefined();
  expect(await context.adapters.watchBridge.getQueuedCommands()).toEqual([]);
});

it('leaves the day empty when the shortcut no longer exists', async () => {
  queueWatchCommand(context, { template: { kind: 'shortcut', id: 'deleted' } });

  await processWatchCommands(context);

  expect(await readDay()).toBeUndefined();
});

it('acknowledges applied and invalid messages', async () => {
  context.adapters.watchBridge.queueCommand({ id: 'truncated', json: '{"id":' });
  queueWatchCommand(context);

  await processWatchCommands(context);

  expect(await context.adapters.watchBridge.getQueuedCommands()).toEqual([]);
});

it('applies a command on the next call after a failed write', async () => {
  queueWatchCommand(context);
  await setDatabaseReadOnly(true);
  await expect(processWatchCommands(context)).rejects.toThrow();
  await setDatabaseReadOnly(false);

  await processWatchCommands(context);

  expect((await readDay()).dayTypeId).toBe('course-day');
});
