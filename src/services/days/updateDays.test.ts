import { createTestContext } from '../../../test/support/createTestContext';
import {
  createDayEntryFixture,
  createDayTypeFixture,
  createMonthArchiveFixture,
  RECORD_FIXTURES,
} from '../../../test/support/fixtures';
import { listStoredRecords, seedRecords } from '../../../test/support/seedRecords';
import { fillScheduledDays } from '../schedule/fillScheduledDays';
import { applyActionToDays } from './applyActionToDays';
import { loadLastWorkingDay } from './loadLastWorkingDay';
import { saveDayEntry } from './saveDayEntry';
import { undoDayChanges } from './undoDayChanges';

const CHECKED_DAY = createDayEntryFixture({ date: '2027-03-01', status: 'checked' });

async function createContext(records = {}) {
  const context = await createTestContext();
  await seedRecords(context, { dayEntry: [CHECKED_DAY], ...records });
  return context;
}

function saveChanges(context, changes) {
  return saveDayEntry(
    context,
    { baseDay: CHECKED_DAY, day: { ...CHECKED_DAY, ...changes } },
    'draft',
  );
}

it('keeps the values that arrived while the user edited another field', async () => {
  const arrivedValues = { km: 120, hours: [{ categoryId: 'admin', hours: 3 }] };
  const context = await createContext({ dayEntry: [{ ...CHECKED_DAY, ...arrivedValues }] });

  await saveChanges(context, { allowance: true });

  expect(await listStoredRecords(context, 'dayEntry')).toMatchObject([
    { ...arrivedValues, allowance: true },
  ]);
});

it('leaves a checked day checked when it is saved without a change', async () => {
  const context = await createContext();

  await saveChanges(context, {});

  expect(await listStoredRecords(context, 'dayEntry')).toEqual([CHECKED_DAY]);
});

it('rejects a bulk action that includes a day of an archived month', async () => {
  const context = await createContext({
    monthArchive: [createMonthArchiveFixture({ month: '2027-03' })],
  });

  await expect(
    applyActionToDays(context, ['2027-02-28', '2027-03-01'], { kind: 'leave' }),
  ).rejects.toMatchObject({ messageKey: 'common.errors.monthArchived' });
});

it.each(['clear', 'leave'])('restores the previous days when %s is undone', async (kind) => {
  const context = await createContext();
  const changes = await applyActionToDays(context, ['2027-03-01', '2027-03-02'], { kind });

  await undoDayChanges(context, changes);

  expect(await listStoredRecords(context, 'dayEntry')).toEqual([CHECKED_DAY]);
});

it('keeps an edit made between an action and its undo', async () => {
  const context = await createContext();
  const changes = await applyActionToDays(context, ['2027-03-01'], { kind: 'clear' });
  await saveChanges(context, { note: 'Later edit' });

  await undoDayChanges(context, changes);

  expect(await listStoredRecords(context, 'dayEntry')).toMatchObject([{ note: 'Later edit' }]);
});

it('fills only the empty days of the usual week, as drafts', async () => {
  const context = await createContext({
    dayType: [createDayTypeFixture()],
    weeklySchedule: [RECORD_FIXTURES.weeklySchedule],
  });

  await fillScheduledDays(context, ['2027-03-01', '2027-03-08', '2027-03-09']);

  expect(await listStoredRecords(context, 'dayEntry')).toMatchObject([
    CHECKED_DAY,
    { date: '2027-03-08', dayTypeId: 'course-day', status: 'draft' },
  ]);
});

it('skips leave days and days without hours when it finds the last working day', async () => {
  const context = await createContext({
    dayEntry: [
      CHECKED_DAY,
      createDayEntryFixture({ date: '2027-03-02', leaveKind: 'leave' }),
      createDayEntryFixture({ date: '2027-03-03', hours: [] }),
    ],
  });

  expect(await loadLastWorkingDay(context, '2027-03-04')).toEqual(CHECKED_DAY);
});
