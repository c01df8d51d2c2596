import { deleteDatabaseAsync } from 'expo-sqlite';
import { clear as clearFiles } from 'idb-keyval';
import type { DeviceAdapters } from '../../src/infrastructure/device/DeviceAdapters';
import { APP_DATABASE_NAME } from '../../src/infrastructure/device/sqlite/createExpoSqlite';
import { updatePreferences } from '../../src/services/preferences/preferences';
import { openServiceContext } from '../../src/services/startup/openServiceContext';
import { saveSampleConflicts } from '../sampleData/saveSampleConflicts';
import { saveSampleData } from '../sampleData/saveSampleData';
import { DATA_SET_PARAMETER, DATA_SETS } from './PreviewApi';

async function eraseBrowserStorage(): Promise<void> {
  localStorage.clear();
  await clearFiles();
  await deleteDatabaseAsync(APP_DATABASE_NAME);
}

/** Must finish before the app opens its database. */
export async function storeRequestedDataSet(adapters: DeviceAdapters): Promise<void> {
  const requestedName = new URLSearchParams(location.search).get(DATA_SET_PARAMETER);
  const dataSet = DATA_SETS.find((name) => name === requestedName);
  if (!dataSet) {
    return;
  }

  await eraseBrowserStorage();
  const context = await openServiceContext(adapters);
  if (dataSet === 'sample') {
    await saveSampleData(context);
  } else if (dataSet === 'conflicts') {
    await saveSampleData(context);
    await saveSampleConflicts(context);
  } else if (dataSet === 'onboarded') {
    await updatePreferences(context, { isOnboarded: true });
  }
  await context.database.close();
  // Without the parameter, a reload keeps the data.
  history.replaceState(null, '', '/');
}
