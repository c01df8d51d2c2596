import Clock from 'iconsax-react-nativejs/dist/cjs/Clock';
import { useState, type ReactNode } from 'react';
import { ListRow } from '../../components/ListRow';
import { DateTimeDialog } from '../../components/form/DateTimeDialog';
import { toLocalTime, type ReminderSettings } from '../../domain/reminders/planReminders';
import { useAppSelector } from '../../hooks/useAppStore';
import { useLocalization } from '../../hooks/useLocalization';
import { selectToday } from '../../redux/slices/calendarSlice';

interface ReminderTimeRowProps {
  time: ReminderSettings['time'];
  onChange: (time: ReminderSettings['time']) => void;
}

export function ReminderTimeRow({ time, onChange }: ReminderTimeRowProps): ReactNode {
  const { t, formatTime } = useLocalization();
  const localTime = toLocalTime(useAppSelector(selectToday), time);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function handleResult(value: Date | null): void {
    setIsPickerOpen(false);
    if (value) {
      onChange({ hours: value.getHours(), minutes: value.getMinutes() });
    }
  }

  return (
    <>
      <ListRow
        icon={Clock}
        title={t('reminders.time')}
        value={formatTime(localTime)}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <DateTimeDialog
          title={t('reminders.time')}
          mode="time"
          initialValue={localTime}
          onResult={handleResult}
        />
      )}
    </>
  );
}
