import { screen } from '@testing-library/react-native';
import {
  openTab,
  pressButton,
  pressControl,
  renderApp,
  runAndSettle,
} from '../../../test/support/renderApp';

async function enableDailyReminder() {
  await openTab('Settings');
  await pressButton(/^Reminders/);
  await pressControl('switch', /^Daily reminder/);
}

it('schedules nothing until a reminder is turned on', async () => {
  const { adapters } = await renderApp();

  expect(adapters.notifications.schedule).toEqual([]);
});

it("cancels today's reminder when the day is saved", async () => {
  const { adapters } = await renderApp();
  await enableDailyReminder();
  await pressButton('Back');
  await openTab('Today');

  await pressButton('Save');

  expect(adapters.notifications.schedule[0].id).toBe('daily-2027-03-19');
});

it('rewrites the reminders when the language changes', async () => {
  const { adapters } = await renderApp();
  await enableDailyReminder();
  await pressButton('Back');
  await pressButton(/^Language/);

  await pressControl('radio', 'Français');

  expect(adapters.notifications.schedule[0].title).toBe('Votre journée est encore vide');
});

it('shows the settings banner when notifications are denied', async () => {
  const { adapters } = await renderApp();
  adapters.permissions.setPromptResponse('notifications', 'denied');

  await enableDailyReminder();

  expect(screen.getByText('Notifications are off')).toBeOnTheScreen();
});

it.each([
  [{ screen: 'day', date: '2027-03-16' }, '16 March 2027'],
  [{ screen: 'preview', month: '2027-02' }, 'February 2027'],
])('opens the target %j of a tapped reminder', async (target, expectedSubtitle) => {
  const { adapters } = await renderApp();

  await runAndSettle(() => adapters.notifications.tapNotification(target));

  expect(await screen.findByText(expectedSubtitle)).toBeOnTheScreen();
});
