import { createImageBytes } from '../../../test/support/adapters/fakeDocuments';
import { createTestContext } from '../../../test/support/createTestContext';
import { createMonthArchiveFixture, createReceiptFixture } from '../../../test/support/fixtures';
import { seedRecords } from '../../../test/support/seedRecords';
import { archiveMonth } from '../archives/archiveMonth';
import { deleteOrphanedFiles } from '../files/deleteOrphanedFiles';
import { importReceipt } from '../receipts/importReceipt';
import { createFileCleanup } from './createFileCleanup';

function listFileNames({ adapters: { fileStorage } }, directory) {
  return fileStorage.listFileNames(fileStorage.getDocumentUri(directory));
}

async function importPhoto(context) {
  const uri = context.adapters.fileStorage.getCacheUri('photo.jpg');
  await context.adapters.fileStorage.writeBytes(uri, createImageBytes());
  await importReceipt(context, '2027-03', uri);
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
  ['receipts', importPhoto],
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

describe('the exports directory', () => {
  let context, task;

  function writeExport() {
    const { fileStorage } = context.adapters;
    return fileStorage.writeBytes(fileStorage.getCacheUri('exports/a.partial'), new Uint8Array(1));
  }

  beforeEach(async () => {
    context = await createTestContext();
    task = createFileCleanup(context);
  });

  it('is deleted at launch', async () => {
    await writeExport();

    task.start();
    await task.stop();

    expect(context.adapters.fileStorage.files.size).toBe(0);
  });

  it('is kept when the task restarts', async () => {
    task.start();
    await task.stop();
    await writeExport();

    task.start();
    await task.stop();

    expect(context.adapters.fileStorage.files.size).toBe(1);
  });
});
