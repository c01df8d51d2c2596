import type { NamedCategory } from '../domain/catalog/Category';
import type { RatePeriod } from '../domain/rates/RatePeriod';
import type { Localization } from './createLocalization';

/** Returns one text per category that has a percentage, such as "Books 50%". */
export function describePercentages(
  period: RatePeriod,
  categories: NamedCategory[],
  { formatPercentage }: Localization,
): string[] {
  return categories.flatMap(({ name, percentageField }) =>
    percentageField ? [`${name} ${formatPercentage(period[percentageField])}`] : [],
  );
}
