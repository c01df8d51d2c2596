import type { ReactNode } from 'react';
import { BackHeader } from '../../components/screen/BackHeader';
import { Screen } from '../../components/screen/Screen';
import { useLocalization } from '../../hooks/useLocalization';
import { getQueryData } from '../../redux/getQueryData';
import { useReminderSettingsQuery } from '../../redux/queries/reminderQueries';
import { ReminderOptions } from './ReminderOptions';

export function RemindersScreen(): ReactNode {
  const { t } = useLocalization();
  const settings = getQueryData(useReminderSettingsQuery());
  return (
    <Screen header={<BackHeader title={t('reminders.title')} />} isLoading={!settings}>
      {settings && <ReminderOptions settings={settings} />}
    </Screen>
  );
}
