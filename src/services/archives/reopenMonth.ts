import type { IsoMonth } from '../../domain/calendar/IsoMonth';
import { findClosedArchive } from '../../infrastructure/database/repositories/archiveRepository';
import { saveRecord } from '../../infrastructure/database/writeRecords';
import type { ServiceContext } from '../ServiceContext';
import { discardFile } from '../export/discardFile';

/** Makes `month` editable and deletes its stored ZIP. It does nothing when the month is open. */
export async function reopenMonth(
  { database, adapters }: ServiceContext,
  month: IsoMonth,
): Promise<void> {
  const zipPath = await database.write(async (transaction) => {
    const archive = await findClosedArchive(transaction, month);
    if (archive) {
      await saveRecord(transaction, 'monthArchive', { ...archive, state: 'open', zipPath: null });
    }
    return archive?.zipPath;
  });
  if (zipPath) {
    await discardFile(adapters, adapters.fileStorage.getDocumentUri(zipPath));
  }
}
