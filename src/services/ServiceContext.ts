import type { Database } from '../infrastructure/database/Database';
import type { DeviceAdapters } from '../infrastructure/device/DeviceAdapters';

/** The first parameter of every service. */
export interface ServiceContext {
  adapters: DeviceAdapters;
  database: Database;
}
