import { findById } from '../catalog/Catalog';
import type { NamedCategory } from '../catalog/Category';
import { sumNumbers } from '../sumNumbers';
import type { ReportCategory } from './MonthlyReport';

const UNKNOWN_CATEGORY_COLOR = '#7A828C';

interface CategoryValue {
  categoryId: string;
  value: number;
}

/**
 * Returns a total for each category that `entries` use, in the order of `categories`. Sync can
 * deliver a day or a receipt before its category: such a total comes last, as `unknownName`.
 */
export function sumByCategory(
  entries: readonly CategoryValue[],
  categories: readonly NamedCategory[],
  unknownName: string,
): (ReportCategory & CategoryValue)[] {
  const usedIds = new Set(entries.map((entry) => entry.categoryId));
  const knownIds = categories.map((category) => category.id).filter((id) => usedIds.has(id));
  return [...new Set([...knownIds, ...usedIds])].map((categoryId) => {
    const category = findById(categories, categoryId);
    const categoryEntries = entries.filter((entry) => entry.categoryId === categoryId);
    return {
      categoryId,
      name: category?.name ?? unknownName,
      color: category?.color ?? UNKNOWN_CATEGORY_COLOR,
      value: sumNumbers(categoryEntries.map((entry) => entry.value)),
    };
  });
}
