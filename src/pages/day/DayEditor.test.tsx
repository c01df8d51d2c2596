import { fireEvent, screen } from '@testing-library/react-native';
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
  runAndSettle,
} from '../../../test/support/renderApp';
import { listStoredRecords } from '../../../test/support/seedRecords';

function renderDayEditor(dayEntry = []) {
  return renderApp({
    category: [
      createCategoryFixture(),
      createCategoryFixture({ id: 'admin', name: 'Admin', order: 1 }),
    ],
    place: [createPlaceFixture()],
    dayType: [createDayTypeFixture()],
    dayEntry,
  });
}

async function enterTwentyFiveHours() {
  await enterText('Hours for Teaching', '20');
  await enterText('Hours for Admin', '5');
}

function emitLifecycleEvent(context, event) {
  return runAndSettle(() => context.adapters.lifecycle.emitEvent(event));
}

it('shows a saved day as a draft with its total in the calendar', async () => {
  await renderDayEditor();
  await enterText('Hours for Teaching', '7h30');
  await enterText('Hours for Admin', '0,5');

  await pressButton('Save');
  await openTab('Month');

  expect(
    await screen.findByRole('button', { name: /18 March 2027, Draft, 8\sh/ }),
  ).toBeOnTheScreen();
});

it('shows Draft as soon as a checked day is edited', async () => {
  await renderDayEditor([createDayEntryFixture({ status: 'checked' })]);

  await pressButton('Increase Teaching');

  expect(screen.getByRole('status')).toHaveTextContent('Draft');
});

it('does not save a day of more than 24 hours', async () => {
  const context = await renderDayEditor();
  await enterTwentyFiveHours();

  await pressButton('Save');

  expect(screen.getAllByText('Total exceeds 24 h')).not.toHaveLength(0);
  expect(await listStoredRecords(context, 'dayEntry')).toEqual([]);
});

it('shows "Not saved" as the status of an invalid day', async () => {
  await renderDayEditor();

  await enterTwentyFiveHours();

  expect(screen.getByRole('status')).toHaveTextContent('Not saved');
});

it('stays on an invalid day when another one is tapped', async () => {
  await renderDayEditor();
  await enterTwentyFiveHours();

  await pressButton(/19 March/);

  expect(screen.getByRole('heading', { name: 'Thursday' })).toBeOnTheScreen();
});

it.each([
  ['Hours for Teaching', '7.3', /quarter hours/],
  ['Distance', '4.800', /Thousands or decimals/],
])('explains why %s cannot be %s', async (label, text, message) => {
  await renderDayEditor();
  await enterText(label, text);

  await pressButton('Mark checked');

  expect(screen.getAllByRole('alert')[0]).toHaveTextContent(message);
});

it.each([
  ['changes tab', () => openTab('Month')],
  ['opens another day', () => pressButton(/19 March/)],
  ['leaves the app', (context) => emitLifecycleEvent(context, 'background')],
])('saves a draft when the user %s', async (_description, leaveDay) => {
  const context = await renderDayEditor();
  await pressButton('Increase Teaching');

  await leaveDay(context);

  expect(await listStoredRecords(context, 'dayEntry')).toMatchObject([
    { date: '2027-03-18', status: 'draft', hours: [{ hours: 0.25 }] },
  ]);
});

it('keeps the input when the write fails', async () => {
  const context = await renderDayEditor();
  const connection = await context.adapters.sqlite.openAppDatabase();
  await connection.executeScript('PRAGMA query_only = ON');
  await enterText('Route and purpose', 'Home to campus');

  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(/did not work/);
  expect(screen.getByLabelText('Route and purpose')).toHaveDisplayValue('Home to campus');
});

it('keeps the hours when the user declines to apply a day type', async () => {
  await renderDayEditor([createDayEntryFixture()]);

  await pressControl('radio', 'Course day');
  await pressButton('Cancel');

  expect(screen.getByLabelText('Hours for Teaching')).toHaveDisplayValue('7.5');
});

