import { readDeviceSetting } from '../../infrastructure/database/deviceSettings';
import { countRecords } from '../../infrastructure/database/readRecords';
import { listArchivedMonths } from '../../infrastructure/database/repositories/archiveRepository';
import type { ServiceContext } from '../ServiceContext';
import { BACKUP_SETTING } from '../backup/shareBackup';

export interface DataCounts {
  dayCount: number;
  receiptCount: number;
  archiveCount: number;
}

export interface DataOverview extends DataCounts {
  /** Milliseconds since the epoch, or `null` when this device has made no backup. */
  lastBackupAt: number | null;
}

export function loadDataOverview({ database }: ServiceContext): Promise<DataOverview> {
  return database.read(async (session) => ({
    ...(await readDeviceSetting(session, BACKUP_SETTING)),
    dayCount: await countRecords(session, 'dayEntry'),
    receiptCount: await countRecords(session, 'receipt'),
    archiveCount: (await listArchivedMonths(session)).length,
  }));
}
