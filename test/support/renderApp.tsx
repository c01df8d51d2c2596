import { act, configure, fireEvent, render, screen } from '@testing-library/react-native';
import { unstable_IdlePriority, unstable_scheduleCallback } from 'scheduler';
import { App } from '../../App';
import { updatePreferences } from '../../src/services/preferences/preferences';
import { createTestContext, type TestContext } from './createTestContext';
import { seedRecords, type SeedRecords } from './seedRecords';

// The first render of a test file also loads React Native's lazy modules.
configure({ asyncUtilTimeout: 20_000 });

// The app runs on real timers and promises, so it also updates outside act().
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

/** Exceeds the longest chain of renders and queries, each of which takes one event loop turn. */
const SETTLE_TURN_COUNT = 30;

/** A background render takes more event loop turns on a slower machine, so it is awaited. */
function waitForScheduledRenders() {
  return new Promise((resolve) => unstable_scheduleCallback(unstable_IdlePriority, resolve));
}

/** Runs `action` and waits for the renders, queries and writes that follow from it. */
export async function runAndSettle(action: () => unknown) {
  act(() => void action());
  for (let turn = 0; turn < SETTLE_TURN_COUNT; turn++) {
    await new Promise(setImmediate);
    await waitForScheduledRenders();
  }
}

/** Renders the whole app on the adapters of `context`, whatever its database holds. */
export async function launchApp(context: TestContext) {
  render(<App adapters={context.adapters} />);
  await screen.findAllByRole('heading');
  await runAndSettle(() => undefined);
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
  await runAndSettle(() => fireEvent.press(control));
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

export function openTab(name: string) {
  return pressControl('tab', name);
}

export async function enterText(label: string | RegExp, text: string) {
  const field = await screen.findByLabelText(label);
  await runAndSettle(() => fireEvent.changeText(field, text));
}
