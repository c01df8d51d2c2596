import {
  BUILT_IN_CATEGORY_IDS,
  CATEGORY_COLORS,
  type BuiltInCategoryId,
  type Category,
} from '../catalog/Category';
import type { CurrencyCode } from '../money/Cents';
import {
  FIRST_PERIOD_START_MONTH,
  type PercentageField,
  type RatePeriod,
} from '../rates/RatePeriod';
import type { ReportDetails } from '../report/ReportDetails';

const PERCENTAGE_FIELDS: Partial<Record<BuiltInCategoryId, PercentageField>> = {
  books: 'pctBooks',
  readingCourses: 'pctReadingCourses',
  equipment: 'pctEquipment',
};

export const DEFAULT_CATEGORIES: Category[] = BUILT_IN_CATEGORY_IDS.map((id, index) => ({
  id,
  name: null,
  kind: 'expense',
  color: CATEGORY_COLORS[index] ?? CATEGORY_COLORS[0],
  order: index,
  archived: false,
  percentageField: PERCENTAGE_FIELDS[id] ?? null,
}));

export const DEFAULT_REPORT_DETAILS: ReportDetails = {
  id: 'default',
  name: '',
  organisation: '',
  vehicle: '',
};

export function createDefaultRatePeriod(currency: CurrencyCode): RatePeriod {
  return {
    startMonth: FIRST_PERIOD_START_MONTH,
    currency,
    dailyAllowance: 0,
    pctBooks: 100,
    pctReadingCourses: 100,
    pctEquipment: 100,
    mileageTiers: [],
  };
}
