import type {
  Notifications,
  NotificationTarget,
  ScheduledNotification,
} from '../../src/infrastructure/device/notifications/Notifications';
import { createEventSource } from './createEventSource';

export interface FakeNotifications extends Notifications {
  schedule: ScheduledNotification[];
  channelName: string | null;
  /** A tap before the app listens is reported as the tap that launched it. */
  tapNotification(target: NotificationTarget): void;
  addScheduleListener(listener: () => void): () => void;
}

export function createFakeNotifications(): FakeNotifications {
  const taps = createEventSource<NotificationTarget>();
  const scheduleChanges = createEventSource();
  let launchTarget: NotificationTarget | null = null;

  const notifications: FakeNotifications = {
    schedule: [],
    channelName: null,
    async replaceSchedule(schedule, channelName) {
      notifications.schedule = schedule;
      notifications.channelName = channelName;
      scheduleChanges.emitEvent();
    },
    addTapListener(listener) {
      const removeListener = taps.addListener(listener);
      if (launchTarget) {
        notifications.tapNotification(launchTarget);
      }
      return removeListener;
    },
    tapNotification(target) {
      launchTarget = taps.hasListeners() ? null : target;
      taps.emitEvent(target);
    },
    addScheduleListener: scheduleChanges.addListener,
  };
  return notifications;
}
