import { screen } from '@testing-library/react-native';
import type { TestContext } from './createTestContext';
import { openTab, renderApp } from './renderApp';
import { createReportContext } from './reportContext';
import type { SeedRecords } from './seedRecords';

/** Opens Preview with `records` added to `existingContext`, by default `createReportContext()`. */
export async function renderPreview(records: SeedRecords = {}, existingContext?: TestContext) {
  const context = await renderApp(records, existingContext ?? (await createReportContext()));
  await openTab('Preview');
  await screen.findByText('Total to claim');
  return context;
}
