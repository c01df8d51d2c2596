import type { DeviceAdapters } from '../infrastructure/device/DeviceAdapters';
import { createAppServices } from '../services/AppServices';
import { openServiceContext } from '../services/startup/openServiceContext';
import { createAppStore, type AppStore } from './createAppStore';
import { databaseApi } from './databaseApi';
import { persistDayEdits } from './persistDayEdits';
import { loadInitialData, refreshQueries } from './thunks';

export interface Runtime {
  store: AppStore;
  stop(): Promise<void>;
}

/** Opens the database, loads what the first screen needs and starts the background tasks. */
export async function startRuntime(adapters: DeviceAdapters): Promise<Runtime> {
  const services = createAppServices(await openServiceContext(adapters));
  const store = createAppStore(services);
  services.database.addChangeListener((topics) => store.dispatch(refreshQueries(topics)));
  try {
    await store.dispatch(loadInitialData());
  } catch (error) {
    await services.database.close();
    throw error;
  }
  const stopPersistingDayEdits = persistDayEdits(store, services);
  services.backgroundTasks.forEach((task) => task.start());
  return {
    store,
    async stop() {
      await Promise.all(services.backgroundTasks.map((task) => task.stop()));
      await stopPersistingDayEdits();
      await services.database.close();
      store.dispatch(databaseApi.util.resetApiState());
    },
  };
}
