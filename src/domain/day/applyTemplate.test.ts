import {
  createDayEntryFixture,
  createDayTypeFixture,
  createPlaceFixture,
  createShortcutFixture,
} from '../../../test/support/fixtures';
import { applyTemplate } from './applyTemplate';

const CATALOG = {
  categories: [],
  places: [createPlaceFixture({ id: 'campus', defaultKm: 42 })],
  dayTypes: [
    createDayTypeFixture({ id: 'course-day', allowance: true }),
    createDayTypeFixture({ id: 'home-day', placeId: null }),
    createDayTypeFixture({ id: 'holiday', hours: [], placeId: null, leaveKind: 'leave' }),
  ],
  shortcuts: [createShortcutFixture({ id: 'lyon-trip', dayTypeId: 'course-day', km: 124 })],
};

function applyDayType(day, id) {
  return applyTemplate(day, { kind: 'dayType', id }, CATALOG);
}

function applyLyonTrip(day) {
  return applyTemplate(day, { kind: 'shortcut', id: 'lyon-trip' }, CATALOG);
}

it('overwrites the hours, place and leave kind', () => {
  const day = createDayEntryFixture({
    hours: [{ categoryId: 'admin', hours: 2 }],
    leaveKind: 'recovery',
  });

  expect(applyDayType(day, 'course-day')).toMatchObject({
    hours: [{ categoryId: 'teaching', hours: 8 }],
    placeId: 'campus',
    leaveKind: 'none',
  });
});

it('keeps the note', () => {
  expect(applyDayType(createDayEntryFixture({ note: 'Exam' }), 'course-day').note).toBe('Exam');
});

it("takes the place's default distance", () => {
  expect(applyDayType(createDayEntryFixture(), 'course-day').km).toBe(42);
});

it("prefers the shortcut's distance to the place's", () => {
  expect(applyLyonTrip(createDayEntryFixture()).km).toBe(124);
});

it("prefers a typed distance to the shortcut's", () => {
  expect(applyLyonTrip(createDayEntryFixture({ km: 7, kmSource: 'typed' })).km).toBe(7);
});

it("drops a shortcut's distance when a day type replaces it", () => {
  expect(applyDayType(applyLyonTrip(createDayEntryFixture()), 'home-day').km).toBe(0);
});

it("drops the previous day type's allowance", () => {
  const courseDay = applyDayType(createDayEntryFixture(), 'course-day');

  expect(applyDayType(courseDay, 'home-day').allowance).toBe(false);
});

it('keeps an allowance that the user turned on', () => {
  expect(applyDayType(createDayEntryFixture({ allowance: true }), 'home-day').allowance).toBe(true);
});

it('resets distance and allowance for a leave day type', () => {
  const day = createDayEntryFixture({ km: 7, kmSource: 'typed', allowance: true });

  expect(applyDayType(day, 'holiday')).toMatchObject({ hours: [], km: 0, allowance: false });
});
