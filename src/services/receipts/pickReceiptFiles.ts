import type { IsoMonth } from '../../domain/calendar/IsoMonth';
import { MAX_FILES_PER_IMPORT } from '../../domain/limits';
import {
  readDeviceSetting,
  updateDeviceSetting,
  type DeviceSetting,
} from '../../infrastructure/database/deviceSettings';
import type { ServiceContext } from '../ServiceContext';
import type { ImportRequest } from './importReceipts';
import { assertMonthAccepts } from './receiptGuards';

export type ImportSource = 'photos' | 'files';

const DOCUMENT_OPTIONS = { mimeTypes: ['image/*', 'application/pdf'], allowsMultiple: true };

/** Android can destroy the app while the photo picker is open, so the month is stored first. */
const PHOTO_IMPORT_SETTING: DeviceSetting<{ month: IsoMonth | null }> = {
  key: 'photoImport',
  defaultValue: { month: null },
};

/** Opens the system picker of `source`. Returns `null` when the user cancels. */
export async function pickReceiptFiles(
  { adapters, database }: ServiceContext,
  month: IsoMonth,
  source: ImportSource,
): Promise<ImportRequest | null> {
  await database.write(async (transaction) => {
    await assertMonthAccepts(transaction, month, 1);
    await updateDeviceSetting(transaction, PHOTO_IMPORT_SETTING, { month });
  });
  const files =
    source === 'photos'
      ? await adapters.filePicker.pickPhotos(MAX_FILES_PER_IMPORT)
      : await adapters.filePicker.pickDocuments(DOCUMENT_OPTIONS);
  return files.length > 0 ? { month, files } : null;
}

/** Returns, once, the photos that the user picked after Android had destroyed the app. */
export async function recoverPickedPhotos({
  adapters,
  database,
}: ServiceContext): Promise<ImportRequest | null> {
  const files = await adapters.filePicker.getPendingPhotos();
  if (files.length === 0) {
    return null;
  }
  const { month } = await database.read((session) =>
    readDeviceSetting(session, PHOTO_IMPORT_SETTING),
  );
  return month === null ? null : { month, files };
}
