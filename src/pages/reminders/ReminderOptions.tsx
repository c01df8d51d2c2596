import CalendarTick from 'iconsax-react-nativejs/dist/cjs/CalendarTick';
import Notification from 'iconsax-react-nativejs/dist/cjs/Notification';
import type { ReactNode } from 'react';
import { ListCard } from '../../components/Card';
import { PermissionBanner } from '../../components/PermissionBanner';
import { Section } from '../../components/Section';
import { SwitchRow } from '../../components/SwitchRow';
import type { ReminderSettings } from '../../domain/reminders/planReminders';
import { useLocalization } from '../../hooks/useLocalization';
import { usePermission } from '../../hooks/usePermission';
import { useService } from '../../hooks/useService';
import { updateReminderSettings } from '../../services/reminders/reminderSettings';
import { ReminderTimeRow } from './ReminderTimeRow';
import { WeekdayChips } from './WeekdayChips';

export function ReminderOptions({ settings }: { settings: ReminderSettings }): ReactNode {
  const { t } = useLocalization();
  const { status, requestPermission } = usePermission('notifications');
  const saveSettings = useService(updateReminderSettings);
  const isAnyEnabled = settings.isDailyEnabled || settings.isMonthEndEnabled;

  async function setEnabled(
    field: 'isDailyEnabled' | 'isMonthEndEnabled',
    isEnabled: boolean,
  ): Promise<void> {
    if (isEnabled) {
      await requestPermission();
    }
    await saveSettings({ [field]: isEnabled });
  }

  return (
    <>
      {status === 'denied' && isAnyEnabled && (
        <PermissionBanner
          icon={Notification}
          title={t('reminders.deniedTitle')}
          message={t('reminders.deniedMessage')}
        />
      )}
      <Section footnote={t('reminders.footnote')}>
        <ListCard>
          <SwitchRow
            icon={Notification}
            title={t('reminders.daily.title')}
            subtitle={t('reminders.daily.subtitle')}
            isOn={settings.isDailyEnabled}
            onChange={(isOn) => setEnabled('isDailyEnabled', isOn)}
          />
          <SwitchRow
            icon={CalendarTick}
            title={t('reminders.monthEnd.title')}
            subtitle={t('reminders.monthEnd.subtitle')}
            isOn={settings.isMonthEndEnabled}
            onChange={(isOn) => setEnabled('isMonthEndEnabled', isOn)}
          />
          {isAnyEnabled && (
            <ReminderTimeRow time={settings.time} onChange={(time) => saveSettings({ time })} />
          )}
        </ListCard>
      </Section>
      {settings.isDailyEnabled && (
        <WeekdayChips
          weekdays={settings.weekdays}
          onChange={(weekdays) => saveSettings({ weekdays })}
        />
      )}
    </>
  );
}
