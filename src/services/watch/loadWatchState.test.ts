import { createTestContext } from '../../../test/support/createTestContext';
import {
  createDayEntryFixture,
  createDayTypeFixture,
  createMonthArchiveFixture,
} from '../../../test/support/fixtures';
import { seedRecords } from '../../../test/support/seedRecords';
import { createWatchTestContext } from '../../../test/support/watchFixtures';
import { updatePreferences } from '../preferences/preferences';
import { loadWatchState } from './loadWatchState';

let context;

beforeEach(async () => {
  context = await createWatchTestContext();
});

it('describes today in the language of the app', async () => {
  await updatePreferences(context, { language: 'de' });
  await seedRecords(context, {
    dayEntry: [createDayEntryFixture({ dayTypeId: 'course-day', placeId: 'campus' })],
  });

  const { days } = await loadWatchState(context);

  expect(days[0]).toEqual({
    date: '2027-03-18',
    title: 'Do., 18. März',
    status: 'draft',
    statusLabel: 'Entwurf',
    hoursLabel: '7,5\u00a0h',
    summary: 'Course day · Campus',
    segments: [{ color: '#EA7600', startFraction: 0, endFraction: 1 }],
    isReadOnly: false,
  });
});

it('names a leave day in the summary', async () => {
  await seedRecords(context, {
    dayEntry: [createDayEntryFixture({ hours: [], leaveKind: 'leave' })],
  });

  const { days } = await loadWatchState(context);

  expect(days[0].summary).toBe('Leave');
});

it('includes today and the next six days', async () => {
  const { days } = await loadWatchState(context);

  expect(days.map((day) => day.date.slice(8))).toEqual(['18', '19', '20', '21', '22', '23', '24']);
});

it('marks only the days of an archived month as read-only', async () => {
  context.adapters.clock.setTime('2027-03-30T10:00');
  await seedRecords(context, { monthArchive: [createMonthArchiveFixture({ month: '2027-03' })] });

  const { days } = await loadWatchState(context);

  expect(days.filter((day) => day.isReadOnly)).toMatchObject([
    { date: '2027-03-30' },
    { date: '2027-03-31' },
  ]);
});

it('lists day types and shortcuts in the order that the user chose', async () => {
  await seedRecords(context, {
    dayType: [
      createDayTypeFixture({ id: 'holiday', name: 'Holiday', order: -1, leaveKind: 'leave' }),
    ],
  });

  const { sections } = await loadWatchState(context);

  expect(sections).toMatchObject([
    { title: 'Day types', items: [{ title: 'Holiday', icon: 'leave' }, { title: 'Course day' }] },
    { title: 'Shortcuts', items: [{ title: 'Lyon trip' }] },
  ]);
});

it('summarises the day type, hours, place and distance of a shortcut', async () => {
  const { sections } = await loadWatchState(context);

  expect(sections[1].items[0].summary).toBe('Course day · 8\u00a0h · Campus · 124\u00a0km');
});

it('omits a hidden day type', async () => {
  await seedRecords(context, { dayType: [createDayTypeFixture({ id: 'old', archived: true })] });

  const { sections } = await loadWatchState(context);

  expect(sections[0].items).toMatchObject([{ template: { id: 'course-day' } }]);
});

it('has no sections on a fresh install', async () => {
  const { sections } = await loadWatchState(await createTestContext());

  expect(sections).toEqual([]);
});
