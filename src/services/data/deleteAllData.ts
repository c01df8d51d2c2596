import { STORED_FILE_DIRECTORIES } from '../../domain/records/storedFilePaths';
import { deleteAllRows } from '../../infrastructure/database/deleteAllRows';
import type { AppServices } from '../AppServices';
import { LocalizedError } from '../LocalizedError';
import type { ServiceContext } from '../ServiceContext';
import { seedDefaultRecords } from '../startup/seedDefaultRecords';
import { eraseServerAccount } from '../sync/eraseServerCopy';
import { deleteSyncKey } from '../sync/syncKeyStorage';
import { toLocalizedError } from '../toLocalizedError';

type DeletionContext = ServiceContext & Pick<AppServices, 'backgroundTasks'>;

interface DeletionResult {
  /** Why the server copy could not be erased. When it is set, nothing was deleted. */
  serverError: LocalizedError | null;
}

/** Attempts every step even when one fails, because the rows are already deleted. */
async function deleteRemainingData(context: ServiceContext): Promise<void> {
  const { crashReporter, fileStorage, notifications, watchBridge } = context.adapters;
  const steps = [
    () => deleteSyncKey(context),
    ...STORED_FILE_DIRECTORIES.map(
      (directory) => () => fileStorage.deleteDirectory(fileStorage.getDocumentUri(directory)),
    ),
    () => fileStorage.clearCache(),
    () => notifications.replaceSchedule([], ''),
    () => watchBridge.clearData(),
    () => context.database.compactStorage(),
  ];
  const errors: unknown[] = [];
  for (const runStep of steps) {
    await runStep().catch((error: unknown) => errors.push(error));
  }
  if (errors.length > 0) {
    errors.forEach((error) => crashReporter.captureError(error));
    throw new LocalizedError('backup.errors.deletionIncomplete');
  }
}

function deleteLocalData(context: ServiceContext): Promise<void> {
  const { database, adapters } = context;
  return database.storedFilesMutex.runExclusive(async () => {
    await database.write(async (transaction) => {
      await deleteAllRows(transaction);
      await seedDefaultRecords(transaction, adapters.localeProvider.getDeviceLocale());
    });
    await deleteRemainingData(context);
  });
}

async function tryEraseServerAccount(context: ServiceContext): Promise<LocalizedError | null> {
  try {
    await eraseServerAccount(context);
    return null;
  } catch (error) {
    return toLocalizedError(error, context.adapters.crashReporter);
  }
}

/** Returns this device to the state of a new installation. Other devices keep their data. */
export async function deleteAllData(
  context: DeletionContext,
  { erasesServerCopy }: { erasesServerCopy: boolean },
): Promise<DeletionResult> {
  try {
    await Promise.all(context.backgroundTasks.map((task) => task.stop()));
    const serverError = erasesServerCopy ? await tryEraseServerAccount(context) : null;
    if (!serverError) {
      await deleteLocalData(context);
    }
    return { serverError };
  } finally {
    context.backgroundTasks.forEach((task) => task.start());
  }
}
