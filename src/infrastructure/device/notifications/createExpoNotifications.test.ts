import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createExpoNotifications } from './createExpoNotifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const TARGET = { screen: 'day', date: '2027-03-18' };
const TAP_RESPONSE = { notification: { request: { content: { data: { target: TARGET } } } } };
const FUTURE_TIME = Date.UTC(2100, 0, 1);

let scheduledIds;
let lastResponse;

function createNotification(id, triggerTime = FUTURE_TIME) {
  return { id, triggerTime, title: 'Title', body: 'Body', target: TARGET };
}

beforeEach(() => {
  jest.resetAllMocks();
  scheduledIds = ['obsolete'];
  lastResponse = null;
  ExpoNotifications.cancelAllScheduledNotificationsAsync.mockImplementation(async () => {
    scheduledIds = [];
  });
  ExpoNotifications.scheduleNotificationAsync.mockImplementation(async ({ identifier }) =>
    scheduledIds.push(identifier),
  );
  ExpoNotifications.getLastNotificationResponse.mockImplementation(() => lastResponse);
  ExpoNotifications.clearLastNotificationResponse.mockImplementation(() => {
    lastResponse = null;
  });
});

it('keeps only the last of two overlapping schedules', async () => {
  const notifications = createExpoNotifications();

  await Promise.all([
    notifications.replaceSchedule([createNotification('first')], 'Reminders'),
    notifications.replaceSchedule([createNotification('second')], 'Reminders'),
  ]);

  expect(scheduledIds).toEqual(['second']);
});

it('skips a notification whose time has passed', async () => {
  const schedule = [createNotification('past', 0), createNotification('future')];

  await createExpoNotifications().replaceSchedule(schedule, 'Reminders');

  expect(scheduledIds).toEqual(['future']);
});

it('creates a channel on Android only', async () => {
  await createExpoNotifications().replaceSchedule([createNotification('first')], 'Rappels');

  expect(ExpoNotifications.setNotificationChannelAsync.mock.calls).toEqual(
    Platform.select({ android: [['reminders', { name: 'Rappels', importance: 5 }]], ios: [] }),
  );
});

it('reports a tap while the app runs', () => {
  const listener = jest.fn();
  createExpoNotifications().addTapListener(listener);
  const [emitResponse] = ExpoNotifications.addNotificationResponseReceivedListener.mock.lastCall;

  emitResponse(TAP_RESPONSE);

  expect(listener.mock.calls).toEqual([[TARGET]]);
});

it('reports the tap that launched the app once', () => {
  const listener = jest.fn();
  const notifications = createExpoNotifications();
  lastResponse = TAP_RESPONSE;

  notifications.addTapListener(listener);
  notifications.addTapListener(listener);

  expect(listener.mock.calls).toEqual([[TARGET]]);
});
