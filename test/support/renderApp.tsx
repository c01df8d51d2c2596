import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../../App';
import { updatePreferences } from '../../src/services/preferences/preferences';
import { createTestContext, type TestContext } from './createTestContext';
import { seedRecords, type SeedRecords } from './seedRecords';

/** Renders the whole app on the adapters of `context`, whatever its database holds. */
export async function launchApp(context: TestContext) {
  render(<App adapters={context.adapters} />);
  await screen.findAllByRole('heading');
  await act(async () => undefined);
}

/**
 * Renders the app for an onboarded user who has `records`. The returned context reads the same
 * database, but the app does not see its writes until a query reloads.
 */
export async function renderApp(records: SeedRecords = {}, existingContext?: TestContext) {
  const context = existingContext ?? (await createTestContext());
  await seedRecords(context, records);
  await updatePreferences(context, { isOnboarded: true });
  await launchApp(context);
  return context;
}

/** Presses the control with `role` and `name`, and waits for the work that the press starts. */
export async function pressControl(role: string, name: string | RegExp) {
  const control = await screen.findByRole(role, { name });
  await act(async () => {
    fireEvent.press(control);
  });
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

export function openTab(name: string) {
  return pressControl('tab', name);
}

export async function enterText(label: string | RegExp, text: string) {
  const field = await screen.findByLabelText(label);
  await act(async () => {
    fireEvent.changeText(field, text);
  });
}
