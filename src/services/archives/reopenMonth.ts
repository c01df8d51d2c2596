import type { IsoMonth } from '../../domain/calendar/IsoMonth';
import { findClosedArchive } from '../../infrastructure/database/repositories/archiveRepository';
import { saveRecord } from '../../infrastructure/database/writeRecords';
import type { ServiceContext } from '../ServiceContext';
import { discardFile } from '../files/discardFile';

/** Makes `month` editable and deletes its snapshot and ZIP. It does nothing for an open month. */
export async function reopenMonth(
  { database, adapters }: ServiceContext,
  month: IsoMonth,
): Promise<void> {
  const zipPath = await database.write(async (transaction) => {
    const archive = await findClosedArchive(transaction, month);
    if (archive) {
      // The snapshot would keep a copy of whatever the user deletes from the month next.
      await saveRecord(transaction, 'monthArchive', {
        ...archive,
        state: 'open',
        zipPath: null,
        snapshotJson: '{}',
      });
    }
    return archive?.zipPath;
  });
  if (zipPath) {
    await discardFile(adapters, adapters.fileStorage.getDocumentUri(zipPath));
  }
}
