import { format } from 'date-fns/format';
import { useSyncExternalStore, type ReactElement } from 'react';
import type { FakeNotifications } from '../adapters/createFakeNotifications';
import { PanelSection } from './PanelSection';

interface NotificationPanelProps {
  notifications: FakeNotifications;
}

export function NotificationPanel({ notifications }: NotificationPanelProps): ReactElement {
  const schedule = useSyncExternalStore(
    notifications.addScheduleListener,
    () => notifications.schedule,
  );

  return (
    <PanelSection title="Scheduled notifications">
      {schedule.length === 0 ? (
        <p>None. Turn on reminders in Settings.</p>
      ) : (
        <div className="panel-list">
          {schedule.map(({ id, title, body, triggerTime, target }) => (
            <button key={id} title={body} onClick={() => notifications.tapNotification(target)}>
              {title}
              <time>{format(triggerTime, 'EEE d MMM, HH:mm')}</time>
            </button>
          ))}
        </div>
      )}
    </PanelSection>
  );
}
