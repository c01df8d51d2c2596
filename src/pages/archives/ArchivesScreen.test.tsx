import { screen, waitFor } from '@testing-library/react-native';
import {
  createCategoryFixture,
  createDayEntryFixture,
  createMonthArchiveFixture,
} from '../../../test/support/fixtures';
import { enterText, openTab, pressButton } from '../../../test/support/renderApp';
import { renderPreview } from '../../../test/support/renderPreview';
import { createReportContext, REPORT_MONTH } from '../../../test/support/reportContext';
import {
  listStoredRecords,
  seedRecords,
  type SeedRecords,
} from '../../../test/support/seedRecords';
import { archiveMonth } from '../../services/archives/archiveMonth';

/** Writes `laterRecords` after the snapshot, as sync would. */
async function renderArchivedMonth(laterRecords: SeedRecords = {}) {
  const context = await createReportContext();
  await archiveMonth(context, REPORT_MONTH);
  return renderPreview(laterRecords, context);
}

async function openArchivedReport() {
  await pressButton('Archives');
  await pressButton(/^March/);
}

describe('archiving', () => {
  it('keeps the month open when the user declines to archive unchecked days', async () => {
    const context = await renderPreview();
    await pressButton('Archive month');
    await screen.findByText('Archive with 2 unchecked days?');

    await pressButton('Cancel');

    await screen.findByRole('button', { name: 'Archive month', busy: false });
    expect(await listStoredRecords(context, 'monthArchive')).toEqual([]);
  });

  it('archives checked days without asking', async () => {
    const day = createDayEntryFixture({ date: '2027-02-10', status: 'checked' });
    await renderPreview({ dayEntry: [day] });
    await pressButton('Previous month');

    await pressButton('Archive month');

    expect(await screen.findByRole('heading', { name: 'Month archived' })).toBeOnTheScreen();
  });

  it('asks about an unchecked day that was saved after the report was loaded', async () => {
    const day = createDayEntryFixture({ date: '2027-02-10', status: 'checked' });
    const context = await renderPreview({ dayEntry: [day] });
    await pressButton('Previous month');
    // The app does not observe a write through `context`, so the report on screen stays stale.
    await seedRecords(context, { dayEntry: [{ ...day, status: 'draft' }] });

    await pressButton('Archive month');

    expect(await screen.findByText('Archive with 1 unchecked day?')).toBeOnTheScreen();
  });

  it('offers a backup afterwards', async () => {
    await renderPreview();
    await pressButton('Archive month');
    await pressButton('Archive anyway');

    await pressButton('Go to backup');

    expect(await screen.findByRole('heading', { name: 'Data' })).toBeOnTheScreen();
  });

  it('makes the Day editor read-only', async () => {
    await renderPreview();

    await pressButton('Archive month');
    await pressButton('Archive anyway');
    await pressButton('Not now');
    await openTab('Today');

    expect(screen.getByText('March 2027 is archived')).toBeOnTheScreen();
    expect(screen.getByLabelText('Hours for Teaching')).toHaveProp('readOnly', true);
  });

  it('allows editing after Reopen in the Day editor', async () => {
    const context = await renderArchivedMonth();
    await openTab('Today');

    await pressButton(/Reopen/);
    await pressButton('Reopen month');
    await enterText('Hours for Teaching', '3');
    await pressButton('Save');

    const days = await listStoredRecords(context, 'dayEntry');
    const today = days.find((day) => day.date === '2027-03-18');
    expect(today.hours).toEqual([{ categoryId: 'teaching', hours: 3 }]);
  });
});

describe('list', () => {
  it('leads back to Preview when it is empty', async () => {
    await renderPreview();
    await pressButton('Archives');

    await pressButton('Go to Preview');

    expect(await screen.findByRole('heading', { name: 'Preview' })).toBeOnTheScreen();
  });

  it('shows the total of a year', async () => {
    const february = createMonthArchiveFixture({ month: '2027-02', grandTotal: 10_050 });
    await renderArchivedMonth({ monthArchive: [february] });

    await pressButton('Archives');

    expect(await screen.findByRole('heading', { name: '2027' })).toHaveTextContent(/€347\.50/);
  });
});

describe('archived report', () => {
  it('keeps the name of a category that was renamed later', async () => {
    await renderArchivedMonth({ category: [createCategoryFixture({ name: 'Lessons' })] });

    await openArchivedReport();

    expect(await screen.findByText('Teaching')).toBeOnTheScreen();
  });

  it('shares the ZIP on Re-export', async () => {
    const { sharing } = (await renderArchivedMonth()).adapters;
    await openArchivedReport();

    await pressButton('Re-export');

    await waitFor(() => expect(sharing.sharedFiles).toHaveLength(1));
    expect(sharing.sharedFiles[0].uri).toMatch(/Mensio_2027-03_zoe-martin\.zip$/);
  });

  it('shows a notice when an edit arrived after the snapshot', async () => {
    await renderArchivedMonth({ dayEntry: [createDayEntryFixture()] });

    await openArchivedReport();

    expect(await screen.findByText('Changed after archiving')).toBeOnTheScreen();
  });

  it('counts a later edit after Reopen', async () => {
    await renderArchivedMonth({ dayEntry: [createDayEntryFixture({ allowance: true })] });
    await openArchivedReport();

    await pressButton('Reopen');
    await pressButton('Reopen month');

    expect(await screen.findByLabelText('Total to claim, €265.50')).toBeOnTheScreen();
  });
});
