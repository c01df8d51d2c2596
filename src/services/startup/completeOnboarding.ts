import { CATEGORY_COLORS } from '../../domain/catalog/Category';
import type { CurrencyCode } from '../../domain/money/Cents';
import { createDefaultRatePeriod, DEFAULT_CATEGORIES } from '../../domain/records/defaultRecords';
import { updateDeviceSetting } from '../../infrastructure/database/deviceSettings';
import { saveDefaultRecord, saveRecord } from '../../infrastructure/database/writeRecords';
import type { ServiceContext } from '../ServiceContext';
import { PREFERENCES_SETTING } from '../preferences/preferences';

/** An empty `categoryName` creates no category. */
export function completeOnboarding(
  { database, adapters }: ServiceContext,
  currency: CurrencyCode,
  categoryName: string,
): Promise<void> {
  return database.write(async (transaction) => {
    // Stored as a default, so that a new phone never overwrites the rates of an older one.
    await saveDefaultRecord(transaction, 'ratePeriod', createDefaultRatePeriod(currency));
    if (categoryName !== '') {
      await saveRecord(transaction, 'category', {
        id: adapters.cryptography.createUuid(),
        name: categoryName,
        kind: 'hours',
        color: CATEGORY_COLORS[0],
        order: DEFAULT_CATEGORIES.length,
        archived: false,
        percentageField: null,
      });
    }
    await updateDeviceSetting(transaction, PREFERENCES_SETTING, { isOnboarded: true });
  });
}
