import { object, type AnyObjectSchema } from 'yup';
import { createHoursSchema } from '../../../components/form/inputSchemas';
import { readHours } from '../../../components/form/readInputValues';
import type { Category } from '../../../domain/catalog/Category';
import type { DayType } from '../../../domain/catalog/DayType';
import { sumHours, type CategoryHours } from '../../../domain/day/DayEntry';
import { normalizeHours } from '../../../domain/day/editDay';
import { MAX_HOURS_PER_DAY } from '../../../domain/limits';
import type { Localization } from '../../../i18n/createLocalization';

/** The hours as typed, by category id. */
type HoursTexts = Record<string, string | undefined>;

export interface DayTypeValues extends Pick<
  DayType,
  'name' | 'leaveKind' | 'placeId' | 'allowance'
> {
  hours: HoursTexts;
}

export function createDayTypeValues(
  dayType: DayType | undefined,
  { formatPlainNumber }: Localization,
): DayTypeValues {
  const {
    name = '',
    leaveKind = 'none',
    placeId = null,
    allowance = false,
    hours = [],
  } = dayType ?? {};
  const hoursEntries = hours.map((entry) => [entry.categoryId, formatPlainNumber(entry.hours)]);
  return { name, leaveKind, placeId, allowance, hours: Object.fromEntries(hoursEntries) };
}

export function parseHoursTexts(hoursTexts: HoursTexts): CategoryHours[] {
  return normalizeHours(
    Object.entries(hoursTexts).map(([categoryId, text = '']) => ({
      categoryId,
      hours: readHours(text) ?? 0,
    })),
  );
}

export function findTotalHoursError(
  hoursTexts: HoursTexts,
  { t }: Localization,
): string | undefined {
  const isExceeded = sumHours(parseHoursTexts(hoursTexts)) > MAX_HOURS_PER_DAY;
  return isExceeded ? t('day.limits.hours', { max: MAX_HOURS_PER_DAY }) : undefined;
}

export function createHoursTextsSchema(
  categories: readonly Category[],
  localization: Localization,
): AnyObjectSchema {
  const hoursSchema = createHoursSchema(localization);
  return object(Object.fromEntries(categories.map(({ id }) => [id, hoursSchema]))).test(
    (hoursTexts) => findTotalHoursError(hoursTexts, localization) === undefined,
  );
}
