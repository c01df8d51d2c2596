import Notification from 'iconsax-react-nativejs/dist/cjs/Notification';
import type { ReactNode } from 'react';
import { ListRow } from '../../components/ListRow';
import { toLocalTime } from '../../domain/reminders/planReminders';
import { useAppSelector } from '../../hooks/useAppStore';
import { useLocalization } from '../../hooks/useLocalization';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { getQueryData } from '../../redux/getQueryData';
import { useReminderSettingsQuery } from '../../redux/queries/reminderQueries';
import { selectToday } from '../../redux/slices/calendarSlice';

export function RemindersRow(): ReactNode {
  const { t, formatTime } = useLocalization();
  const navigation = useAppNavigation();
  const today = useAppSelector(selectToday);
  const settings = getQueryData(useReminderSettingsQuery());
  const isEnabled = settings?.isDailyEnabled || settings?.isMonthEndEnabled;
  const value = isEnabled ? formatTime(toLocalTime(today, settings.time)) : t('reminders.off');
  return (
    <ListRow
      icon={Notification}
      tone="leave"
      title={t('reminders.title')}
      value={settings && value}
      onPress={() => navigation.navigate('Reminders')}
    />
  );
}
