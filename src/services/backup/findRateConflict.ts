import isDeepEqual from 'fast-deep-equal';
import type { RatePeriod } from '../../domain/rates/RatePeriod';
import type { VersionedRecord } from '../../domain/records/VersionedRecord';
import type { Session } from '../../infrastructure/database/Database';
import { listVersionedRecords } from '../../infrastructure/database/readRecords';
import {
  countEntries,
  USED_DEFAULT_PERIOD_TIME,
} from '../../infrastructure/database/repositories/rateRepository';
import type { BackupReader } from './readBackupFile';

export type RateSource = 'backup' | 'phone';

export interface RateConflict {
  periodsBySource: Record<RateSource, RatePeriod[]>;
  defaultSource: RateSource;
}

interface Rates {
  periods: RatePeriod[];
  /** The latest `updatedAt` of any period, deleted ones included. */
  updatedAt: number;
}

function toRates(records: VersionedRecord[]): Rates {
  return {
    periods: records
      .filter(({ deletedAt }) => deletedAt === null)
      .map(({ data }) => data as RatePeriod),
    updatedAt: Math.max(...records.map((record) => record.updatedAt)),
  };
}

function isEdited(rates: Rates): boolean {
  return rates.updatedAt > USED_DEFAULT_PERIOD_TIME;
}

export async function readBackupRates({ manifest, readRecords }: BackupReader): Promise<Rates> {
  const records: VersionedRecord[] = [];
  for (const page of manifest.recordPages.filter(({ type }) => type === 'ratePeriod')) {
    records.push(...(await readRecords(page)));
  }
  return toRates(records);
}

/**
 * Returns `null` when the rates are equal, or the phone's are an unused default. `newEntryCount` is
 * the number of days and receipts in the backup that the phone has never stored.
 */
export async function findRateConflict(
  session: Session,
  reader: BackupReader,
  newEntryCount: number,
): Promise<RateConflict | null> {
  const backup = await readBackupRates(reader);
  const phone = toRates(await listVersionedRecords(session, 'ratePeriod'));
  const storedEntryCount = await countEntries(session);
  if (isDeepEqual(backup.periods, phone.periods) || (!isEdited(phone) && storedEntryCount === 0)) {
    return null;
  }
  const periodsBySource = { backup: backup.periods, phone: phone.periods };
  if (!isEdited(backup) && storedEntryCount > 0) {
    return { periodsBySource, defaultSource: 'phone' };
  }
  // A new phone's rates are the later edit, although most entries depend on the backup's.
  const prefersBackup = newEntryCount > storedEntryCount || backup.updatedAt >= phone.updatedAt;
  return { periodsBySource, defaultSource: prefersBackup ? 'backup' : 'phone' };
}
