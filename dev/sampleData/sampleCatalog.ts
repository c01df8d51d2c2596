import type { Catalog } from '../../src/domain/catalog/Catalog';
import { CATEGORY_COLORS, type Category } from '../../src/domain/catalog/Category';
import type { DayType } from '../../src/domain/catalog/DayType';
import type { Place } from '../../src/domain/catalog/Place';
import type { Shortcut } from '../../src/domain/catalog/Shortcut';
import type { CategoryHours } from '../../src/domain/day/DayEntry';
import type { RatePeriod } from '../../src/domain/rates/RatePeriod';
import { createDefaultRatePeriod } from '../../src/domain/records/defaultRecords';
import type { ReportDetails } from '../../src/domain/report/ReportDetails';
import type { WeeklySchedule } from '../../src/domain/schedule/WeeklySchedule';

export function listHours(hoursByCategoryId: Record<string, number>): CategoryHours[] {
  return Object.entries(hoursByCategoryId).map(([categoryId, hours]) => ({ categoryId, hours }));
}

const HOURS_CATEGORIES = ['Teaching', 'Preparation', 'Visits', 'Admin'].map(
  (name, index): Category => ({
    id: name.toLowerCase(),
    name,
    kind: 'hours',
    color: CATEGORY_COLORS[index] ?? CATEGORY_COLORS[0],
    order: index,
    archived: false,
    percentageField: null,
  }),
);

const PLACES: Place[] = [
  { id: 'campus', name: 'Campus', quick: true, defaultKm: 42 },
  { id: 'home', name: 'Home', quick: true, defaultKm: null },
  { id: 'lyon', name: 'Lyon', quick: false, defaultKm: 124 },
  { id: 'vienne', name: 'Vienne', quick: false, defaultKm: 68 },
].map((place, order) => ({ ...place, order, archived: false }));

const DAY_TYPES: DayType[] = [
  {
    id: 'course-day',
    name: 'Course day',
    hours: listHours({ teaching: 5.5, preparation: 2, admin: 0.5 }),
    placeId: 'campus',
    allowance: true,
  },
  {
    id: 'office-day',
    name: 'Office day',
    hours: listHours({ preparation: 5, admin: 2.5 }),
    placeId: 'home',
    allowance: false,
  },
  {
    id: 'half-day',
    name: 'Half day',
    hours: listHours({ teaching: 3, preparation: 1 }),
    placeId: 'campus',
    allowance: false,
  },
].map((dayType, order) => ({ ...dayType, order, leaveKind: 'none', archived: false }));

const LYON_TRIP: Shortcut = {
  id: 'lyon-trip',
  label: 'Lyon trip',
  order: 0,
  dayTypeId: 'course-day',
  placeId: 'lyon',
  km: 124,
};

export const CATALOG: Catalog = {
  categories: HOURS_CATEGORIES,
  places: PLACES,
  dayTypes: DAY_TYPES,
  shortcuts: [LYON_TRIP],
};

export const WEEKLY_SCHEDULE: WeeklySchedule = {
  id: 'default',
  templates: [
    null,
    { kind: 'dayType', id: 'course-day' },
    { kind: 'shortcut', id: 'lyon-trip' },
    { kind: 'dayType', id: 'office-day' },
    { kind: 'dayType', id: 'course-day' },
    { kind: 'dayType', id: 'half-day' },
    null,
  ],
};

export const RATE_PERIOD: RatePeriod = {
  ...createDefaultRatePeriod('EUR'),
  dailyAllowance: 1850,
  pctBooks: 50,
  pctReadingCourses: 75,
  pctEquipment: 30,
  mileageTiers: [
    { toKm: 5000, ratePerKm: 0.636, fixedAmount: 0 },
    { toKm: 20_000, ratePerKm: 0.357, fixedAmount: 139_500 },
    { toKm: null, ratePerKm: 0.427, fixedAmount: 0 },
  ],
};

export const REPORT_DETAILS: ReportDetails = {
  id: 'default',
  name: 'Camille Martin',
  organisation: 'Institut des Tilleuls',
  vehicle: 'Renault Clio, 5 CV',
};
