import { screen } from '@testing-library/react-native';
import type { TestContext } from './createTestContext';
import { openTab, renderApp } from './renderApp';
import { createReportContext, saveReceiptsWithFiles } from './reportContext';
import type { SeedRecords } from './seedRecords';

/** Opens Preview with `records` added to `existingContext`, by default `createReportContext()`. */
export async function renderPreview(records: SeedRecords = {}, existingContext?: TestContext) {
  const context = await renderApp(records, existingContext ?? (await createReportContext()));
  await openTab('Preview');
  await screen.findByText('Total to claim');
  return context;
}

export async function renderPreviewWithUnconfirmedReceipt() {
  const context = await createReportContext();
  await saveReceiptsWithFiles(context, [
    { id: 'receipt-2', merchant: 'Café Central', date: '2027-03-01', status: 'needsReview' },
  ]);
  return renderPreview({}, context);
}
