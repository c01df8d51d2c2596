import { screen } from '@testing-library/react-native';
import type { SelectedFile } from './adapters/createFakeFilePicker';
import type { TestContext } from './createTestContext';
import { createPhotoFile } from './receiptFixtures';
import { openTab, pressButton, renderApp } from './renderApp';
import type { SeedRecords } from './seedRecords';

export async function renderReceiptsTab(records?: SeedRecords, existingContext?: TestContext) {
  const context = await renderApp(records, existingContext);
  await openTab('Receipts');
  return context;
}

export async function importThroughSheet(
  { adapters }: TestContext,
  files: SelectedFile[] = [createPhotoFile()],
) {
  adapters.filePicker.queueSelection(files);
  await pressButton('Import');
  await pressButton(/^Files/);
}

export async function pressShutter({ adapters }: TestContext, file = createPhotoFile()) {
  adapters.camera.queuePhoto(file.bytes);
  await pressButton('Take photo');
}

export function waitForRecognition() {
  return screen.findByText('Retry recognition');
}
