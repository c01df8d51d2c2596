import isDeepEqual from 'fast-deep-equal';
import { createMonthArchive } from '../../domain/archive/createMonthArchive';
import type { IsoMonth } from '../../domain/calendar/IsoMonth';
import { ARCHIVES_DIRECTORY } from '../../domain/records/storedFilePaths';
import { findClosedArchive } from '../../infrastructure/database/repositories/archiveRepository';
import { saveRecord } from '../../infrastructure/database/writeRecords';
import { LocalizedError } from '../LocalizedError';
import { throwIfCancelled, type ProgressOptions } from '../Progress';
import type { ServiceContext } from '../ServiceContext';
import { writeReportZip } from '../export/writeReportZip';
import { discardFile } from '../files/discardFile';
import { loadLocalization } from '../preferences/preferences';
import { revertMovesToMonth } from '../report/duplicateClaims';
import { readLiveReport } from '../report/readLiveReport';

async function storeArchive(
  context: ServiceContext,
  month: IsoMonth,
  options: ProgressOptions,
): Promise<void> {
  const { database, adapters } = context;
  if (await database.read((session) => findClosedArchive(session, month))) {
    return;
  }
  const { t } = await loadLocalization(context);
  const report = await database.read((session) => readLiveReport(session, month, t));
  const zipPath = `${ARCHIVES_DIRECTORY}/${adapters.cryptography.createUuid()}.zip`;
  const zipUri = adapters.fileStorage.getDocumentUri(zipPath);
  await writeReportZip(context, report, zipUri, options);

  let isSaved = false;
  try {
    // Sync, the watch or a second call can change the month while the ZIP is written.
    isSaved = await database.write(async (transaction) => {
      if (await findClosedArchive(transaction, month)) {
        return false;
      }
      if (!isDeepEqual(report, await readLiveReport(transaction, month, t))) {
        throw new LocalizedError('export.errors.monthChanged');
      }
      throwIfCancelled(options.signal);
      // Otherwise, reopening the month that counts such a receipt would leave it in no total.
      await revertMovesToMonth(transaction, month);
      const archive = createMonthArchive(report, zipPath, transaction.writeTime);
      await saveRecord(transaction, 'monthArchive', archive);
      return true;
    });
  } finally {
    if (!isSaved) {
      await discardFile(adapters, zipUri);
    }
  }
}

/**
 * Stores the snapshot and the ZIP of `month`, which becomes read-only. Whatever blocks an export
 * blocks this too. It does nothing when the month is already archived.
 */
export function archiveMonth(
  context: ServiceContext,
  month: IsoMonth,
  options: ProgressOptions = {},
): Promise<void> {
  return context.database.storedFilesMutex.runExclusive(() =>
    storeArchive(context, month, options),
  );
}