it('copies the last working day in one tap', async () => {
  await renderDayEditor([createDayEntryFixture({ date: '2027-02-10' })]);

  await pressButton('Same as last working day');

  expect(screen.getByLabelText('Hours for Teaching')).toHaveDisplayValue('7.5');
});

it('restores unsaved edits when Clear is undone', async () => {
  await renderDayEditor([createDayEntryFixture()]);
  await enterText('Hours for Teaching', '6');

  await pressButton('Clear');
  await pressButton('Undo');

  expect(screen.getByLabelText('Hours for Teaching')).toHaveDisplayValue('6');
});

it('can undo Clear after a double tap', async () => {
  await renderDayEditor([createDayEntryFixture()]);

  await pressButton('Clear');
  await pressButton('Clear');
  await pressButton('Undo');

  expect(screen.getByLabelText('Hours for Teaching')).toHaveDisplayValue('7.5');
});

it('saves the open day as a day type', async () => {
  const context = await renderDayEditor([createDayEntryFixture()]);

  await pressButton('Save as day type');
  await enterText('Name', ' Long day ');
  await pressButton('Add');

  expect(await listStoredRecords(context, 'dayType')).toContainEqual(
    expect.objectContaining({ name: 'Long day', hours: [{ categoryId: 'teaching', hours: 7.5 }] }),
  );
});

it('reuses an existing place when its name is typed as a custom one', async () => {
  await renderDayEditor();

  await pressButton('Custom…');
  await enterText('Name', 'campus ');
  await pressButton('Add');

  expect(screen.getByRole('radio', { name: 'Campus' })).toBeChecked();
});

it('adjusts the hours through a screen reader action', async () => {
  await renderDayEditor();

  fireEvent(screen.getByRole('adjustable', { name: 'Admin' }), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });

  expect(screen.getByLabelText('Hours for Admin')).toHaveDisplayValue('0.25');
});

it('moves to the new day when the app returns to the foreground', async () => {
  const context = await renderDayEditor();
  context.adapters.clock.setTime('2027-03-19T08:00');

  await emitLifecycleEvent(context, 'foreground');

  expect(screen.getByRole('heading', { name: 'Friday' })).toBeOnTheScreen();
});

it('stays on a day with unsaved input when the date changes', async () => {
  const context = await renderDayEditor();
  await enterTwentyFiveHours();
  context.adapters.clock.setTime('2027-03-19T08:00');

  await emitLifecycleEvent(context, 'foreground');

  expect(screen.getByLabelText('Hours for Teaching')).toHaveDisplayValue('20');
});

it('applies a confirmation to its own day when the date has changed', async () => {
  const context = await renderDayEditor([createDayEntryFixture()]);
  await pressControl('radio', 'Leave');
  context.adapters.clock.setTime('2027-03-19T08:00');
  await emitLifecycleEvent(context, 'foreground');

  await pressButton('Switch');
  await pressButton('Save');

  expect(await listStoredRecords(context, 'dayEntry')).toMatchObject([
    { date: '2027-03-18', leaveKind: 'leave' },
  ]);
});

it('re-renders only the row and the totals on a stepper tap', async () => {
  await renderDayEditor();
  // The first tap also makes the day a draft.
  await pressButton('Increase Teaching');
  const elements = screen.UNSAFE_root.findAll(({ type }) => ['Text', 'TextInput'].includes(type));
  // A render gives an element a new props object.
  const previousProps = new Set(elements.map(({ props }) => props));

  await pressButton('Increase Teaching');

  const renderedElements = elements.filter(({ props }) => !previousProps.has(props));
  expect(renderedElements.map(({ props }) => props['aria-label'] ?? props.children)).toEqual([
    'Total 0.5\u00a0h',
    '0.5\u00a0h this week',
    'Hours for Teaching',
  ]);
});
