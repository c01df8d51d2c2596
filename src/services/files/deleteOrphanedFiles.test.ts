import { createTestContext } from '../../../test/support/createTestContext';
import { createMonthArchiveFixture, createReceiptFixture } from '../../../test/support/fixtures';
import { createPhotoFile, importFiles } from '../../../test/support/receiptFixtures';
import { seedRecords } from '../../../test/support/seedRecords';
import { archiveMonth } from '../archives/archiveMonth';
import { deleteOrphanedFiles } from './deleteOrphanedFiles';

function listFileNames({ adapters: { fileStorage } }, directory) {
  return fileStorage.listFileNames(fileStorage.getDocumentUri(directory));
}

it('keeps only the files that a receipt or a snapshot uses', async () => {
  const context = await createTestContext();
  const { fileStorage } = context.adapters;
  await seedRecords(context, {
    receipt: [createReceiptFixture({ id: 'current' })],
    monthArchive: [createMonthArchiveFixture({ receiptPaths: ['receipts/archived.jpg'] })],
  });
  for (const name of ['archived', 'current', 'orphan']) {
    await fileStorage.writeBytes(
      fileStorage.getDocumentUri(`receipts/${name}.jpg`),
      new Uint8Array(1),
    );
  }

  await deleteOrphanedFiles(context);

  expect(await listFileNames(context, 'receipts')).toEqual(['archived.jpg', 'current.jpg']);
});

it.each([
  ['receipts', (context) => importFiles(context, [createPhotoFile()])],
  ['archives', (context) => archiveMonth(context, '2027-03')],
])('keeps a file in %s whose row is about to be written', async (directory, storeFile) => {
  const context = await createTestContext();
  const { write } = context.database;
  let cleanup;
  jest.spyOn(context.database, 'write').mockImplementationOnce(async (operation) => {
    cleanup = deleteOrphanedFiles(context);
    await new Promise(setImmediate);
    return write(operation);
  });

  await storeFile(context);
  await cleanup;

  expect(await listFileNames(context, directory)).toHaveLength(1);
});
