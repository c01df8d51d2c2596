import type { PercentageField } from '../rates/RatePeriod';

export const BUILT_IN_CATEGORY_IDS = [
  'books',
  'readingCourses',
  'equipment',
  'travel',
  'meals',
  'other',
] as const;

export type BuiltInCategoryId = (typeof BUILT_IN_CATEGORY_IDS)[number];

export const CATEGORY_COLORS = [
  '#EA7600',
  '#1F9AA5',
  '#8B5CD6',
  '#D9A300',
  '#D6456B',
  '#3B7DD8',
  '#3E9B4F',
  '#A9643B',
  '#C45AC0',
  '#7C8F1E',
  '#5B67C9',
  '#7A828C',
] as const;

export type CategoryKind = 'hours' | 'expense';

export interface Category {
  id: string;
  /** `null` for a built-in category that still has its translated name. */
  name: string | null;
  kind: CategoryKind;
  color: string;
  order: number;
  /** An archived category is hidden from pickers; existing days and receipts keep it. */
  archived: boolean;
  /** The rate period's percentage that applies to receipts in this category. */
  percentageField: PercentageField | null;
}

/** A category whose name is resolved in the app's language. */
export interface NamedCategory extends Category {
  name: string;
}
