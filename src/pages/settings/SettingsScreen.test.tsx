import { screen } from '@testing-library/react-native';
import {
  createCategoryFixture,
  createDayEntryFixture,
  createDayTypeFixture,
  createPlaceFixture,
} from '../../../test/support/fixtures';
import {
  enterText,
  openTab,
  pressButton,
  pressControl,
  renderApp,
} from '../../../test/support/renderApp';
import { renderSetting } from '../../../test/support/renderSetting';
import { listStoredRecords } from '../../../test/support/seedRecords';

const TEACHING = { category: [createCategoryFixture()] };

describe('categories', () => {
  it('counts each kind separately', async () => {
    await renderApp(TEACHING);

    await openTab('Settings');

    expect(await screen.findByText('1 for hours, 6 for expenses')).toBeOnTheScreen();
  });

  it('creates a category of the selected kind and colour', async () => {
    const context = await renderSetting(/^Categories/);

    await pressControl('radio', 'Expenses');
    await pressButton('New category');
    await enterText('Name', ' Parking ');
    await pressControl('radio', 'Colour 2');
    await pressButton('Save');

    expect(await listStoredRecords(context, 'category')).toContainEqual(
      expect.objectContaining({ name: 'Parking', kind: 'expense', color: '#1F9AA5' }),
    );
  });

  it('rejects a name that is in use', async () => {
    await renderSetting(/^Categories/, TEACHING);

    await pressButton('New category');
    await enterText('Name', 'teaching');
    await pressButton('Save');

    expect(await screen.findByText('This name is already in use.')).toBeOnTheScreen();
  });

  it('keeps a built-in name translated when only the colour changes', async () => {
    const context = await renderSetting(/^Categories/);

    await pressControl('radio', 'Expenses');
    await pressButton('Meals');
    await pressControl('radio', 'Colour 2');
    await pressButton('Save');

    expect(await listStoredRecords(context, 'category')).toContainEqual(
      expect.objectContaining({ id: 'meals', name: null, color: '#1F9AA5' }),
    );
  });

  it('restores a category that was hidden because a day uses it', async () => {
    await renderSetting(/^Categories/, { ...TEACHING, dayEntry: [createDayEntryFixture()] });
    await pressButton('Teaching');
    await pressButton('Delete');
    await pressButton('Hide');

    await pressButton('Restore');

    expect(await screen.findByRole('button', { name: 'Teaching' })).toBeOnTheScreen();
  });

  it('shows the empty state after the only category is deleted', async () => {
    await renderSetting(/^Categories/, TEACHING);

    await pressButton('Teaching');
    await pressButton('Delete');
    await screen.findByText('Delete “Teaching”?');
    await pressButton('Delete');

    expect(await screen.findByText('No categories for hours yet')).toBeOnTheScreen();
    expect(screen.queryByText('Restore')).toBeNull();
  });
});

describe('day types', () => {
  it('creates a day type with hours, a place and the allowance', async () => {
    const context = await renderSetting(/^Day types/, {
      ...TEACHING,
      place: [createPlaceFixture()],
    });

    await pressButton('New day type');
    await enterText('Name', 'Course day');
    await enterText('Hours for Teaching', '7h30');
    await pressControl('radio', 'Campus');
    await pressControl('switch', /Daily allowance/);
    await pressButton('Save');

    expect(await listStoredRecords(context, 'dayType')).toMatchObject([
      {
        name: 'Course day',
        hours: [{ categoryId: 'teaching', hours: 7.5 }],
        placeId: 'campus',
        allowance: true,
      },
    ]);
  });

  it.each([
    ['5', /^Total exceeds 24/],
    ['1.3', /^Use quarter hours/],
  ])('does not save 20 h plus %s h', async (adminHours, message) => {
    const category = [
      createCategoryFixture(),
      createCategoryFixture({ id: 'admin', name: 'Admin' }),
    ];
    const context = await renderSetting(/^Day types/, { category });

    await pressButton('New day type');
    await enterText('Name', 'Long day');
    await enterText('Hours for Teaching', '20');
    await enterText('Hours for Admin', adminHours);
    await pressButton('Save');

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(await listStoredRecords(context, 'dayType')).toEqual([]);
  });

  it('offers a renamed and moved day type first on Today', async () => {
    const dayType = [
      createDayTypeFixture(),
      createDayTypeFixture({ id: 'half', name: 'Half day', order: 1 }),
      createDayTypeFixture({ id: 'office', name: 'Office day', order: 2 }),
    ];
    await renderSetting(/^Day types/, { ...TEACHING, dayType });

    await pressButton(/^Office day/);
    await enterText('Name', 'Remote day');
    await pressButton('Save');
    await pressButton('Reorder');
    await pressButton('Move Remote day up');
    await pressButton('Move Remote day up');
    await pressButton('Done');
    await pressButton('Back');
    await openTab('Today');

    expect(screen.getAllByRole('radio', { name: / day$/ })[0]).toHaveTextContent('Remote day');
  });
});

describe('shortcuts and places', () => {
  it('creates a shortcut from a day type and a distance', async () => {
    const context = await renderSetting(/^Shortcuts/, { dayType: [createDayTypeFixture()] });

    await pressButton('New shortcut');
    await enterText('Name', 'Lyon trip');
    await pressControl('radio', 'Course day');
    await enterText('Distance', '124,5');
    await pressButton('Save');

    expect(await listStoredRecords(context, 'shortcut')).toMatchObject([
      { label: 'Lyon trip', dayTypeId: 'course-day', placeId: null, km: 124.5 },
    ]);
  });

  it('rejects a shortcut that fills in nothing', async () => {
    await renderSetting(/^Shortcuts/);

    await pressButton('New shortcut');
    await enterText('Name', 'Lyon trip');
    await pressButton('Save');

    expect(await screen.findByText(/^Choose a day type or a place/)).toBeOnTheScreen();
  });

  it('removes the usual distance of a place when its field is emptied', async () => {
    const context = await renderSetting(/^Places/, { place: [createPlaceFixture()] });

    await pressButton(/^Campus/);
    await enterText('Usual distance', '');
    await pressButton('Save');

    expect(await listStoredRecords(context, 'place')).toEqual([
      createPlaceFixture({ defaultKm: null }),
    ]);
  });
});

describe('report details', () => {
  it('shows the saved name on its row', async () => {
    await renderSetting(/^Report details/);

    await enterText('Name', 'Zoé Martin');
    await pressButton('Save');

    expect(await screen.findByRole('button', { name: /Zoé Martin/ })).toBeOnTheScreen();
  });

  it('keeps typed text when the user declines to discard it', async () => {
    await renderSetting(/^Report details/);
    await enterText('Name', 'Zoé Martin');

    await pressButton('Back');
    await pressButton('Keep editing');

    expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Zoé Martin');
  });
});

it('formats dates and amounts in German as soon as it is chosen', async () => {
  await renderSetting(/^Language and currency/);

  await pressControl('radio', 'Deutsch');

  expect(await screen.findByText(/18\.03\.2027 · 1\.234,50\s€/)).toBeOnTheScreen();
});

it('uses light text once the dark appearance is chosen', async () => {
  await renderSetting(/^Appearance/);

  await pressControl('radio', 'Dark');

  expect(screen.getByRole('heading', { name: 'Appearance' })).toHaveStyle({ color: '#FAFAF9' });
});
