import { createTestContext } from '../../../test/support/createTestContext';
import { createFileCleanup } from './createFileCleanup';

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

it('deletes an orphaned file when the app goes to the background', async () => {
  const context = await createTestContext();
  const { fileStorage, lifecycle } = context.adapters;
  await fileStorage.writeBytes(fileStorage.getDocumentUri('receipts/a.jpg'), new Uint8Array(1));
  const task = createFileCleanup(context);
  task.start();

  lifecycle.emitEvent('background');
  await task.stop();

  expect(fileStorage.files.size).toBe(0);
});
