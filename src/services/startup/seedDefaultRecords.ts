import type { CurrencyCode } from '../../domain/money/Cents';
import { CURRENCY_CODES, DEFAULT_CURRENCY } from '../../domain/money/currencyCodes';
import { FIRST_PERIOD_START_MONTH } from '../../domain/rates/RatePeriod';
import { createDefaultRatePeriod, DEFAULT_CATEGORIES } from '../../domain/records/defaultRecords';
import type { Transaction } from '../../infrastructure/database/Database';
import { findRecord } from '../../infrastructure/database/readRecords';
import { saveDefaultRecord } from '../../infrastructure/database/writeRecords';
import type { DeviceLocale } from '../../infrastructure/device/localeProvider/LocaleProvider';

function getRegionCurrency({ currencyCode }: DeviceLocale): CurrencyCode {
  return CURRENCY_CODES.find((code) => code === currencyCode) ?? DEFAULT_CURRENCY;
}

/** Gives an empty database its built-in categories and its first rate period. */
export async function seedDefaultRecords(
  transaction: Transaction,
  deviceLocale: DeviceLocale,
): Promise<void> {
  if (await findRecord(transaction, 'ratePeriod', FIRST_PERIOD_START_MONTH)) {
    return;
  }
  for (const category of DEFAULT_CATEGORIES) {
    await saveDefaultRecord(transaction, 'category', category);
  }
  const ratePeriod = createDefaultRatePeriod(getRegionCurrency(deviceLocale));
  await saveDefaultRecord(transaction, 'ratePeriod', ratePeriod);
}
