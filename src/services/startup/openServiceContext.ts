import { openDatabase } from '../../infrastructure/database/openDatabase';
import type { DeviceAdapters } from '../../infrastructure/device/DeviceAdapters';
import type { ServiceContext } from '../ServiceContext';
import { seedDefaultRecords } from './seedDefaultRecords';

/** Opens, migrates and seeds the database. After a failure the call can be repeated. */
export async function openServiceContext(adapters: DeviceAdapters): Promise<ServiceContext> {
  const database = await openDatabase(adapters);
  try {
    await database.write((transaction) =>
      seedDefaultRecords(transaction, adapters.localeProvider.getDeviceLocale()),
    );
  } catch (error) {
    await database.close();
    throw error;
  }
  return { adapters, database };
}
