import {
  updateDeviceSetting,
  type DeviceSetting,
} from '../../infrastructure/database/deviceSettings';
import type { ServiceContext } from '../ServiceContext';
import type { CreatedBackup } from './createBackup';

export const BACKUP_SETTING: DeviceSetting<{ lastBackupAt: number | null }> = {
  key: 'backup',
  defaultValue: { lastBackupAt: null },
};

/** Opens the share sheet and stores `backup.createdAt`. The sheet does not report a cancel. */
export async function shareBackup(
  { database, adapters }: ServiceContext,
  backup: CreatedBackup,
): Promise<void> {
  await adapters.sharing.shareFile(backup.uri, 'backup');
  await database.write((transaction) =>
    updateDeviceSetting(transaction, BACKUP_SETTING, { lastBackupAt: backup.createdAt }),
  );
}
