import { Mutex } from 'async-mutex';
import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  cancelAllScheduledNotificationsAsync,
  clearLastNotificationResponse,
  getLastNotificationResponse,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
  type NotificationResponse,
} from 'expo-notifications';
import { Platform } from 'react-native';
import type { Notifications, NotificationTarget, ScheduledNotification } from './Notifications';

const CHANNEL_ID = 'reminders';

async function replaceSchedule(
  notifications: ScheduledNotification[],
  channelName: string,
): Promise<void> {
  await cancelAllScheduledNotificationsAsync();
  if (Platform.OS === 'android' && notifications.length > 0) {
    await setNotificationChannelAsync(CHANNEL_ID, {
      name: channelName,
      importance: AndroidImportance.DEFAULT,
    });
  }
  for (const { id, triggerTime, title, body, target } of notifications) {
    // iOS rejects a trigger in the past, which would drop the rest of the schedule.
    if (triggerTime > Date.now()) {
      await scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true, data: { target } },
        trigger: {
          type: SchedulableTriggerInputTypes.DATE,
          date: triggerTime,
          channelId: CHANNEL_ID,
        },
      });
    }
  }
}

function addTapListener(listener: (target: NotificationTarget) => void): () => void {
  function handleResponse(response: NotificationResponse | null): void {
    const target = response?.notification.request.content.data?.target;
    if (target) {
      // The next listener would otherwise receive this tap as the one that launched the app.
      clearLastNotificationResponse();
      listener(target as NotificationTarget);
    }
  }

  const subscription = addNotificationResponseReceivedListener(handleResponse);
  handleResponse(getLastNotificationResponse());
  return () => subscription.remove();
}

export function createExpoNotifications(): Notifications {
  // Without a handler, a notification that is due while the app is open is discarded.
  setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });

  const mutex = new Mutex();
  return {
    replaceSchedule: (notifications, channelName) =>
      mutex.runExclusive(() => replaceSchedule(notifications, channelName)),
    addTapListener,
  };
}
