import { toIsoDate } from '../../domain/calendar/IsoDate';
import { getMonth } from '../../domain/calendar/IsoMonth';
import { FIRST_PERIOD_START_MONTH } from '../../domain/rates/RatePeriod';
import type { Transaction } from '../../infrastructure/database/Database';
import {
  backdateFirstPeriod,
  countEntries,
  hasEntriesBetween,
  USED_DEFAULT_PERIOD_TIME,
} from '../../infrastructure/database/repositories/rateRepository';

/**
 * Makes the first rate period of a phone without entries in earlier months lose to any edited one.
 * A period is one record, so an allowance typed before joining would replace the account's tiers.
 */
export async function backdateNewPhoneRates(transaction: Transaction): Promise<void> {
  const currentMonth = getMonth(toIsoDate(transaction.writeTime));
  if (await hasEntriesBetween(transaction, FIRST_PERIOD_START_MONTH, currentMonth)) {
    return;
  }
  // Rates that nothing uses also lose to a default in use, because the account wins a tie.
  const isUsed = (await countEntries(transaction)) > 0;
  const updatedAt = isUsed ? USED_DEFAULT_PERIOD_TIME + 1 : USED_DEFAULT_PERIOD_TIME;
  await backdateFirstPeriod(transaction, updatedAt);
}
